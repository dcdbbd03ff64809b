import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { Text } from '@/components/ui';
import type { Result } from '@/core/result';
import { goBack } from '@/navigation/goBack';
import { useOpenPurse, type OpenPurse } from '@/store/openPurse';
import { FormFooter, type FormOptions } from './FormFooter';

export type Perform = NonNullable<OpenPurse['perform']>;

interface Props<Typed extends FieldValues, Values> extends Omit<
  FormOptions<Typed, Values>,
  'onSave' | 'onSaved'
> {
  title: string;
  /** Null when the user backed out of a question. */
  onSave(values: Values, perform: Perform): Promise<Result | null>;
  /** Goes back unless given. */
  onSaved?: () => void;
  /** Stays in view above Save, as a running total should. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A screen that edits the open purse. In the sample it opens, and cannot be saved. */
export function PurseForm<Typed extends FieldValues, Values>(
  props: Props<Typed, Values>,
): ReactNode {
  const { t } = useTranslation();
  const { perform, paths } = useOpenPurse();

  const footer = (
    <>
      {props.summary}
      {!perform && (
        <Text variant="small" tone="muted" align="center">
          {t('common.sample.cannotSave')}
        </Text>
      )}
      <FormFooter<Typed, Values>
        {...props}
        onSave={perform && ((values) => props.onSave(values, perform))}
        onSaved={props.onSaved ?? (() => goBack(paths.home))}
      />
    </>
  );
  return (
    <PurseScreen title={props.title} footer={footer}>
      {props.children}
    </PurseScreen>
  );
}

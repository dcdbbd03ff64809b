import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Column, Row } from '@/components/ui';
import { FormText, type Bound } from './FormFields';

const COMMON_REASONS = ['amount', 'person', 'date', 'twice'] as const;

/** Why an entry is struck: one tap for the usual reasons, or free text. */
export function FormReason<Typed extends FieldValues, Values>(
  bound: Bound<Typed, Values>,
): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController(bound).field;
  const reasons = COMMON_REASONS.map((key) => t(`common.correction.reasons.${key}`));
  return (
    <Column>
      <FormText
        {...bound}
        label={t('common.correction.reason')}
        hint={t('common.correction.explanation')}
      />
      <Row wrap>
        {reasons.map((text) => (
          <Chip key={text} label={text} selected={value === text} onPress={() => onChange(text)} />
        ))}
      </Row>
    </Column>
  );
}

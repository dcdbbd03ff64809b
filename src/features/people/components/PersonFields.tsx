import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDate, FormText } from '@/components/form';
import { Chip, Column, Row, SideBySide } from '@/components/ui';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import type { PersonForm } from '../hooks/usePersonForm';

interface Props<Name> {
  control: PersonForm<Name>['control'];
}

interface ShortcutsProps<Name> extends Props<Name> {
  name: 'share' | 'household';
  shortcuts: { label: string; text: string }[];
}

function Shortcuts<Name>({ shortcuts, ...bound }: ShortcutsProps<Name>): ReactNode {
  const { value, onChange } = useController(bound).field;
  if (shortcuts.length === 0) return null;
  return (
    <Row wrap>
      {shortcuts.map(({ label, text }) => (
        <Chip key={text} label={label} selected={value === text} onPress={() => onChange(text)} />
      ))}
    </Row>
  );
}

/** Everything about a person but their name. */
export function PersonFields<Name>({ control }: Props<Name>): ReactNode {
  const { t } = useTranslation();
  const { decimal } = useFormats();
  const { purse, people } = useOpenPurse().snapshot;
  const voyageDay = { control, min: purse.startDate, max: purse.endDate };
  const households = [...new Set(people.flatMap(({ household }) => household ?? []))];

  return (
    <>
      <Column>
        <FormText
          control={control}
          name="share"
          label={t('people.share')}
          hint={t('people.shareHint')}
          inputMode="decimal"
          selectTextOnFocus
        />
        <Shortcuts
          control={control}
          name="share"
          shortcuts={[
            { label: t('people.fullShare'), text: decimal(1) },
            { label: t('people.halfShare'), text: decimal(0.5) },
          ]}
        />
      </Column>
      <SideBySide>
        <FormDate {...voyageDay} name="joinDate" label={t('people.joins')} />
        <FormDate
          {...voyageDay}
          name="leaveDate"
          label={t('people.leaves')}
          hint={t('people.daysHint')}
        />
      </SideBySide>
      <Column>
        <FormText
          control={control}
          name="household"
          label={t('people.household')}
          hint={t('people.householdHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Shortcuts
          control={control}
          name="household"
          shortcuts={households.map((text) => ({ label: text, text }))}
        />
      </Column>
    </>
  );
}

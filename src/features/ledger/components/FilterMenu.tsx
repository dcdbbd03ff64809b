import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceChips, Sheet, type Choice } from '@/components/ui';

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

/** A chip that shows what is chosen, and opens the choices on a tap. */
export function FilterMenu<Value>({ label, choices, value, onChange }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value)?.label;
  return (
    <>
      <Chip
        label={chosen ?? label}
        aria-label={chosen ? t('ledger.filter.chosen', { label, chosen }) : label}
        icon="chevron-down"
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ChoiceChips<Value | null>
            label={label}
            hideLabel
            choices={[{ value: null, label: t('ledger.filter.all') }, ...choices]}
            value={value}
            onChange={(next) => {
              setOpen(false);
              onChange(next);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

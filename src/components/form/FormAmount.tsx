import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseAmount } from '@/core/text/numbers';
import { useFormats } from '@/i18n/LocaleProvider';
import { useLocaleChange } from '@/i18n/useLocaleChange';
import { useOpenPurse } from '@/store/openPurse';
import { FormText, type FormTextProps } from './FormFields';

/** A field for money in the purse's currency, which shows what it understood. */
export function FormAmount<Typed extends FieldValues, Values>(
  props: FormTextProps<Typed, Values>,
): ReactNode {
  const { t } = useTranslation();
  const { locale, money, plainAmount } = useFormats();
  const { currency } = useOpenPurse().snapshot.purse;
  const { value: typed, onChange } = useController({
    control: props.control,
    name: props.name,
  }).field;
  const rules = { currency, allowZero: true, allowNegative: true };
  const read = parseAmount(typed, { ...rules, locale });

  // `1,200` is another number in German.
  useLocaleChange((previous) => {
    const meant = parseAmount(typed, { ...rules, locale: previous });
    if (meant.ok) onChange(plainAmount(meant.value, currency));
  });

  return (
    <FormText
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
      prefix={currency}
      {...props}
      hint={
        read.ok ? t('common.understoodAs', { amount: money(read.value, currency) }) : props.hint
      }
    />
  );
}

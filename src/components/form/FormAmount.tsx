import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseAmount } from '@/core/text/numbers';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { FormText, type FormTextProps } from './FormFields';

/** A field for money in the purse's currency, which shows what it understood. */
export function FormAmount<Typed extends FieldValues, Values>(
  props: FormTextProps<Typed, Values>,
): ReactNode {
  const { t } = useTranslation();
  const { locale, money } = useFormats();
  const { currency } = useOpenPurse().snapshot.purse;
  const typed: string = useWatch({ control: props.control, name: props.name });
  const read = parseAmount(typed, { currency, locale, allowZero: true, allowNegative: true });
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

import { useMoney } from '@/components/purse';
import { parseAmount } from '@/core/text/numbers';
import { useFormats } from '@/i18n/LocaleProvider';

/** What an amount field holds so far, or zero while it does not read as an amount. */
export function useTypedAmount(typed: string): number {
  const read = parseAmount(typed, { currency: useMoney().currency, locale: useFormats().locale });
  return read.ok ? read.value : 0;
}

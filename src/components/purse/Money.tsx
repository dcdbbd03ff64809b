import { useMemo, type ReactNode } from 'react';
import { Text, type TextProps } from '@/components/ui';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';

export interface PurseMoney {
  currency: string;
  /** For reading: `€1,659.84`. */
  money(minorUnits: number): string;
  /** For prefilling a field: `1659.84`, or nothing. */
  typed(minorUnits: number | null | undefined): string;
}

export function useMoney(): PurseMoney {
  const formats = useFormats();
  const { currency } = useOpenPurse().snapshot.purse;
  return useMemo(
    () => ({
      currency,
      money: (minorUnits) => formats.money(minorUnits, currency),
      typed: (minorUnits) => (minorUnits == null ? '' : formats.plainAmount(minorUnits, currency)),
    }),
    [formats, currency],
  );
}

export function Money({ amount, ...text }: TextProps & { amount: number }): ReactNode {
  return (
    <Text variant="strong" align="right" tabular {...text}>
      {useMoney().money(amount)}
    </Text>
  );
}

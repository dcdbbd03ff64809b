import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Money } from '@/components/purse';
import { Row, Text } from '@/components/ui';

export const resultOf = (difference: number): 'short' | 'over' | 'exact' =>
  difference < 0 ? 'short' : difference > 0 ? 'over' : 'exact';

const TONES = { short: 'danger', over: 'warning', exact: 'accent' } as const;

export function CountResult({ difference }: { difference: number }): ReactNode {
  const { t } = useTranslation();
  const result = resultOf(difference);
  return (
    <Row wrap>
      <Text variant="label" tone={TONES[result]}>
        {t(`cash.count.result.${result}`)}
      </Text>
      {difference !== 0 && <Money amount={difference} tone={TONES[result]} />}
    </Row>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/components/purse';
import { Button, Row, Text } from '@/components/ui';
import { sumBy } from '@/core/logic/arithmetic';
import { isEntry, spendingOf, type LedgerLine } from '@/core/logic/journal';
import { strikesOf } from '@/core/logic/ledger';
import { useFigures, useOpenPurse } from '@/store/openPurse';

interface Props {
  lines: readonly LedgerLine[];
  cashView: boolean;
  onClear(): void;
}

export function FoundSummary({ lines, cashView, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { cash } = useFigures();
  const strikes = strikesOf(useOpenPurse().snapshot);
  const spent = sumBy(lines, (line) =>
    isEntry(line) && !strikes.has(line.id) ? spendingOf(line) : 0,
  );
  const total = cashView
    ? t('ledger.found.cash', { amount: money(cash) })
    : spent > 0 && t('ledger.found.spent', { amount: money(spent) });
  return (
    <Row>
      <Text variant="label" aria-live="polite" testID="found" grow>
        {[t('ledger.found.entries', { count: lines.length }), total].filter(Boolean).join(' · ')}
      </Text>
      <Button kind="quiet" compact label={t('ledger.found.clear')} onPress={onClear} />
    </Row>
  );
}

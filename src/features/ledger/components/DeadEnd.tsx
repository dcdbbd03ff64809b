import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { EmptyState } from '@/components/ui';
import { goBack } from '@/navigation/goBack';
import { useOpenPurse } from '@/store/openPurse';

export type DeadEndCause =
  'missing' | 'struck' | 'orphaned' | 'handled' | 'paidByPurse' | 'reimbursement' | 'moneyBack';

/** Stands in for a screen whose address names an entry that it cannot work on. */
export function DeadEnd({ title, cause }: { title?: string; cause: DeadEndCause }): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  return (
    <PurseScreen title={title ?? t('ledger.detail.entry')}>
      <EmptyState
        icon="receipt-outline"
        tone="muted"
        title={t(`ledger.deadEnd.${cause}.title`)}
        message={t(`ledger.deadEnd.${cause}.message`)}
        action={{ label: t('ledger.deadEnd.back'), onPress: () => goBack(paths.home) }}
      />
    </PurseScreen>
  );
}

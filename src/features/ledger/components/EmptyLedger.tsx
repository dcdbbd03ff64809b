import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';

export function EmptyLedger(): ReactNode {
  const { t } = useTranslation();
  const { viewer, snapshot, paths } = useOpenPurse();
  const face = { icon: 'book-outline', title: t('ledger.empty.title') } as const;
  if (viewer === 'crew') return <EmptyState {...face} message={t('ledger.empty.forCrew')} />;

  const next = snapshot.people.length === 0 ? 'addPeople' : 'expense';
  return (
    <EmptyState
      {...face}
      message={t(`ledger.empty.${next}.message`)}
      action={{
        label: t(`ledger.empty.${next}.action`),
        onPress: () => router.navigate(paths[next]()),
      }}
    />
  );
}

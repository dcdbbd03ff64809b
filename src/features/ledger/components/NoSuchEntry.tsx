import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { EmptyState } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';

export function NoSuchEntry({ why = 'missing' }: { why?: 'missing' | 'alreadyStruck' }): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  return (
    <PurseScreen title={t('ledger.detail.entry')}>
      <EmptyState
        icon="book-outline"
        tone="muted"
        title={t(`ledger.${why}.title`)}
        message={t(`ledger.${why}.message`)}
        action={{ label: t('ledger.open'), onPress: () => router.dismissTo(paths.ledger()) }}
      />
    </PurseScreen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';
import { goBack } from '@/navigation/goBack';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.screen')} onBack={() => goBack('/')}>
      <EmptyState
        icon="compass-outline"
        tone="muted"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

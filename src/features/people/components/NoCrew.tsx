import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';

export function NoCrew(): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  return (
    <EmptyState
      icon="people-outline"
      title={t('people.empty.title')}
      message={t('people.empty.message')}
      action={{
        label: t('people.add'),
        icon: 'person-add-outline',
        onPress: () => router.navigate(paths.addPeople()),
      }}
    />
  );
}

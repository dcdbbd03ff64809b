import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '@/components/ui';

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('backup.restore.entry')}
      detail={t('backup.restore.entryDetail')}
      leading={<IconTile name="folder-open-outline" />}
      chevron
      onPress={() => router.navigate('/restore')}
    />
  );
}

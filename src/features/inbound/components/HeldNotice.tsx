import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useHeldItems } from '../hooks/useHeldItems';

/** Points to received expenses that have no purse yet, when there are any. */
export function HeldNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useHeldItems().data?.length;
  if (!count) return null;
  return (
    <ListCard>
      <ListRow
        title={t('inbound.held', { count })}
        leading={<IconTile name="file-tray-outline" tone="warning" />}
        chevron
        onPress={() => router.navigate('/receive')}
      />
    </ListCard>
  );
}

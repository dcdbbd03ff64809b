import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconTile, ListCard, ListRow } from '@/components/ui';
import { POCKETS } from '@/core/logic/effects';
import { useFigures, useOpenPurse } from '@/store/openPurse';

export function PocketWarnings(): ReactNode {
  const { t } = useTranslation();
  const figures = useFigures();
  return POCKETS.filter((pocket) => figures[pocket] < 0).map((pocket) => (
    <Banner
      key={pocket}
      tone="warning"
      title={t(`home.belowZero.${pocket}.title`)}
      message={t(`home.belowZero.${pocket}.message`)}
    />
  ));
}

export function PendingInbound(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, paths } = useOpenPurse();
  const count = snapshot.inbound.filter(({ status }) => status === 'pending').length;
  if (count === 0) return null;
  return (
    <ListCard testID="pending-inbound">
      <ListRow
        leading={<IconTile name="download-outline" tone="warning" />}
        title={t('home.inbound.title', { count })}
        detail={t('home.inbound.detail')}
        onPress={() => router.navigate(paths.inbound())}
        chevron
      />
    </ListCard>
  );
}

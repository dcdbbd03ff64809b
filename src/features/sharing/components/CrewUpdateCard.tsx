import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconTile, ListCard, ListRow } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';
import { useShareStatus } from '../hooks/useShareStatus';
import { needsNewCode } from '../pushStates';
import { PushCard } from './PushCard';

/** For the bookkeeper's Home: when the crew last heard, or the way to let them follow. */
export function CrewUpdateCard(): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  const status = useShareStatus();
  if (!status) return null;

  const openShare = {
    label: t('sharing.openShare'),
    onPress: () => router.navigate(paths.share()),
  };
  if (status.state !== 'off') {
    const action = needsNewCode(status.state) && <Button kind="secondary" compact {...openShare} />;
    return <PushCard status={status} action={action} />;
  }
  if (status.hasLeftover) {
    return (
      <Banner
        tone="warning"
        title={t('sharing.leftover.title')}
        message={t('sharing.leftover.message')}
        actions={[openShare]}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        title={t('sharing.toggle')}
        detail={t('sharing.toggleHint')}
        leading={<IconTile name="qr-code-outline" />}
        chevron
        onPress={openShare.onPress}
      />
    </ListCard>
  );
}

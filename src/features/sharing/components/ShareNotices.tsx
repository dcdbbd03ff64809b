import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner } from '@/components/form';
import { Banner } from '@/components/ui';
import type { ShareStatus } from '@/store/sharing/shareStatus';
import { useSharing, useSharingState } from '@/store/sharing/sharingContext';
import type { ShareControls } from '../hooks/useShareControls';

interface Props {
  status: ShareStatus;
  controls: ShareControls;
}

export function ShareNotices({ status, controls }: Props): ReactNode {
  const { t } = useTranslation();
  const { wake } = useSharing();
  const recordState = useSharingState((state) => state.recordState);
  const isOff = status.state === 'off';
  const replace = { label: t('sharing.leftover.replace'), onPress: controls.replaceLeftover };

  return (
    <>
      <ProblemBanner problem={controls.problem} />
      {isOff && recordState === 'damaged' && (
        <Banner tone="warning" message={t('sharing.record.damaged')} />
      )}
      {isOff && recordState === 'unreadable' && (
        <Banner
          tone="danger"
          message={t('sharing.record.unreadable')}
          actions={[{ label: t('common.tryAgain'), onPress: wake }]}
        />
      )}
      {status.oldCodeAlive && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('sharing.oldCodeAlive')} />
      )}
      {status.hasLeftover && (
        <Banner
          tone="warning"
          title={t('sharing.leftover.title')}
          message={t('sharing.leftover.message')}
          actions={[
            ...(isOff ? [{ ...replace, kind: 'primary' as const }] : []),
            { label: t('sharing.leftover.remove'), onPress: controls.removeLeftover },
            { label: t('sharing.leftover.keep'), onPress: controls.keepLeftover },
          ]}
        />
      )}
    </>
  );
}

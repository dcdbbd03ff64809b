import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '@/components/ui';
import { Meter } from '@/components/ui/Meter';
import { useOpenPurse } from '@/store/openPurse';
import { useSharingState } from '@/store/sharing/sharingContext';

/** Holds the code's place while it is being made, and until its first push has gone through. */
export function CodeComing(): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  const fraction = useSharingState(({ making }) => making[snapshot.purse.id]);

  return fraction === undefined ? (
    <Card>
      <EmptyState
        icon="hourglass-outline"
        title={t('sharing.firstPush.title')}
        message={t('sharing.firstPush.message')}
      />
    </Card>
  ) : (
    <Card>
      <EmptyState
        icon="key-outline"
        title={t('sharing.making')}
        message={t('sharing.makingHint')}
      />
      <Meter
        label={t('sharing.makingProgress', { percent: Math.round(fraction * 100) })}
        fraction={fraction}
      />
    </Card>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';

/** Says why a photo cannot be shown: it failed to load, or there is no such file. */
export function PhotoTrouble({ photo }: { photo: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const side = useOpenPurse().viewer === 'crew' ? 'crew' : 'keeper';
  if (!photo.isError)
    return <Banner icon="image-outline" message={t(`receipts.missing.${side}`)} />;
  return (
    <Banner
      tone="warning"
      message={t(`receipts.failed.${side}`)}
      actions={[{ label: t('common.tryAgain'), onPress: () => void photo.refetch() }]}
    />
  );
}

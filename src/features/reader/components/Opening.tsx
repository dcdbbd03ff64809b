import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, Screen } from '@/components/ui';

/** Shown while the stored copy is being opened. */
export function Opening(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('reader.appName')}>
      <Loading />
    </Screen>
  );
}

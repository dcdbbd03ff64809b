import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { refusalText, type Refusal } from '../receiving';

export function RefusalBanner({ refusal }: { refusal: Refusal }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner tone="danger" title={t('inbound.refused.title')} message={refusalText(t, refusal)} />
  );
}

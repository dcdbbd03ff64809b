import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '@/components/ui';
import { goBack } from '@/navigation/goBack';

export function RestoreFrame(props: Pick<ScreenProps, 'footer' | 'children'>): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('backup.restore.title')} onBack={() => goBack('/')} {...props} />;
}

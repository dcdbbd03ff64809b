import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashScreen } from '../components/CrashScreen';

export function KeeperCrashScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const isPurseList = usePathname() === '/';

  const allPurses = { label: t('shell.allPurses'), onPress: () => router.dismissTo('/') };
  return (
    <CrashScreen
      {...props}
      message={t('shell.crash.keeper')}
      wayOut={isPurseList ? undefined : allPurses}
    />
  );
}

import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { codePath } from '@/features/reader/crewPaths';
import { CrashScreen } from '../components/CrashScreen';

export function CrewCrashScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CrashScreen
      {...props}
      message={t('shell.crash.crew')}
      wayOut={{ label: t('shell.crash.enterCode'), onPress: () => router.replace(codePath()) }}
    />
  );
}

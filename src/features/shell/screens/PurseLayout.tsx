import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseChromeContext, type PurseChrome } from '@/components/purse';
import { ResumeUnsavedWork } from '@/features/expenses/components/ResumeUnsavedWork';
import { SampleMarker } from '@/features/sample/components/SampleMarker';
import { SamplePurse } from '@/features/sample/components/SamplePurse';
import { PushStateButton } from '@/features/sharing/components/PushStateButton';
import { SAMPLE_ID } from '@/navigation/paths';
import { PurseMenu } from '../components/PurseMenu';
import { ScreenStack } from '../components/ScreenStack';
import { StoredPurse } from '../components/StoredPurse';

export function PurseLayout(): ReactNode {
  const { t } = useTranslation();
  const { purseId } = useLocalSearchParams<{ purseId: string }>();
  const isSample = purseId === SAMPLE_ID;
  const chrome = useMemo<PurseChrome>(
    () => ({
      actions: (
        <>
          <PushStateButton />
          <PurseMenu />
        </>
      ),
      notice: isSample && <SampleMarker />,
      exit: { label: t('shell.allPurses'), go: () => router.dismissTo('/') },
    }),
    [isSample, t],
  );

  const screens = (
    <PurseChromeContext value={chrome}>
      <ScreenStack />
    </PurseChromeContext>
  );
  return isSample ? (
    <SamplePurse>{screens}</SamplePurse>
  ) : (
    <StoredPurse key={purseId} purseId={purseId}>
      {screens}
      <ResumeUnsavedWork />
    </StoredPurse>
  );
}

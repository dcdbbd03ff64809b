import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { ScreenStack } from '@/features/shell/components/ScreenStack';
import { useOwnPersonId, useReader } from '@/store/reader/readerContext';
import { FollowedPurse } from '../components/FollowedPurse';
import { NamePicker } from '../components/NamePicker';
import { Opening } from '../components/Opening';
import { codePath } from '../crewPaths';

export function FollowedLayout(): ReactNode {
  const { t } = useTranslation();
  const loaded = useReader((state) => state.loaded);
  const copy = useReader((state) => state.copy);
  const named = !!useOwnPersonId();

  if (!loaded) return <Opening />;
  if (!copy) return <Redirect href={codePath()} />;
  return (
    <FollowedPurse copy={copy}>
      {named ? (
        <ScreenStack />
      ) : (
        <PurseScreen title={t('reader.name.title')} onBack={undefined}>
          <NamePicker />
        </PurseScreen>
      )}
    </FollowedPurse>
  );
}

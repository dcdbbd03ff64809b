import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { QueryProvider } from '@/features/shell/components/QueryProvider';
import { ScreenStack } from '@/features/shell/components/ScreenStack';
import { useOwnPersonId, useReader } from '@/store/reader/readerContext';
import { FollowedPurse } from '../components/FollowedPurse';
import { NamePicker } from '../components/NamePicker';

export function FollowedLayout(): ReactNode {
  const { t } = useTranslation();
  const copy = useReader((state) => state.copy);
  const named = !!useOwnPersonId();

  if (!copy) return null;
  return (
    <QueryProvider>
      <FollowedPurse copy={copy}>
        {named ? (
          <ScreenStack />
        ) : (
          <PurseScreen title={t('reader.name.title')} onBack={undefined}>
            <NamePicker />
          </PurseScreen>
        )}
      </FollowedPurse>
    </QueryProvider>
  );
}

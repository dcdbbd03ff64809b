import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, ListRow } from '@/components/ui';

// Recognisable to someone who cannot read the language on the screen.
const ICON = 'language-outline';

const openPreferences = (): void => router.push('/preferences');

export function PreferencesButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={ICON} label={t('settings.title')} onPress={openPreferences} />;
}

export function PreferencesRow({ closeMenu }: { closeMenu(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('settings.title')}
      leading={<IconTile name={ICON} />}
      chevron
      onPress={() => {
        closeMenu();
        openPreferences();
      }}
    />
  );
}

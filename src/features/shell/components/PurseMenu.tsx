import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, ListCard, ListRow, Sheet } from '@/components/ui';
import { PreferencesRow } from '@/features/settings/components/PreferencesLinks';
import { useOpenPurse } from '@/store/openPurse';

const ITEMS = [
  { screen: 'share', icon: 'qr-code-outline' },
  { screen: 'inbound', icon: 'file-tray-outline' },
  { screen: 'export', icon: 'share-outline' },
  { screen: 'settings', icon: 'settings-outline' },
] as const;

export function PurseMenu(): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  const [open, setOpen] = useState(false);
  const title = t('shell.menu.title');
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ListCard>
            {ITEMS.map(({ screen, icon }) => (
              <ListRow
                key={screen}
                title={t(`shell.menu.${screen}`)}
                leading={<IconTile name={icon} />}
                chevron
                onPress={() => {
                  setOpen(false);
                  router.navigate(paths[screen]());
                }}
              />
            ))}
            <PreferencesRow closeMenu={() => setOpen(false)} />
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

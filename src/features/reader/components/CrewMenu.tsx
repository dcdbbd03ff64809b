import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Sheet,
  Text,
} from '@/components/ui';
import { PreferencesRow } from '@/features/settings/components/PreferencesLinks';
import { useOpenPurse } from '@/store/openPurse';
import { useOwnPersonId, useReader } from '@/store/reader/readerContext';
import { codePath, NAME_PATH } from '../crewPaths';

/** One sheet for the menu and for its question, because iOS cannot swap one modal for another. */
function MenuSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { name } = useOpenPurse().snapshot.purse;
  const named = !!useOwnPersonId();
  const leave = useReader((state) => state.leave);
  const [step, setStep] = useState<'menu' | 'asking' | 'failed'>('menu');

  if (step !== 'menu') {
    const confirm = async (): Promise<void> => {
      if (!(await leave()).ok) setStep('failed');
    };
    const answers = (
      <>
        <Button kind="danger" label={t('reader.leave.confirm')} onPress={confirm} />
        <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
      </>
    );
    return (
      <Sheet title={t('reader.leave.title', { name })} onClose={onClose} footer={answers}>
        <Text>{t('reader.leave.message')}</Text>
        {step === 'failed' && <Banner tone="danger" message={t('reader.leave.failed')} />}
      </Sheet>
    );
  }

  const goTo = (path: string) => (): void => {
    onClose();
    router.navigate(path);
  };
  return (
    <Sheet title={t('reader.menu.title')} onClose={onClose}>
      <ListCard>
        {named && (
          <ListRow
            title={t('reader.menu.name')}
            leading={<IconTile name="person-outline" />}
            chevron
            onPress={goTo(NAME_PATH)}
          />
        )}
        <ListRow
          title={t('reader.menu.code')}
          leading={<IconTile name="key-outline" />}
          chevron
          onPress={goTo(codePath())}
        />
        <PreferencesRow closeMenu={onClose} />
        <ListRow
          title={t('reader.menu.leave')}
          leading={<IconTile name="exit-outline" tone="danger" />}
          onPress={() => setStep('asking')}
        />
      </ListCard>
    </Sheet>
  );
}

export function CrewMenu(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('reader.menu.title')}
        onPress={() => setOpen(true)}
      />
      {open && <MenuSheet onClose={() => setOpen(false)} />}
    </>
  );
}

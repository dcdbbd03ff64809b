import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui';
import { Thumbnail } from './Thumbnail';
import { ZoomablePhoto } from './ZoomablePhoto';

/** A photo just taken, which has no address yet, to check before it is saved. */
export function UnsavedPhoto({ jpeg }: { jpeg: Uint8Array }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Thumbnail jpeg={jpeg} onPress={() => setOpen(true)} />
      {open && (
        <Modal
          supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
          aria-label={t('receipts.title')}
          onRequestClose={close}
        >
          <SafeAreaProvider>
            <Screen
              title={t('receipts.title')}
              onBack={close}
              backLabel={t('common.close')}
              ownScroll
              wide
            >
              <ZoomablePhoto jpeg={jpeg} />
            </Screen>
          </SafeAreaProvider>
        </Modal>
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Sheet, Text, useToast } from '@/components/ui';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';

function ChatSheet({ message, onClose }: { message: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const isSample = useOpenPurse().viewer === 'sample';
  const toast = useToast();
  const [failed, setFailed] = useState(false);

  async function share(): Promise<void> {
    try {
      if ((await shareSheet.shareText(message)) === 'copied') toast(t('chat.copied'));
      onClose();
    } catch {
      setFailed(true);
    }
  }

  const footer = (
    <>
      {failed && <Banner tone="danger" message={t('chat.failed')} />}
      {isSample && (
        <Text variant="small" tone="muted" align="center">
          {t('chat.sample')}
        </Text>
      )}
      <Button
        icon="share-outline"
        label={t('chat.share')}
        disabled={isSample}
        onPress={() => void share()}
      />
    </>
  );
  return (
    <Sheet title={t('chat.open')} onClose={onClose} footer={footer}>
      <Card>
        <Text selectable testID="chat-text">
          {message}
        </Text>
      </Card>
    </Sheet>
  );
}

/** Shows the message before it leaves the device. */
export function ChatButton({ compose }: { compose(): string }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="quiet"
        compact
        icon="chatbubble-ellipses-outline"
        label={t('chat.open')}
        onPress={() => setOpen(true)}
      />
      {open && <ChatSheet message={compose()} onClose={() => setOpen(false)} />}
    </>
  );
}

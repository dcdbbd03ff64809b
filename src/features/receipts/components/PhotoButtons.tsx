import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Row } from '@/components/ui';
import type { PhotoOrigin, PhotoProblem } from '@/core/interfaces/photos';
import type { Photo } from '@/core/models/receipt';
import { useKeeperServices } from '@/store/keeperContext';
import { useOpenPurse } from '@/store/openPurse';

interface Props {
  replacing: boolean;
  /** Stores what must outlast the camera, under which Android may end the app. */
  onOpen(): Promise<void>;
  /** Null when no photo came of it. */
  onClose(photo: Photo | null): Promise<void> | void;
  onRemove?: () => void;
}

export function PhotoButtons({ replacing, onOpen, onClose, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { photos, newId } = useKeeperServices();
  const { perform } = useOpenPurse();
  const [open, setOpen] = useState<PhotoOrigin | null>(null);
  const [trouble, setTrouble] = useState<{ origin: PhotoOrigin; code: PhotoProblem } | null>(null);

  async function take(origin: PhotoOrigin): Promise<void> {
    setOpen(origin);
    // Side by side, because a browser opens its picker only within the tap.
    const [, taken] = await Promise.all([onOpen(), photos.take(origin)]);
    setTrouble(taken.ok ? null : { origin, code: taken.problem.code });
    await onClose(taken.ok && taken.value ? { id: newId(), bytes: taken.value } : null);
    setOpen(null);
  }

  const button = (origin: PhotoOrigin, label: string): ReactNode => (
    <Button
      kind="secondary"
      compact
      label={label}
      icon={origin === 'camera' ? 'camera-outline' : 'images-outline'}
      busy={open === origin}
      disabled={!perform || (open !== null && open !== origin)}
      onPress={() => void take(origin)}
    />
  );

  return (
    <Column>
      {trouble?.code === 'accessDenied' && (
        <Banner
          tone="warning"
          title={t(`receipts.denied.${trouble.origin}`)}
          message={t('receipts.denied.advice')}
          actions={[
            { label: t('receipts.denied.settings'), onPress: () => void photos.openSettings() },
          ]}
        />
      )}
      {trouble?.code === 'unreadable' && (
        <Banner tone="danger" message={t(`receipts.unreadable.${trouble.origin}`)} />
      )}
      <Row wrap>
        {button('camera', t(replacing ? 'receipts.replace' : 'receipts.add'))}
        {button('library', t('receipts.fromLibrary'))}
        {onRemove && (
          <Button kind="quiet" compact label={t('receipts.remove')} onPress={onRemove} />
        )}
      </Row>
    </Column>
  );
}

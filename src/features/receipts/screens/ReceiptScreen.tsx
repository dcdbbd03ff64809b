import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import { Loading } from '@/components/ui';
import { idSchema } from '@/core/models/primitives';
import { PhotoTrouble } from '../components/PhotoTrouble';
import { ZoomablePhoto } from '../components/ZoomablePhoto';
import { usePhoto } from '../hooks/usePhoto';

// Dragging the picture sideways must not swipe the screen away.
const NO_SWIPE_BACK = { gestureEnabled: false };

export function ReceiptScreen(): ReactNode {
  const { t } = useTranslation();
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  // The id becomes a file's name, so nothing else from an address may pass.
  const photo = usePhoto(idSchema.safeParse(photoId).data ?? null);
  return (
    <PurseScreen title={t('receipts.title')} ownScroll={!!photo.data} wide>
      <Stack.Screen options={NO_SWIPE_BACK} />
      {photo.data && <ZoomablePhoto jpeg={photo.data} />}
      {!photo.data && (photo.isPending ? <Loading /> : <PhotoTrouble photo={photo} />)}
    </PurseScreen>
  );
}

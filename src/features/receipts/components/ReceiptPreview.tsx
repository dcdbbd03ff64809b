import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOpenPurse } from '@/store/openPurse';
import { usePhoto } from '../hooks/usePhoto';
import { PhotoTrouble } from './PhotoTrouble';
import { Thumbnail } from './Thumbnail';

/** A stored receipt, which opens full screen. */
export function ReceiptPreview({ photoId }: { photoId: string }): ReactNode {
  const { paths } = useOpenPurse();
  const photo = usePhoto(photoId);
  if (photo.isError || photo.data === null) return <PhotoTrouble photo={photo} />;
  return <Thumbnail jpeg={photo.data} onPress={() => router.navigate(paths.receipt(photoId))} />;
}

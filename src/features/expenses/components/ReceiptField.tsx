import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Field } from '@/components/ui';
import { PhotoButtons } from '@/features/receipts/components/PhotoButtons';
import { ReceiptPreview } from '@/features/receipts/components/ReceiptPreview';
import { UnsavedPhoto } from '@/features/receipts/components/UnsavedPhoto';
import type { DraftKeeping } from '../hooks/useDraftKeeping';

interface Props {
  draft: DraftKeeping;
  /** The photo that the expense gets unless a new one is taken. */
  storedPhotoId?: string | null;
}

export function ReceiptField({ draft, storedPhotoId }: Props): ReactNode {
  const { t } = useTranslation();
  const { photo, setPhoto, setCameraOpen } = draft;
  return (
    <Field label={t('receipts.title')}>
      <Column>
        {photo && <UnsavedPhoto jpeg={photo.bytes} />}
        {!photo && !!storedPhotoId && <ReceiptPreview photoId={storedPhotoId} />}
        <PhotoButtons
          replacing={!!(photo ?? storedPhotoId)}
          onOpen={() => setCameraOpen(true)}
          onClose={(taken) => {
            if (taken) setPhoto(taken);
            return setCameraOpen(false);
          }}
          onRemove={photo ? () => setPhoto(null) : undefined}
        />
      </Column>
    </Field>
  );
}

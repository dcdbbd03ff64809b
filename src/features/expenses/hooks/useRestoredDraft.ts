import { useEffect, useEffectEvent, useState } from 'react';
import { findEntry } from '@/core/logic/ledger';
import { useDraftFiles } from '@/features/receipts/hooks/useDraftFiles';
import { useKeeperServices } from '@/store/keeperContext';
import { useOpenPurse } from '@/store/openPurse';
import { readDraft, removeDraft, writeDraftPhoto, type ExpenseDraft } from '../expenseDrafts';

/** What was left in this form when the app last ended. Undefined while that is being read. */
export function useRestoredDraft(slot: string): ExpenseDraft | null | undefined {
  const { photos, newId } = useKeeperServices();
  const { snapshot } = useOpenPurse();
  const drafts = useDraftFiles();
  const [restored, setRestored] = useState<ExpenseDraft | null>();

  const restore = useEffectEvent(async (): Promise<ExpenseDraft | null> => {
    if (!drafts) return null;
    const draft = await readDraft(drafts, slot);
    if (!draft || findEntry(snapshot, draft.id)) {
      void removeDraft(drafts, slot);
      return null;
    }
    const bytes = draft.cameraOpen ? await photos.recover() : null;
    if (!bytes) return draft;
    const photo = { id: newId(), bytes };
    await writeDraftPhoto(drafts, slot, photo);
    return { ...draft, photo, typed: { ...draft.typed, newPhotoId: photo.id } };
  });
  useEffect(() => void restore().then(setRestored), []);
  return restored;
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Photo } from '@/core/models/receipt';
import { useDraftFiles } from '@/features/receipts/hooks/useDraftFiles';
import { useNewId } from '@/store/deviceContext';
import { removeDraft, writeDraft, writeDraftPhoto, type ExpenseDraft } from '../expenseDrafts';
import type { ExpenseFormState } from '../expenseForm';

export interface DraftKeeping {
  id: string;
  /** Taken in this form, and not saved yet. */
  photo: Photo | null;
  setPhoto(photo: Photo | null): void;
  setCameraOpen(open: boolean): Promise<void>;
  /** Once the expense is saved or discarded. */
  end(): Promise<void>;
}

/** Stores the form at every change, so that it survives the app being ended. */
export function useDraftKeeping(
  form: ExpenseFormState,
  slot: string,
  restored: ExpenseDraft | null,
): DraftKeeping {
  const drafts = useDraftFiles();
  const freshId = useNewId();
  const id = restored?.id ?? freshId;
  const [photo, setPhoto] = useState(restored?.photo ?? null);
  const status = useRef({ cameraOpen: false, ended: false });

  async function store(): Promise<void> {
    const { cameraOpen, ended } = status.current;
    if (!drafts || ended) return;
    const typed = form.getValues();
    const initial: Record<string, unknown> = form.formState.defaultValues ?? {};
    const changed = Object.entries(typed).some(([name, value]) => value !== initial[name]);
    if (changed || cameraOpen) await writeDraft(drafts, slot, { id, typed, cameraOpen });
    else await removeDraft(drafts, slot);
  }

  const onChange = useEffectEvent(() => void store());
  useEffect(() => {
    const stop = form.subscribe({ formState: { values: true }, callback: () => onChange() });
    // Against the form's own initial values, so that leaving still asks before discarding.
    if (restored) form.reset(restored.typed, { keepDefaultValues: true });
    return stop;
  }, [form, restored]);

  return {
    id,
    photo,
    setPhoto(next) {
      setPhoto(next);
      if (drafts) void writeDraftPhoto(drafts, slot, next);
      form.setValue('newPhotoId', next?.id ?? null, { shouldDirty: true });
    },
    setCameraOpen(open) {
      status.current.cameraOpen = open;
      return store();
    },
    async end() {
      status.current.ended = true;
      if (drafts) await removeDraft(drafts, slot);
    },
  };
}

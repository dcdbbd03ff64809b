import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { findEntry } from '@/core/logic/ledger';
import {
  attachPhoto,
  expenseAwaitingPhoto,
  noteAwaitingPhoto,
} from '@/features/receipts/attachPhoto';
import { useDraftFiles } from '@/features/receipts/hooks/useDraftFiles';
import type { DraftFiles } from '@/store/draftFiles';
import { useKeeperServices } from '@/store/keeperContext';
import { useOpenPurse } from '@/store/openPurse';
import { draftSlots, NEW_EXPENSE, readDraft, removeDraft } from '../expenseDrafts';
import { findOrigin, findStandingExpense } from '../findOrigin';

/** When a purse opens, goes back to the expense or photo that the app was ended in the middle of. */
export function ResumeUnsavedWork(): null {
  const { photos, newId } = useKeeperServices();
  const { snapshot, paths, perform } = useOpenPurse();
  const files = useDraftFiles();
  const pathname = usePathname();

  async function finishPhoto(drafts: DraftFiles): Promise<string | null> {
    const expenseId = await expenseAwaitingPhoto(drafts);
    if (!expenseId || !perform) return null;
    const bytes = await photos.recover();
    if (bytes) await attachPhoto(perform, expenseId, { id: newId(), bytes });
    await noteAwaitingPhoto(drafts, null);
    return paths.entry(expenseId);
  }

  function formOf(slot: string): string | null {
    if (slot === NEW_EXPENSE) return paths.expense();
    if (findOrigin(snapshot, { inboundId: slot }).ok) return paths.expense({ inboundId: slot });
    const original = findStandingExpense(snapshot, slot);
    return original.ok ? paths.correct(original.value) : null;
  }

  async function findDraft(drafts: DraftFiles): Promise<string | null> {
    for (const slot of await draftSlots(drafts)) {
      const [draft, address] = [await readDraft(drafts, slot), formOf(slot)];
      if (address && draft && !findEntry(snapshot, draft.id)) return address;
      await removeDraft(drafts, slot);
    }
    return null;
  }

  const findWork = useEffectEvent(
    async () => files && ((await finishPhoto(files)) ?? (await findDraft(files))),
  );
  // A link that opened another screen comes first, and the draft waits in its form.
  const resume = useEffectEvent((address: string | null) => {
    if (address && pathname === paths.home) router.navigate(address);
  });
  useEffect(() => void findWork().then((address) => resume(address)), []);
  return null;
}

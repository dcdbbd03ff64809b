import * as z from 'zod';
import { idSchema } from '@/core/models/primitives';
import type { Photo } from '@/core/models/receipt';
import type { DraftFiles } from '@/store/draftFiles';
import { typedExpenseSchema, type ExpenseOrigin } from './expenseForm';

export const NEW_EXPENSE = 'new';

const storedSchema = z.object({
  /** The expense's own id, so that a draft which outlives its save is known for one. */
  id: idSchema,
  typed: typedExpenseSchema,
  cameraOpen: z.boolean(),
});
type StoredDraft = z.infer<typeof storedSchema>;
export type ExpenseDraft = StoredDraft & { photo: Photo | null };

/** A correction and a received expense each have a draft apart from the new expense's. */
export const slotOf = ({ original, received }: ExpenseOrigin): string =>
  (original ?? received)?.id ?? NEW_EXPENSE;

export const draftSlots = async (drafts: DraftFiles): Promise<string[]> =>
  (await drafts.names()).flatMap((name) => /^(.+)\.json$/.exec(name)?.[1] ?? []);

export const writeDraft = (drafts: DraftFiles, slot: string, draft: StoredDraft): Promise<void> =>
  drafts.write(`${slot}.json`, new TextEncoder().encode(JSON.stringify(draft)));

export const writeDraftPhoto = (
  drafts: DraftFiles,
  slot: string,
  photo: Photo | null,
): Promise<void> => drafts.write(`${slot}.jpg`, photo?.bytes ?? null);

export async function removeDraft(drafts: DraftFiles, slot: string): Promise<void> {
  await Promise.all([drafts.write(`${slot}.json`, null), writeDraftPhoto(drafts, slot, null)]);
}

export async function readDraft(drafts: DraftFiles, slot: string): Promise<ExpenseDraft | null> {
  const stored = await drafts
    .read(`${slot}.json`)
    .then((bytes) => bytes && storedSchema.parse(JSON.parse(new TextDecoder().decode(bytes))))
    .catch(() => null);
  if (!stored) return null;
  const id = stored.typed.newPhotoId;
  const bytes = id ? await drafts.read(`${slot}.jpg`) : null;
  return { ...stored, photo: id && bytes ? { id, bytes } : null };
}

import { withPhoto } from '@/core/actions/expenses';
import type { Photo } from '@/core/models/receipt';
import type { Result } from '@/core/result';
import type { DraftFiles } from '@/store/draftFiles';
import type { OpenPurse } from '@/store/openPurse';

const AWAITING = 'awaiting-photo';

export const attachPhoto = (
  perform: NonNullable<OpenPurse['perform']>,
  expenseId: string,
  photo: Photo,
): Promise<Result> => perform(withPhoto(expenseId, photo), [photo]);

export async function storedPhoto(
  load: OpenPurse['loadPhoto'],
  id?: string | null,
): Promise<Photo | null> {
  const bytes = id ? await load(id) : null;
  return id && bytes ? { id, bytes } : null;
}

/** Notes which saved expense the camera is open for, or with null that it has closed. */
export const noteAwaitingPhoto = (drafts: DraftFiles, expenseId: string | null): Promise<void> =>
  drafts.write(AWAITING, expenseId ? new TextEncoder().encode(expenseId) : null);

export async function expenseAwaitingPhoto(drafts: DraftFiles): Promise<string | null> {
  const note = await drafts.read(AWAITING);
  return note && new TextDecoder().decode(note);
}

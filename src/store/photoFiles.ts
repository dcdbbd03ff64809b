import type { FileStore } from '@/core/interfaces/storage';
import type { Photo } from '@/core/models/receipt';
import { photoIds, type Snapshot } from '@/core/models/snapshot';
import type { Result } from '@/core/result';
import { storageFailure } from '@/core/storageFailure';

export type Photos = Iterable<Photo> | AsyncIterable<Photo>;

const folderOf = (purseId: string): string => `receipts-${purseId}`;
const nameOf = (photoId: string): string => `${photoId}.jpg`;

// A file that nothing names does no harm, and the next sweep tries again.
const leaveForLater = (): void => undefined;

export const readPhoto = (
  files: FileStore,
  purseId: string,
  photoId: string,
): Promise<Uint8Array | null> => files.read(folderOf(purseId), nameOf(photoId));

/** Writes photos ahead of the rows that name them, and takes them back if `commit` fails. */
export async function withPhotos<Value>(
  files: FileStore,
  purseId: string,
  photos: Photos,
  commit: () => Promise<Result<Value>>,
): Promise<Result<Value>> {
  const folder = folderOf(purseId);
  const written: string[] = [];

  async function writeAndCommit(): Promise<Result<Value>> {
    let present: string[] | undefined;
    for await (const { id, bytes } of photos) {
      present ??= await files.list(folder);
      // An id always names the same picture, so a file that is there is left untouched.
      if (present.includes(nameOf(id))) continue;
      written.push(nameOf(id));
      await files.write(folder, nameOf(id), bytes);
    }
    return commit();
  }

  const result = await writeAndCommit().catch(storageFailure);
  if (!result.ok) await Promise.allSettled(written.map((name) => files.remove(folder, name)));
  return result;
}

/** Removes the files that the purse no longer names. */
export function sweepPhotos(files: FileStore, snapshot: Snapshot): Promise<unknown> {
  const folder = folderOf(snapshot.purse.id);
  const needed = new Set([...photoIds(snapshot)].map(nameOf));
  return files
    .list(folder)
    .then((names) => names.filter((name) => !needed.has(name)))
    .then((spare) => Promise.all(spare.map((name) => files.remove(folder, name))))
    .catch(leaveForLater);
}

export const removePhotos = (files: FileStore, purseId: string): Promise<void> =>
  files.removeFolder(folderOf(purseId)).catch(leaveForLater);

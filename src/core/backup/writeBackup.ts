import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { encodeJson } from '@/core/encodeJson';
import type { DeleteAccess } from '@/core/interfaces/relay';
import { photoIds, type Snapshot } from '@/core/models/snapshot';
import { deleteAccessSchema } from '@/core/sharing/keys';
import { between, withProgress, type Progress } from '@/core/steps';
import { adler32, checksumsOf } from './checksum';
import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  BACKUP_VERSION,
  BOOKS_SHARE,
  MEGABYTE,
  type BackedUpPhoto,
} from './format';

export interface BackupSource {
  snapshot: Snapshot;
  sharing: DeleteAccess | null;
  appVersion: string;
  exportedAt: string;
  loadPhoto(photoId: string): Promise<Uint8Array | null>;
}

/** Stops a backup that Restore would refuse, which would be worse than none. */
export class BackupTooLarge extends Error {
  constructor(readonly part: 'file' | 'books') {
    super(`A backup's ${part} may take ${BACKUP_LIMITS[part]} MB`);
  }
}

/** A backup file in pieces: the books, then one photo at a time. */
export async function* writeBackup(
  { snapshot, sharing, appVersion, exportedAt, loadPhoto }: BackupSource,
  report?: Progress,
): AsyncGenerator<Uint8Array> {
  let size = 0;
  function piece(content: string | Uint8Array, limit: BackupTooLarge['part']): Uint8Array {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    size += bytes.length;
    if (size > BACKUP_LIMITS[limit] * MEGABYTE) throw new BackupTooLarge(limit);
    return bytes;
  }

  // The schema drops any other key or token that came along.
  const parts = { ...snapshot, sharing: sharing && deleteAccessSchema.parse(sharing) };
  const ids = [...photoIds(snapshot)];
  const booksShare = ids.length > 0 ? BOOKS_SHARE : 1;
  const summed = booksShare * 0.7;
  const summing = between(0, summed, checksumsOf(parts, Object.keys(parts)));
  const checksums = await withProgress(summing, report);
  const envelope = { format: BACKUP_FORMAT, formatVersion: BACKUP_VERSION, appVersion, exportedAt };
  const encoding = between(summed, summed, encodeJson({ ...envelope, ...parts, checksums }));
  const books = concatBytes(...(await withProgress(encoding, report)));
  yield piece(books.subarray(0, -1), 'books');
  yield piece(',"photos":[', 'books');

  for (const [index, id] of ids.entries()) {
    const bytes = await loadPhoto(id);
    const photo: BackedUpPhoto = {
      id,
      checksum: bytes && adler32(bytes),
      jpeg: bytes && base64.encode(bytes),
    };
    yield piece(`${index > 0 ? ',' : ''}\n${JSON.stringify(photo)}`, 'file');
    await report?.(booksShare + ((index + 1) / ids.length) * (1 - booksShare));
  }
  yield piece(']}\n', 'file');
}

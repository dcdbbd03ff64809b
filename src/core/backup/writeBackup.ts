import { base64 } from '@scure/base';
import type { DeleteAccess } from '@/core/interfaces/relay';
import { photoIds, type Snapshot } from '@/core/models/snapshot';
import { deleteAccessSchema } from '@/core/sharing/keys';
import { adler32, checksumOf } from './checksum';
import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  BACKUP_VERSION,
  MEGABYTE,
  type BackedUpPhoto,
  type Progress,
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
  function piece(text: string, limit: BackupTooLarge['part']): Uint8Array {
    const bytes = new TextEncoder().encode(text);
    size += bytes.length;
    if (size > BACKUP_LIMITS[limit] * MEGABYTE) throw new BackupTooLarge(limit);
    return bytes;
  }

  // The schema drops any other key or token that came along.
  const parts = { ...snapshot, sharing: sharing && deleteAccessSchema.parse(sharing) };
  const checksums = Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [name, checksumOf(part)]),
  );
  const envelope = { format: BACKUP_FORMAT, formatVersion: BACKUP_VERSION, appVersion, exportedAt };
  const books = JSON.stringify({ ...envelope, ...parts, checksums });
  yield piece(`${books.slice(0, -1)},"photos":[`, 'books');

  const ids = [...photoIds(snapshot)];
  for (const [index, id] of ids.entries()) {
    const bytes = await loadPhoto(id);
    const photo: BackedUpPhoto = {
      id,
      checksum: bytes && adler32(bytes),
      jpeg: bytes && base64.encode(bytes),
    };
    yield piece(`${index > 0 ? ',' : ''}\n${JSON.stringify(photo)}`, 'file');
    await report?.((index + 1) / ids.length);
  }
  yield piece(']}\n', 'file');
}

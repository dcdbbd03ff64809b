import { base64 } from '@scure/base';
import type { SeekableFile } from '@/core/interfaces/documents';
import type { Photo } from '@/core/models/receipt';
import { photoIds, type Snapshot } from '@/core/models/snapshot';
import { done, fail, succeed } from '@/core/result';
import { adler32 } from './checksum';
import type { Progress } from '@/core/steps';
import { BACKUP_LIMITS, MEGABYTE, type BackedUpPhoto, type BackupResult } from './format';
import type { Span } from './outline';

export interface PhotoInFile extends Span {
  id: string;
  checksum: number | null;
}

/** Finds each photo that the purse names. One that the backup marks as lost is left out. */
export function locatePhotos(
  snapshot: Snapshot,
  listed: readonly BackedUpPhoto[],
  spans: readonly Span[],
): BackupResult<PhotoInFile[]> {
  const byId = new Map<string, BackedUpPhoto>();
  for (const photo of listed) {
    if (byId.has(photo.id)) return fail('duplicateId', { id: photo.id });
    byId.set(photo.id, photo);
  }

  const located: PhotoInFile[] = [];
  for (const id of photoIds(snapshot)) {
    const photo = byId.get(id);
    if (photo?.jpeg === null) continue;
    const span = photo && spans[Number(photo.jpeg)];
    if (!span) return fail('photoMissing', { id });
    located.push({ id, checksum: photo.checksum, ...span });
  }
  return succeed(located);
}

async function readJpeg(file: SeekableFile, photo: PhotoInFile): Promise<Uint8Array | null> {
  if (photo.end - photo.start > BACKUP_LIMITS.photo * MEGABYTE) return null;
  const text = new TextDecoder().decode(await file.read(photo.start, photo.end));
  try {
    const bytes = base64.decode(JSON.parse(text) as string);
    const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
    const isSound = photo.checksum === null ? isJpeg : photo.checksum === adler32(bytes);
    return isSound ? bytes : null;
  } catch {
    return null;
  }
}

export async function checkPhotos(
  file: SeekableFile,
  photos: readonly PhotoInFile[],
  report: Progress,
): Promise<BackupResult> {
  for (const [index, photo] of photos.entries()) {
    await report(index / photos.length);
    if (!(await readJpeg(file, photo))) return fail('photoDamaged', { id: photo.id });
  }
  return done;
}

/** Reads checked photos from the file again, one at a time. */
export async function* eachPhoto(
  file: SeekableFile,
  photos: readonly PhotoInFile[],
  report?: Progress,
): AsyncGenerator<Photo> {
  for (const [index, photo] of photos.entries()) {
    const bytes = await readJpeg(file, photo);
    if (!bytes) throw new Error('The backup has changed since it was checked');
    yield { id: photo.id, bytes };
    await report?.((index + 1) / photos.length);
  }
}

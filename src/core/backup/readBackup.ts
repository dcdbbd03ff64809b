import * as z from 'zod';
import type { SeekableFile } from '@/core/interfaces/documents';
import type { DeleteAccess } from '@/core/interfaces/relay';
import { readSnapshotInSteps } from '@/core/logic/checks';
import { parseWith } from '@/core/models/parse';
import type { Photo } from '@/core/models/receipt';
import { photoIds, type Snapshot } from '@/core/models/snapshot';
import { done, fail, succeed } from '@/core/result';
import { between, withProgress, type Progress } from '@/core/steps';
import { checksumsOf } from './checksum';
import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  BACKUP_VERSION,
  BOOKS_SHARE,
  extrasSchema,
  MEGABYTE,
  type BackupResult,
} from './format';
import { readOutline } from './outline';
import { checkPhotos, eachPhoto, locatePhotos } from './photos';

const HEAD_BYTES = 64;
// Where the progress bar stands on the way through the books.
const [OUTLINED, PARSED] = [BOOKS_SHARE * 0.3, BOOKS_SHARE * 0.6];

const envelopeSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT) });

export interface Backup {
  exportedAt: string;
  snapshot: Snapshot;
  sharing: DeleteAccess | null;
  photoCount: number;
  /** Photos that the purse names and the device had lost before the backup was made. */
  lostPhotoCount: number;
  photos(report?: Progress): AsyncIterable<Photo>;
}

/** Turns away a video or an archive without reading through it. */
async function checkAtAGlance(file: SeekableFile): Promise<BackupResult> {
  if (file.size > BACKUP_LIMITS.file * MEGABYTE) {
    return fail('fileTooLarge', { max: BACKUP_LIMITS.file });
  }
  if (file.size === 0) return fail('fileEmpty');
  const head = new TextDecoder().decode(await file.read(0, HEAD_BYTES));
  return /^\s*(\{|$)/.test(head) ? done : fail('notABackup');
}

function parseEnvelope(json: Uint8Array): BackupResult<Record<string, unknown>> {
  let data: unknown;
  try {
    data = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(json));
  } catch {
    const text = new TextDecoder().decode(json);
    if (!text.includes(BACKUP_FORMAT)) return fail('notABackup');
    return fail(text.trimEnd().endsWith('}') ? 'brokenText' : 'cutShort');
  }
  const envelope = envelopeSchema.safeParse(data).data;
  if (!envelope) return fail('notABackup');
  return envelope.formatVersion === BACKUP_VERSION ? succeed(envelope) : fail('versionMismatch');
}

async function check(file: SeekableFile, report?: Progress): Promise<BackupResult<Backup>> {
  const glance = await checkAtAGlance(file);
  if (!glance.ok) return glance;
  const outline = await readOutline(file, (part) => report?.(part * OUTLINED));
  if (!outline.ok) return outline;
  const data = parseEnvelope(outline.value.json);
  if (!data.ok) return data;
  const reading = between(OUTLINED, PARSED, readSnapshotInSteps(data.value));
  const snapshot = await withProgress(reading, report);
  if (!snapshot.ok) return snapshot;
  const extras = parseWith(extrasSchema, data.value);
  if (!extras.ok) return extras;

  const { checksums, photos: listed, ...about } = extras.value;
  const parts = Object.keys(checksums);
  const summing = between(PARSED, BOOKS_SHARE, checksumsOf(data.value, parts));
  const found = await withProgress(summing, report);
  const place = parts.find((part) => found[part] !== checksums[part]);
  if (place !== undefined) return fail('altered', { place });

  const photos = locatePhotos(snapshot.value, listed, outline.value.spans);
  if (!photos.ok) return photos;
  const sound = await checkPhotos(file, photos.value, (part) =>
    report?.(BOOKS_SHARE + part * (1 - BOOKS_SHARE)),
  );
  if (!sound.ok) return sound;

  return succeed({
    ...about,
    snapshot: snapshot.value,
    photoCount: photos.value.length,
    lostPhotoCount: photoIds(snapshot.value).size - photos.value.length,
    photos: (reportPhotos) => eachPhoto(file, photos.value, reportPhotos),
  });
}

/** Checks the whole file, down to each photo, and changes nothing. */
export const readBackup = (file: SeekableFile, report?: Progress): Promise<BackupResult<Backup>> =>
  check(file, report).catch(() => fail('fileUnreadable'));

import * as z from 'zod';
import { LIMITS } from '@/core/models/limits';
import { idSchema, instantSchema, orNull } from '@/core/models/primitives';
import type { Problem, ProblemCode, Result } from '@/core/result';
import { deleteAccessSchema } from '@/core/sharing/keys';

export const BACKUP_FORMAT = 'kittiwake-backup';
export const BACKUP_VERSION = 1;

export const MEGABYTE = 1_000_000;

/** In megabytes. `books` is everything but the photos, which has to fit in memory at once. */
export const BACKUP_LIMITS = { file: 1000, books: 100, photo: 20 } as const;

const photoSchema = z.object({
  id: idSchema,
  /** Base64. Null for a photo that the device had lost by the time of the backup. */
  jpeg: z.string().nullable(),
  checksum: orNull(z.int()),
});
export type BackedUpPhoto = z.infer<typeof photoSchema>;

/** What a backup holds beside the snapshot. */
export const extrasSchema = z.object({
  exportedAt: instantSchema,
  /** Enough to delete the copy that the crew reads, and not to read or write it. */
  sharing: orNull(deleteAccessSchema),
  checksums: z.record(z.string(), z.int()).default({}),
  photos: z
    .array(z.unknown())
    .max(LIMITS.entries + LIMITS.inbound)
    .pipe(z.array(photoSchema))
    .default([]),
});

export type FileProblemCode =
  | 'fileTooLarge'
  | 'booksTooLarge'
  | 'fileEmpty'
  | 'fileUnreadable'
  | 'cutShort'
  | 'brokenText'
  | 'altered'
  | 'photoMissing'
  | 'photoDamaged'
  | 'notHandedOver';

export type BackupProblem = Problem<ProblemCode | FileProblemCode>;
export type BackupResult<Value = void> = Result<Value, BackupProblem['code']>;

/** The part of a progress bar that the books get. The photos get the rest. */
export const BOOKS_SHARE = 0.5;

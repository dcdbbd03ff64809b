import * as z from 'zod';
import { instantSchema } from '@/core/models/primitives';
import { FULL_ROOM, roomSchema } from './receiptPlan';

// Apart from record.ts, so that a device which shares nothing starts without zod.

/** A purse's copy on the relay. */
const copySchema = z.object({ purseId: z.string(), lookupId: z.string() });
export type Copy = z.infer<typeof copySchema>;

// The next push finds all of this out again, so a damaged value starts afresh.
const progressSchema = z.object({
  /** The highest version that was ever attempted. */
  version: z.int().catch(0),
  /** The purse's revision that the relay has in full, receipts included. */
  sentRevision: z.int().nullable().catch(null),
  pushedAt: instantSchema.nullable().catch(null),
  skippedReceiptIds: z.array(z.string()).catch([]),
  room: roomSchema.catch(FULL_ROOM),
  /** When a delete was last sent, in milliseconds, by the receipt's id in lower case. */
  recentDeletes: z.record(z.string(), z.number()).catch({}),
});
export type ShareProgress = z.infer<typeof progressSchema>;

export const shareSchema = copySchema.extend(progressSchema.shape);
export type Share = z.infer<typeof shareSchema>;

/** All that the device stores about sharing, secrets aside. One write changes it as a whole. */
export const recordSchema = z.object({
  shares: z.array(shareSchema),
  /** Waiting to be deleted from the relay. */
  removals: z.array(copySchema),
  /** Named by a restored backup. The user decides whether they go. */
  leftovers: z.array(copySchema),
});
export type SharingRecord = z.infer<typeof recordSchema>;

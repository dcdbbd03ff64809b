import * as z from 'zod';
import { instantSchema } from '@/core/models/primitives';
import { FULL_ROOM, roomSchema } from './receiptPlan';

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

const shareSchema = copySchema.extend(progressSchema.shape);
export type Share = z.infer<typeof shareSchema>;

/** All that the device stores about sharing, secrets aside. One write changes it as a whole. */
const recordSchema = z.object({
  shares: z.array(shareSchema),
  /** Waiting to be deleted from the relay. */
  removals: z.array(copySchema),
  /** Named by a restored backup. The user decides whether they go. */
  leftovers: z.array(copySchema),
});
export type SharingRecord = z.infer<typeof recordSchema>;
export type RecordChange = (record: SharingRecord) => SharingRecord;

export const NOTHING_SHARED: SharingRecord = { shares: [], removals: [], leftovers: [] };

/** Null when the stored text is damaged. */
export function readRecord(stored: string | null): SharingRecord | null {
  try {
    return stored === null ? NOTHING_SHARED : recordSchema.parse(JSON.parse(stored));
  } catch {
    return null;
  }
}

export const copyOf = <Item extends Copy>(copies: Item[], purseId: string): Item | undefined =>
  copies.find((copy) => copy.purseId === purseId);

const without = <Item extends Copy>(copies: Item[], lookupId: string): Item[] =>
  copies.filter((copy) => copy.lookupId !== lookupId);

export const forgetCopy = (record: SharingRecord, { lookupId }: Copy): SharingRecord => ({
  shares: without(record.shares, lookupId),
  removals: without(record.removals, lookupId),
  leftovers: without(record.leftovers, lookupId),
});

export function queueRemoval(record: SharingRecord, copy: Copy | undefined): SharingRecord {
  if (!copy) return record;
  const { purseId, lookupId } = copy;
  const rest = forgetCopy(record, copy);
  return { ...rest, removals: [...rest.removals, { purseId, lookupId }] };
}

/** Shares a purse under a new code, in place of any that it had. */
export function startShare(record: SharingRecord, copy: Copy): SharingRecord {
  const rest = queueRemoval(record, copyOf(record.shares, copy.purseId));
  return { ...rest, shares: [...rest.shares, shareSchema.parse(copy)] };
}

export const updateShare = (
  record: SharingRecord,
  { lookupId }: Copy,
  progress: Partial<ShareProgress>,
): SharingRecord => ({
  ...record,
  shares: record.shares.map((share) =>
    share.lookupId === lookupId ? { ...share, ...progress } : share,
  ),
});

export function addLeftover(record: SharingRecord, copy: Copy): SharingRecord {
  const known = [...record.shares, ...record.removals, ...record.leftovers];
  if (known.some(({ lookupId }) => lookupId === copy.lookupId)) return record;
  return { ...record, leftovers: [copy, ...record.leftovers] };
}

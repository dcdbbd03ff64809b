import {
  recordSchema,
  shareSchema,
  type Copy,
  type Share,
  type ShareProgress,
  type SharingRecord,
} from './recordSchema';

export type { Copy, Share, ShareProgress, SharingRecord };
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

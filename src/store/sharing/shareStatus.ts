import type { ReceiptCount } from '@/core/sharing/push';
import { copyOf, type Copy, type Share } from '@/core/sharing/record';
import type { Holdup, SharingState } from './sharingStore';

export type PushState = 'off' | 'upToDate' | 'sending' | Holdup;

/** What the screens show of one purse's sharing. */
export interface ShareStatus {
  state: PushState;
  /** Null until its first push has succeeded: before that it would open nothing. */
  code: string | null;
  pushedAt: string | null;
  isMakingCode: boolean;
  receipts: ReceiptCount | null;
  skippedReceiptIds: readonly string[];
  /** An earlier code's copy could not be deleted yet. */
  oldCodeAlive: boolean;
  /** A restored backup has named a copy that this device does not update. */
  hasLeftover: boolean;
}

const NONE: readonly string[] = [];

function stateOf({ pending, codes, online }: SharingState, { lookupId }: Share): PushState {
  const push = pending[lookupId];
  if (!codes[lookupId]) return 'keysLost';
  if (!push) return 'upToDate';
  return push.holdup ?? (online ? 'sending' : 'waiting');
}

export function shareStatusOf(sharing: SharingState, purseId: string): ShareStatus {
  const { record, codes, pending, making, online } = sharing;
  const share = copyOf(record.shares, purseId);
  const state = share ? stateOf(sharing, share) : 'off';
  const isOverdue = ({ lookupId }: Copy): boolean =>
    !online || pending[lookupId]?.holdup === 'waiting' || Boolean(share?.pushedAt);
  return {
    state,
    code: (share?.pushedAt && state !== 'codeRefused' && codes[share.lookupId]) || null,
    pushedAt: share?.pushedAt ?? null,
    isMakingCode: making[purseId] !== undefined,
    receipts: (share && pending[share.lookupId]?.receipts) ?? null,
    skippedReceiptIds: share?.skippedReceiptIds ?? NONE,
    oldCodeAlive: record.removals.some((copy) => copy.purseId === purseId && isOverdue(copy)),
    hasLeftover: copyOf(record.leftovers, purseId) !== undefined,
  };
}

import type { ReceiptCount } from '@/core/sharing/push';
import { copyOf, type Share } from '@/core/sharing/record';
import type { Holdup, SharingState } from './sharingStore';

export type PushState = 'off' | 'upToDate' | 'sending' | Holdup;

/** What the screens show of one purse's sharing. */
export interface ShareStatus {
  state: PushState;
  /** Null until its first push has succeeded: before that it would open nothing. */
  code: string | null;
  pushedAt: string | null;
  /** How far the making of a code has come, from 0 to 1. */
  making: number | null;
  receipts: ReceiptCount | null;
  skippedReceiptIds: readonly string[];
  /** An earlier code's copy is still waiting to be deleted. */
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
  const { record, codes, pending, making } = sharing;
  const share = copyOf(record.shares, purseId);
  const state = share ? stateOf(sharing, share) : 'off';
  return {
    state,
    code: (share?.pushedAt && state !== 'codeRefused' && codes[share.lookupId]) || null,
    pushedAt: share?.pushedAt ?? null,
    making: making[purseId] ?? null,
    receipts: (share && pending[share.lookupId]?.receipts) ?? null,
    skippedReceiptIds: share?.skippedReceiptIds ?? NONE,
    oldCodeAlive: copyOf(record.removals, purseId) !== undefined,
    hasLeftover: copyOf(record.leftovers, purseId) !== undefined,
  };
}

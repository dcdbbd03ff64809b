import type { Result } from '@/core/result';

/**
 * `unreachable` is everything worth trying again: no connection, a timeout, a busy or failing relay,
 * or an answer from something else. It may carry `retryAfterMs`. `conflict` carries the relay's
 * `version`. `tooLarge` carries a `scope`: the whole `purse`, or this one `request`.
 */
export type RelayProblem =
  'unreachable' | 'notFound' | 'forbidden' | 'gone' | 'conflict' | 'tooLarge';

export type RelayResult<Value = void> = Promise<Result<Value, RelayProblem>>;

export interface WriteAccess {
  lookupId: string;
  writeToken: string;
}

export interface DeleteAccess {
  lookupId: string;
  deleteToken: string;
}

export interface PushReply {
  version: number;
  updatedAt: string;
  /** The receipts that the relay holds, in lower case. */
  receiptIds: string[];
}

export interface SealedLedger {
  sealed: Uint8Array;
  version: number;
  etag: string;
  updatedAt: string;
}

/** The server that holds sealed purses. Every call ends in time, and none rejects. */
export interface RelayReader {
  /** Null when the ledger still has the given `etag`. */
  getLedger(lookupId: string, etag?: string): RelayResult<SealedLedger | null>;
  getReceipt(lookupId: string, receiptId: string): RelayResult<Uint8Array>;
}

/** The bookkeeper's side of it. */
export interface RelayWriter {
  putLedger(access: WriteAccess, version: number, sealed: Uint8Array): RelayResult<PushReply>;
  deletePurse(access: DeleteAccess): RelayResult;
  putReceipt(access: WriteAccess, receiptId: string, sealed: Uint8Array): RelayResult;
  deleteReceipt(access: WriteAccess, receiptId: string): RelayResult;
}

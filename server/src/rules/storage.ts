/** All that the rules know of a purse: everything but the sealed bytes. */
export interface PurseRecord {
  /** Random, and new with every write, so a write can tell that it judged a stale record. */
  revision: string;
  /** SHA-256 of the delete token, in hex. Null marks a tombstone. */
  tokenHash: string | null;
  version: number;
  /** SHA-256 of the sealed ledger, in hex. Null once the content is wiped. */
  ledgerHash: string | null;
  /** The last push, in milliseconds since 1970. */
  updatedAt: number;
  /** Each receipt's size in bytes, by its id. */
  receipts: Readonly<Record<string, number>>;
}

export type ContentChange =
  | { kind: 'putLedger'; sealed: Buffer }
  | { kind: 'putReceipt'; receiptId: string; sealed: Buffer }
  | { kind: 'deleteReceipt'; receiptId: string }
  | { kind: 'wipe' };

export interface Write {
  /** The revision that must still be stored, or undefined when the id must still be free. */
  replaces: string | undefined;
  record: PurseRecord;
  content: ContentChange;
}

export interface StoredLedger {
  version: number;
  updatedAt: number;
  /** Null when the caller already has this version. */
  sealed: Buffer | null;
}

/** What was asked for; null if the purse is known but lacks it; undefined if the id is unknown. */
export type Lookup<Found> = Found | null | undefined;

/** Keeps records and bytes, and judges nothing. Any call may reject with `StorageUnavailable`. */
export interface Storage {
  record(id: string): Promise<PurseRecord | undefined>;
  ledger(id: string, knownVersion?: number): Promise<Lookup<StoredLedger>>;
  receipt(id: string, receiptId: string): Promise<Lookup<Buffer>>;
  /** Stores all of it durably, or nothing. False means that another write came first. */
  write(id: string, write: Write): Promise<boolean>;
  /** Ids that still hold content and were last pushed before the given time. */
  pushedBefore(time: number, limit: number): Promise<string[]>;
  ping(): Promise<void>;
  close(): Promise<void>;
}

export class StorageUnavailable extends Error {
  override name = 'StorageUnavailable';
}

import * as decisions from './decisions';
import { Refusal } from './refusal';
import type { Lookup, Storage, StoredLedger } from './storage';
import { createWriter, type ClaimCheck } from './writer';

const DAY_MS = 24 * 60 * 60 * 1000;
const EXPIRY_BATCH = 100;

export interface Limits extends decisions.Caps {
  retentionDays: number;
}

export interface Pushed {
  version: number;
  updatedAt: string;
  receiptIds: string[];
}

/** The protocol without HTTP. Ids and tokens are lower-case hex; a call rejects with a `Refusal`. */
export interface Purses {
  push(id: string, push: decisions.Push, onClaim?: ClaimCheck): Promise<Pushed>;
  ledger(id: string, knownVersion?: number): Promise<StoredLedger>;
  delete(id: string, deleteToken: string, onClaim?: ClaimCheck): Promise<void>;
  putReceipt(id: string, upload: decisions.ReceiptUpload): Promise<void>;
  receipt(id: string, receiptId: string): Promise<Buffer>;
  deleteReceipt(id: string, receiptId: string, writeToken: string): Promise<void>;
  /** Wipes the content of a batch of purses past their retention, and says how many it took. */
  expireSome(): Promise<number>;
}

function found<Found>(lookup: Lookup<Found>): Found {
  if (lookup == null) throw new Refusal('not-found', { isGuess: lookup === undefined });
  return lookup;
}

export function createPurses(
  storage: Storage,
  limits: Limits,
  now = (): number => Date.now(),
): Purses {
  const write = createWriter(storage);
  return {
    async push(id, push, onClaim) {
      const purse = await write(id, decisions.pushLedger(push, limits, now()), onClaim);
      return {
        version: purse.version,
        updatedAt: new Date(purse.updatedAt).toISOString(),
        receiptIds: Object.keys(purse.receipts).sort(),
      };
    },
    ledger: (id, knownVersion) => storage.ledger(id, knownVersion).then(found),
    async delete(id, deleteToken, onClaim) {
      await write(id, decisions.deletePurse(deleteToken, now()), onClaim);
    },
    async putReceipt(id, upload) {
      await write(id, decisions.putReceipt(upload, limits));
    },
    receipt: (id, receiptId) => storage.receipt(id, receiptId).then(found),
    async deleteReceipt(id, receiptId, writeToken) {
      await write(id, decisions.deleteReceipt(writeToken, receiptId));
    },
    async expireSome() {
      const cutoff = now() - limits.retentionDays * DAY_MS;
      const ids = await storage.pushedBefore(cutoff, EXPIRY_BATCH);
      for (const id of ids) await write(id, decisions.expire(cutoff));
      return ids.length;
    },
  };
}

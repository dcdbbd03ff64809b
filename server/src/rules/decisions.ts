import { hashToken, sha256 } from './hashes';
import { Refusal } from './refusal';
import type { ContentChange, PurseRecord } from './storage';

export interface Caps {
  maxLedgerBytes: number;
  maxReceiptBytes: number;
  maxReceiptTotalBytes: number;
  maxReceipts: number;
}

export type PurseState = Omit<PurseRecord, 'revision'>;

/** The purse as it should be. Without `content` it already is, and nothing is written. */
export interface Verdict {
  state: PurseState;
  content?: ContentChange;
}

/** Judges one request against a purse, or against undefined when its id is free. */
export type Decision = (purse: PurseState | undefined) => Verdict | Refusal;

const wrongToken = (): Refusal => new Refusal('wrong-token', { isGuess: true });

const wipe = (purse: Omit<PurseState, 'ledgerHash' | 'receipts'>): Verdict => ({
  state: { ...purse, ledgerHash: null, receipts: {} },
  content: { kind: 'wipe' },
});

export interface Push {
  writeToken: string;
  version: number;
  sealed: Buffer;
}

export function pushLedger(
  { writeToken, version, sealed }: Push,
  caps: Caps,
  now: number,
): Decision {
  const tokenHash = hashToken(hashToken(writeToken));
  const ledgerHash = sha256(sealed);
  return (purse) => {
    if (sealed.length > caps.maxLedgerBytes) return new Refusal('too-large');
    if (purse) {
      if (purse.tokenHash === null) return new Refusal('deleted');
      if (purse.tokenHash !== tokenHash) return wrongToken();
      if (version === purse.version && ledgerHash === purse.ledgerHash) return { state: purse };
      if (version <= purse.version) return new Refusal('stale-version', { version: purse.version });
    }
    return {
      state: { tokenHash, version, ledgerHash, updatedAt: now, receipts: purse?.receipts ?? {} },
      content: { kind: 'putLedger', sealed },
    };
  };
}

/** A free id gets a tombstone too, since its first push may still be on the way. */
export function deletePurse(deleteToken: string, now: number): Decision {
  return (purse) => {
    if (purse?.tokenHash === null) return { state: purse };
    if (purse && purse.tokenHash !== hashToken(deleteToken)) return wrongToken();
    return wipe({ tokenHash: null, version: 0, updatedAt: now });
  };
}

/** The token hash and the version stay, so that only the owner can push again. */
export function expire(cutoff: number): Decision {
  return (purse) => {
    if (!purse) return new Refusal('not-found');
    return purse.ledgerHash !== null && purse.updatedAt < cutoff ? wipe(purse) : { state: purse };
  };
}

function asOwner(writeToken: string, decide: (purse: PurseState) => Verdict | Refusal): Decision {
  return (purse) => {
    if (!purse?.tokenHash) return new Refusal('not-found', { isGuess: !purse });
    if (purse.tokenHash !== hashToken(hashToken(writeToken))) return wrongToken();
    return purse.ledgerHash === null ? new Refusal('not-found') : decide(purse);
  };
}

export interface ReceiptUpload {
  writeToken: string;
  receiptId: string;
  sealed: Buffer;
}

export function putReceipt({ writeToken, receiptId, sealed }: ReceiptUpload, caps: Caps): Decision {
  return asOwner(writeToken, (purse) => {
    if (sealed.length > caps.maxReceiptBytes) return new Refusal('too-large');
    const receipts = { ...purse.receipts, [receiptId]: sealed.length };
    const sizes = Object.values(receipts);
    const total = sizes.reduce((sum, size) => sum + size, 0);
    if (total > caps.maxReceiptTotalBytes || sizes.length > caps.maxReceipts) {
      return new Refusal('purse-full');
    }
    return { state: { ...purse, receipts }, content: { kind: 'putReceipt', receiptId, sealed } };
  });
}

export function deleteReceipt(writeToken: string, receiptId: string): Decision {
  return asOwner(writeToken, (purse) => {
    const { [receiptId]: size, ...receipts } = purse.receipts;
    if (size === undefined) return { state: purse };
    return { state: { ...purse, receipts }, content: { kind: 'deleteReceipt', receiptId } };
  });
}

import { concatBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { encodeJson } from '@/core/encodeJson';
import { readSnapshotInSteps } from '@/core/logic/checks';
import { LIMITS } from '@/core/models/limits';
import type { Snapshot } from '@/core/models/snapshot';
import { fail, succeed, type Result } from '@/core/result';
import { pausing, withProgress } from '@/core/steps';
import { CAPS } from './caps';
import type { RandomBytes } from './code';
import { deflate, inflate } from './compression';
import { openEnvelope, sealEnvelope, type OpenProblem } from './envelope';
import type { ShareKeys } from './keys';

/** What the crew receives. */
export interface SharedLedger {
  snapshot: Snapshot;
  /** Receipts in the snapshot whose photos are not shared. */
  skippedReceiptIds: string[];
}

const contentSchema = z.object({
  snapshot: z.unknown(),
  // Counted before it is read, so that a huge list is refused at once.
  skippedReceiptIds: z
    .custom<string[]>((list) => Array.isArray(list) && list.length <= LIMITS.entries)
    .pipe(z.array(z.string())),
});

const ledgerSubject = (version: number): string => `ledger/${version}`;
const receiptSubject = (receiptId: string): string => `receipt/${receiptId.toLowerCase()}`;

export async function sealLedger(
  keys: ShareKeys,
  version: number,
  { snapshot, skippedReceiptIds }: SharedLedger,
  randomBytes: RandomBytes,
): Promise<Result<Uint8Array, 'tooLarge'>> {
  // Inbound items are the bookkeeper's own post, not part of the ledger.
  const shared: SharedLedger = { snapshot: { ...snapshot, inbound: [] }, skippedReceiptIds };
  const json = concatBytes(...(await withProgress(encodeJson(shared), pausing())));
  if (json.length > CAPS.inflatedLedger) return fail('tooLarge');
  const deflated = await withProgress(deflate(json), pausing());
  const sealed = sealEnvelope(keys, ledgerSubject(version), deflated, randomBytes);
  return sealed.length > CAPS.ledger ? fail('tooLarge') : succeed(sealed);
}

export async function openLedger(
  keys: ShareKeys,
  version: number,
  sealed: Uint8Array,
): Promise<Result<SharedLedger, OpenProblem>> {
  if (sealed.length > CAPS.ledger) return fail('cannotOpen');
  const deflated = openEnvelope(keys, ledgerSubject(version), sealed);
  if (!deflated.ok) return deflated;

  const content = await withProgress(inflate(deflated.value, CAPS.inflatedLedger), pausing())
    .then((json) => contentSchema.parse(JSON.parse(new TextDecoder().decode(json))))
    .catch(() => null);
  if (!content) return fail('cannotOpen');
  const snapshot = await withProgress(readSnapshotInSteps(content.snapshot), pausing());
  return snapshot.ok ? succeed({ ...content, snapshot: snapshot.value }) : fail('cannotOpen');
}

export const sealReceipt = (
  keys: ShareKeys,
  receiptId: string,
  jpeg: Uint8Array,
  randomBytes: RandomBytes,
): Uint8Array => sealEnvelope(keys, receiptSubject(receiptId), jpeg, randomBytes);

export const openReceipt = (
  keys: ShareKeys,
  receiptId: string,
  sealed: Uint8Array,
): Result<Uint8Array, OpenProblem> =>
  sealed.length > CAPS.receipt
    ? fail('cannotOpen')
    : openEnvelope(keys, receiptSubject(receiptId), sealed);

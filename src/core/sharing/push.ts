import type { RelayProblem, RelayWriter, WriteAccess } from '@/core/interfaces/relay';
import { sumBy } from '@/core/logic/arithmetic';
import type { Receipt } from '@/core/models/receipt';
import type { Snapshot } from '@/core/models/snapshot';
import { done, fail, succeed, type Result } from '@/core/result';
import { CAPS } from './caps';
import type { RandomBytes } from './code';
import { ENVELOPE_BYTES } from './envelope';
import type { ShareKeys } from './keys';
import { planReceipts, sealedSizeOf, type Room } from './receiptPlan';
import type { ShareProgress } from './record';
import { sealLedger, sealReceipt } from './sealing';

export interface ReceiptCount {
  sent: number;
  total: number;
}

export interface Push {
  relay: RelayWriter;
  access: ShareKeys & WriteAccess;
  snapshot: Snapshot;
  randomBytes: RandomBytes;
  now(): Date;
  readPhoto(receiptId: string): Promise<Uint8Array | null>;
  /** Stores and returns a version above `floor` and above every one taken before. */
  takeVersion(floor: number): Promise<number>;
  recentDeletes(): ShareProgress['recentDeletes'];
  note(progress: Partial<ShareProgress>): Promise<void>;
  onReceipts(count: ReceiptCount): void;
  /** Whether a newer push, or the end of this code, has made the rest pointless. */
  isSuperseded(): boolean;
}

export type PushProblem = RelayProblem | 'superseded';
type Outcome<Value = void> = Result<Value, PushProblem>;

const TRIES_AFTER_CONFLICTS = 3;
const LATEST_ARRIVAL_MS = 10 * 60_000;

/** A delete has no version, so one that arrives late would undo a newer upload of that receipt. */
function deletesStillTravelling(push: Push): ShareProgress['recentDeletes'] {
  const now = push.now().getTime();
  return Object.fromEntries(
    Object.entries(push.recentDeletes()).filter(([, at]) => Math.abs(now - at) < LATEST_ARRIVAL_MS),
  );
}

/** Resolves with the ids of the receipts that the relay holds. */
async function sendLedger(push: Push, skippedReceiptIds: string[]): Promise<Outcome<string[]>> {
  const { relay, access, snapshot, randomBytes } = push;
  let floor = 0;
  for (let tries = 0; tries < TRIES_AFTER_CONFLICTS; tries += 1) {
    const version = await push.takeVersion(floor);
    const sealed = await sealLedger(access, version, { snapshot, skippedReceiptIds }, randomBytes);
    if (!sealed.ok) return sealed;
    if (push.isSuperseded()) return fail('superseded');

    const reply = await relay.putLedger(access, version, sealed.value);
    if (reply.ok) {
      await push.note({ pushedAt: push.now().toISOString(), skippedReceiptIds });
      return succeed(reply.value.receiptIds);
    }
    if (reply.problem.code !== 'conflict') return reply;
    floor = Number(reply.problem.values?.version);
  }
  return fail('conflict');
}

async function deleteReceipts(push: Push, receiptIds: Iterable<string>): Promise<Outcome> {
  for (const id of receiptIds) {
    if (push.isSuperseded()) return fail('superseded');
    const recentDeletes = { ...deletesStillTravelling(push), [id]: push.now().getTime() };
    await push.note({ recentDeletes });
    const deleted = await push.relay.deleteReceipt(push.access, id);
    if (!deleted.ok && deleted.problem.code !== 'notFound') return deleted;
  }
  return done;
}

/** Resolves with a smaller room if the wanted receipts turn out not to fit, else with the same. */
async function sendReceipts(
  push: Push,
  wanted: Receipt[],
  heldIds: string[],
  room: Room,
): Promise<Outcome<Room>> {
  const { relay, access, randomBytes } = push;
  const unwanted = new Set(heldIds);
  const missing: Receipt[] = [];
  for (const receipt of wanted) {
    if (!unwanted.delete(receipt.id.toLowerCase())) missing.push(receipt);
  }
  let sent = wanted.length - missing.length;
  let heldBytes = sumBy(wanted, sealedSizeOf) - sumBy(missing, sealedSizeOf);
  const unusableIds: string[] = [];

  const cleared = await deleteReceipts(push, unwanted);
  for (const receipt of missing) {
    if (push.isSuperseded()) return fail('superseded');
    push.onReceipts({ sent, total: wanted.length });
    const jpeg = await push.readPhoto(receipt.id);
    // An oversized upload often breaks the connection, which would look like being offline.
    if (!jpeg || jpeg.length + ENVELOPE_BYTES > CAPS.receipt) {
      unusableIds.push(receipt.id);
      continue;
    }

    const size = sealedSizeOf(receipt);
    const sealed = sealReceipt(access, receipt.id, jpeg, randomBytes);
    const put = await relay.putReceipt(access, receipt.id, sealed);
    if (!put.ok) {
      if (put.problem.code !== 'tooLarge') return put;
      if (put.problem.values?.scope === 'request') return succeed({ ...room, bytesEach: size - 1 });
      // Receipts that could not be deleted may be all that is in the way.
      return cleared.ok ? succeed({ ...room, totalBytes: heldBytes + size - 1 }) : cleared;
    }
    sent += 1;
    heldBytes += size;
  }

  if (unusableIds.length === 0) return cleared.ok ? succeed(room) : cleared;
  return succeed({ ...room, unusableIds: [...room.unusableIds, ...unusableIds] });
}

/** Brings the relay up to date. Each further pass skips at least one more receipt, so it ends. */
export async function pushPurse(push: Push, room: Room): Promise<Outcome> {
  const travelling = deletesStillTravelling(push);
  const isHeldBack = ({ id }: Receipt): boolean => id.toLowerCase() in travelling;
  const { wanted, skippedReceiptIds } = planReceipts(push.snapshot.receipts, room, isHeldBack);
  const held = await sendLedger(push, skippedReceiptIds);
  if (!held.ok) return held;

  const found = await sendReceipts(push, wanted, held.value, room);
  if (!found.ok) return found;
  if (found.value === room) return done;
  await push.note({ room: found.value });
  return pushPurse(push, found.value);
}

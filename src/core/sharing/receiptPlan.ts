import * as z from 'zod';
import type { Receipt } from '@/core/models/receipt';
import { CAPS } from './caps';
import { ENVELOPE_BYTES } from './envelope';

/** The space for receipts, as far as pushes have found it out. */
export const roomSchema = z.object({
  totalBytes: z.int(),
  bytesEach: z.int(),
  /** Receipts whose photo is missing from the device, or larger than its row says. */
  unusableIds: z.array(z.string()),
});
export type Room = z.infer<typeof roomSchema>;

export const FULL_ROOM: Room = {
  totalBytes: CAPS.allReceipts,
  bytesEach: CAPS.receipt,
  unusableIds: [],
};

export interface ReceiptPlan {
  /** Newest first. */
  wanted: Receipt[];
  skippedReceiptIds: string[];
}

export const sealedSizeOf = (receipt: Receipt): number => receipt.size + ENVELOPE_BYTES;

/** The newest receipts that fit. One that could never be sent takes no room from the others. */
export function planReceipts(
  receipts: readonly Receipt[],
  room: Room,
  isHeldBack: (receipt: Receipt) => boolean,
): ReceiptPlan {
  const newestFirst = receipts
    .map((receipt, position) => ({ receipt, position, time: Date.parse(receipt.addedAt) }))
    .sort((one, other) => other.time - one.time || other.position - one.position);

  const unusable = new Set(room.unusableIds);
  const plan: ReceiptPlan = { wanted: [], skippedReceiptIds: [] };
  let total = 0;
  for (const { receipt } of newestFirst) {
    const sendable = sealedSizeOf(receipt) <= room.bytesEach && !unusable.has(receipt.id);
    if (sendable) total += sealedSizeOf(receipt);
    if (sendable && total <= room.totalBytes && !isHeldBack(receipt)) plan.wanted.push(receipt);
    else plan.skippedReceiptIds.push(receipt.id);
  }
  return plan;
}

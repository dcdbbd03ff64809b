import * as z from 'zod';
import { budgetSchema } from './budget';
import { entrySchema, strikeSchema } from './entry';
import { inboundSchema } from './inbound';
import { LIMITS } from './limits';
import { noteSchema } from './note';
import { personSchema } from './person';
import { orNull } from './primitives';
import { purseSchema, type Purse } from './purse';
import { receiptSchema } from './receipt';

/** Counts the items before reading any, so that an oversized list is refused at once. */
function listOf<Item extends z.ZodType>(item: Item, limit: number): z.ZodType<z.output<Item>[]> {
  return z
    .unknown()
    .refine((list) => !Array.isArray(list) || list.length <= limit, `Expected at most ${limit}`)
    .pipe(z.array(item));
}

// Nearly four times as quick. Where a page may not make code, zod keeps its usual parser.
const compiledEntrySchema = z.lazy(() => z.compile(entrySchema));

/** A whole purse: what the device stores, a backup holds and the crew receives. */
export const snapshotSchema = z.object({
  purse: purseSchema,
  /** In crew order. */
  people: listOf(personSchema, LIMITS.people),
  budget: orNull(budgetSchema),
  /** In order of recording. */
  entries: listOf(compiledEntrySchema, LIMITS.entries),
  strikes: listOf(strikeSchema, LIMITS.entries),
  notes: listOf(noteSchema, LIMITS.notes).default([]),
  receipts: listOf(receiptSchema, LIMITS.entries).default([]),
  inbound: listOf(inboundSchema, LIMITS.inbound).default([]),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export function emptySnapshot(purse: Purse): Snapshot {
  return {
    purse,
    people: [],
    budget: null,
    entries: [],
    strikes: [],
    notes: [],
    receipts: [],
    inbound: [],
  };
}

/** Every photo file that the purse needs. */
export function photoIds(snapshot: Snapshot): Set<string> {
  return new Set([
    ...snapshot.receipts.map((receipt) => receipt.id),
    ...snapshot.inbound.flatMap((item) => item.photoId ?? []),
  ]);
}

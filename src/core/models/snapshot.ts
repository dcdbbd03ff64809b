import * as z from 'zod';
import { succeed, type Result } from '@/core/result';
import { SLICE, type Steps } from '@/core/steps';
import { budgetSchema } from './budget';
import { entrySchema, strikeSchema } from './entry';
import { inboundSchema } from './inbound';
import { LIMITS } from './limits';
import { noteSchema } from './note';
import { parseWith } from './parse';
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

/** A whole purse: what the device stores, a backup holds and the crew receives. */
const snapshotSchema = z.object({
  purse: purseSchema,
  /** In crew order. */
  people: listOf(personSchema, LIMITS.people),
  budget: orNull(budgetSchema),
  /** In order of recording. */
  entries: listOf(entrySchema, LIMITS.entries),
  strikes: listOf(strikeSchema, LIMITS.entries),
  notes: listOf(noteSchema, LIMITS.notes).default([]),
  receipts: listOf(receiptSchema, LIMITS.entries).default([]),
  inbound: listOf(inboundSchema, LIMITS.inbound).default([]),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

const butEntriesSchema = snapshotSchema.extend({ entries: listOf(z.unknown(), LIMITS.entries) });
// Nearly four times as quick. Where a page may not make code, zod keeps its usual parser.
const compiledEntrySchema = z.lazy(() => z.compile(entrySchema));

export function* parseSnapshot(data: unknown): Steps<Result<Snapshot>> {
  const rest = parseWith(butEntriesSchema, data);
  if (!rest.ok) return rest;
  const entries: Snapshot['entries'] = [];
  for (const unread of rest.value.entries) {
    const entry = parseWith(compiledEntrySchema, unread, ['entries', entries.length]);
    if (!entry.ok) return entry;
    if (entries.push(entry.value) % SLICE === 0) yield entries.length / rest.value.entries.length;
  }
  return succeed({ ...rest.value, entries });
}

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

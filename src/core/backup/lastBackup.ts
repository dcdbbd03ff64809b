import * as z from 'zod';
import type { KeyValueStore } from '@/core/interfaces/storage';
import { findEntry } from '@/core/logic/ledger';
import { instantSchema } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';

const lastBackupSchema = z.object({ at: instantSchema, entryCount: z.int() });
export type LastBackup = z.infer<typeof lastBackupSchema>;

const keyOf = (purseId: string): string => `lastBackup.${purseId}`;

/** A record that cannot be read counts as none, which only brings the reminder back. */
export function readLastBackup(
  settings: KeyValueStore,
  purseId: string,
): Promise<LastBackup | null> {
  return settings
    .get(keyOf(purseId))
    .then((stored) => (stored ? lastBackupSchema.parse(JSON.parse(stored)) : null))
    .catch(() => null);
}

/** The backup or restore has happened by now, so a failure here is not worth reporting. */
export function recordBackup(
  settings: KeyValueStore,
  { purse, entries }: Snapshot,
  at: string,
): Promise<void> {
  const record: LastBackup = { at, entryCount: entries.length };
  return settings.set(keyOf(purse.id), JSON.stringify(record)).catch(() => undefined);
}

/** Entries are only ever appended, so their number says which ones a backup holds. */
export const countEntriesSince = (last: LastBackup | null, { entries }: Snapshot): number =>
  Math.max(0, entries.length - (last?.entryCount ?? 0));

/** By id, since a purse restored on two devices can have grown differently on each. */
export const countEntriesLost = (current: Snapshot, restored: Snapshot): number =>
  current.entries.filter((entry) => !findEntry(restored, entry.id)).length;

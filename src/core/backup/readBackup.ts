import * as z from 'zod';
import { readSnapshot } from '@/core/logic/checks';
import type { Snapshot } from '@/core/models/snapshot';
import { fail, succeed, type Result } from '@/core/result';

export const BACKUP_FORMAT = 'kittiwake-backup';
export const BACKUP_VERSION = 1;

const envelopeSchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.unknown() });

export interface Backup {
  snapshot: Snapshot;
}

export function readBackup(bytes: Uint8Array): Result<Backup> {
  let data: unknown;
  try {
    data = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return fail('notABackup');
  }
  const envelope = envelopeSchema.safeParse(data);
  if (!envelope.success) return fail('notABackup');
  if (envelope.data.formatVersion !== BACKUP_VERSION) return fail('versionMismatch');

  const snapshot = readSnapshot(data);
  return snapshot.ok ? succeed({ snapshot: snapshot.value }) : snapshot;
}

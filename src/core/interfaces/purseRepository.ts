import type { Purse } from '@/core/models/purse';
import type { Snapshot } from '@/core/models/snapshot';
import type { Result } from '@/core/result';
import type { Progress } from '@/core/steps';

export interface PurseListing {
  id: string;
  /** Null when the purse's own row is damaged. */
  purse: Purse | null;
  crewNames: string[];
  entryCount: number;
  /** Rises with every save, in the save's own transaction. */
  revision: number;
}

/** Each method is one transaction. */
export interface PurseRepository {
  /** Latest voyage first. */
  list(): Promise<Result<PurseListing[]>>;
  load(purseId: string): Promise<Result<Snapshot>>;
  /** Stores a whole purse, in place of any with the same id. */
  put(snapshot: Snapshot, report?: Progress): Promise<Result<PurseListing[]>>;
  /** Writes what an action changed. */
  update(before: Snapshot, after: Snapshot): Promise<Result<PurseListing[]>>;
  remove(purseId: string): Promise<Result<PurseListing[]>>;
}

import { checkSnapshot } from '@/core/logic/checks';
import type { Day } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';
import { succeed, type Result } from '@/core/result';

/** What an action needs from the world outside it. */
export interface Stamp {
  now: string;
  today: Day;
  newId(): string;
}

/**
 * Returns the next snapshot, sharing every part that it leaves alone, which is how storage knows
 * what to write. Entries, strikes and notes are only ever appended.
 */
export type Action = (snapshot: Snapshot, stamp: Stamp) => Result<Snapshot>;

export function applyAction(action: Action, snapshot: Snapshot, stamp: Stamp): Result<Snapshot> {
  const next = action(snapshot, stamp);
  if (!next.ok || next.value === snapshot) return next;
  const checked = checkSnapshot(next.value);
  return checked.ok ? next : checked;
}

/** Several steps that are saved all or not at all. */
export function together(...actions: Action[]): Action {
  return (snapshot, stamp) =>
    actions.reduce<Result<Snapshot>>(
      (result, action) => (result.ok ? action(result.value, stamp) : result),
      succeed(snapshot),
    );
}

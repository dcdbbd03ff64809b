import { effectOn, type Pocket } from '@/core/logic/effects';
import type { Entry } from '@/core/models/entry';

export type Pockets = Record<Pocket, number>;

/** What the pockets would hold without the entry that is being corrected. */
export function pocketsWithout(now: Pockets, entry: Entry | undefined): Pockets {
  const without = (pocket: Pocket): number => now[pocket] - (entry ? effectOn(pocket, entry) : 0);
  return { cash: without('cash'), electronic: without('electronic') };
}

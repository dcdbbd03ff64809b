import type { Budget } from '@/core/models/budget';
import { RATED_CATEGORIES, type RatedCategory } from '@/core/models/category';
import type { Round } from '@/core/models/entry';
import type { Day } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';
import { lineOf, proposeBudgetRound, voyageQuantities, type BudgetRound } from './budget';
import { figuresOf } from './figures';
import { stretchOn, type Crewed } from './roster';

/** Rows that have a rate and nothing to multiply it by. */
export function rowsLackingQuantity(crewed: Crewed, budget: Budget): RatedCategory[] {
  const quantities = voyageQuantities(crewed, budget);
  return RATED_CATEGORIES.filter((category) => {
    const line = lineOf(budget, category);
    return !!line?.rate && (line.quantity ?? quantities[category]) === null;
  });
}

/** The round that the saved budget calls for. An unfinished budget calls for none. */
export function roundOnOffer(snapshot: Snapshot, today: Day): BudgetRound | null {
  const { budget } = snapshot;
  if (!budget || rowsLackingQuantity(snapshot, budget).length > 0) return null;
  // A blank worksheet is no reason to hand back a round that was typed without one.
  const neverUsed =
    budget.lines.every(({ rate }) => !rate) &&
    figuresOf(snapshot).rounds.every(({ round }) => round.covers === null);
  return neverUsed ? null : proposeBudgetRound(snapshot, budget, today);
}

type Terms = Pick<Round, 'perShare' | 'date' | 'reason'>;

/**
 * A round keeps the cover of the round or offer that it was prefilled from while it raises the same
 * money. Otherwise it has none of its own, and counts against the budget with the sum of its dues.
 */
export function coversOf(
  crewed: Crewed,
  round: Terms,
  source: (Terms & Pick<Round, 'covers'>) | null,
): number | null {
  if (!source || round.reason === 'topUp' || round.perShare !== source.perShare) return null;
  const sameShares =
    stretchOn(crewed, round.date)?.weight === stretchOn(crewed, source.date)?.weight;
  return sameShares ? source.covers : null;
}

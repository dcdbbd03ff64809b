import type { Budget } from '@/core/models/budget';
import type { Purse } from '@/core/models/purse';
import { emptySnapshot, type Snapshot } from '@/core/models/snapshot';

function ratesOf(budget: Budget): Budget {
  const lines = budget.lines.map((line) => ({ ...line, quantity: null }));
  return { ...budget, meterStart: null, meterEnd: null, lines };
}

/**
 * A new purse with an earlier one's crew, all aboard throughout, and its rates if the currency is
 * the same. Quantities belong to a voyage, so they start afresh.
 */
export function startFrom(earlier: Snapshot, purse: Purse, newId: () => string): Snapshot {
  return {
    ...emptySnapshot(purse),
    people: earlier.people.map((person) => ({
      ...person,
      id: newId(),
      joinDate: purse.startDate,
      leaveDate: null,
    })),
    budget:
      earlier.budget && earlier.purse.currency === purse.currency ? ratesOf(earlier.budget) : null,
  };
}

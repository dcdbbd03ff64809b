import type { Person } from '@/core/models/person';
import { divideUp, sumBy } from './arithmetic';
import {
  stretchesOf,
  stretchOn,
  voyageWeightOf,
  weightOf,
  type Crewed,
  type Stretch,
} from './roster';
import type { Tally } from './tally';

/** Spending that the same people bear in the same proportions. */
export interface CostPool {
  /** Null for what is spread over the voyage. */
  stretch: Stretch | null;
  total: number;
  /** By person id, in hundredths of a share, or of a share-day when spread. */
  weights: Map<string, number>;
  totalWeight: number;
}

export function poolCosts(crewed: Crewed, tally: Tally): CostPool[] {
  const totals = new Map<Stretch | undefined, number>();
  for (const [day, amount] of tally.spentByDay) {
    const stretch = stretchOn(crewed, day);
    totals.set(stretch, (totals.get(stretch) ?? 0) + amount);
  }

  function pool(
    stretch: Stretch | null,
    total: number,
    weigh: (person: Person) => number,
  ): CostPool[] {
    if (total === 0) return [];
    const bearers = stretch?.aboard ?? crewed.people;
    const weights = new Map(bearers.map((person) => [person.id, weigh(person)]));
    return [{ stretch, total, weights, totalWeight: sumBy([...weights.values()], Number) }];
  }

  return [
    ...stretchesOf(crewed).flatMap((stretch) => pool(stretch, totals.get(stretch) ?? 0, weightOf)),
    ...pool(null, tally.spentSpread, (person) => voyageWeightOf(person, crewed.purse)),
  ];
}

/** The person's exact fractions of the pools, summed and then rounded up once. */
export function costFor(personId: string, pools: readonly CostPool[]): number {
  let numerator = 0n;
  let denominator = 1n;
  for (const pool of pools) {
    const weight = pool.weights.get(personId);
    if (!weight) continue;
    const totalWeight = BigInt(pool.totalWeight);
    numerator = numerator * totalWeight + BigInt(pool.total) * BigInt(weight) * denominator;
    denominator *= totalWeight;
  }
  return divideUp(numerator, denominator);
}

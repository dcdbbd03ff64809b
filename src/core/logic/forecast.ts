import { currencyDigits } from '@/core/models/currency';
import { LIMITS } from '@/core/models/limits';
import type { Day } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';
import { sumBy } from './arithmetic';
import { clampDay } from './days';
import { effectOn } from './effects';
import { figuresOf } from './figures';
import { strikesOf } from './ledger';
import { daysOf, spendingAhead, type DayAmount } from './outlook';
import { stretchOn } from './roster';
import { dueOf } from './rounds';
import { creditsOwed, spendableOf } from './spendable';

export interface Forecast {
  /** The balance as each day ended, up to the balance now. */
  history: DayAmount[];
  /** The spendable money expected as each day ends, from today, if nothing more comes in. */
  projection: DayAmount[];
  spendable: number;
  stillToSpend: number;
  /** Asked for in rounds and not paid yet. */
  uncollected: number;
  /** The first day that the spendable money does not cover. */
  runsLowOn: Day | null;
  /** The round that reaches the end, where collecting what is owed does not. */
  topUpPerShare: number | null;
}

function balanceByDay(snapshot: Snapshot, today: Day): DayAmount[] {
  const strikes = strikesOf(snapshot);
  const changes = new Map<Day, number>();
  for (const entry of snapshot.entries) {
    if (strikes.has(entry.id)) continue;
    const day = clampDay(entry.date, snapshot.purse.startDate, today);
    const change = effectOn('cash', entry) + effectOn('electronic', entry);
    changes.set(day, (changes.get(day) ?? 0) + change);
  }
  let balance = 0;
  return daysOf(snapshot.purse)
    .filter((day) => day <= today)
    .map((day) => ({ day, amount: (balance += changes.get(day) ?? 0) }));
}

/** The least a share, in whole currency units, that brings in `needed` of new money. */
function topUpFor(snapshot: Snapshot, needed: number, today: Day): number {
  const aboard = stretchOn(snapshot, today)?.aboard ?? [];
  const credits = creditsOwed(snapshot);
  const lines = figuresOf(snapshot).people.filter(({ person }) => aboard.includes(person));
  // Money that was paid ahead is in the purse already, so a round does not bring it in again.
  const raisedBy = (perShare: number): number =>
    sumBy(lines, ({ person, paidAhead }) =>
      Math.max(0, dueOf(perShare, person) - paidAhead + (credits.get(person.id) ?? 0)),
    );

  const unit = 10 ** currencyDigits(snapshot.purse.currency);
  let tooLittle = 0;
  let enough = LIMITS.amount / unit;
  while (enough - tooLittle > 1) {
    const middle = Math.floor((tooLittle + enough) / 2);
    if (raisedBy(middle * unit) >= needed) enough = middle;
    else tooLittle = middle;
  }
  return enough * unit;
}

/** The final settlement empties the purse on purpose: it has begun on the last day, or is done. */
function isWindingUp(snapshot: Snapshot, today: Day): boolean {
  const { endDate } = snapshot.purse;
  const lastCrew = stretchOn(snapshot, endDate)?.aboard ?? [];
  const settled = figuresOf(snapshot).people.filter(
    (line) => line.settledToPerson + line.settledToPurse > 0 && lastCrew.includes(line.person),
  );
  return settled.length > (today === endDate ? 0 : lastCrew.length / 2);
}

/** Null outside the voyage, and while there is neither a budget nor a pace to go by. */
export function forecastOf(snapshot: Snapshot, today: Day): Forecast | null {
  const { people, balance, spent } = figuresOf(snapshot);
  const underWay = snapshot.purse.startDate <= today && today <= snapshot.purse.endDate;
  if (!underWay || (balance === 0 && spent === 0) || isWindingUp(snapshot, today)) return null;

  const ahead = spendingAhead(snapshot, today);
  const stillToSpend = sumBy(ahead, ({ amount }) => amount);
  const spendable = spendableOf(snapshot);
  if (stillToSpend === 0) return null;

  let left = spendable;
  const projection = ahead.map(({ day, amount }) => ({ day, amount: (left -= amount) }));
  const uncollected = sumBy(people, ({ owedOnRounds }) => owedOnRounds);
  const needed = stillToSpend - spendable - uncollected;
  return {
    history: balanceByDay(snapshot, today),
    projection,
    spendable,
    stillToSpend,
    uncollected,
    runsLowOn: projection.find(({ amount }) => amount < 0)?.day ?? null,
    topUpPerShare: needed > 0 ? topUpFor(snapshot, needed, today) : null,
  };
}

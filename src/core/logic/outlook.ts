import type { Category } from '@/core/models/category';
import type { Day } from '@/core/models/primitives';
import type { Voyage } from '@/core/models/purse';
import type { Snapshot } from '@/core/models/snapshot';
import { sumBy } from './arithmetic';
import { spendingAgainstBudget, spendingGroupOf, type CategorySpending } from './budget';
import { addDays, countDays } from './days';
import { netCostOf } from './entryLinks';
import { strikesOf } from './ledger';
import { memoize } from './memo';
import { stretchOn } from './roster';

/** These come as a bill or two, mostly at the end, so they never set a daily rate. */
const PAID_ONCE: readonly Category[] = ['fuel', 'tip', 'fees'];

export interface DayAmount {
  day: Day;
  amount: number;
}

interface VoyageDay {
  day: Day;
  /** The shares aboard, in hundredths. */
  weight: number;
  /** Everyday spending only. */
  spent: number;
}

export const daysOf = memoize(({ startDate, endDate }: Voyage): Day[] =>
  Array.from({ length: countDays(startDate, endDate) }, (_, index) => addDays(startDate, index)),
);

function everydaySpending(snapshot: Snapshot): VoyageDay[] {
  const strikes = strikesOf(snapshot);
  const spent = new Map<Day, number>();
  for (const entry of snapshot.entries) {
    if (entry.kind !== 'expense' || entry.spread || strikes.has(entry.id)) continue;
    const stocksTheBoat =
      entry.date === snapshot.purse.startDate && spendingGroupOf(entry.category) === 'provisions';
    if (stocksTheBoat || PAID_ONCE.includes(entry.category)) continue;
    spent.set(entry.date, (spent.get(entry.date) ?? 0) + netCostOf(snapshot, entry));
  }
  return daysOf(snapshot.purse).map((day) => ({
    day,
    weight: stretchOn(snapshot, day)?.weight ?? 0,
    spent: spent.get(day) ?? 0,
  }));
}

/** The average day for each unit of weight, the dearest day counting only as much as the next. */
function paceOf(past: readonly VoyageDay[]): number {
  const [, ...rates] = past.map(({ spent, weight }) => spent / weight).sort((a, b) => b - a);
  return rates[0] === undefined ? 0 : (rates[0] + sumBy(rates, Number)) / past.length;
}

const weightOver = (days: readonly VoyageDay[]): number => sumBy(days, ({ weight }) => weight);
const unspent = ({ budgeted, spent }: CategorySpending): number => Math.max(0, budgeted - spent);

const stillToSpend = (rate: number, ahead: readonly VoyageDay[]): number[] =>
  ahead.map(({ weight, spent }) => Math.max(0, rate * weight - spent));

/** The budget's own daily rate, slowed so that no category spends more than it has left. */
function byBudget(rows: CategorySpending[], all: VoyageDay[], ahead: VoyageDay[]): number[] {
  const partAhead = weightOver(ahead) / weightOver(all);
  const most = sumBy(rows, (row) => Math.min(unspent(row), row.budgeted * partAhead));
  const amounts = stillToSpend(sumBy(rows, (row) => row.budgeted) / weightOver(all), ahead);
  const total = sumBy(amounts, Number);
  return total > most ? amounts.map((amount) => (amount * most) / total) : amounts;
}

/**
 * An estimate of what each day from today to the end will still cost: the budget's rate or the
 * crew's pace, whichever comes to more, and on the last day what is left of the one-off budgets.
 */
export function spendingAhead(snapshot: Snapshot, today: Day): DayAmount[] {
  const days = everydaySpending(snapshot);
  const ahead = days.filter(({ day }) => day >= today);
  const rows = spendingAgainstBudget(snapshot);
  const oneOffs = rows.filter(({ category }) => PAID_ONCE.includes(category));
  const everyday = rows.filter((row) => !oneOffs.includes(row));

  const planned = byBudget(everyday, days, ahead);
  const paced = stillToSpend(paceOf(days.filter(({ day }) => day < today)), ahead);
  const amounts = sumBy(paced, Number) > sumBy(planned, Number) ? paced : planned;

  // Rounding the running total keeps a purse that holds exactly its budget from ending a cent short.
  let running = 0;
  return ahead.map(({ day }, index) => {
    const before = Math.round(running);
    running += amounts[index] ?? 0;
    const closing = day === snapshot.purse.endDate ? sumBy(oneOffs, unspent) : 0;
    return { day, amount: Math.round(running) - before + closing };
  });
}

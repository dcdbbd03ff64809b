import type { Budget, BudgetLine } from '@/core/models/budget';
import {
  CATEGORIES,
  MEALS_ABOARD,
  RATED_CATEGORIES,
  type BudgetCategory,
  type Category,
  type RatedCategory,
} from '@/core/models/category';
import type { Round } from '@/core/models/entry';
import { toHundredths, type Day } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';
import { scaleNearest, sumBy } from './arithmetic';
import { countDays } from './days';
import { figuresOf } from './figures';
import { voyageWeightOf, weightOf, type Crewed } from './roster';
import { perShareFor } from './rounds';

export interface BudgetRow {
  category: BudgetCategory;
  /** Null on the tip and the contingency, and where the voyage gives none and none was typed. */
  quantity: number | null;
  total: number;
}

export interface BudgetFigures {
  /** All eleven, in worksheet order. */
  rows: BudgetRow[];
  /** The nine rows that the percentages apply to. */
  subtotal: number;
  total: number;
  /** Over the shares aboard at the start. Null without a crew. */
  perShare: number | null;
}

export const lineOf = (budget: Budget, category: BudgetCategory): BudgetLine | undefined =>
  budget.lines.find((line) => line.category === category);

/** What each row counts unless its quantity is typed. */
export function voyageQuantities(
  { purse, people }: Crewed,
  budget: Budget,
): Record<RatedCategory, number | null> {
  const days = countDays(purse.startDate, purse.endDate);
  const shareDays = sumBy(people, (person) => voyageWeightOf(person, purse));
  const meals = (shareDays + budget.extraMouths * days * 100) / 100;
  const { meterStart, meterEnd } = budget;
  const dockNights = toHundredths(lineOf(budget, 'dockage')?.quantity ?? 0);
  return {
    breakfast: meals,
    lunch: meals,
    dinner: meals,
    ashore: sumBy(people, weightOf) / 100,
    fuel:
      meterStart === null || meterEnd === null || meterEnd < meterStart
        ? null
        : (toHundredths(meterEnd) - toHundredths(meterStart)) / 100,
    // A night is spent at a dock or on a mooring, never both.
    mooring: Math.max(0, (days - 1) * 100 - dockNights) / 100,
    dockage: null,
    waterIce: days,
    fees: 1,
  };
}

export function workOutBudget(crewed: Crewed, budget: Budget): BudgetFigures {
  const quantities = voyageQuantities(crewed, budget);
  const rows = RATED_CATEGORIES.map((category): BudgetRow => {
    const line = lineOf(budget, category);
    const quantity = line?.quantity ?? quantities[category];
    const total = scaleNearest(line?.rate ?? 0, toHundredths(quantity ?? 0), 100);
    return { category, quantity, total };
  });

  const subtotal = sumBy(rows, (row) => row.total);
  for (const category of ['tip', 'contingency'] as const) {
    const { percent = null, rate = null } = lineOf(budget, category) ?? {};
    const total =
      percent === null ? (rate ?? 0) : scaleNearest(subtotal, toHundredths(percent), 10_000);
    rows.push({ category, quantity: null, total });
  }

  const total = sumBy(rows, (row) => row.total);
  return { rows, subtotal, total, perShare: perShareFor(crewed, total, crewed.purse.startDate) };
}

export type BudgetRound = Pick<Round, 'kind' | 'date' | 'perShare' | 'reason'> & { covers: number };

/** The round that would raise what earlier rounds do not cover of this budget, if there is one. */
export function proposeBudgetRound(
  snapshot: Snapshot,
  budget: Budget,
  today: Day,
): BudgetRound | null {
  const earlier = figuresOf(snapshot).rounds.filter(({ round }) => round.reason !== 'topUp');
  const covered = sumBy(earlier, ({ round, total }) => round.covers ?? total);
  const covers = workOutBudget(snapshot, budget).total - covered;

  const { startDate } = snapshot.purse;
  const opening = covers > 0 && !earlier.some(({ round }) => round.reason === 'opening');
  // Before the voyage, a change is dated on its first day so that it follows the opening round.
  const date = opening || today < startDate ? startDate : today;
  const perShare = perShareFor(snapshot, covers, date);
  if (!perShare) return null;
  return { kind: 'round', reason: opening ? 'opening' : 'budgetChange', date, perShare, covers };
}

export interface CategorySpending {
  /** `provisions` stands for itself and the three meals aboard together. */
  category: Category;
  spent: number;
  budgeted: number;
}

export const spendingGroupOf = (category: Category): Category =>
  MEALS_ABOARD.some((meal) => meal === category) ? 'provisions' : category;

/** The categories with spending or a budget, in worksheet order. */
export function spendingAgainstBudget(snapshot: Snapshot): CategorySpending[] {
  const { spentByCategory } = figuresOf(snapshot);
  const rows = snapshot.budget ? workOutBudget(snapshot, snapshot.budget).rows : [];
  return CATEGORIES.map((group) => {
    const within = (category: Category): boolean => spendingGroupOf(category) === group;
    return {
      category: group,
      spent: sumBy(CATEGORIES.filter(within), (category) => spentByCategory[category]),
      budgeted: sumBy(rows, (row) => (within(row.category) ? row.total : 0)),
    };
  }).filter(({ spent, budgeted }) => spent > 0 || budgeted > 0);
}

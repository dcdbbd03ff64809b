import { lineOf } from '@/core/logic/budget';
import { rowsLackingQuantity } from '@/core/logic/budgetCover';
import type { Budget, BudgetLine } from '@/core/models/budget';
import { RATED_CATEGORIES, type BudgetCategory, type RatedCategory } from '@/core/models/category';
import { LIMITS } from '@/core/models/limits';
import type { Snapshot } from '@/core/models/snapshot';
import type { Problem, ProblemCode, Result } from '@/core/result';
import { formatsFor } from './formats';
import { parseAmount, parseDecimal, type DecimalRules } from './numbers';

export type WorksheetField =
  | `${RatedCategory}Quantity`
  | `${RatedCategory | 'tip'}Rate`
  | `${'tip' | 'contingency'}Percent`
  | 'extraMouths'
  | 'meterStart'
  | 'meterEnd';

/** The budget as it is typed. */
export interface Worksheet extends Record<WorksheetField, string> {
  fuelFrom: 'hours' | 'meter';
  tipAs: 'percent' | 'amount';
}

export type WorksheetProblem = Problem<
  ProblemCode | 'needsQuantity' | 'needsReading' | 'meterRunsBackwards'
>;

export interface WorksheetReading {
  /** With what could not be read left blank, so that totals can follow the typing. */
  budget: Budget;
  problems: Map<WorksheetField, WorksheetProblem>;
}

export function writeWorksheet(budget: Budget | null, currency: string, locale: string): Worksheet {
  const formats = formatsFor(locale);
  const line = (category: BudgetCategory): Partial<BudgetLine> =>
    (budget && lineOf(budget, category)) ?? {};
  const decimal = (value?: number | null): string => (value == null ? '' : formats.decimal(value));
  const amount = (value?: number | null): string =>
    value == null ? '' : formats.plainAmount(value, currency);

  const rows = Object.fromEntries(
    RATED_CATEGORIES.flatMap((category) => [
      [`${category}Quantity`, decimal(line(category).quantity)],
      [`${category}Rate`, amount(line(category).rate)],
    ]),
  ) as Record<`${RatedCategory}${'Quantity' | 'Rate'}`, string>;
  const metered = line('fuel').quantity == null && (budget?.meterStart ?? budget?.meterEnd) != null;
  const tip = line('tip');
  return {
    ...rows,
    extraMouths: decimal(budget?.extraMouths || null),
    fuelFrom: metered ? 'meter' : 'hours',
    meterStart: decimal(budget?.meterStart),
    meterEnd: decimal(budget?.meterEnd),
    tipAs: tip.percent == null && tip.rate != null ? 'amount' : 'percent',
    tipPercent: decimal(tip.percent),
    tipRate: amount(tip.rate),
    contingencyPercent: decimal(line('contingency').percent),
  };
}

export function readWorksheet(
  sheet: Worksheet,
  crewed: Pick<Snapshot, 'purse' | 'people'>,
  locale: string,
): WorksheetReading {
  const problems: WorksheetReading['problems'] = new Map();
  function read(field: WorksheetField, parse: (typed: string) => Result<number>): number | null {
    if (sheet[field].trim() === '') return null;
    const parsed = parse(sheet[field]);
    if (!parsed.ok) problems.set(field, parsed.problem);
    return parsed.ok ? parsed.value : null;
  }
  function flag(field: WorksheetField, code: WorksheetProblem['code']): void {
    if (!problems.has(field)) problems.set(field, { code });
  }
  const { currency } = crewed.purse;
  const amount = (field: WorksheetField): number | null =>
    read(field, (typed) => parseAmount(typed, { currency, locale, allowZero: true }));
  const decimal = (field: WorksheetField, rules?: Partial<DecimalRules>): number | null =>
    read(field, (typed) => parseDecimal(typed, { locale, min: 0, max: LIMITS.quantity, ...rules }));
  const percent = (field: WorksheetField): number | null =>
    decimal(field, { max: LIMITS.percent, unit: '%' });

  const metered = sheet.fuelFrom === 'meter';
  const meterStart = metered ? decimal('meterStart') : null;
  const meterEnd = metered ? decimal('meterEnd') : null;
  const blank = { quantity: null, rate: null, percent: null };
  const tip =
    sheet.tipAs === 'amount' ? { rate: amount('tipRate') } : { percent: percent('tipPercent') };
  const budget: Budget = {
    extraMouths: decimal('extraMouths', { max: LIMITS.extraMouths, whole: true }) ?? 0,
    meterStart,
    meterEnd,
    lines: [
      ...RATED_CATEGORIES.map((category) => ({
        category,
        quantity: metered && category === 'fuel' ? null : decimal(`${category}Quantity`),
        rate: amount(`${category}Rate`),
        percent: null,
      })),
      { category: 'tip', ...blank, ...tip },
      { category: 'contingency', ...blank, percent: percent('contingencyPercent') },
    ],
  };

  if (meterStart !== null && meterEnd !== null && meterEnd < meterStart) {
    flag('meterEnd', 'meterRunsBackwards');
  }
  for (const category of rowsLackingQuantity(crewed, budget)) {
    if (!metered || category !== 'fuel') flag(`${category}Quantity`, 'needsQuantity');
    else flag(meterStart === null ? 'meterStart' : 'meterEnd', 'needsReading');
  }
  return { budget, problems };
}

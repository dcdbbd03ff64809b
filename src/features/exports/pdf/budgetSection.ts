import { sumBy } from '@/core/logic/arithmetic';
import { spendingAgainstBudget, type CategorySpending } from '@/core/logic/budget';
import { html, table, type Markup } from '../html';
import { figureColumns, type Wording } from './wording';

/** All bars share one scale: the pale one is the budget, and red is what went over it. */
function bar({ spent, budgeted }: CategorySpending, scale: number, hasBudget: boolean): Markup {
  const part = (name: string, amount: number): Markup =>
    html`<i class="${name}" style="width: ${((100 * amount) / scale).toFixed(1)}%"></i>`;
  const within = hasBudget ? Math.min(spent, budgeted) : spent;
  const parts = [
    part('budgeted', budgeted),
    spent > within && part('over', spent),
    part('spent', within),
  ];
  return html`<div class="bar" aria-hidden="true">${parts}</div>`;
}

export function budgetSection({ t, figure, snapshot }: Wording): Markup | null {
  const categories = spendingAgainstBudget(snapshot);
  if (categories.length === 0) return null;
  const scale = Math.max(...categories.flatMap(({ spent, budgeted }) => [spent, budgeted]));
  const total = {
    spent: sumBy(categories, ({ spent }) => spent),
    budgeted: sumBy(categories, ({ budgeted }) => budgeted),
  };
  const hasBudget = total.budgeted > 0;
  const amounts = ({ spent, budgeted }: typeof total): string[] =>
    [spent, budgeted, budgeted - spent].map(figure);

  const against = hasBudget ? [t('exports.pdf.budget.budgeted'), t('exports.pdf.budget.left')] : [];
  return table(
    [
      { label: t('exports.columns.category') },
      { label: hasBudget ? t('exports.pdf.budget.bars') : '' },
      ...figureColumns(t('exports.columns.spent'), ...against),
    ],
    [
      ...categories.map((row) => ({
        cells: [t(`terms.category.${row.category}`), bar(row, scale, hasBudget), ...amounts(row)],
      })),
      { total: true, cells: [t('common.total'), '', ...amounts(total)] },
    ],
  );
}

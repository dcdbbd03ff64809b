import { sumBy } from '@/core/logic/arithmetic';
import { POCKETS } from '@/core/logic/effects';
import { PURSE_FLOWS, purseFlowsOf } from '@/core/logic/purseFlows';
import { html, table, type Markup } from '../html';
import { figureColumns, type Wording } from './wording';

type Term = [label: string, amount: number];

/** Reaches the purse's balance three ways. Each total is the sum of the lines printed above it. */
export function proofSection({ t, snapshot, figures, figure, money }: Wording): Markup {
  function sum(heading: string, terms: Term[]): Markup {
    const total = figure(sumBy(terms, ([, amount]) => amount));
    return table(
      [{ label: heading }, ...figureColumns(snapshot.purse.currency)],
      [
        ...terms.map(([label, amount]) => ({ cells: [label, figure(amount)] })),
        { total: true, cells: [t('exports.pdf.balance'), total] },
      ],
    );
  }

  const flows = purseFlowsOf(snapshot);
  const sums = [
    sum(
      t('exports.pdf.proof.moved'),
      PURSE_FLOWS.map((flow) => [t(`exports.pdf.proof.flows.${flow}`), flows[flow]]),
    ),
    sum(
      t('exports.pdf.proof.held'),
      POCKETS.map((pocket) => [t(`terms.pocket.${pocket}`), figures[pocket]]),
    ),
    sum(t('exports.pdf.proof.owned'), [
      [
        t('exports.pdf.proof.owedToCrew'),
        sumBy(figures.people, (line) => Math.max(0, line.remaining)),
      ],
      [
        t('exports.pdf.proof.owedByCrew'),
        sumBy(figures.people, (line) => Math.min(0, line.remaining)),
      ],
      [t('terms.rounding'), figures.rounding],
    ]),
  ];
  return html`${sums}
    <p class="verdict">${t('exports.pdf.proof.verdict', { amount: money(figures.balance) })}</p>`;
}

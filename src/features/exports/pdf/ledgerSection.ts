import { amountOf, effectOn, POCKETS } from '@/core/logic/effects';
import { isEntry, linesOf, spendingOf } from '@/core/logic/journal';
import { findReceipt, isFollowUp } from '@/core/logic/ledger';
import type { Entry } from '@/core/models/entry';
import type { Note } from '@/core/models/note';
import { between, mapInSteps, type Steps } from '@/core/steps';
import { entryPhrases } from '@/features/ledger/describeEntry';
import { describeNote } from '@/features/ledger/describeNote';
import { html, longTable, type Content, type Markup } from '../html';
import { figureColumns, type Wording } from './wording';

function entryCells(wording: Wording, entry: Entry): Content[] {
  const { t, formats, snapshot, figure, day, numberOf } = wording;
  const { title, detail, flow, struck } = entryPhrases(t, formats, snapshot, entry);
  const remarks = [
    detail,
    isFollowUp(entry) && t('exports.pdf.ledger.follows', { number: numberOf(entry.expenseId) }),
    entry.replaces && t('exports.pdf.ledger.corrects', { number: numberOf(entry.replaces) }),
    findReceipt(snapshot, entry.id) && t('entries.hasReceipt'),
  ];
  const below = html`<small>${remarks.filter(Boolean).join(' · ')}</small>`;
  const start = [numberOf(entry.id), day(entry.date)];
  const amount = figure(amountOf(entry));

  if (struck) {
    return [
      ...start,
      html`<s>${title}</s>${below}<small class="reason">${struck}</small>`,
      html`<s>${amount}</s>`,
    ];
  }
  const effects = [spendingOf(entry), effectOn('cash', entry), effectOn('electronic', entry)];
  return [
    ...start,
    [title, below],
    entry.kind === 'round' ? html`${amount}<small>${flow}</small>` : amount,
    ...effects.map((effect) => effect !== 0 && figure(effect)),
  ];
}

function noteCells({ t, formats, snapshot, day }: Wording, note: Note): Content[] {
  const { title, changes } = describeNote(t, formats, snapshot, note);
  return ['', day(note.date), html`<em>${title}</em><small>${changes.join(' · ')}</small>`];
}

export function* ledgerSection(wording: Wording): Steps<Markup> {
  const { t, snapshot, figures, figure, numberAndDate } = wording;
  const worded = mapInSteps(linesOf(snapshot), (line) => ({
    cells: isEntry(line) ? entryCells(wording, line) : noteCells(wording, line),
  }));
  const rows = yield* between(0, 0.5, worded);
  if (rows.length === 0) return html`<p class="quiet">${t('ledger.empty.title')}</p>`;

  const pockets = POCKETS.map((pocket) => t(`terms.pocket.${pocket}`));
  const totals = [figures.spent, figures.cash, figures.electronic].map(figure);
  const laidOut = longTable(
    [
      ...numberAndDate,
      { label: t('ledger.detail.entry') },
      ...figureColumns(t('common.amount'), t('exports.columns.spent'), ...pockets),
    ],
    [...rows, { total: true, cells: ['', '', t('common.total'), '', ...totals] }],
  );
  return yield* between(0.5, 1, laidOut);
}

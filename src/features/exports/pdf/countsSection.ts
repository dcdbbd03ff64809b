import { entryPhrases } from '@/features/ledger/describeEntry';
import { html, table, type Markup } from '../html';
import { figureColumns, type Wording } from './wording';

export function countsSection(wording: Wording): Markup | null {
  const { t, formats, snapshot, figures, figure, day, numberOf, numberAndDate } = wording;
  if (figures.counts.length === 0) return null;
  const columns = [
    ...numberAndDate,
    { label: t('exports.pdf.counts.result') },
    ...figureColumns(
      t('ledger.facts.expected'),
      t('exports.pdf.counts.counted'),
      t('ledger.facts.difference'),
    ),
  ];
  const rows = figures.counts.map((count) => ({
    cells: [
      numberOf(count.id),
      day(count.date),
      entryPhrases(t, formats, snapshot, count).detail,
      ...[count.expected, count.counted, count.counted - count.expected].map(figure),
    ],
  }));
  return html`<p class="quiet lead">${t('exports.pdf.counts.note')}</p>
    ${table(columns, rows)}`;
}

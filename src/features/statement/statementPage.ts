import type { TFunction } from 'i18next';
import { sumBy } from '@/core/logic/arithmetic';
import type { Statement } from '@/core/logic/personStatement';
import type { Purse } from '@/core/models/purse';
import { fileName } from '@/core/text/fileName';
import type { Formats } from '@/core/text/formats';
import { html, renderPage, tiles, type Markup } from '@/features/exports/html';
import { wordStatement, type Sum, type SumLine } from './wordStatement';

// A crew that changes often makes many lines. Smaller type, then columns, keep them on one page.
const MOST_LINES = { roomy: 18, close: 28, aColumn: 24 };

const STYLES = html`<style>
  h2 {
    margin-top: 12pt;
  }
  .columns {
    display: flex;
    align-items: flex-start;
    gap: 10pt;
  }
  .columns + table {
    margin-top: 0.75pt;
  }
  .detail {
    margin-left: 0.6em;
  }
  .note {
    margin-top: 3pt;
  }
  .close td {
    padding: 0.75pt 4pt;
    font-size: 8.5pt;
    line-height: 1.2;
  }
  .dense h2 {
    margin: 7pt 0 2pt;
    font-size: 10pt;
  }
  .dense td {
    padding: 0.5pt 2pt;
    font-size: 7pt;
    line-height: 1.2;
  }
</style>`;

function spacingOf(sums: readonly Sum[]): string {
  const count = sumBy(sums, ({ lines }) => lines.length + 1);
  if (count <= MOST_LINES.roomy) return 'roomy';
  return count <= MOST_LINES.close ? 'close' : 'dense';
}

function inColumns(lines: SumLine[]): SumLine[][] {
  if (lines.length <= MOST_LINES.aColumn) return [lines];
  const half = Math.ceil(lines.length / 2);
  return [lines.slice(0, half), lines.slice(half)];
}

/** One person's statement as a page to print, and the name of its PDF. */
export function statementPage(
  t: TFunction,
  formats: Formats,
  purse: Purse,
  statement: Statement,
  now: string,
): { name: string; page: string } {
  const { berth, outcome, sums } = wordStatement(t, formats, purse, statement);
  const money = (amount: number): string => formats.money(amount, purse.currency);
  const note = (text: string): Markup => html`<small class="note">${text}</small>`;

  function rows(lines: readonly SumLine[], kind?: 'total'): Markup {
    const each = lines.map(
      ({ label, detail, amount }) =>
        html`<tr class="${kind}">
          <td>${label} <span class="detail quiet">${detail}</span></td>
          <td class="figure">${money(amount)}</td>
        </tr>`,
    );
    return html`<table>
      ${each}
    </table>`;
  }

  const section = ({ title, lines, total, notes }: Sum): Markup =>
    html`<section>
      <h2>${title}</h2>
      <div class="columns">${inColumns(lines).map((column) => rows(column))}</div>
      ${rows([total], 'total')} ${notes.length > 0 && note(notes.join(' '))}
    </section>`;

  const headline = tiles([
    {
      label: `${t('statement.settledNow')} · ${outcome}`,
      value: money(Math.abs(statement.remaining)),
    },
    { label: t('statement.roundDue'), value: money(statement.owedOnRounds) },
  ]);
  const name = fileName(purse.name, 'pdf', statement.person.name);
  const page = renderPage({
    locale: formats.textLocale,
    name: name.replace(/\.pdf$/, ''),
    kind: t('statement.pdf.kind'),
    title: statement.person.name,
    subtitle: [purse.name, formats.dayRange(purse.startDate, purse.endDate, 'full'), berth].join(
      ' · ',
    ),
    styles: STYLES,
    body: html`${headline} ${note(t('statement.difference'))}
      <div class="${spacingOf(sums)}">${sums.map(section)}</div>
      ${note(t('statement.pdf.asOf', { when: formats.instant(now) }))}`,
  });
  return { name, page };
}

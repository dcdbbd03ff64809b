import type { TFunction } from 'i18next';
import type { Statement } from '@/core/logic/personStatement';
import type { Purse } from '@/core/models/purse';
import { fileName } from '@/core/text/fileName';
import type { Formats } from '@/core/text/formats';
import { html, renderPage, tiles, type Markup } from '@/features/exports/html';
import { wordStatement, type Sum, type SumLine } from './wordStatement';

// A crew that changes often makes many lines. Smaller type, then columns, keep them on one page.
const ROOMY_LINES = 24;
const LINES_A_COLUMN = 36;
const MOST_COLUMNS = 3;

const STYLES = html`<style>
  h2 {
    margin-top: 12pt;
  }
  .columns {
    display: flex;
    align-items: flex-start;
    gap: 10pt;
  }
  .detail {
    margin-left: 0.6em;
  }
  .note {
    margin-top: 3pt;
  }
  .dense td {
    padding: 0.5pt 2pt;
    font-size: 7pt;
    line-height: 1.2;
  }
</style>`;

function inColumns(lines: readonly SumLine[]): SumLine[][] {
  const count = Math.min(MOST_COLUMNS, Math.ceil(lines.length / LINES_A_COLUMN));
  const height = Math.ceil(lines.length / count);
  return Array.from({ length: count }, (_, at) => lines.slice(at * height, (at + 1) * height));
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
  const dense = sums.flatMap(({ lines, total }) => [...lines, total]).length > ROOMY_LINES;
  const name = fileName(purse.name, 'pdf', statement.person.name);
  const page = renderPage({
    locale: formats.locale,
    name: name.replace(/\.pdf$/, ''),
    kind: t('statement.pdf.kind'),
    title: statement.person.name,
    subtitle: [purse.name, formats.dayRange(purse.startDate, purse.endDate, 'full'), berth].join(
      ' · ',
    ),
    styles: STYLES,
    body: html`${headline} ${note(t('statement.difference'))}
      <div class="${dense && 'dense'}">${sums.map(section)}</div>
      ${note(t('statement.pdf.asOf', { when: formats.instant(now) }))}`,
  });
  return { name, page };
}

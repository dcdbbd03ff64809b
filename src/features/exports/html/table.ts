import { sumBy } from '@/core/logic/arithmetic';
import { atOnce, mapInSteps, type Steps } from '@/core/steps';
import { html, type Content, type Markup } from './markup';

// In characters: what fits across a page at the full type size, and what a column needs of that.
const PAGE_WIDTH = 96;
const LEAST_WIDTH = { text: 18, short: 3, figure: 9 };
const PADDING = 1.5;

// WebKit neither repeats a header nor keeps a row whole. There the styles break pages only
// between groups of rows, and show a header on each group.
const ROWS_IN_GROUP = 10;

export interface TableColumn {
  label: string;
  /** A `figure` aligns right. Only `text`, the default, wraps. */
  kind?: keyof typeof LEAST_WIDTH;
}

export interface TableRow {
  cells: readonly Content[];
  total?: boolean;
}

function widthOf({ kind = 'text' }: TableColumn, at: number, rows: readonly TableRow[]): number {
  let width = LEAST_WIDTH[kind];
  for (const { cells } of kind === 'text' ? [] : rows) {
    const cell = cells[at];
    if (typeof cell === 'string') width = Math.max(width, cell.length);
  }
  return width + PADDING;
}

/** Its header repeats on every page, no row splits across two, and long amounts shrink to fit. */
export const table = (columns: readonly TableColumn[], rows: readonly TableRow[]): Markup =>
  atOnce(longTable(columns, rows));

export function* longTable(
  columns: readonly TableColumn[],
  rows: readonly TableRow[],
): Steps<Markup> {
  const kindAt = (index: number): string => columns[index]?.kind ?? 'text';
  const widths = columns.map((column, at) => widthOf(column, at, rows));
  const scale = Math.min(1, PAGE_WIDTH / sumBy(widths, Number)).toFixed(2);
  const grid = widths.map((width, at) => (kindAt(at) === 'text' ? '1fr' : `${width}ch`)).join(' ');

  const headings = columns.map(({ label }, at) => html`<th class="${kindAt(at)}">${label}</th>`);
  const lines = yield* mapInSteps(rows, ({ cells, total }) => {
    const data = columns.map((_, at) => html`<td class="${kindAt(at)}">${cells[at]}</td>`);
    return html`<tr class="${total && 'total'}">
      ${data}
    </tr>`;
  });
  const again = html`<tr class="again">
    ${headings}
  </tr>`;
  const groups: Markup[] = [];
  for (let start = 0; start < lines.length; start += ROWS_IN_GROUP) {
    groups.push(
      html`<tbody>
        ${again}${lines.slice(start, start + ROWS_IN_GROUP)}
      </tbody>`,
    );
  }
  return html`<table style="font-size: ${scale}em; --columns: ${grid}">
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    ${groups}
  </table>`;
}

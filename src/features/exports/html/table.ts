import { html, type Content, type Markup } from './markup';

export interface TableColumn {
  label: string;
  /** A `figure` aligns right. Only `text`, the default, wraps. */
  kind?: 'text' | 'short' | 'figure';
}

export interface TableRow {
  cells: readonly Content[];
  total?: boolean;
}

/** Its header repeats on every page, and no row splits across two. */
export function table(columns: readonly TableColumn[], rows: readonly TableRow[]): Markup {
  const kindAt = (index: number): string => columns[index]?.kind ?? 'text';
  const headings = columns.map(({ label }, at) => html`<th class="${kindAt(at)}">${label}</th>`);
  const lines = rows.map(({ cells, total }) => {
    const data = cells.map((cell, at) => html`<td class="${kindAt(at)}">${cell}</td>`);
    return html`<tr class="${total && 'total'}">
      ${data}
    </tr>`;
  });
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${lines}
    </tbody>
  </table>`;
}

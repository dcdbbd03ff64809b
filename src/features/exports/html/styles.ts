import { PALETTES } from '@/theme/palette';
import { html } from './markup';

const ink = PALETTES.light;

export const PAGE_STYLES = html`<style>
  @page {
    margin: 16mm 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
    }
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: ${ink.text};
    font:
      9.5pt/1.35 -apple-system,
      Roboto,
      'Segoe UI',
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
  }
  header {
    padding-bottom: 8pt;
    margin-bottom: 12pt;
    border-bottom: 2pt solid ${ink.accent};
  }
  h1 {
    margin: 2pt 0;
    font-size: 20pt;
    line-height: 1.15;
  }
  h2 {
    margin: 18pt 0 4pt;
    font-size: 12.5pt;
    break-after: avoid;
  }
  p {
    margin: 3pt 0;
  }
  small {
    display: block;
    font-size: 0.85em;
  }
  small,
  th,
  .quiet {
    color: ${ink.muted};
  }
  .brand {
    color: ${ink.accentText};
    font-weight: 700;
  }
  .whole,
  tr {
    break-inside: avoid;
  }
  .tiles {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt;
  }
  .tile {
    flex: 1;
    padding: 8pt 10pt;
    border-radius: 8pt;
    background: ${ink.page};
    overflow-wrap: normal;
  }
  .tile:first-child {
    background: ${ink.accentSoft};
  }
  .tile b {
    font-size: 15pt;
    white-space: nowrap;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 3pt 4pt;
    border-bottom: 0.5pt solid ${ink.line};
    text-align: left;
    vertical-align: top;
  }
  th {
    font-size: 0.85em;
    border-color: ${ink.outline};
    vertical-align: bottom;
    overflow-wrap: normal;
  }
  td.text {
    min-width: 60pt;
  }
  thead .short {
    width: 1%;
  }
  thead .figure {
    width: 8em;
  }
  .figure {
    text-align: right;
  }
  td.figure,
  td.short {
    white-space: nowrap;
  }
  .total {
    font-weight: 700;
    break-before: avoid;
  }
  .total td {
    border-top: 1.5pt solid ${ink.text};
  }
  .again {
    display: none;
  }
  @supports (font: -apple-system-body) {
    table,
    tbody {
      display: block;
    }
    tbody {
      break-inside: avoid;
    }
    thead {
      display: none;
    }
    tr,
    .again {
      display: grid;
      grid-template-columns: var(--columns);
    }
  }
</style>`;

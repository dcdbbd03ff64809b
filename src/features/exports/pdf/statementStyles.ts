import { PALETTES } from '@/theme/palette';
import { html } from '../html';

const ink = PALETTES.light;

export const STATEMENT_STYLES = html`<style>
  s {
    color: ${ink.muted};
  }
  .lead {
    font-size: 8.5pt;
    break-after: avoid;
  }
  .reason {
    color: ${ink.danger};
    font-weight: 700;
  }
  .bar {
    position: relative;
    min-width: 140pt;
    height: 7pt;
    margin-top: 3pt;
  }
  .bar i {
    position: absolute;
    height: 100%;
    border-radius: 2pt;
  }
  .budgeted {
    background: ${ink.line};
  }
  .spent {
    background: ${ink.accent};
  }
  .over {
    background: ${ink.danger};
  }
  #budget,
  #proof {
    break-inside: avoid;
  }
  #proof table {
    margin-bottom: 8pt;
  }
  .verdict {
    padding: 8pt 10pt;
    border-radius: 8pt;
    background: ${ink.accentSoft};
  }
  #receipts {
    break-before: page;
  }
  figure {
    display: inline-block;
    width: 50%;
    margin: 0;
    padding: 6pt 10pt 6pt 0;
    vertical-align: top;
  }
  img {
    display: block;
    max-width: 100%;
    max-height: 210mm;
    margin-top: 4pt;
    border: 0.5pt solid ${ink.line};
  }
</style>`;

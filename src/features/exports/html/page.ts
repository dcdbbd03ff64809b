import { html, type Content, type Markup } from './markup';
import { PAGE_STYLES } from './styles';

export interface Page {
  locale: string;
  /** What a browser's print dialog offers as the file's name. */
  name: string;
  /** What kind of document it is. Stands beside the app's name. */
  kind: string;
  title: string;
  subtitle: string;
  /** A `<style>` element for what only this document has. */
  styles?: Markup;
  body: Content;
}

/** A whole printable document, which runs no script and loads nothing. */
export function renderPage({ locale, name, kind, title, subtitle, styles, body }: Page): string {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        ${PAGE_STYLES}${styles}
      </head>
      <body>
        <header>
          <div class="quiet"><span class="brand">Kittiwake</span> · ${kind}</div>
          <h1>${title}</h1>
          <div class="quiet">${subtitle}</div>
        </header>
        ${body}
      </body>
    </html>`.source;
}

/** A row of headline figures. The first is the main one. */
export function tiles(figures: readonly { label: string; value: string }[]): Markup {
  const each = figures.map(
    ({ label, value }) => html`<div class="tile"><small>${label}</small><b>${value}</b></div>`,
  );
  return html`<div class="tiles whole">${each}</div>`;
}

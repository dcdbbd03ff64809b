export { html, type Content, type Markup } from './markup';
export { renderPage, tiles, type Page } from './page';
export { longTable, table, type TableColumn, type TableRow } from './table';

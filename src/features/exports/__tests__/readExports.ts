import Papa from 'papaparse';
import { atOnce } from '@/core/steps';
import { formatsFor } from '@/core/text/formats';
import { createTranslator } from '@/i18n/translator';
import { stamp } from '@test/factories';
import { ledgerSheet } from '../csv/ledgerSheet';
import { purseStatement } from '../pdf/purseStatement';

const { t } = createTranslator('en');

/** Exports always write all of a currency's decimals, so the digits alone are the minor units. */
export const minorUnits = (text) => Number(text.replace('−', '-').replace(/[^\d-]/g, ''));

export const total = (rows, column) => rows.reduce((sum, row) => sum + minorUnits(row[column]), 0);

export function readSheet(snapshot, locale = 'en-GB') {
  const { name, bytes } = atOnce(ledgerSheet(t, formatsFor(locale), snapshot));
  const text = new TextDecoder().decode(bytes);
  const { data, meta } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return { name, bytes, text, rows: data, separator: meta.delimiter };
}

const within = (source, tag) =>
  [...source.matchAll(new RegExp(`<${tag}\\b[^>]*>(.*?)</${tag}\\s*>`, 'gs'))].map(
    ([, inner]) => inner,
  );

const textOf = (source) =>
  source
    .replace(/<[^>]*>/g, ' ')
    .replace(/[ \n]+/g, ' ')
    .replaceAll('&#39;', "'")
    .trim();

export function readStatement(snapshot, { locale = 'en-GB', photos } = {}) {
  const { name, page } = atOnce(
    purseStatement(t, formatsFor(locale), snapshot, {
      madeAt: stamp.now,
      photos,
    }),
  );

  /** Each table of a section: its rows by column heading, and its last row apart. */
  function tables(id) {
    const [section = ''] = page.match(new RegExp(`<section id="${id}">.*?</section>`, 's')) ?? [];
    return within(section, 'table').map((source) => {
      const headings = within(source, 'th').map(textOf);
      const all = within(source, 'tr')
        .map((row) => within(row, 'td').map((cell, at) => [headings[at], textOf(cell)]))
        .filter((cells) => cells.length > 0)
        .map((cells) => Object.fromEntries(cells));
      return { all, rows: all.slice(0, -1), last: all.at(-1) };
    });
  }
  return { name, page, tables, text: textOf(within(page, 'body')[0]) };
}

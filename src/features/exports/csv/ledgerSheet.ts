import type { TFunction } from 'i18next';
import { amountOf, effectOn } from '@/core/logic/effects';
import { parentIdOf } from '@/core/logic/entryLinks';
import { entryNumbersOf, spendingOf } from '@/core/logic/journal';
import { findReceipt, inLedgerOrder, strikesOf } from '@/core/logic/ledger';
import { categoryOf } from '@/core/logic/ledgerFilter';
import type { Entry } from '@/core/models/entry';
import type { Snapshot } from '@/core/models/snapshot';
import { between, mapInSteps, type Steps } from '@/core/steps';
import { fileName } from '@/core/text/fileName';
import type { Formats } from '@/core/text/formats';
import { entryPhrases, personOf } from '@/features/ledger/describeEntry';
import { remembering } from '@/i18n/remembering';
import { writeCsv, type Cell } from './writeCsv';

const COLUMNS = [
  'number',
  'date',
  'kind',
  'description',
  'category',
  'person',
  'amount',
  'currency',
  'cash',
  'electronic',
  'spent',
  'struckAmount',
  'strikeReason',
  'details',
  'belongsTo',
  'corrects',
  'receipt',
] as const;

type SheetRow = Record<(typeof COLUMNS)[number], Cell>;

function rowOf(t: TFunction, formats: Formats, snapshot: Snapshot, entry: Entry): SheetRow {
  const { currency } = snapshot.purse;
  const { title, detail } = entryPhrases(t, formats, snapshot, entry);
  const strike = strikesOf(snapshot).get(entry.id);
  const category = categoryOf(snapshot, entry);
  const numberOf = (id: string | null): Cell => id && entryNumbersOf(snapshot).get(id);
  const amount = formats.plainAmount(amountOf(entry), currency);
  const counted = (effect: number): Cell =>
    strike || effect === 0 ? null : formats.plainAmount(effect, currency);

  return {
    number: numberOf(entry.id),
    date: entry.date,
    kind: t(`terms.kind.${entry.kind}`),
    description: title,
    category: category && t(`terms.category.${category}`),
    person: personOf(snapshot, entry)?.name,
    // A struck amount has its own column, so that no sum of the others can take it in.
    amount: strike ? null : amount,
    currency,
    cash: counted(effectOn('cash', entry)),
    electronic: counted(effectOn('electronic', entry)),
    spent: counted(spendingOf(entry)),
    struckAmount: strike && amount,
    strikeReason: strike?.reason,
    details: detail,
    belongsTo: numberOf(parentIdOf(entry)),
    corrects: numberOf(entry.replaces),
    receipt: findReceipt(snapshot, entry.id) && t('exports.csv.yes'),
  };
}

/** A row an entry and no row of totals, so that a column's sum is the purse's own figure. */
export function* ledgerSheet(
  translate: TFunction,
  formats: Formats,
  snapshot: Snapshot,
): Steps<{ name: string; bytes: Uint8Array }> {
  const t = remembering(translate);
  const headings = COLUMNS.map((column) => t(`exports.columns.${column}`));
  const worded = mapInSteps(inLedgerOrder(snapshot), (entry) => {
    const row = rowOf(t, formats, snapshot, entry);
    return COLUMNS.map((column) => row[column]);
  });
  const rows = yield* between(0, 0.5, worded);
  return {
    name: fileName(snapshot.purse.name, 'csv', t('exports.csv.fileLabel')),
    bytes: yield* between(0.5, 1, writeCsv([headings, ...rows], formats)),
  };
}

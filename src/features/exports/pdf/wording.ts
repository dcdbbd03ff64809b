import type { TFunction } from 'i18next';
import { figuresOf, type Figures } from '@/core/logic/figures';
import { entryNumbersOf } from '@/core/logic/journal';
import { currencyDigits } from '@/core/models/currency';
import type { Day } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';
import type { Formats } from '@/core/text/formats';
import { remembering } from '@/i18n/remembering';
import type { TableColumn } from '../html';

/** What every section of the statement writes with. */
export interface Wording {
  t: TFunction;
  formats: Formats;
  snapshot: Snapshot;
  figures: Figures;
  money(minorUnits: number): string;
  /** Without the currency, which the statement names once. */
  figure(minorUnits: number): string;
  day(day: Day): string;
  numberOf(entryId: string): string;
  /** The first two columns of every table of entries. */
  numberAndDate: TableColumn[];
}

export const figureColumns = (...labels: string[]): TableColumn[] =>
  labels.map((label) => ({ label, kind: 'figure' }));

export function wordingFor(t: TFunction, formats: Formats, snapshot: Snapshot): Wording {
  const { currency, startDate, endDate } = snapshot.purse;
  const digits = currencyDigits(currency);
  const grouped = new Intl.NumberFormat(formats.locale, {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  const yearIsClear = (day: Day): boolean =>
    [startDate, endDate].every((end) => end.slice(0, 4) === day.slice(0, 4));

  return {
    t: remembering(t),
    formats,
    snapshot,
    figures: figuresOf(snapshot),
    money: (minorUnits) => formats.money(minorUnits, currency),
    figure: (minorUnits) => grouped.format(minorUnits / 10 ** digits || 0).replace('-', '−'),
    day: (day) => formats.day(day, yearIsClear(day) ? 'short' : 'full'),
    numberOf: (entryId) => String(entryNumbersOf(snapshot).get(entryId)),
    numberAndDate: [
      { label: t('exports.columns.number'), kind: 'short' },
      { label: t('common.date'), kind: 'short' },
    ],
  };
}

import { currencyDigits } from '@/core/models/currency';
import type { Day } from '@/core/models/primitives';

const DAY_STYLES = {
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DayStyle = keyof typeof DAY_STYLES;

export interface Formats {
  /** How numbers are written and read. */
  locale: string;
  /** The locale of the words: dates, names, and a document's `lang`. */
  textLocale: string;
  decimalMark: string;
  groupMark: string;
  /** `€1,659.84`, and `−€0.05` with a true minus sign. */
  money(minorUnits: number, currency: string): string;
  /** `1659.84` with the locale's decimal mark, as a field or a spreadsheet takes it. */
  plainAmount(minorUnits: number, currency: string): string;
  /** The ways that people write a currency beside an amount, in upper case. */
  currencySigns(currency: string): string[];
  /** Null where the device has no name for it. */
  currencyName(currency: string): string | null;
  /** A share or a quantity, ungrouped so that a field can read it back. */
  decimal(value: number): string;
  day(day: Day, style?: DayStyle): string;
  dayRange(from: Day, to: Day, style?: DayStyle): string;
  /** A moment, on this device's clock. */
  instant(isoTime: string): string;
}

function cached<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, create(key));
    return cache.get(key) as Value;
  };
}

function moneyFormat(locale: string, currency: string): Intl.NumberFormat {
  // Intl's own digits differ from ISO 4217 for some currencies.
  const digits = currencyDigits(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

function signsOf(locale: string, currency: string): string[] {
  const written = (['symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay }).format(0),
  );
  const signs = written.map((zero) => zero.normalize('NFKC').replace(/[\d\s.,\u200e\u200f]/g, ''));
  return [currency, ...signs.map((sign) => sign.toUpperCase())];
}

/** Read out of an amount written in full, because Hermes has no Intl.DisplayNames. */
function nameOf(locale: string, currency: string): string | null {
  const one = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  const name = one.replace('1', '').trim();
  return name === currency ? null : name.charAt(0).toUpperCase() + name.slice(1);
}

/** Making an Intl formatter is slow on phones, so each is made once. */
export const formatsFor = cached((locale: string): Formats => {
  const marks = new Intl.NumberFormat(locale).format(1234567.5).match(/[.,]/g) ?? [];
  const decimalMark = marks.at(-1) ?? '.';
  const decimals = new Intl.NumberFormat(locale, { useGrouping: false, maximumFractionDigits: 2 });
  const moneyIn = cached((currency: string) => moneyFormat(locale, currency));
  const daysIn = cached((style: DayStyle) => {
    const dates = new Intl.DateTimeFormat(locale, { ...DAY_STYLES[style], timeZone: 'UTC' });
    return cached((value: Day) => dates.format(new Date(`${value}T12:00:00Z`)));
  });
  const day: Formats['day'] = (value, style = 'short') => daysIn(style)(value);

  return {
    locale,
    textLocale: locale,
    decimalMark,
    groupMark: marks.at(-2) ?? ' ',
    money: (minorUnits, currency) =>
      moneyIn(currency)
        .format(minorUnits / 10 ** currencyDigits(currency) || 0)
        .replace('-', '−'),
    plainAmount(minorUnits, currency) {
      const digits = currencyDigits(currency);
      return (minorUnits / 10 ** digits).toFixed(digits).replace('.', decimalMark);
    },
    currencySigns: cached((currency: string) => signsOf(locale, currency)),
    currencyName: cached((currency: string) => nameOf(locale, currency)),
    decimal: (value) => decimals.format(value),
    day,
    dayRange(from, to, style = 'short') {
      if (from === to) return day(from, style);
      const yearOnce = style === 'full' && from.slice(0, 4) === to.slice(0, 4);
      return `${day(from, yearOnce ? 'short' : style)} – ${day(to, style)}`;
    },
    // Not kept, because a boat changes time zone while the app is running.
    instant: (isoTime) =>
      new Date(isoTime).toLocaleString(locale, {
        ...DAY_STYLES.full,
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
});

/** Numbers as one locale writes them, beside the words of another. */
export function mixedFormats(numberLocale: string, textLocale: string): Formats {
  const { currencyName, day, dayRange, instant } = formatsFor(textLocale);
  return { ...formatsFor(numberLocale), textLocale, currencyName, day, dayRange, instant };
}

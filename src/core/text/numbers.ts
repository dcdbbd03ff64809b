import { currencyDigits } from '@/core/models/currency';
import { LIMITS } from '@/core/models/limits';
import { fail, succeed, type Result } from '@/core/result';
import { formatsFor } from './formats';

const LONGEST_INPUT = 40;
// Threes, or the twos and a final three of South Asian numbers, with one kind of separator.
const GROUPED = /^[1-9]\d{0,2}([ .,])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;

interface Digits {
  whole: string;
  fraction: string;
}

function splitDigits(numeral: string, groupMark: string): Result<Digits> {
  const last = Math.max(numeral.lastIndexOf('.'), numeral.lastIndexOf(','));
  const mark = numeral[last];
  // A lone mark before three digits is the one case that only the locale can decide.
  const groups =
    mark === undefined ||
    (GROUPED.test(numeral) && (mark === groupMark || numeral.indexOf(mark) < last));

  const whole = groups ? numeral : numeral.slice(0, last);
  const fraction = groups ? '' : numeral.slice(last + 1);
  const wholeIsClear = /^\d*$/.test(whole) || GROUPED.test(whole);
  if (!wholeIsClear || !/^\d*$/.test(fraction) || (!groups && whole.includes(mark))) {
    return fail('unclearSeparators');
  }
  return succeed({ whole: whole.replace(/\D/g, ''), fraction });
}

interface Typed extends Digits {
  negative: boolean;
  /** What stood around the number, such as a currency sign. */
  units: string[];
}

function readNumber(typed: string, locale: string): Result<Typed> {
  if (typed.trim().length > LONGEST_INPUT) return fail('tooLarge');
  const text = typed
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[\s'’´`]+/g, ' ')
    // Arabic, Persian and full-width keyboards: each run of ten digits starts at a multiple of 16.
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫．]/g, '.')
    .replace(/[−–]/g, '-')
    // "15,-" is a whole amount on a price tag.
    .replace(/(\d)[.,]-+(?!\d)/, '$1')
    .trim();
  if (text === '') return fail('required');

  const [, before = '', numeral, after = ''] =
    /^([^\d.,]*[a-z]\.|\D*?)([.,]?\d(?:[\d .,]*\d)?[.,]?)(\D*)$/i.exec(text) ?? [];
  if (numeral === undefined) return fail('notANumber');
  const digits = splitDigits(numeral, formatsFor(locale).groupMark);
  if (!digits.ok) return digits;

  const around = `${before} ${after}`;
  const units = around.split(/[ +-]+/).filter(Boolean);
  return succeed({ ...digits.value, negative: around.includes('-'), units });
}

const scaled = ({ whole, fraction }: Digits, decimals: number): number =>
  Number(whole + fraction.padEnd(decimals, '0'));

export interface AmountRules {
  currency: string;
  locale: string;
  allowZero?: boolean;
  allowNegative?: boolean;
}

/** Typed text to minor units, never through a floating-point fraction. */
export function parseAmount(typed: string, rules: AmountRules): Result<number> {
  const { currency, locale } = rules;
  const read = readNumber(typed, locale);
  if (!read.ok) return read;

  const signs = formatsFor(locale).currencySigns(currency);
  const foreign = read.value.units.find(
    (unit) => !signs.includes(unit.normalize('NFKC').toUpperCase().replace(/\.$/, '')),
  );
  if (foreign) {
    const isMoney = /^[A-Z]{3}$|[$£¥\u20a0-\u20cf]/.test(foreign);
    return isMoney ? fail('otherCurrency', { currency }) : fail('notANumber');
  }

  const digits = currencyDigits(currency);
  if (read.value.fraction.length > digits) {
    return digits === 0 ? fail('noDecimals', { currency }) : fail('tooManyDecimals', { digits });
  }
  const size = scaled(read.value, digits);
  if (size > LIMITS.amount) return fail('tooLarge');
  if (size === 0) return rules.allowZero ? succeed(0) : fail('notPositive');
  if (!read.value.negative) return succeed(size);
  return rules.allowNegative ? succeed(-size) : fail('negative');
}

export interface DecimalRules {
  locale: string;
  min: number;
  max: number;
  whole?: boolean;
  /** A sign that may be typed with the number, such as `%`. */
  unit?: string;
}

/** A share, a quantity or a percentage, with at most two decimals. */
export function parseDecimal(typed: string, rules: DecimalRules): Result<number> {
  const read = readNumber(typed, rules.locale);
  if (!read.ok) return read;
  if (read.value.units.some((unit) => unit !== rules.unit)) return fail('notANumber');
  if (read.value.fraction.length > 2) return fail('tooManyDecimals', { digits: 2 });
  if (read.value.negative) return fail('negative');

  const value = scaled(read.value, 2) / 100;
  if (rules.whole && !Number.isInteger(value)) return fail('notWhole');
  if (value >= rules.min && value <= rules.max) return succeed(value);
  const { decimal } = formatsFor(rules.locale);
  return fail('outOfRange', { min: decimal(rules.min), max: decimal(rules.max) });
}

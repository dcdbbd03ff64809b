import type { TFunction } from 'i18next';
import { amountOf } from '@/core/logic/effects';
import { isEntry, type LedgerLine } from '@/core/logic/journal';
import { memoize } from '@/core/logic/memo';
import type { Snapshot } from '@/core/models/snapshot';
import type { Formats } from '@/core/text/formats';
import { parseAmount } from '@/core/text/numbers';
import { foldText } from '@/core/text/words';
import { entryPhrases } from './describeEntry';
import { describeNote } from './describeNote';
import { remembering } from './remembering';

export type LedgerSearch = (lines: readonly LedgerLine[], query: string) => readonly LedgerLine[];

/** How a plain amount starts if it is the one being typed: `1,659` and `€ 1659.8` both fit 1659.84. */
function amountPrefix(typed: string, formats: Formats, currency: string): string | null {
  const { locale, decimalMark } = formats;
  const read = parseAmount(typed, { currency, locale, allowZero: true, allowNegative: true });
  if (!read.ok) return null;
  const [whole = '', fraction = ''] = formats
    .plainAmount(Math.abs(read.value), currency)
    .split(decimalMark);
  const typedDecimals = typed.replace(/\D/g, '').length - whole.length;
  const decimals = fraction.slice(0, Math.max(typedDecimals, fraction.replace(/0+$/, '').length));
  return decimals ? whole + decimalMark + decimals : whole;
}

/** Keeps the lines that have every word of a query, in their text or as their amount. */
export function createSearch(
  translate: TFunction,
  formats: Formats,
  snapshot: Snapshot,
): LedgerSearch {
  const t = remembering(translate);
  const { currency } = snapshot.purse;

  function phrasesOf(line: LedgerLine): (string | null)[] {
    if (!isEntry(line)) {
      const { title, changes } = describeNote(t, formats, snapshot, line);
      return [title, ...changes];
    }
    const { title, detail, struck } = entryPhrases(t, formats, snapshot, line);
    return [title, detail, t(`terms.kind.${line.kind}`), struck];
  }

  const indexed = memoize((line: LedgerLine) => ({
    text: foldText(phrasesOf(line).join(' ')),
    amount: isEntry(line) ? formats.plainAmount(Math.abs(amountOf(line)), currency) : '',
  }));

  function matcherFor(typed: string): (line: LedgerLine) => boolean {
    const folded = foldText(typed);
    const prefix = amountPrefix(typed, formats, currency);
    return (line) => {
      const { text, amount } = indexed(line);
      return text.includes(folded) || (prefix !== null && amount.startsWith(prefix));
    };
  }

  return (lines, query) => {
    const words = query.split(/\s+/).filter(Boolean);
    if (words.length === 0) return lines;
    // The spaces in "1 659,84" or "€ 15" do not part two words.
    const isOneAmount = amountPrefix(query, formats, currency) !== null;
    const matchers = (isOneAmount ? [words.join(' ')] : words).map(matcherFor);
    return lines.filter((line) => matchers.every((matches) => matches(line)));
  };
}

import type { TFunction } from 'i18next';
import { amountOf } from '@/core/logic/effects';
import { isEntry, linesOf, type LedgerLine } from '@/core/logic/journal';
import type { Snapshot } from '@/core/models/snapshot';
import { mapInSteps, type Steps } from '@/core/steps';
import type { Formats } from '@/core/text/formats';
import { parseAmount } from '@/core/text/numbers';
import { foldText } from '@/core/text/words';
import { remembering } from '@/i18n/remembering';
import { entryPhrases } from './describeEntry';
import { describeNote } from './describeNote';

export interface LedgerSearch {
  /** Keeps the lines that have every word of a query, in their text or as their amount. */
  find<Line extends LedgerLine>(lines: readonly Line[], query: string): readonly Line[];
  /** Words every line ahead of time, which `find` would otherwise do at the first key. */
  prepare(): Steps<unknown>;
}

interface Searchable {
  text: string;
  amount: string;
}

/** Lines as they were last worded, and all that the words of a line can change with. */
let index = { wordedWith: [] as object[], lines: new WeakMap<LedgerLine, Searchable>() };

/** A new entry changes no other line's words, so the index outlasts most saves. */
function indexFor(...wordedWith: object[]): WeakMap<LedgerLine, Searchable> {
  if (wordedWith.some((part, at) => part !== index.wordedWith[at])) {
    index = { wordedWith, lines: new WeakMap() };
  }
  return index.lines;
}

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

  const known = indexFor(translate, formats, snapshot.purse, snapshot.people, snapshot.strikes);
  function addToIndex(line: LedgerLine): Searchable {
    const searchable = {
      text: foldText(phrasesOf(line).join(' ')),
      amount: isEntry(line) ? formats.plainAmount(Math.abs(amountOf(line)), currency) : '',
    };
    known.set(line, searchable);
    return searchable;
  }

  const searchableOf = (line: LedgerLine): Searchable => known.get(line) ?? addToIndex(line);

  function matcherFor(typed: string): (line: LedgerLine) => boolean {
    const folded = foldText(typed);
    const prefix = amountPrefix(typed, formats, currency);
    return (line) => {
      const { text, amount } = searchableOf(line);
      return text.includes(folded) || (prefix !== null && amount.startsWith(prefix));
    };
  }

  const find: LedgerSearch['find'] = (lines, query) => {
    const words = query.split(/\s+/).filter(Boolean);
    if (words.length === 0) return lines;
    // The spaces in "1 659,84" or "€ 15" do not part two words.
    const isOneAmount = amountPrefix(query, formats, currency) !== null;
    const matchers = (isOneAmount ? [words.join(' ')] : words).map(matcherFor);
    return lines.filter((line) => matchers.every((matches) => matches(line)));
  };

  return { find, prepare: () => mapInSteps(linesOf(snapshot), searchableOf) };
}

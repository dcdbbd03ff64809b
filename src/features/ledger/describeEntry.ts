import type { TFunction } from 'i18next';
import { amountOf } from '@/core/logic/effects';
import { findEntryOf, personIdOf, strikesOf, type FollowUp } from '@/core/logic/ledger';
import type { CashCount, Entry, Expense, Settlement } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import type { Snapshot } from '@/core/models/snapshot';
import type { Formats } from '@/core/text/formats';

export interface EntryWords {
  title: string;
  /** One line on how the money moved and what for. */
  detail: string;
  amount: string;
  /** What happened to the amount, such as "paid in". */
  flow: string;
  /** "Struck:" and the reason. Null for an entry that stands. */
  struck: string | null;
}

type Flow = 'perShare' | 'in' | 'out' | 'spent' | 'moved' | 'back' | 'counted';
type Money = (minorUnits: number) => string;

interface Parts {
  title: string;
  details: (string | false | undefined)[];
  flow: Flow;
}

export function personOf(snapshot: Snapshot, entry: Entry): Person | undefined {
  const personId = personIdOf(snapshot, entry);
  return personId ? snapshot.people.find(({ id }) => id === personId) : undefined;
}

export const expenseTitle = (t: TFunction, expense: Expense): string =>
  expense.description.trim() || t(`terms.category.${expense.category}`);

function payerWords(t: TFunction, { payer }: Expense, name: string): string {
  if (payer === 'person') return t('entries.paidBy', { name });
  return t(payer === 'purseCash' ? 'terms.pocket.cash' : 'terms.pocket.electronic');
}

function splitWords(t: TFunction, money: Money, { cashPart, electronicPart }: Settlement): string {
  if (electronicPart === 0) return t('terms.pocket.cash');
  if (cashPart === 0) return t('terms.pocket.electronic');
  return t('entries.settlement.split', {
    cash: money(cashPart),
    electronic: money(electronicPart),
  });
}

function countWords(t: TFunction, money: Money, { counted, expected }: CashCount): string {
  if (counted === expected) return t('entries.count.exact');
  const amount = money(Math.abs(counted - expected));
  return t(counted < expected ? 'entries.count.short' : 'entries.count.over', { amount });
}

function partsOf(t: TFunction, money: Money, snapshot: Snapshot, entry: Entry): Parts {
  const name = personOf(snapshot, entry)?.name ?? '';
  function followed({ expenseId }: FollowUp): string {
    const expense = findEntryOf(snapshot, 'expense', expenseId);
    return expense ? expenseTitle(t, expense) : '';
  }

  switch (entry.kind) {
    case 'round':
      return {
        title: t(`terms.round.${entry.reason}`),
        details: [t(entry.perShare < 0 ? 'entries.round.lowers' : 'entries.round.asks')],
        flow: 'perShare',
      };
    case 'payment': {
      const round = findEntryOf(snapshot, 'round', entry.roundId);
      const linked = round && !strikesOf(snapshot).has(round.id);
      return {
        title: t('entries.payment', { name }),
        details: [t(`terms.method.${entry.method}`), linked && t(`terms.round.${round.reason}`)],
        flow: 'in',
      };
    }
    case 'expense':
      return {
        title: expenseTitle(t, entry),
        details: [
          entry.description.trim() && t(`terms.category.${entry.category}`),
          payerWords(t, entry, name),
          entry.spread && t('entries.spread'),
        ],
        flow: 'spent',
      };
    case 'reimbursement':
      return {
        title: t('entries.reimbursement', { name }),
        details: [t(`terms.method.${entry.method}`), followed(entry)],
        flow: 'out',
      };
    case 'transfer':
      return {
        title: t(`cash.move.into.${entry.into}`),
        details: [t(`entries.transfer.${entry.into}`)],
        flow: 'moved',
      };
    case 'moneyBack':
      return {
        title: t('entries.moneyBack.title', { expense: followed(entry) }),
        details: [t(`entries.moneyBack.${entry.into}`, { name })],
        flow: 'back',
      };
    case 'settlement':
      return {
        title: t(`entries.settlement.${entry.direction}`, { name }),
        details: [splitWords(t, money, entry)],
        flow: entry.direction === 'toPurse' ? 'in' : 'out',
      };
    case 'cashCount':
      return {
        title: t('terms.kind.cashCount'),
        details: [countWords(t, money, entry)],
        flow: 'counted',
      };
  }
}

/** All but the amount, whose formatting is too slow on a phone to waste on a whole ledger. */
export function entryPhrases(
  t: TFunction,
  formats: Formats,
  snapshot: Snapshot,
  entry: Entry,
): Omit<EntryWords, 'amount'> {
  const money: Money = (minorUnits) => formats.money(minorUnits, snapshot.purse.currency);
  const { title, details, flow } = partsOf(t, money, snapshot, entry);
  const strike = strikesOf(snapshot).get(entry.id);
  return {
    title,
    detail: details.filter(Boolean).join(' · '),
    flow: t(`entries.flow.${flow}`),
    struck: strike ? t('entries.struck', { reason: strike.reason }) : null,
  };
}

/** The screens, the PDF and the CSV all word an entry here, so that they agree. */
export function describeEntry(
  t: TFunction,
  formats: Formats,
  snapshot: Snapshot,
  entry: Entry,
): EntryWords {
  const amount = formats.money(amountOf(entry), snapshot.purse.currency);
  return { ...entryPhrases(t, formats, snapshot, entry), amount };
}

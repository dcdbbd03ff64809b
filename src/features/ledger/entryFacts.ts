import type { TFunction } from 'i18next';
import { effectOn, POCKETS } from '@/core/logic/effects';
import { netCostOf } from '@/core/logic/entryLinks';
import { figuresOf } from '@/core/logic/figures';
import { strikesOf } from '@/core/logic/ledger';
import { unpaidOf } from '@/core/logic/tally';
import type { Entry, Expense } from '@/core/models/entry';
import type { Snapshot } from '@/core/models/snapshot';
import type { Formats } from '@/core/text/formats';
import { personOf } from './describeEntry';

/** A label with its text, or with an amount in minor units. */
export type Fact = [label: string, value: string | number];

function expenseFacts(t: TFunction, snapshot: Snapshot, expense: Expense, name: string): Fact[] {
  const { payer, reimburse } = expense;
  const facts: Fact[] = [
    [t('ledger.facts.category'), t(`terms.category.${expense.category}`)],
    [t('ledger.facts.paidBy'), payer === 'person' ? name : t(`ledger.facts.${payer}`)],
  ];
  if (strikesOf(snapshot).has(expense.id)) return facts;

  const { followUps } = figuresOf(snapshot);
  const { reimbursed = 0, moneyBack = 0 } = followUps.get(expense.id) ?? {};
  const unpaid = unpaidOf(expense, followUps);
  if (reimbursed > 0) facts.push([t('ledger.facts.reimbursed'), reimbursed]);
  if (unpaid > 0) {
    facts.push([
      t(reimburse === 'credit' ? 'ledger.facts.credited' : 'ledger.facts.unpaid'),
      unpaid,
    ]);
  }
  if (moneyBack > 0) {
    facts.push(
      [t('terms.kind.moneyBack'), moneyBack],
      [t('ledger.facts.netCost'), netCostOf(snapshot, expense)],
    );
  }
  return facts;
}

function ownFacts(t: TFunction, snapshot: Snapshot, entry: Entry): Fact[] {
  const name = personOf(snapshot, entry)?.name ?? '';
  const from = t('ledger.facts.from');
  const to = t('ledger.facts.to');
  switch (entry.kind) {
    case 'expense':
      return expenseFacts(t, snapshot, entry, name);
    case 'round': {
      const issued = figuresOf(snapshot).rounds.find(({ round }) => round.id === entry.id);
      if (!issued) return [];
      const total: Fact = [t('common.total'), issued.total];
      return issued.total > 0 ? [total, [t('ledger.facts.stillOwed'), issued.owed]] : [total];
    }
    case 'payment':
    case 'reimbursement':
      return [
        [entry.kind === 'payment' ? from : to, name],
        [t('ledger.facts.method'), t(`terms.method.${entry.method}`)],
      ];
    case 'transfer':
      return [
        [from, t(`terms.pocket.${entry.into === 'cash' ? 'electronic' : 'cash'}`)],
        [to, t(`terms.pocket.${entry.into}`)],
      ];
    case 'moneyBack':
      return [[to, entry.into === 'payer' ? name : t(`terms.pocket.${entry.into}`)]];
    case 'settlement':
      return [
        [entry.direction === 'toPurse' ? from : to, name],
        ...POCKETS.map((pocket): Fact => [
          t(`terms.pocket.${pocket}`),
          Math.abs(effectOn(pocket, entry)),
        ]),
      ];
    case 'cashCount':
      return [[t('ledger.facts.expected'), entry.expected]];
  }
}

export function entryFacts(
  t: TFunction,
  formats: Formats,
  snapshot: Snapshot,
  entry: Entry,
): Fact[] {
  return [[t('common.date'), formats.day(entry.date, 'full')], ...ownFacts(t, snapshot, entry)];
}

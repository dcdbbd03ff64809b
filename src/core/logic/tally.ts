import { CATEGORIES, type Category } from '@/core/models/category';
import type { CashCount, Expense, Payment, Round, Settlement } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import type { Day } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';
import { amountOf, effectOn } from './effects';
import { findEntryOf, strikesOf, type FollowUp } from './ledger';

/** One person's money movements, summed. */
export interface Account {
  person: Person;
  payments: number;
  /** Boat costs from their own pocket, less what came back to them. */
  personallyPaid: number;
  reimbursed: number;
  settledToPerson: number;
  settledToPurse: number;
}

export interface FollowUpTotals {
  reimbursed: number;
  moneyBack: number;
  /** The part of `moneyBack` that went to the person who paid. */
  backToPayer: number;
}

/** The entries that decide what is owed on rounds. Its expenses are the credited ones. */
export type RoundEvent = Round | Payment | Expense | Settlement;

export interface Tally {
  cash: number;
  electronic: number;
  accounts: Map<string, Account>;
  spentByCategory: Record<Category, number>;
  /** Without the spread expenses. */
  spentByDay: Map<Day, number>;
  spentSpread: number;
  followUps: Map<string, FollowUpTotals>;
  roundEvents: RoundEvent[];
  counts: CashCount[];
}

function emptyTally(people: readonly Person[]): Tally {
  const openAccount = (person: Person): Account => ({
    person,
    payments: 0,
    personallyPaid: 0,
    reimbursed: 0,
    settledToPerson: 0,
    settledToPurse: 0,
  });
  return {
    cash: 0,
    electronic: 0,
    accounts: new Map(people.map((person) => [person.id, openAccount(person)])),
    spentByCategory: Object.fromEntries(
      CATEGORIES.map((category) => [category, 0]),
    ) as Tally['spentByCategory'],
    spentByDay: new Map(),
    spentSpread: 0,
    followUps: new Map(),
    roundEvents: [],
    counts: [],
  };
}

function accountOf(tally: Tally, personId: string | null): Account {
  const account = personId && tally.accounts.get(personId);
  if (!account) throw new RangeError('An entry names someone who is not in the crew');
  return account;
}

function spend(tally: Tally, expense: Expense, amount: number): void {
  tally.spentByCategory[expense.category] += amount;
  if (expense.spread) tally.spentSpread += amount;
  else tally.spentByDay.set(expense.date, (tally.spentByDay.get(expense.date) ?? 0) + amount);
}

function addFollowUp(tally: Tally, entry: FollowUp, expense: Expense | undefined): void {
  if (!expense) throw new RangeError('An entry names an expense that is not in the ledger');
  const totals = tally.followUps.get(expense.id) ?? { reimbursed: 0, moneyBack: 0, backToPayer: 0 };
  tally.followUps.set(expense.id, totals);

  if (entry.kind === 'reimbursement') {
    totals.reimbursed += entry.amount;
    accountOf(tally, expense.payerPersonId).reimbursed += entry.amount;
    return;
  }
  totals.moneyBack += entry.amount;
  spend(tally, expense, -entry.amount);
  if (entry.into === 'payer') {
    totals.backToPayer += entry.amount;
    accountOf(tally, expense.payerPersonId).personallyPaid -= entry.amount;
  }
}

/** Sums the unstruck entries of a checked snapshot in one pass, in integers. */
export function tallyEntries(snapshot: Snapshot): Tally {
  const tally = emptyTally(snapshot.people);
  const strikes = strikesOf(snapshot);

  for (const entry of snapshot.entries) {
    if (strikes.has(entry.id)) continue;
    tally.cash += effectOn('cash', entry);
    tally.electronic += effectOn('electronic', entry);

    switch (entry.kind) {
      case 'expense':
        spend(tally, entry, entry.amount);
        if (entry.payerPersonId === null) break;
        accountOf(tally, entry.payerPersonId).personallyPaid += entry.amount;
        if (entry.reimburse === 'credit') tally.roundEvents.push(entry);
        break;
      case 'payment':
        accountOf(tally, entry.personId).payments += entry.amount;
        tally.roundEvents.push(entry);
        break;
      case 'reimbursement':
      case 'moneyBack':
        addFollowUp(tally, entry, findEntryOf(snapshot, 'expense', entry.expenseId));
        break;
      case 'settlement': {
        const side = entry.direction === 'toPerson' ? 'settledToPerson' : 'settledToPurse';
        accountOf(tally, entry.personId)[side] += amountOf(entry);
        tally.roundEvents.push(entry);
        break;
      }
      case 'round':
        tally.roundEvents.push(entry);
        break;
      case 'cashCount':
        tally.counts.push(entry);
        break;
      case 'transfer':
        break;
    }
  }
  return tally;
}

/** What the purse has not yet made good to the person who paid an expense. */
export function unpaidOf(expense: Expense, followUps: Tally['followUps']): number {
  if (expense.payer !== 'person') return 0;
  const totals = followUps.get(expense.id);
  return totals
    ? Math.max(0, expense.amount - totals.reimbursed - totals.backToPayer)
    : expense.amount;
}

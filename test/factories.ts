import { applyAction, together } from '@/core/actions/action';
import { readSnapshot } from '@/core/logic/checks';

let idsUsed = 0;
export const newId = () => `00000000-0000-4000-8000-${String(++idsUsed).padStart(12, '0')}`;

export const START = '2026-06-06';
export const END = '2026-06-15';
export const stamp = { now: '2026-06-08T10:00:00.000Z', today: '2026-06-08', newId };

export function unwrap(result) {
  if (!result.ok) throw new Error(`Expected success, got ${JSON.stringify(result.problem)}`);
  return result.value;
}

export const problemOf = (result) => (result.ok ? 'none' : result.problem.code);

export const aPurse = (details = {}) => ({
  id: newId(),
  name: 'Dalmatia',
  currency: 'EUR',
  startDate: START,
  endDate: END,
  createdAt: '2026-05-01T09:00:00Z',
  ...details,
});

export const aPerson = (name, details = {}) => ({
  id: newId(),
  name,
  share: 1,
  joinDate: START,
  leaveDate: null,
  household: null,
  ...details,
});

const anEntry = (kind, details) => ({ id: newId(), kind, date: START, ...details });

export const aRound = (perShare, details = {}) =>
  anEntry('round', { perShare, reason: 'topUp', ...details });

export const aPayment = (person, amount, details = {}) =>
  anEntry('payment', { personId: person.id, amount, method: 'cash', ...details });

export const anExpense = (amount, details = {}) =>
  anEntry('expense', { amount, category: 'provisions', payer: 'purseCash', ...details });

export const paidBy = (person, reimburse = 'credit') => ({
  payer: 'person',
  payerPersonId: person.id,
  reimburse,
});

export const aReimbursement = (expense, amount, details = {}) =>
  anEntry('reimbursement', { expenseId: expense.id, amount, method: 'cash', ...details });

export const someMoneyBack = (expense, amount, details = {}) =>
  anEntry('moneyBack', { expenseId: expense.id, amount, into: 'cash', ...details });

export const aTransfer = (amount, details = {}) =>
  anEntry('transfer', { amount, into: 'cash', ...details });

export const aSettlement = (person, direction, cashPart, details = {}) =>
  anEntry('settlement', {
    personId: person.id,
    direction,
    cashPart,
    electronicPart: 0,
    ...details,
  });

export const aCashCount = (expected, counted, details = {}) =>
  anEntry('cashCount', { expected, counted, ...details });

export const aStrike = (entry, reason = 'Entered twice') => ({
  entryId: entry.id,
  reason,
  at: stamp.now,
});

/** Goes through the app's own reader, so a test cannot start from a purse that it would refuse. */
export const aSnapshot = (parts = {}) =>
  unwrap(readSnapshot({ purse: aPurse(), people: [], entries: [], strikes: [], ...parts }));

export const attempt = (snapshot, ...actions) => applyAction(together(...actions), snapshot, stamp);

export const after = (snapshot, ...actions) => unwrap(attempt(snapshot, ...actions));

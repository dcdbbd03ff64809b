import {
  anExpense,
  aPayment,
  aPerson,
  aReimbursement,
  aRound,
  aSettlement,
  aSnapshot,
  aStrike,
  paidBy,
} from '@test/factories';
import { figuresOf } from '../figures';
import { dueOf } from '../rounds';

const ana = aPerson('Ana');
const on = (day) => ({ date: `2026-06-${day}` });
const figures = (entries, strikes = []) =>
  figuresOf(aSnapshot({ people: [ana], entries, strikes }));
const owedByRound = (...ledger) => figures(...ledger).rounds.map(({ owed }) => owed);

test.each([
  [50_000, 0.5, 25_000],
  [101, 0.5, 51],
  [-101, 0.5, -50],
  [-1, 0.5, 0],
  [100, 0.07, 7],
  [-10_001, 1, -10_001],
])('a round of %i at a share of %d is a due of %i', (perShare, share, due) => {
  expect(dueOf(perShare, aPerson('Kid', { share }))).toBe(due);
});

test('payments of 10.54 and 8.44 pay a due of 18.98 in full', () => {
  expect(owedByRound([aRound(1898), aPayment(ana, 1054), aPayment(ana, 844)])).toEqual([0]);
});

test('a payment fills its round, then the oldest, and the rest is paid ahead', () => {
  const rounds = [aRound(100), aRound(100, on('08')), aRound(100, on('09'))];
  const paying = (amount) => [...rounds, aPayment(ana, amount, { roundId: rounds[2].id })];
  expect(owedByRound(paying(130))).toEqual([70, 100, 0]);
  expect(figures(paying(340)).people[0]).toMatchObject({ owedOnRounds: 0, paidAhead: 40 });
});

test('a payment linked to a struck round counts as unlinked', () => {
  const struck = aRound(500, on('08'));
  const entries = [aRound(100), struck, aPayment(ana, 60, { roundId: struck.id })];
  expect(owedByRound(entries, [aStrike(struck)])).toEqual([40]);
});

test('a negative round lowers what is owed, pays nothing out and changes no net', () => {
  const lowered = figures([aRound(100), aRound(-30, on('08'))]);
  expect(lowered.rounds.map(({ owed }) => owed)).toEqual([70, 0]);
  expect(lowered).toMatchObject({ balance: 0, people: [{ net: 0 }] });
});

test('a credit goes to the next round, and to the oldest until there is one', () => {
  const shop = anExpense(80, { ...paidBy(ana), ...on('07') });
  const entries = [aRound(100), shop, aReimbursement(shop, 20)];
  expect(owedByRound(entries)).toEqual([40]);
  expect(owedByRound([...entries, aRound(100, on('09'))])).toEqual([100, 40]);
});

test('a settlement supersedes the rounds before it in ledger order, not those recorded before it', () => {
  const entries = [aRound(70, on('12')), aSettlement(ana, 'toPurse', 5, on('10')), aRound(100)];
  const { rounds, people } = figures([...entries, aPayment(ana, 30)]);
  expect(rounds.map(({ dues }) => dues[0])).toMatchObject([
    { paid: 30, owed: 0, superseded: true },
    { paid: 0, owed: 70, superseded: false },
  ]);
  expect(people[0].owedOnRounds).toBe(70);
});

import { saveExpense } from '@/core/actions/expenses';
import { findLikelyDuplicate, followUpCap } from '@/core/logic/expenses';
import { figuresOf } from '@/core/logic/figures';
import {
  after,
  anExpense,
  aPerson,
  aReimbursement,
  aSnapshot,
  aStrike,
  paidBy,
  someMoneyBack,
} from '@test/factories';

const people = [aPerson('Ana'), aPerson('Ben')];
const [ana, ben] = people;

test('reimbursing in cash saves one reimbursement, however often it is retried', () => {
  const save = saveExpense(anExpense(2000, paidBy(ana, 'cash')));
  const purse = after(aSnapshot({ people }), save, save);
  expect(purse.entries.map(({ kind }) => kind)).toEqual(['expense', 'reimbursement']);
  expect(figuresOf(purse)).toMatchObject({ spent: 2000, cash: -2000 });
});

test.each([
  ['the amount changes', 'cash', paidBy(ana, 'cash'), true, -600],
  ['credit becomes cash', 'credit', paidBy(ana, 'cash'), true, -1200],
  ['another person paid, and got the money', 'cash', paidBy(ben, 'cash'), false, -1200],
  ['another person paid, and the first keeps theirs', 'cash', paidBy(ben, 'credit'), true, -600],
  ['the purse paid', 'cash', {}, false, -1200],
])('cash after a correction where %s', (_, was, now, keepReimbursements, cash) => {
  const first = anExpense(1000, paidBy(ana, was));
  const purse = aSnapshot({ people, entries: [first, aReimbursement(first, 600)] });
  const correction = { original: purse.entries[0], reason: 'Wrong', keepReimbursements };
  expect(figuresOf(after(purse, saveExpense(anExpense(1200, now), correction))).cash).toBe(cash);
});

test('caps count what went back to the payer, and leave out the entry under correction', () => {
  const gas = anExpense(1000, paidBy(ana));
  const part = aReimbursement(gas, 300);
  const entries = [gas, part, someMoneyBack(gas, 100, { into: 'payer' }), someMoneyBack(gas, 50)];
  const purse = aSnapshot({ people, entries });
  expect(followUpCap(purse, gas, 'reimbursement')).toBe(600);
  expect(followUpCap(purse, gas, 'reimbursement', part.id)).toBe(900);
  expect(followUpCap(purse, gas, 'moneyBack')).toBe(850);
});

test('a duplicate has the same day and amount, and the same category or words', () => {
  const [cafe, struck] = [anExpense(900, { description: 'Café' }), anExpense(400)];
  const purse = aSnapshot({ people, entries: [cafe, struck], strikes: [aStrike(struck)] });
  const twinOf = (amount, details) =>
    findLikelyDuplicate(purse, anExpense(amount, { description: '', ...details }))?.id;
  expect(twinOf(900)).toBe(cafe.id);
  expect(twinOf(900, { category: 'ashore', description: 'CAFE' })).toBe(cafe.id);
  expect(twinOf(900, { category: 'fuel' })).toBeUndefined();
  expect(twinOf(900, { date: '2026-06-07' })).toBeUndefined();
  expect(twinOf(400)).toBeUndefined();
});

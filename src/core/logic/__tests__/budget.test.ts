import { recordEntries } from '@/core/actions/entries';
import { budgetSchema } from '@/core/models/budget';
import { after, anExpense, aPerson, aRound, aSnapshot, newId, START } from '@test/factories';
import { proposeBudgetRound, spendingAgainstBudget, workOutBudget } from '../budget';

const budgetOf = (lines, rest = {}) => budgetSchema.parse({ lines, ...rest });
const feesOf = (rate) => budgetOf([{ category: 'fees', rate }]);
const six = aSnapshot({ people: [...'ABCDEF'].map((name) => aPerson(name)) });
const rowOf = (figures, name) => figures.rows.find(({ category }) => category === name);
const issue = (snapshot, round) => after(snapshot, recordEntries([{ id: newId(), ...round }]));

test('meals aboard count share × days, and extra mouths for the whole voyage', () => {
  const people = [aPerson('Ana'), aPerson('Kid', { share: 0.5, joinDate: '2026-06-11' })];
  const budget = budgetOf([{ category: 'lunch', rate: 333 }], { extraMouths: 1 });
  expect(rowOf(workOutBudget(aSnapshot({ people }), budget), 'lunch')).toMatchObject({
    quantity: 22.5,
    total: 7493,
  });
});

test('fuel takes its hours from the meter unless they are typed', () => {
  const meter = { meterStart: 1200.1, meterEnd: 1230.3 };
  const fuel = (line) =>
    rowOf(workOutBudget(six, budgetOf([{ category: 'fuel', rate: 1000, ...line }], meter)), 'fuel');
  expect(fuel({})).toMatchObject({ quantity: 30.2, total: 30_200 });
  expect(fuel({ quantity: 12 })).toMatchObject({ quantity: 12, total: 12_000 });
});

test('the tip and the contingency apply to the other rows, not to each other', () => {
  const withTip = (tip) =>
    budgetOf([
      { category: 'fees', rate: 100_000 },
      { category: 'tip', ...tip },
      { category: 'contingency', percent: 7.5 },
    ]);
  expect(workOutBudget(six, withTip({ percent: 10 })).total).toBe(117_500);
  expect(workOutBudget(six, withTip({ rate: 30_000 })).total).toBe(137_500);
});

test('the opening round is dated on the first day and rounds up', () => {
  expect(proposeBudgetRound(six, feesOf(300_001), '2026-05-01')).toMatchObject({
    reason: 'opening',
    date: START,
    perShare: 50_001,
  });
});

test('a change offers the difference from what rounds already cover', () => {
  const opened = issue(six, proposeBudgetRound(six, feesOf(300_000), START));
  const offer = (total) => proposeBudgetRound(opened, feesOf(total), '2026-06-09');
  expect(offer(300_000)).toBeNull();
  expect(offer(360_000)).toMatchObject({ reason: 'budgetChange', perShare: 10_000 });
  expect(offer(390_000)).toMatchObject({ covers: 90_000, perShare: 15_000 });
  expect(offer(240_000)).toMatchObject({ covers: -60_000, perShare: -10_000 });
});

test('a typed opening round covers what it asked for, and a top-up covers nothing', () => {
  const opened = after(six, recordEntries([aRound(10_000, { reason: 'opening' }), aRound(5000)]));
  expect(proposeBudgetRound(opened, feesOf(90_000), START)).toMatchObject({ covers: 30_000 });
});

test('provisions count against the three meals together', () => {
  const meals = ['breakfast', 'lunch', 'dinner'].map((category) => ({
    category,
    quantity: 1,
    rate: 100,
  }));
  const entries = [anExpense(70), anExpense(20, { category: 'lunch' })];
  expect(spendingAgainstBudget(aSnapshot({ ...six, budget: budgetOf(meals), entries }))).toEqual([
    { category: 'provisions', spent: 90, budgeted: 300 },
  ]);
});

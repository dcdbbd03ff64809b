import {
  aPayment,
  aPerson,
  aRound,
  aSettlement,
  aSnapshot,
  aStrike,
  anExpense,
  END,
  paidBy,
  someMoneyBack,
} from '@test/factories';
import { forecastOf } from '../forecast';
import { spendableOf } from '../spendable';

const ana = aPerson('Ana');
const ben = aPerson('Ben');
const june = (day) => `2026-06-${String(day).padStart(2, '0')}`;
// Four days are behind, and six ahead.
const TODAY = june(10);

const buoys = () =>
  [6, 7, 8, 9].map((day) => anExpense(5000, { category: 'mooring', date: june(day) }));

const purse = (perShare, entries, parts = {}) =>
  aSnapshot({
    people: [ana, ben],
    entries: [aRound(perShare), aPayment(ana, perShare), aPayment(ben, perShare), ...entries],
    ...parts,
  });

test('says when the pace empties the purse, and the top-up that reaches the end', () => {
  const forecast = forecastOf(purse(16_000, buoys()), TODAY);
  expect(forecast.history.map(({ amount }) => amount)).toEqual([
    27_000, 22_000, 17_000, 12_000, 12_000,
  ]);
  expect(forecast).toMatchObject({
    stillToSpend: 30_000,
    runsLowOn: june(12),
    topUpPerShare: 9000,
  });
  expect(forecastOf(purse(25_000, buoys()), TODAY)).toMatchObject({
    runsLowOn: null,
    topUpPerShare: null,
  });
});

test.each([5, 6, 7, 9])('a big provisioning bill on %i June is no daily rate', (day) => {
  const snapshot = purse(100_000, [...buoys(), anExpense(142_000, { date: june(day) })]);
  expect(forecastOf(snapshot, TODAY)).toMatchObject({ stillToSpend: 30_000, runsLowOn: null });
});

test.each([7, 8, 9])('one bill alone gives no forecast on %i June', (day) => {
  expect(forecastOf(purse(100_000, [anExpense(142_000, { date: june(7) })]), june(day))).toBeNull();
});

test.each([{ spread: true }, { category: 'fuel' }, { category: 'tip' }, { category: 'fees' }])(
  'expenses with %j are no daily rate, even daily',
  (details) => {
    const bills = [7, 8, 9].map((day) => anExpense(40_000, { date: june(day), ...details }));
    expect(forecastOf(purse(100_000, [...buoys(), ...bills]), TODAY).stillToSpend).toBe(30_000);
  },
);

test('struck expenses and money back do not count toward the pace', () => {
  const bills = [7, 8, 9, 7].map((day) => anExpense(9000, { date: june(day) }));
  const returned = bills.slice(2).map((bill) => someMoneyBack(bill, 9000));
  const strikes = bills.slice(0, 2).map((bill) => aStrike(bill));
  const snapshot = purse(100_000, [...buoys(), ...bills, ...returned], { strikes });
  expect(forecastOf(snapshot, TODAY).stillToSpend).toBe(30_000);
});

test('what is spent today is not expected again', () => {
  const snapshot = purse(100_000, [...buoys(), anExpense(2000, { date: TODAY })]);
  expect(forecastOf(snapshot, TODAY).stillToSpend).toBe(28_000);
});

test('the pace follows the shares aboard', () => {
  const people = [ana, { ...ben, leaveDate: june(9) }];
  expect(forecastOf(purse(100_000, buoys(), { people }), TODAY).stillToSpend).toBe(15_000);
});

describe('with a budget', () => {
  const budget = {
    lines: [
      { category: 'dinner', rate: 33_334, quantity: 3 },
      { category: 'tip', rate: 20_000 },
    ],
  };

  test('a purse that holds exactly its budget lasts, with the tip on the last day', () => {
    const { runsLowOn, projection } = forecastOf(purse(60_001, [], { budget }), june(6));
    expect(runsLowOn).toBeNull();
    expect(projection.slice(-2).map(({ amount }) => amount)).toEqual([30_000, 0]);
  });

  test.each([6, 7, 8])('a big shop uses up the meals budget, seen on %i June', (day) => {
    const forecast = forecastOf(purse(60_001, [anExpense(90_000)], { budget }), june(day));
    expect(forecast).toMatchObject({ stillToSpend: 30_002, runsLowOn: null });
  });

  test('a thrifty crew is not expected to spend all that is left on the last day', () => {
    expect(forecastOf(purse(60_001, [], { budget }), END).stillToSpend).toBe(30_000);
  });
});

test('proposes no round where collecting what is owed is enough', () => {
  expect(forecastOf(purse(16_000, [...buoys(), aRound(9000)]), TODAY)).toMatchObject({
    runsLowOn: june(12),
    uncollected: 18_000,
    topUpPerShare: null,
  });
});

test('the top-up allows for money that was paid ahead and will not come again', () => {
  const snapshot = purse(16_000, [...buoys(), aPayment(ana, 8000)]);
  expect(forecastOf(snapshot, TODAY).topUpPerShare).toBe(9000);
});

test('a credited purchase is not spendable until a round or a settlement makes it good', () => {
  const credited = anExpense(7000, paidBy(ana));
  expect(spendableOf(purse(10_000, [credited]))).toBe(13_000);
  expect(spendableOf(purse(10_000, [credited, aRound(5000)]))).toBe(18_000);
  expect(spendableOf(purse(10_000, [credited, aSettlement(ana, 'toPerson', 13_500)]))).toBe(6500);
});

test('says nothing outside the voyage, or once the final settlement has begun', () => {
  const snapshot = purse(16_000, buoys());
  expect(forecastOf(snapshot, june(5))).toBeNull();
  expect(forecastOf(snapshot, june(16))).toBeNull();
  expect(forecastOf(snapshot, END)).not.toBeNull();
  const refund = aSettlement(ana, 'toPerson', 6000, { date: END });
  expect(forecastOf(purse(16_000, [...buoys(), refund]), END)).toBeNull();
});

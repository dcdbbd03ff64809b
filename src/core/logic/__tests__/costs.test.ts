import {
  anExpense,
  aPayment,
  aPerson,
  aReimbursement,
  aSnapshot,
  aStrike,
  aTransfer,
  paidBy,
  someMoneyBack,
} from '@test/factories';
import { figuresOf } from '../figures';

const figures = (people, entries, strikes = []) =>
  figuresOf(aSnapshot({ people, entries, strikes }));
const costs = (people, entries) => figures(people, entries).people.map(({ cost }) => cost);
const three = ['Ana', 'Ben', 'Cy'].map((name) => aPerson(name));
const [ana, ben, cy] = three;

test('fractions are summed before they are rounded', () => {
  const thirtyTens = Array.from({ length: 30 }, () => anExpense(1000));
  expect(costs(three, thirtyTens)).toEqual([10_000, 10_000, 10_000]);
  expect(costs(three, [anExpense(10_000)])).toEqual([3334, 3334, 3334]);
  expect(figures(three, [anExpense(10_000)]).rounding).toBe(2);
});

test.each([
  ['before the voyage', '2026-05-01', [100, 0]],
  ['on a leave day', '2026-06-08', [100, 0]],
  ['midway between two crews', '2026-06-10', [100, 0]],
  ['nearer the later crew', '2026-06-11', [0, 100]],
  ['on a join day', '2026-06-12', [0, 100]],
  ['after the voyage', '2026-07-01', [0, 100]],
])('an expense %s falls on the nearest crew', (_, date, expected) => {
  const relay = [
    aPerson('Out', { leaveDate: '2026-06-08' }),
    aPerson('Back', { joinDate: '2026-06-12' }),
  ];
  expect(costs(relay, [anExpense(100, { date })])).toEqual(expected);
});

test('a spread expense goes by share × days aboard', () => {
  const halfForFourDays = aPerson('Kid', { share: 0.5, joinDate: '2026-06-12' });
  expect(costs([ana, halfForFourDays], [anExpense(1200, { spread: true })])).toEqual([1000, 200]);
});

test('money back lowers the cost for those who bore the expense, whatever its own date', () => {
  const deposit = anExpense(30_000);
  const late = aPerson('Late', { joinDate: '2026-06-10' });
  const returned = someMoneyBack(deposit, 20_000, { date: '2026-06-15' });
  expect(costs([ana, late], [deposit, returned])).toEqual([10_000, 0]);
});

test('money back to the payer lowers what they paid, and leaves the purse alone', () => {
  const shop = anExpense(9000, paidBy(ana));
  const { people, balance } = figures(three, [shop, someMoneyBack(shop, 3000, { into: 'payer' })]);
  expect(people.map(({ net }) => net)).toEqual([4000, -2000, -2000]);
  expect(balance).toBe(0);
});

test('an expense of 100 and a struck one of 40 come to 100', () => {
  const struck = anExpense(4000);
  const entries = [anExpense(10_000), struck, someMoneyBack(struck, 500)];
  expect(figures(three, entries, [aStrike(struck)])).toMatchObject({
    spent: 10_000,
    cash: -10_000,
  });
});

test('paying 20 and being reimbursed 20 is spending of 20', () => {
  const ice = anExpense(2000, paidBy(ana, 'cash'));
  expect(figures(three, [ice, aReimbursement(ice, 2000)])).toMatchObject({
    spent: 2000,
    cash: -2000,
  });
});

test('a transfer moves money between the pockets and changes no net', () => {
  const moved = figures([ana], [aPayment(ana, 500, { method: 'card' }), aTransfer(200)]);
  expect(moved).toMatchObject({ cash: 200, electronic: 300, people: [{ net: 500 }] });
});

test('refunds take cash largest first, ties in crew order, and say when they lack funds', () => {
  const dee = aPerson('Dee');
  const entries = [
    aPayment(ana, 200, { method: 'app' }),
    aPayment(ben, 200, { method: 'app' }),
    aPayment(cy, 400),
    anExpense(200, { payer: 'purseElectronic' }),
  ];
  expect(figures([...three, dee], entries).people.map(({ refund }) => refund)).toEqual([
    { fromCash: 50, fromElectronic: 100, funded: true },
    { fromCash: 0, fromElectronic: 150, funded: false },
    { fromCash: 350, fromElectronic: 0, funded: true },
    null,
  ]);
});

import fc from 'fast-check';
import { recordEntries } from '@/core/actions/entries';
import { after, aPayment, aPerson, aSnapshot, anExpense, END, newId } from '@test/factories';
import { figuresOf } from '../figures';
import {
  fuelAndTipToCome,
  householdParties,
  proposeSplit,
  settlementSheetOf,
  shareOut,
} from '../settling';

const holts = ['Maren', 'Jonas', 'Pia'].map((name) => aPerson(name, { household: 'Holts' }));
const luca = aPerson('Luca');
const people = [...holts, luca];

/** Each of the four bears 100.00. */
const paying = (...amounts) =>
  aSnapshot({
    people,
    entries: [...amounts.map((amount, at) => aPayment(people[at], amount)), anExpense(40_000)],
  });

function markHouseholdPaid(snapshot, split) {
  const parts = shareOut(householdParties(snapshot)[0], split);
  const entries = parts.map((part) => ({ id: newId(), kind: 'settlement', date: END, ...part }));
  return after(snapshot, recordEntries(entries));
}

test('a household needs only its difference, though a member’s own refund is not funded', () => {
  const snapshot = paying(25_000, 4000, 10_000, 10_000);
  expect(figuresOf(snapshot).people[0].refund.funded).toBe(false);
  expect(householdParties(snapshot)[0]).toMatchObject({
    remaining: 9000,
    refund: { fromCash: 9000, fromElectronic: 0, funded: true },
  });
});

test('lines that cancel out are settled without moving any money', () => {
  const snapshot = paying(15_000, 5000, 10_000, 10_000);
  const settled = markHouseholdPaid(snapshot, proposeSplit(householdParties(snapshot)[0]));
  expect(figuresOf(settled)).toMatchObject({ cash: 0, electronic: 0 });
  expect(settlementSheetOf(settled).state).toBe('settled');
});

test('whatever a household hands over, each pocket moves by exactly that', () => {
  const amount = fc.integer({ min: 1, max: 25 }).map((tens) => tens * 1000);
  const part = fc.oneof(fc.constant(0), amount);
  const payments = fc.tuple(amount, amount, amount, amount);
  fc.assert(
    fc.property(payments, part, part, (amounts, cashPart, electronicPart) => {
      const snapshot = paying(...amounts);
      const [party] = householdParties(snapshot);
      fc.pre(party.remaining !== 0);
      const sign = -Math.sign(party.remaining);

      const partly = markHouseholdPaid(snapshot, { cashPart, electronicPart });
      expect(figuresOf(partly).cash).toBe(figuresOf(snapshot).cash + sign * cashPart);
      expect(figuresOf(partly).electronic).toBe(0 + sign * electronicPart);

      const fully = markHouseholdPaid(snapshot, proposeSplit(party));
      const remaining = figuresOf(fully).people.map((line) => line.remaining);
      expect(remaining).toEqual([0, 0, 0, amounts[3] - 10_000]);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('an early leaver’s part of the fuel and tip goes by share and days aboard', () => {
  const leaver = aPerson('Sofie', { leaveDate: '2026-06-10' });
  const snapshot = aSnapshot({
    people: [luca, leaver],
    budget: {
      lines: [
        { category: 'fuel', quantity: 10, rate: 2000 },
        { category: 'tip', rate: 15_000 },
      ],
    },
    entries: [anExpense(5000, { category: 'fuel' })],
  });
  expect(fuelAndTipToCome(snapshot, [leaver])).toEqual({ total: 30_000, part: 10_000 });
});

import fc from 'fast-check';
import { amountsOwed, splitHandover } from '@/core/logic/collecting';
import { householdsOf } from '@/core/logic/households';
import { aPayment, aPerson, aRound, aSnapshot } from '@test/factories';

const member = (owed, share = 1) => ({ ...aPerson('Holt', { share }), owed });

test('a household is two or more people under one name, whatever its case', () => {
  const people = [
    aPerson('Maren', { household: 'Holts' }),
    aPerson('Luca', { household: 'Ferris' }),
    aPerson('Amara'),
    aPerson('Jonas', { household: 'holts' }),
  ];
  expect(householdsOf(people)).toEqual([{ name: 'Holts', members: [people[0], people[3]] }]);
});

test('what is owed is over all rounds, or on the linked one', () => {
  const ana = aPerson('Ana');
  const topUp = aRound(10_000);
  const entries = [aRound(50_000), topUp, aPayment(ana, 20_000)];
  const snapshot = aSnapshot({ people: [ana], entries });
  expect(amountsOwed(snapshot, null).get(ana.id)).toBe(40_000);
  expect(amountsOwed(snapshot, topUp.id).get(ana.id)).toBe(10_000);
});

test.each([
  [1250, [500, 500, 250]],
  [700, [500, 200, 0]],
  [1500, [600, 600, 300]],
  [1251, [501, 500, 250]],
])('a household’s %d fills its rows as %j', (amount, parts) => {
  expect(splitHandover(amount, [member(500), member(500), member(250, 0.5)])).toEqual(parts);
});

test('the parts of a household’s amount add up to it, and none is negative', () => {
  const amounts = fc.integer({ min: 0, max: 1e12 });
  const members = fc.array(fc.tuple(amounts, fc.integer({ min: 1, max: 100 })), { minLength: 2 });
  const addsUp = fc.property(amounts, members, (amount, drawn) => {
    const parts = splitHandover(
      amount,
      drawn.map(([owed, weight]) => member(owed, weight / 100)),
    );
    expect(parts.reduce((sum, part) => sum + part)).toBe(amount);
    expect(parts.every((part) => Number.isInteger(part) && part >= 0)).toBe(true);
  });
  fc.assert(addsUp, { seed: 7 });
});

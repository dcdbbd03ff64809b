import fc from 'fast-check';
import { aSnapshot } from '@test/factories';
import { randomVoyage } from '../../../../dev/randomVoyage';
import { sumBy } from '../arithmetic';
import { figuresOf } from '../figures';
import { strikesOf } from '../ledger';

const voyages = fc
  .record({
    seed: fc.nat(),
    people: fc.integer({ min: 1, max: 14 }),
    entries: fc.integer({ min: 0, max: 80 }),
    days: fc.integer({ min: 1, max: 21 }),
    largestAmount: fc.constantFrom(9, 60_000, 999_999_999_999),
  })
  .map(randomVoyage);

const forEveryVoyage = (check, numRuns = 300) =>
  fc.assert(fc.property(voyages, check), { seed: 20260606, numRuns });

test('Σ remaining + rounding = cash + electronic, after every entry', () => {
  forEveryVoyage((voyage) => {
    for (let length = 0; length <= voyage.entries.length; length += 1) {
      const figures = figuresOf({ ...voyage, entries: voyage.entries.slice(0, length) });
      const remaining = sumBy(figures.people, (line) => line.remaining);
      expect(remaining + figures.rounding).toBe(figures.cash + figures.electronic);
      expect(figures.rounding).toBeGreaterThanOrEqual(0);
      expect(figures.rounding).toBeLessThan(voyage.people.length);
    }
  }, 150);
});

/** Shares out one expense at a time, day by day, with none of the app's pooling. */
function costsTheSlowWay({ purse, people, entries, strikes }) {
  const dayNumber = (day) => Date.parse(day) / 86_400_000;
  const first = (person) => dayNumber(person.joinDate);
  const last = (person) => dayNumber(person.leaveDate ?? purse.endDate);
  const hundredths = (person) => Math.round(person.share * 100);
  const weightsOn = (day) =>
    people.map((p) => (first(p) <= day && day <= last(p) ? hundredths(p) : 0));
  function weightsFor(expense) {
    if (expense.spread) return people.map((p) => hundredths(p) * (last(p) - first(p) + 1));
    const day = dayNumber(expense.date);
    for (let away = 0; ; away += 1) {
      const crewed = [day - away, day + away].map(weightsOn).find((all) => all.some(Boolean));
      if (crewed) return crewed;
    }
  }

  const live = entries.filter(({ id }) => !strikes.some(({ entryId }) => entryId === id));
  let fractions = people.map(() => [0n, 1n]);
  for (const expense of live.filter(({ kind }) => kind === 'expense')) {
    const returned = live.filter((e) => e.kind === 'moneyBack' && e.expenseId === expense.id);
    const amount = BigInt(expense.amount - sumBy(returned, (entry) => entry.amount));
    const weights = weightsFor(expense);
    const total = BigInt(sumBy(weights, Number));
    fractions = fractions.map(([top, bottom], index) => [
      top * total + amount * BigInt(weights[index]) * bottom,
      bottom * total,
    ]);
  }
  return fractions.map(([top, bottom]) => Number((top + bottom - 1n) / bottom));
}

test('each cost is the exact sum of its fractions, rounded up once', () => {
  forEveryVoyage((voyage) => {
    expect(figuresOf(voyage).people.map(({ cost }) => cost)).toEqual(costsTheSlowWay(voyage));
  });
});

test('what a person owes round by round adds up to what they owe in all', () => {
  forEveryVoyage((voyage) => {
    const { people, rounds } = figuresOf(voyage);
    for (const { person, owedOnRounds } of people) {
      const dues = rounds.flatMap((round) => round.dues).filter((due) => due.person === person);
      expect(sumBy(dues, (due) => due.owed)).toBe(owedOnRounds);
    }
  });
});

test('a struck payment, transfer or settlement counts as if it had never been recorded', () => {
  forEveryVoyage((voyage) => {
    const goes = ({ id, kind }) =>
      strikesOf(voyage).has(id) && ['payment', 'transfer', 'settlement'].includes(kind);
    const entries = voyage.entries.filter((entry) => !goes(entry));
    const strikes = voyage.strikes.filter(({ entryId }) =>
      entries.some(({ id }) => id === entryId),
    );
    expect(figuresOf(aSnapshot({ ...voyage, entries, strikes }))).toEqual(figuresOf(voyage));
  }, 100);
});

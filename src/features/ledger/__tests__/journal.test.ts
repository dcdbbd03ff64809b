import { sumBy } from '@/core/logic/arithmetic';
import { effectOn } from '@/core/logic/effects';
import { bearersOf } from '@/core/logic/entryLinks';
import { figuresOf } from '@/core/logic/figures';
import { linesOf, newestDaysFirst, runningCashOf, spendingOf } from '@/core/logic/journal';
import { strikesOf } from '@/core/logic/ledger';
import { filterLines, NO_FILTER } from '@/core/logic/ledgerFilter';
import { CATEGORIES } from '@/core/models/category';
import { anExpense, aPerson, aSnapshot, newId, someMoneyBack } from '@test/factories';
import { randomVoyage } from '../../../../dev/randomVoyage';

const ana = aPerson('Ana');

test('a note stands between the entries recorded before and after it, newest first', () => {
  const on = (date, recordedAt) => anExpense(100, { date, recordedAt });
  const morning = on('2026-06-07', '2026-06-07T08:00:00Z');
  const evening = on('2026-06-07', '2026-06-07T18:00:00Z');
  const backdated = on('2026-06-06', '2026-06-07T19:00:00Z');
  const noteAt = (at) => ({
    id: newId(),
    date: at.slice(0, 10),
    at,
    subjects: [{ kind: 'person', name: 'Ben', before: ana, after: null }],
    nets: [],
  });
  const notes = [noteAt('2026-06-07T19:00:00+02:00'), noteAt('2026-06-09T12:00:00Z')];
  const snapshot = aSnapshot({ people: [ana], entries: [morning, evening, backdated], notes });

  const days = newestDaysFirst(linesOf(snapshot));
  expect(days.map(({ key, data }) => [key, ...data.map(({ id }) => id)])).toEqual([
    ['2026-06-09', notes[1].id],
    ['2026-06-07', evening.id, notes[0].id, morning.id],
    ['2026-06-06', backdated.id],
  ]);
});

test.each([1, 2, 3, 4, 5])('the filtered views of purse %d add up to its figures', (seed) => {
  const snapshot = randomVoyage({ seed, entries: 200 });
  const figures = figuresOf(snapshot);
  const standing = (filter) =>
    filterLines(snapshot, { ...NO_FILTER, ...filter }).filter(
      ({ id }) => !strikesOf(snapshot).has(id),
    );

  let cash = 0;
  for (const entry of standing({ cash: true })) {
    cash += effectOn('cash', entry);
    expect(runningCashOf(snapshot).get(entry.id)).toBe(cash);
  }
  expect(cash).toBe(figures.cash);
  for (const category of CATEGORIES) {
    expect(sumBy(standing({ category }), spendingOf)).toBe(figures.spentByCategory[category]);
  }
  for (const { person, payments } of figures.people) {
    const theirs = standing({ kind: 'payment', personId: person.id });
    expect(sumBy(theirs, ({ amount }) => amount)).toBe(payments);
  }
});

test.each([
  ['those aboard, by share', { date: '2026-06-11' }, { Ana: 6000, Kid: 3000 }],
  ['the first day’s crew, when bought before it', { date: '2026-06-01' }, { Ana: 9000 }],
  ['everyone by share and days, when spread', { spread: true }, { Ana: 7200, Kid: 1800 }],
])('an expense less its money back falls on %s', (_, details, parts) => {
  const expense = anExpense(10_000, details);
  const people = [ana, aPerson('Kid', { share: 0.5, joinDate: '2026-06-11' })];
  const snapshot = aSnapshot({ people, entries: [expense, someMoneyBack(expense, 1000)] });
  const bearers = bearersOf(snapshot, snapshot.entries[0]);
  expect(Object.fromEntries(bearers.map(({ person, part }) => [person.name, part]))).toEqual(parts);
});

import fc from 'fast-check';
import { figuresOf } from '@/core/logic/figures';
import { aSnapshot } from '@test/factories';
import { WORKED_VOYAGES, workedVoyage } from '@test/voyages';
import { randomVoyage } from '../../../../dev/randomVoyage';
import { minorUnits, readSheet, readStatement, total } from './readExports';

function expectAgreement(snapshot, locale) {
  const figures = figuresOf(snapshot);
  const sheet = readSheet(snapshot, locale).rows;
  const { tables } = readStatement(snapshot, { locale });
  const column = (rows, heading) => rows.map((row) => minorUnits(row[heading]));
  const ofPeople = (figure) => figures.people.map((line) => line[figure]);

  const [ledger] = tables('ledger');
  expect(sheet).toHaveLength(snapshot.entries.length);
  expect(column(ledger.rows, 'No.')).toEqual(column(sheet, 'No.'));
  for (const heading of ['Cash', 'Electronic', 'Spent']) {
    const figure = figures[heading.toLowerCase()];
    expect(column(ledger.rows, heading)).toEqual(column(sheet, heading));
    expect([total(sheet, heading), minorUnits(ledger.last[heading])]).toEqual([figure, figure]);
  }

  const [settling] = tables('settling');
  expect(column(settling.all, 'Remaining')).toEqual([
    ...ofPeople('remaining'),
    figures.rounding,
    figures.balance,
  ]);
  const [nets] = tables('nets');
  const parts = ['Paid in', 'Own pocket', 'Reimbursed', 'Part of costs'];
  expect(column(nets.rows, 'Net')).toEqual(ofPeople('net'));
  expect(
    nets.rows.map((row) => parts.reduce((sum, part) => sum + minorUnits(row[part]), 0)),
  ).toEqual(ofPeople('net'));

  expect(total(tables('budget')[0]?.rows ?? [], 'Spent')).toBe(figures.spent);
  expect(column(tables('rounds')[0]?.rows ?? [], 'Still owed')).toEqual(
    figures.rounds.map(({ owed }) => owed),
  );

  const { currency } = snapshot.purse;
  const proof = tables('proof').flatMap(({ rows, last }) => [
    total(rows, currency),
    minorUnits(last[currency]),
  ]);
  expect(proof).toEqual(Array(6).fill(figures.balance));
}

test('the figures, the PDF and the CSV of any purse agree to the minor unit', () => {
  const sizes = fc.record({
    seed: fc.nat(),
    people: fc.integer({ min: 1, max: 20 }),
    entries: fc.integer({ min: 1, max: 120 }),
    currency: fc.constantFrom('EUR', 'JPY', 'TND', 'IDR'),
    largestAmount: fc.constantFrom(9, 50_000, 1e12),
  });
  const locales = fc.constantFrom('en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'nl-NL', 'sv-SE');
  fc.assert(
    fc.property(sizes, locales, (size, locale) => expectAgreement(randomVoyage(size), locale)),
    { seed: 5, numRuns: 80 },
  );
});

test.each(WORKED_VOYAGES)('they agree for the voyage %s', (name) => {
  expectAgreement(aSnapshot(workedVoyage(name).backup), 'en-GB');
});

import { linesOf } from '@/core/logic/journal';
import { formatsFor } from '@/core/text/formats';
import { createTranslator } from '@/i18n/translator';
import { anExpense, aPayment, aPerson, aSnapshot, aStrike, paidBy } from '@test/factories';
import { createSearch } from '../search';

const { t } = createTranslator('en');
const soren = aPerson('Søren Weiß');
const entries = {
  marina: anExpense(165_984, { description: 'Marina ŠIBENIK', category: 'dockage' }),
  diesel: anExpense(1538, { description: 'Diesel, 48 litres', category: 'fuel', ...paidBy(soren) }),
  buoy: anExpense(2500, { description: 'Buoy (Šibenik)', category: 'mooring' }),
  payment: aPayment(soren, 25_000),
};
const snapshot = aSnapshot({
  people: [soren],
  entries: Object.values(entries),
  strikes: [aStrike(entries.buoy, 'Never moored')],
});

function found(query, locale = 'en-GB') {
  const lines = createSearch(t, formatsFor(locale), snapshot).find(linesOf(snapshot), query);
  return Object.keys(entries)
    .filter((key) => lines.some(({ id }) => id === entries[key].id))
    .join(' ');
}

test.each([
  ['sibenik', 'marina buoy'],
  ['S\u030cibenik', 'marina buoy'],
  ['  sibenik   MARINA ', 'marina'],
  ['soren weiss', 'diesel payment'],
  ['fuel', 'diesel'],
  ['never', 'buoy'],
  ['(', 'buoy'],
  ['.*', ''],
  ['   ', 'marina diesel buoy payment'],
])('the text "%s" finds: %s', (query, expected) => {
  expect(found(query)).toBe(expected);
});

test.each([
  ['15.38', 'en-GB', 'diesel'],
  ['15,38', 'en-GB', 'diesel'],
  ['€ 15.38', 'de-DE', 'diesel'],
  ['15.', 'en-GB', 'diesel'],
  ['15,3', 'de-DE', 'diesel'],
  ['1,659', 'en-GB', 'marina'],
  ['1.659,84', 'de-DE', 'marina'],
  ['1 659,84', 'fr-FR', 'marina'],
  ['25', 'en-GB', 'buoy payment'],
  ['25.00', 'en-GB', 'buoy'],
  ['25 soren', 'en-GB', 'payment'],
  ['48', 'en-GB', 'diesel'],
  ['659', 'en-GB', ''],
])('the amount "%s" in %s finds: %s', (query, locale, expected) => {
  expect(found(query, locale)).toBe(expected);
});

test('a search follows a new name, a new strike and a new entry', () => {
  const count = (query, changes) => {
    const changed = { ...snapshot, ...changes };
    return createSearch(t, formatsFor('en-GB'), changed).find(linesOf(changed), query).length;
  };
  const later = {
    kaja: { people: [{ ...snapshot.people[0], name: 'Kaja' }] },
    twice: { strikes: [aStrike(entries.marina, 'Twice'), aStrike(entries.diesel, 'Twice')] },
  };
  for (const [query, changes] of Object.entries(later)) {
    expect([count(query, {}), count(query, changes)]).toEqual([0, 2]);
  }
  const ferry = { ...snapshot.entries[0], id: 'new', description: 'Ferry' };
  expect(count('ferry', {})).toBe(0);
  expect(count('ferry', { entries: [...snapshot.entries, ferry] })).toBe(1);
});

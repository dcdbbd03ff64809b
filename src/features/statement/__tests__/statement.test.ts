import fc from 'fast-check';
import { aPayment, anExpense, aPerson, aPurse, aSnapshot, aStrike, stamp } from '@test/factories';
import { sumBy } from '@/core/logic/arithmetic';
import { figuresOf } from '@/core/logic/figures';
import { statementOf } from '@/core/logic/personStatement';
import { formatsFor } from '@/core/text/formats';
import { createTranslator } from '@/i18n/translator';
import { randomVoyage } from '../../../../dev/randomVoyage';
import { statementPage } from '../statementPage';
import { wordStatement } from '../wordStatement';

const { t } = createTranslator('en');
const formats = formatsFor('en-GB');

function sumsOf(snapshot, person) {
  const { sums } = wordStatement(t, formats, snapshot.purse, statementOf(snapshot, person.id));
  return Object.fromEntries(sums.map((sum) => [sum.key, sum]));
}

function forEveryPerson(check) {
  const sizes = fc.record({
    seed: fc.nat(),
    people: fc.integer({ min: 1, max: 12 }),
    entries: fc.integer({ min: 0, max: 120 }),
    currency: fc.constantFrom('EUR', 'JPY', 'TND'),
    largestAmount: fc.constantFrom(7, 50_000, 1e12),
  });
  const property = fc.property(sizes, (size) => {
    const snapshot = randomVoyage(size);
    for (const figures of figuresOf(snapshot).people) check(snapshot, figures);
  });
  fc.assert(property, { seed: 7, numRuns: 150 });
}

test('every statement adds up line by line to the net, and then to what remains', () => {
  forEveryPerson((snapshot, { person, net, remaining }) => {
    const sums = sumsOf(snapshot, person);
    for (const { lines, total } of Object.values(sums)) {
      expect(sumBy(lines, (line) => line.amount)).toBe(total.amount);
    }
    expect(sums.result.total.amount).toBe(net);
    expect((sums.settling ?? sums.result).total.amount).toBe(remaining);
  });
});

test('each part is what a calculator gives, and its entries add up to its stretch', () => {
  forEveryPerson((snapshot, { person }) => {
    const { parts, rounding } = statementOf(snapshot, person.id);
    for (const { pool, weight, amount, entries } of parts) {
      const error = BigInt(amount) * BigInt(pool.totalWeight) - BigInt(pool.total) * BigInt(weight);
      expect(Math.abs(Number(error))).toBeLessThanOrEqual(pool.totalWeight / 2);
      const signed = (entry) => (entry.kind === 'moneyBack' ? -entry.amount : entry.amount);
      expect(sumBy(entries, signed)).toBe(pool.total);
    }
    expect(Math.abs(rounding)).toBeLessThanOrEqual(parts.length / 2 + 1);
  });
});

describe('with a late joiner', () => {
  const [ana, ben, chloe] = [
    aPerson('Ana <b>'),
    aPerson('Ben', { share: 0.5 }),
    aPerson('Chloé', { joinDate: '2026-06-09' }),
  ];
  const struck = anExpense(4000);
  const snapshot = aSnapshot({
    purse: aPurse({ name: 'Törn 5/2027' }),
    people: [ana, ben, chloe],
    entries: [
      aPayment(ana, 20_000),
      anExpense(5000, { date: '2026-06-05' }),
      anExpense(2500, { date: '2026-06-10' }),
      anExpense(2200, { spread: true }),
      struck,
    ],
    strikes: [aStrike(struck)],
  });
  const costLines = (person) =>
    sumsOf(snapshot, person).costs.lines.map(({ label, detail, amount }) => [
      label,
      detail,
      amount,
    ]);

  test('there is a line for each stretch, for spread costs and for rounding', () => {
    expect(costLines(ana)).toEqual([
      ['6 Jun – 8 Jun', '1 of 1.5 shares of €50.00', 3333],
      ['9 Jun – 15 Jun', '1 of 2.5 shares of €25.00', 1000],
      ['Spread over the voyage', '10 of 22 share-days of €22.00', 1000],
      ['Rounding', 'The exact sum is rounded up once', 1],
    ]);
  });

  test('the joiner has no line for the days before', () => {
    expect(costLines(chloe).map(([label]) => label)).toEqual([
      '9 Jun – 15 Jun',
      'Spread over the voyage',
    ]);
  });

  test('the page has the same figures, a valid name, and names as text', () => {
    const statement = statementOf(snapshot, ana.id);
    const { name, page } = statementPage(t, formats, snapshot.purse, statement, stamp.now);
    expect(name).toBe('Törn 5-2027 Ana b.pdf');
    expect(page).toContain('Ana &lt;b&gt; gets back');
    expect(page).not.toContain('Ana <b>');
    expect(page).toContain('€146.66');
  });
});

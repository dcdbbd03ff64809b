import { issueBudgetRound } from '@/core/actions/budgetRound';
import { workOutBudget } from '@/core/logic/budget';
import { coversOf, roundOnOffer } from '@/core/logic/budgetCover';
import { checkSnapshot } from '@/core/logic/checks';
import { startFrom } from '@/core/logic/nextVoyage';
import { readWorksheet, writeWorksheet } from '@/core/text/worksheet';
import { after, aPerson, aPurse, aRound, aSnapshot, newId, START } from '@test/factories';

const people = [aPerson('Ana'), aPerson('Ben', { share: 0.5, joinDate: '2026-06-09' })];
const crewed = aSnapshot({ people });

const read = (typed, locale = 'en') =>
  readWorksheet({ ...writeWorksheet(null, 'EUR', locale), ...typed }, crewed, locale);
const budgeted = (typed, entries = []) =>
  aSnapshot({ people, entries, budget: read(typed).budget });

describe('the worksheet', () => {
  test('starts with every field blank', () => {
    const { fuelFrom, tipAs, ...fields } = writeWorksheet(null, 'EUR', 'en');
    expect([fuelFrom, tipAs, ...new Set(Object.values(fields))]).toEqual(['hours', 'percent', '']);
  });

  test.each(['en', 'de', 'fr'])('reads back what it wrote, in %s', (locale) => {
    const { budget } = read({
      ...{ fuelFrom: 'meter', meterStart: '1240.5', meterEnd: '1272', fuelRate: '8,50' },
      ...{ extraMouths: '1', tipAs: 'amount', tipRate: '1,200', contingencyPercent: '7.5 %' },
    });
    expect(workOutBudget(crewed, budget).total).toBe(26_775 + 120_000 + 2008);
    expect(read(writeWorksheet(budget, 'EUR', locale), locale).budget).toEqual(budget);
  });

  test('passes over the fields of a choice that is not taken', () => {
    const { budget, problems } = read({
      fuelQuantity: '2',
      fuelRate: '5',
      meterEnd: 'x',
      tipRate: '9',
    });
    expect([problems.size, workOutBudget(crewed, budget).total]).toEqual([0, 1000]);
  });

  test.each([
    [{ dockageRate: '90' }, 'dockageQuantity', 'needsQuantity'],
    [{ fuelRate: '8', fuelQuantity: 'ten' }, 'fuelQuantity', 'notANumber'],
    [{ fuelRate: '8', fuelFrom: 'meter', meterStart: '10' }, 'meterEnd', 'needsReading'],
    [{ fuelFrom: 'meter', meterStart: '10', meterEnd: '9' }, 'meterEnd', 'meterRunsBackwards'],
    [{ tipPercent: '101' }, 'tipPercent', 'outOfRange'],
    [{ extraMouths: '1.5' }, 'extraMouths', 'notWhole'],
    [{ feesRate: '-5' }, 'feesRate', 'negative'],
  ])('refuses %j at %s', (typed, field, code) => {
    expect([...read(typed).problems]).toMatchObject([[field, { code }]]);
  });
});

describe('the round on offer', () => {
  test('is issued once, however often it is asked for', () => {
    const { entries } = after(budgeted({ feesRate: '300' }), issueBudgetRound, issueBudgetRound);
    expect(entries).toMatchObject([{ reason: 'opening', perShare: 30_000, covers: 30_000 }]);
  });

  test('waits for a missing quantity', () => {
    expect(roundOnOffer(budgeted({ feesRate: '300', fuelRate: '8' }), START)).toBeNull();
  });

  test('of a blank budget undoes a budget’s round, but not a typed one', () => {
    const opening = (covers) => [aRound(500, { reason: 'opening', covers })];
    expect(roundOnOffer(budgeted({}, opening(500)), START)).toMatchObject({ perShare: -500 });
    expect(roundOnOffer(budgeted({}, opening(null)), START)).toBeNull();
  });
});

test.each([
  [{ date: '2026-06-07' }, -999],
  [{ date: '2026-06-09' }, null],
  [{ perShare: -500 }, null],
  [{ reason: 'topUp' }, null],
])('a round corrected to %j covers %p', (change, covers) => {
  const original = aRound(-999, { reason: 'budgetChange', covers: -999 });
  expect(coversOf(crewed, { ...original, ...change }, original)).toBe(covers);
});

describe('a purse started from an earlier one', () => {
  const earlier = budgeted({ dockageQuantity: '3', dockageRate: '90' }, [aRound(100)]);
  const dates = { startDate: '2027-05-01', endDate: '2027-05-08' };

  test('has its crew and rates, without its dates, quantities or ledger', () => {
    const next = startFrom(earlier, aPurse(dates), newId);
    expect(checkSnapshot(next).ok).toBe(true);
    expect(next.entries).toEqual([]);
    expect(next.people[1]).toMatchObject({ name: 'Ben', share: 0.5, joinDate: '2027-05-01' });
    expect(next.budget.lines).toContainEqual(
      expect.objectContaining({ category: 'dockage', quantity: null, rate: 9000 }),
    );
  });

  test('leaves behind rates in another currency', () => {
    expect(startFrom(earlier, aPurse({ ...dates, currency: 'JPY' }), newId).budget).toBeNull();
  });
});

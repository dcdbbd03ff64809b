import { LIMITS } from '@/core/models/limits';
import {
  anExpense,
  aPayment,
  aPerson,
  aPurse,
  aReimbursement,
  aStrike,
  problemOf,
  someMoneyBack,
} from '@test/factories';
import { readSnapshot } from '../checks';

const ana = aPerson('Ana');
const shop = anExpense(100);
const read = (parts) =>
  readSnapshot({ purse: aPurse(), people: [ana], entries: [], strikes: [], ...parts });

test.each([
  ['duplicateId', { entries: [shop, shop] }],
  ['duplicateId', { people: [ana, ana] }],
  ['duplicateId', { entries: [shop], strikes: [aStrike(shop), aStrike(shop)] }],
  ['unknownPerson', { entries: [aPayment(aPerson('Stranger'), 1)] }],
  ['unknownEntry', { entries: [shop, aPayment(ana, 1, { roundId: shop.id })] }],
  ['unknownEntry', { entries: [someMoneyBack(shop, 1)] }],
  ['unknownEntry', { strikes: [aStrike(shop)] }],
  ['notPaidByPerson', { entries: [shop, aReimbursement(shop, 1)] }],
  ['moneyBackTooLarge', { entries: [shop, someMoneyBack(shop, 60), someMoneyBack(shop, 41)] }],
  ['noCrew', { people: [], entries: [shop] }],
  ['endBeforeStart', { purse: aPurse({ endDate: '2026-06-05' }) }],
  ['voyageTooLong', { purse: aPurse({ endDate: '2029-03-02' }) }],
  ['none', { purse: aPurse({ endDate: '2029-03-01' }) }],
  ['outsideVoyage', { people: [aPerson('Early', { joinDate: '2026-06-05' })] }],
  [
    'leavesBeforeJoining',
    { people: [aPerson('X', { joinDate: '2026-06-09', leaveDate: '2026-06-08' })] },
  ],
  ['totalTooLarge', { entries: Array.from({ length: 1001 }, () => anExpense(LIMITS.amount)) }],
])('names the broken rule: %s', (code, parts) => {
  expect(problemOf(read(parts))).toBe(code);
});

test.each([
  ['entries.0.amount', { entries: [anExpense(12.5)] }],
  ['entries.0.amount', { entries: [anExpense(0)] }],
  ['entries.0.amount', { entries: [anExpense(LIMITS.amount + 1)] }],
  ['entries.0.date', { entries: [anExpense(1, { date: '2026-02-30' })] }],
  ['entries.0.description', { entries: [anExpense(1, { description: 'x'.repeat(501) })] }],
  ['entries.0.payerPersonId', { entries: [anExpense(1, { payer: 'person' })] }],
  ['people.0.share', { people: [aPerson('Third', { share: 0.333 })] }],
  ['purse.currency', { purse: aPurse({ currency: 'EURO' }) }],
  ['people', { people: Array(LIMITS.people + 1).fill(null) }],
  ['entries', { entries: Array(LIMITS.entries + 1).fill(null) }],
])('names the place of a bad value: %s', (place, parts) => {
  expect(read(parts).problem).toMatchObject({ code: 'invalidData', values: { place } });
});

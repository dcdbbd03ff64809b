import { readFileSync } from 'node:fs';
import { RATED_CATEGORIES } from '../../src/core/models/category';
import {
  aCashCount,
  anExpense,
  aPayment,
  aPerson,
  aPurse,
  aReimbursement,
  aRound,
  aSettlement,
  aSnapshot,
  aStrike,
  aTransfer,
  newId,
  paidBy,
  someMoneyBack,
  stamp,
} from '../../test/factories';

export const MID_VOYAGE = new Date('2026-06-10T12:00:00+02:00');

const FIRST_NAMES = ['Maximiliane-Charlotte', 'Bartholomew', 'Konstantinos', 'Jo', 'María José'];
const SURNAMES = ['von Hohenberg-Lichtenau', 'Featherstonehaugh', 'Papadimitriou', 'Ng'];
const BERTHS = { 2: { share: 0.5 }, 6: { joinDate: '2026-06-08' }, 7: { leaveDate: '2026-06-09' } };

const people = SURNAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`)).map(
  (name, place) =>
    aPerson(name, {
      household: place < 3 ? 'The von Hohenberg-Lichtenau family' : null,
      ...BERTHS[place],
    }),
);

const on = (day) => ({ date: `2026-06-${String(day).padStart(2, '0')}`, recordedAt: stamp.now });
const opening = aRound(123_456_789, { reason: 'opening' });
const marina = anExpense(234_567_891, {
  ...on(9),
  ...paidBy(people[1]),
  category: 'dockage',
  description: 'Three nights stern-to in the marina at Palmižana, with shore power and laundry',
});
const mistake = anExpense(345_678_912, { ...on(10), description: 'Diesel at the fuel dock' });

export const jpeg = readFileSync('src/features/sample/receipts/marina.receipt');
const receipt = { id: newId(), expenseId: marina.id, size: jpeg.length, addedAt: stamp.now };
export const photos = { [receipt.id]: jpeg };

/** Twenty people, long names, seven-digit amounts and every kind of entry. */
export const crowded = aSnapshot({
  purse: aPurse({ name: 'Midsummer in the Kornati 2026' }),
  people,
  budget: {
    lines: RATED_CATEGORIES.map((category) => ({ category, quantity: 120, rate: 1_234_567 })),
  },
  entries: [
    opening,
    ...people.slice(8).map((person) => aPayment(person, 123_456_789, { roundId: opening.id })),
    aTransfer(456_789_123, { ...on(7), into: 'electronic' }),
    anExpense(198_765_432, { ...on(7), category: 'ashore' }),
    anExpense(587_654_321, { ...on(8), payer: 'purseElectronic', spread: true }),
    marina,
    aReimbursement(marina, 100_000_000, on(9)),
    someMoneyBack(marina, 100_000_001, on(9)),
    aSettlement(people[7], 'toPurse', 12_345, on(9)),
    aRound(-1_234_567, { ...on(10), reason: 'budgetChange' }),
    mistake,
    aCashCount(825_939_259, 700_000_000, on(10)),
  ],
  strikes: [aStrike(mistake, 'Entered twice, once from the receipt and once from the logbook')],
  notes: [
    {
      id: newId(),
      date: '2026-06-09',
      at: stamp.now,
      subjects: [{ kind: 'person', name: people[2].name, before: people[0], after: people[2] }],
      nets: people.map(({ id, name }) => ({
        personId: id,
        name,
        before: -123_456_789,
        after: 234_567_891,
      })),
    },
  ],
  receipts: [receipt],
  inbound: [
    {
      ...marina,
      id: newId(),
      receivedAt: stamp.now,
      status: 'pending',
      sourceId: 'logbook-1',
      currency: 'EUR',
    },
  ],
});

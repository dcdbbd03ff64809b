import { readSnapshot } from '@/core/logic/checks';
import { addDays } from '@/core/logic/days';
import { CATEGORIES, RATED_CATEGORIES } from '@/core/models/category';
import { METHODS, type EntryKind } from '@/core/models/entry';
import type { Snapshot } from '@/core/models/snapshot';
import { seededDice, type Dice } from './dice';

export interface VoyageSize {
  seed: number;
  people?: number;
  entries?: number;
  days?: number;
  currency?: string;
  largestAmount?: number;
}

const FIRST_NAMES = 'Ana Björn Chloé Dara Emil Femke Gus Hana Iñigo Jun Kaja Léo'.split(' ');
const SURNAMES = 'Marić Okoye Lund Weiß Rossi Dubois Smit Núñez Tanaka'.split(' ');
const THINGS = 'Bread Buoy Marina Diesel Ice Konoba Market Permit Taxi Water Wine Fish'.split(' ');
const PLACES = 'Šibenik Vis Hvar Korčula Mljet Lastovo Trogir Žirje Kornati'.split(' ');

const KIND_ODDS: Record<EntryKind, number> = {
  expense: 62,
  payment: 18,
  reimbursement: 6,
  moneyBack: 3,
  round: 3,
  transfer: 4,
  cashCount: 2,
  settlement: 2,
};
const KINDS = Object.entries(KIND_ODDS).flatMap(([kind, odds]) =>
  Array<EntryKind>(odds).fill(kind as EntryKind),
);

/** Returns a function that makes the fields of one more entry, which may refer to earlier ones. */
function entryMaker(dice: Dice, crew: string[], largest: number): (id: string) => object {
  const rounds: (string | null)[] = [null];
  const expenses: { id: string; byPerson: boolean; unreturned: number }[] = [];

  function expense(id: string, amount: number): object {
    const payer = dice.pick(['purseCash', 'purseElectronic', 'person']);
    const byPerson = payer === 'person';
    expenses.push({ id, byPerson, unreturned: amount });
    return {
      kind: 'expense',
      category: dice.pick(CATEGORIES),
      description: dice.chance(0.8) ? `${dice.pick(THINGS)} in ${dice.pick(PLACES)}` : '',
      amount,
      payer,
      payerPersonId: byPerson ? dice.pick(crew) : null,
      reimburse: byPerson ? dice.pick(['cash', 'credit']) : null,
      spread: dice.chance(0.1),
    };
  }

  return (id) => {
    const kind = dice.pick(KINDS);
    const amount = dice.int(1, largest);
    const [personId, method] = [dice.pick(crew), dice.pick(METHODS)];
    const into = dice.pick(['cash', 'electronic']);
    const earlier = expenses[dice.int(0, expenses.length)];

    if (kind === 'payment') return { kind, personId, roundId: dice.pick(rounds), amount, method };
    if (kind === 'transfer') return { kind, amount, into };
    if (kind === 'cashCount') return { kind, expected: amount, counted: dice.int(0, largest) };
    if (kind === 'round') {
      const reason = rounds.push(id) === 2 ? 'opening' : dice.pick(['topUp', 'budgetChange']);
      const lowers = reason === 'budgetChange' && dice.chance(0.4);
      return { kind, reason, perShare: lowers ? -amount : amount };
    }
    if (kind === 'settlement') {
      const cashPart = dice.int(0, amount);
      const direction = dice.pick(['toPerson', 'toPurse']);
      return { kind, personId, direction, cashPart, electronicPart: amount - cashPart };
    }
    if (earlier?.unreturned && (kind === 'moneyBack' || (kind !== 'expense' && earlier.byPerson))) {
      const part = dice.int(1, earlier.unreturned);
      earlier.unreturned -= part;
      const toPayer = earlier.byPerson && dice.chance(0.5);
      return { kind, expenseId: earlier.id, amount: part, method, into: toPayer ? 'payer' : into };
    }
    return expense(id, Math.ceil(amount / 3));
  };
}

/** A valid purse with every kind of entry. The same options give the same purse. */
export function randomVoyage(size: VoyageSize): Snapshot {
  const { people = 12, entries = 300, days = 14, currency = 'EUR', largestAmount = 60_000 } = size;
  const dice = seededDice(size.seed);
  // Entries also fall on the two days before and after the voyage.
  const calendar = Array.from({ length: days + 4 }, (_, index) => addDays('2026-06-04', index));
  const voyage = calendar.slice(2, -2);
  const timeOf = (index: number): string =>
    new Date(Date.UTC(2026, 5, 6) + index * 40_000 + dice.int(0, 39_999)).toISOString();

  const crew = Array.from({ length: people }, (_, index) => {
    const joins = dice.chance(0.25) ? dice.int(0, days - 1) : 0;
    return {
      id: dice.id(),
      name: `${FIRST_NAMES[index % 12]} ${SURNAMES[(index + Math.floor(index / 36)) % 9]}`,
      share: dice.chance(0.75) ? 1 : dice.int(1, 100) / 100,
      joinDate: voyage[joins],
      leaveDate: dice.chance(0.25) ? voyage[dice.int(joins, days - 1)] : null,
    };
  });
  const makeEntry = entryMaker(
    dice,
    crew.map(({ id }) => id),
    largestAmount,
  );
  const ledger = Array.from({ length: entries }, (_, index) => {
    const id = dice.id();
    return { id, date: dice.pick(calendar), recordedAt: timeOf(index), ...makeEntry(id) };
  });

  const snapshot = readSnapshot({
    purse: {
      id: dice.id(),
      name: `${dice.pick(PLACES)} 2026`,
      currency,
      startDate: voyage[0],
      endDate: voyage.at(-1),
      createdAt: timeOf(0),
    },
    people: crew,
    budget: {
      lines: RATED_CATEGORIES.map((category) => ({
        category,
        quantity: Math.ceil(entries / 12),
        rate: dice.int(0, largestAmount / 3),
      })),
    },
    entries: ledger,
    strikes: ledger
      .filter(() => dice.chance(0.05))
      .map(({ id, recordedAt }) => ({ entryId: id, reason: 'Entered twice', at: recordedAt })),
  });
  if (!snapshot.ok) throw new Error(`Made an invalid purse: ${JSON.stringify(snapshot.problem)}`);
  return snapshot.value;
}

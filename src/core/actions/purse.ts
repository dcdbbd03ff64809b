import { figuresOf } from '@/core/logic/figures';
import { parseWith } from '@/core/models/parse';
import type { Person } from '@/core/models/person';
import type { Day } from '@/core/models/primitives';
import { purseSchema, type PurseDetails, type Voyage } from '@/core/models/purse';
import type { Snapshot } from '@/core/models/snapshot';
import { fail } from '@/core/result';
import { together, type Action } from './action';
import { correctEntry } from './mistakes';
import { noted } from './notes';

export const isCurrencyLocked = ({ entries, budget }: Snapshot): boolean =>
  entries.length > 0 || (budget?.lines.some((line) => line.rate !== null) ?? false);

/** Dates that sat on an end of the voyage move with that end. */
function takeAlong(person: Person, from: Voyage, to: Voyage): Person {
  const moved = (day: Day, ends: (keyof Voyage)[]): Day => {
    const end = ends.find((candidate) => from[candidate] === day);
    return end ? to[end] : day;
  };
  return {
    ...person,
    joinDate: moved(person.joinDate, ['startDate', 'endDate']),
    leaveDate: person.leaveDate && moved(person.leaveDate, ['endDate', 'startDate']),
  };
}

/** Left behind by an earlier start, the opening round would fall on another day's crew. */
function redateOpening(snapshot: Snapshot, date: Day, reason: string): Action[] {
  return figuresOf(snapshot)
    .rounds.map(({ round }) => round)
    .filter(
      (round) =>
        round.reason === 'opening' && round.date <= snapshot.purse.startDate && round.date > date,
    )
    .map(
      (round) => (next, stamp) =>
        correctEntry({ entryId: round.id, reason }, { ...round, id: stamp.newId(), date })(
          next,
          stamp,
        ),
    );
}

/** `redatingReason` stands beside the opening round if that has to move with the first day. */
export function editPurse(details: PurseDetails, redatingReason: string): Action {
  return noted((snapshot, stamp) => {
    const parsed = parseWith(purseSchema, { ...snapshot.purse, ...details });
    if (!parsed.ok) return parsed;
    const purse = parsed.value;
    if (purse.currency !== snapshot.purse.currency && isCurrencyLocked(snapshot)) {
      return fail('currencyLocked');
    }
    const people = snapshot.people.map((person) => takeAlong(person, snapshot.purse, purse));
    const redate = together(...redateOpening(snapshot, purse.startDate, redatingReason));
    return redate({ ...snapshot, purse, people }, stamp);
  });
}

import { parseWith } from '@/core/models/parse';
import type { Person } from '@/core/models/person';
import type { Day } from '@/core/models/primitives';
import { purseSchema, type PurseDetails, type Voyage } from '@/core/models/purse';
import type { Snapshot } from '@/core/models/snapshot';
import { fail, succeed } from '@/core/result';
import type { Action } from './action';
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

export function editPurse(details: PurseDetails): Action {
  return noted((snapshot) => {
    const parsed = parseWith(purseSchema, { ...snapshot.purse, ...details });
    if (!parsed.ok) return parsed;
    const purse = parsed.value;
    if (purse.currency !== snapshot.purse.currency && isCurrencyLocked(snapshot)) {
      return fail('currencyLocked');
    }
    const people = snapshot.people.map((person) => takeAlong(person, snapshot.purse, purse));
    return succeed({ ...snapshot, purse, people });
  });
}

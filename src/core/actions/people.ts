import { personIdOf } from '@/core/logic/ledger';
import { LIMITS } from '@/core/models/limits';
import { parseWith } from '@/core/models/parse';
import { personSchema, type Person } from '@/core/models/person';
import type { Snapshot } from '@/core/models/snapshot';
import { fail, succeed } from '@/core/result';
import { isSameName } from '@/core/text/words';
import type { Action } from './action';
import { noted } from './notes';

/** Updates those who are in the crew, and adds the others at its end. */
export function savePeople(changed: readonly Person[]): Action {
  return noted((snapshot) => {
    const parsed = parseWith(personSchema.array(), changed);
    if (!parsed.ok) return parsed;
    const crew = new Map([...snapshot.people, ...parsed.value].map((one) => [one.id, one]));
    if (crew.size > LIMITS.people) return fail('tooManyPeople', { max: LIMITS.people });

    const people = [...crew.values()];
    const namesake = parsed.value.find((person) =>
      people.some((other) => other.id !== person.id && isSameName(other.name, person.name)),
    );
    if (namesake) return fail('duplicateName', { name: namesake.name });
    return succeed({ ...snapshot, people });
  });
}

/** Struck entries count too: they stay in the ledger with the person's name. */
export const isNamedInLedger = (snapshot: Snapshot, personId: string): boolean =>
  snapshot.entries.some((entry) => personIdOf(snapshot, entry) === personId);

export function removePerson(personId: string): Action {
  return noted((snapshot) =>
    isNamedInLedger(snapshot, personId)
      ? fail('personInUse')
      : succeed({ ...snapshot, people: snapshot.people.filter(({ id }) => id !== personId) }),
  );
}

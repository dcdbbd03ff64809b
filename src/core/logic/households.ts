import type { Person } from '@/core/models/person';
import { isSameName } from '@/core/text/words';
import { memoize } from './memo';

export interface Household {
  name: string;
  /** Two or more, in crew order. */
  members: Person[];
}

/** In the crew order of their first members. Someone alone under a name is no household yet. */
export const householdsOf = memoize((people: readonly Person[]): Household[] => {
  const households: Household[] = [];
  for (const person of people) {
    const name = person.household;
    if (name === null) continue;
    const known = households.find((household) => isSameName(household.name, name));
    if (known) known.members.push(person);
    else households.push({ name, members: [person] });
  }
  return households.filter(({ members }) => members.length > 1);
});

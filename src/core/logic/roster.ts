import type { Berth, Person } from '@/core/models/person';
import { toHundredths, type Day } from '@/core/models/primitives';
import type { Voyage } from '@/core/models/purse';
import { sumBy } from './arithmetic';
import { addDays, countDays, daysBetween } from './days';
import { memoize } from './memo';

/** Days in a row on which the same people are aboard. */
export interface Stretch {
  from: Day;
  to: Day;
  aboard: Person[];
  /** Their shares together, in hundredths. */
  weight: number;
}

export interface Crewed {
  purse: Voyage;
  people: readonly Person[];
}

export const weightOf = (berth: Berth): number => toHundredths(berth.share);

export const lastDayAboard = (berth: Berth, voyage: Voyage): Day =>
  berth.leaveDate ?? voyage.endDate;

export const daysAboard = (berth: Berth, voyage: Voyage): number =>
  countDays(berth.joinDate, lastDayAboard(berth, voyage));

/** Share × days aboard, in hundredths. */
export const voyageWeightOf = (berth: Berth, voyage: Voyage): number =>
  weightOf(berth) * daysAboard(berth, voyage);

function findStretches(voyage: Voyage, people: readonly Person[]): Stretch[] {
  const lastDays = new Set(people.map((person) => lastDayAboard(person, voyage)));
  const changes = [
    ...new Set([
      ...people.map((person) => person.joinDate),
      ...[...lastDays].map((day) => addDays(day, 1)),
    ]),
  ].sort();

  return changes.flatMap((from, index) => {
    const next = changes[index + 1];
    const aboard = people.filter(
      (person) => person.joinDate <= from && from <= lastDayAboard(person, voyage),
    );
    if (!next || aboard.length === 0) return [];
    return { from, to: addDays(next, -1), aboard, weight: sumBy(aboard, weightOf) };
  });
}

const stretchesByCrew = memoize((people: readonly Person[]) =>
  memoize((voyage: Voyage) => findStretches(voyage, people)),
);

/** In date order. Days with nobody aboard belong to no stretch. */
export const stretchesOf = ({ purse, people }: Crewed): Stretch[] => stretchesByCrew(people)(purse);

/**
 * Who answers for an entry dated that day: those aboard then, or on the nearest day with a crew,
 * the earlier on a tie. Undefined only in a purse without people.
 */
export function stretchOn(crewed: Crewed, day: Day): Stretch | undefined {
  let before: Stretch | undefined;
  for (const stretch of stretchesOf(crewed)) {
    if (day <= stretch.to) {
      if (!before || day >= stretch.from) return stretch;
      return daysBetween(before.to, day) <= daysBetween(day, stretch.from) ? before : stretch;
    }
    before = stretch;
  }
  return before;
}

import type { Settlement } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import type { Snapshot } from '@/core/models/snapshot';
import { scaleUp, sumBy } from './arithmetic';
import { spendingAgainstBudget } from './budget';
import { figuresOf, type PersonFigures } from './figures';
import { householdsOf } from './households';
import { memoize } from './memo';
import type { RefundPlan } from './refunds';
import { voyageWeightOf } from './roster';

export type Direction = Settlement['direction'];
export type Split = Pick<Settlement, 'cashPart' | 'electronicPart'>;
export type Handover = Split & Pick<Settlement, 'personId' | 'direction'>;

/** A person, or a household, as one side of a settlement. */
export interface Party {
  name: string;
  members: PersonFigures[];
  remaining: number;
  refund: RefundPlan | null;
}

export interface SettlementSheet {
  /** Each in crew order. */
  debtors: PersonFigures[];
  creditors: PersonFigures[];
  square: PersonFigures[];
  /** Those in which somebody has yet to settle. */
  households: Party[];
  comingIn: number;
  goingOut: number;
  state: 'untouched' | 'open' | 'settled';
}

export const directionOf = (remaining: number): Direction =>
  remaining > 0 ? 'toPerson' : 'toPurse';

export const standingOf = (remaining: number): Direction | 'even' =>
  remaining === 0 ? 'even' : directionOf(remaining);

/** What handing that over does to a person's `remaining`. */
export const shiftOf = (handover: Omit<Handover, 'personId'>): number =>
  (handover.cashPart + handover.electronicPart) * (handover.direction === 'toPurse' ? 1 : -1);

export const partyOf = (line: PersonFigures): Party => ({
  name: line.person.name,
  members: [line],
  remaining: line.remaining,
  refund: line.refund,
});

/** Debts within the household cancel against its refunds, so it needs less than its lines do. */
function householdRefund(snapshot: Snapshot, members: PersonFigures[], total: number): RefundPlan {
  const { people, balance } = figuresOf(snapshot);
  const setAside = sumBy(members, ({ refund }) => refund?.fromCash ?? 0);
  const promised = sumBy(people, (line) =>
    line.refund?.funded && !members.includes(line) ? line.remaining : 0,
  );
  const fromCash = Math.min(total, setAside);
  return { fromCash, fromElectronic: total - fromCash, funded: total <= balance - promised };
}

export const householdParties = memoize((snapshot: Snapshot): Party[] =>
  householdsOf(snapshot.people).map(({ name, members: people }) => {
    const members = figuresOf(snapshot).people.filter(({ person }) => people.includes(person));
    const remaining = sumBy(members, (line) => line.remaining);
    const refund = remaining > 0 ? householdRefund(snapshot, members, remaining) : null;
    return { name, members, remaining, refund };
  }),
);

export const hasOpenLine = ({ members }: Party): boolean =>
  members.some(({ remaining }) => remaining !== 0);

export const settlementSheetOf = memoize((snapshot: Snapshot): SettlementSheet => {
  const { people, spent } = figuresOf(snapshot);
  const debtors = people.filter(({ remaining }) => remaining < 0);
  const creditors = people.filter(({ remaining }) => remaining > 0);
  const square = people.filter(({ remaining }) => remaining === 0);
  const used = spent > 0 || people.some(({ payments }) => payments > 0);
  return {
    debtors,
    creditors,
    square,
    households: householdParties(snapshot).filter(hasOpenLine),
    comingIn: sumBy(debtors, ({ remaining }) => -remaining),
    goingOut: sumBy(creditors, ({ remaining }) => remaining),
    state: square.length < people.length ? 'open' : used ? 'settled' : 'untouched',
  };
});

export function proposeSplit({ remaining, refund }: Party): Split {
  return refund
    ? { cashPart: refund.fromCash, electronicPart: refund.fromElectronic }
    : { cashPart: Math.abs(remaining), electronicPart: 0 };
}

/**
 * Turns the money that changed hands into one handover for each member. Members who stand the other
 * way are settled in full, through a pocket that their money enters and leaves alike, so each pocket
 * changes by exactly `split`. The others are filled largest first, and the last takes any excess.
 */
export function shareOut({ members, remaining }: Party, split: Split): Handover[] {
  const direction = directionOf(remaining);
  const open = members.filter((line) => line.remaining !== 0);
  const along = open
    .filter((line) => directionOf(line.remaining) === direction)
    .sort((a, b) => Math.abs(b.remaining) - Math.abs(a.remaining));
  const left = { ...split };
  const through = split.cashPart === 0 && split.electronicPart > 0 ? 'electronicPart' : 'cashPart';

  const offsets = open
    .filter((line) => !along.includes(line))
    .map((line): Handover => {
      const amount = Math.abs(line.remaining);
      left[through] += amount;
      const parts = { cashPart: 0, electronicPart: 0, [through]: amount };
      return { personId: line.person.id, direction: directionOf(line.remaining), ...parts };
    });

  const fills = along.flatMap((line): Handover[] => {
    const most = line === along.at(-1) ? Infinity : Math.abs(line.remaining);
    const cashPart = Math.min(left.cashPart, most);
    const electronicPart = Math.min(left.electronicPart, most - cashPart);
    left.cashPart -= cashPart;
    left.electronicPart -= electronicPart;
    if (cashPart + electronicPart === 0) return [];
    return [{ personId: line.person.id, direction, cashPart, electronicPart }];
  });

  // Money comes in before it goes out, so that a running balance shows no false dip.
  return direction === 'toPerson' ? [...offsets, ...fills] : [...fills, ...offsets];
}

/** Budgeted fuel and tip that are not spent yet, and these people's part once they are spread. */
export function fuelAndTipToCome(
  snapshot: Snapshot,
  people: readonly Person[],
): { total: number; part: number } {
  const total = sumBy(spendingAgainstBudget(snapshot), ({ category, budgeted, spent }) =>
    category === 'fuel' || category === 'tip' ? Math.max(0, budgeted - spent) : 0,
  );
  const weigh = (some: readonly Person[]): number =>
    sumBy(some, (person) => voyageWeightOf(person, snapshot.purse));
  return { total, part: scaleUp(total, weigh(people), weigh(snapshot.people)) };
}

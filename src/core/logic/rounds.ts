import type { Round } from '@/core/models/entry';
import type { Berth, Person } from '@/core/models/person';
import type { Day } from '@/core/models/primitives';
import { scaleUp, sumBy } from './arithmetic';
import { stretchOn, weightOf, type Crewed } from './roster';
import { unpaidOf, type RoundEvent, type Tally } from './tally';

export interface Due {
  person: Person;
  due: number;
  /** What payments, credits and negative rounds cover of it. */
  paid: number;
  owed: number;
  /** The person has settled since, so nothing more is asked. */
  superseded: boolean;
}

export function stateOfDue({ due, paid, owed }: Due): 'lowered' | 'owes' | 'settled' | 'paid' {
  if (due <= 0) return 'lowered';
  if (owed > 0) return 'owes';
  return paid < due ? 'settled' : 'paid';
}

export interface RoundFigures {
  round: Round;
  /** For those aboard on its date, in crew order. */
  dues: Due[];
  total: number;
  owed: number;
}

/** One person's dues and payments since their last settlement. */
interface Slate {
  /** Positive dues by round id, oldest first. */
  dues: Map<string, Due>;
  paidTo: Map<string, number>;
  /** Credited expenses that wait for the next round. */
  credit: number;
  /** Everything that counts as paid, linked or not. */
  funds: number;
}

const cleanSlate = (): Slate => ({ dues: new Map(), paidTo: new Map(), credit: 0, funds: 0 });

export const dueOf = (perShare: number, berth: Berth): number =>
  scaleUp(perShare, weightOf(berth), 100);

/** The amount a share that raises `total` from those aboard that day. Null without a crew. */
export function perShareFor(crewed: Crewed, total: number, day: Day): number | null {
  const stretch = stretchOn(crewed, day);
  return stretch ? scaleUp(total, 100, stretch.weight) : null;
}

function link(slate: Slate, roundId: string, amount: number): void {
  slate.paidTo.set(roundId, (slate.paidTo.get(roundId) ?? 0) + amount);
}

function charge(slate: Slate, round: Round, person: Person): Due {
  const due = { person, due: dueOf(round.perShare, person), paid: 0, owed: 0, superseded: false };
  if (due.due > 0) {
    slate.dues.set(round.id, due);
    link(slate, round.id, slate.credit);
    slate.credit = 0;
  } else {
    slate.funds -= due.due;
  }
  return due;
}

/** Fills linked rounds, then the oldest unpaid ones. Returns what is paid ahead, or minus owed. */
function fillDues(slate: Slate): number {
  let funds = slate.funds;
  slate.dues.forEach((due, roundId) => {
    due.paid = Math.min(due.due, slate.paidTo.get(roundId) ?? 0);
    funds -= due.paid;
  });
  slate.dues.forEach((due) => {
    const open = due.due - due.paid;
    due.paid += Math.min(open, Math.max(0, funds));
    due.owed = due.due - due.paid;
    funds -= open;
  });
  return funds;
}

function supersede(slate: Slate): void {
  fillDues(slate);
  slate.dues.forEach((due) => Object.assign(due, { owed: 0, superseded: true }));
}

/** Ledger order, at a cost that is linear in events: only the distinct days are sorted. */
function inDateOrder(events: readonly RoundEvent[]): RoundEvent[] {
  const byDay = new Map<Day, RoundEvent[]>();
  for (const event of events) {
    const sameDay = byDay.get(event.date);
    if (sameDay) sameDay.push(event);
    else byDay.set(event.date, [event]);
  }
  return [...byDay.keys()].sort().flatMap((day) => byDay.get(day) ?? []);
}

export interface RoundsOutcome {
  /** Unstruck, in ledger order. */
  rounds: RoundFigures[];
  /** By person id: paid ahead when positive, owed when negative. */
  standing: Map<string, number>;
}

export function workOutRounds(crewed: Crewed, tally: Tally): RoundsOutcome {
  const slates = new Map<string, Slate>();
  function slateOf(personId: string): Slate {
    let slate = slates.get(personId);
    if (!slate) slates.set(personId, (slate = cleanSlate()));
    return slate;
  }

  const issued: Pick<RoundFigures, 'round' | 'dues'>[] = [];
  for (const event of inDateOrder(tally.roundEvents)) {
    if (event.kind === 'round') {
      const aboard = stretchOn(crewed, event.date)?.aboard ?? [];
      const dues = aboard.map((person) => charge(slateOf(person.id), event, person));
      issued.push({ round: event, dues });
    } else if (event.kind === 'payment') {
      const slate = slateOf(event.personId);
      slate.funds += event.amount;
      if (event.roundId) link(slate, event.roundId, event.amount);
    } else if (event.kind === 'settlement') {
      supersede(slateOf(event.personId));
      slates.delete(event.personId);
    } else if (event.payerPersonId) {
      const slate = slateOf(event.payerPersonId);
      const credit = unpaidOf(event, tally.followUps);
      slate.funds += credit;
      slate.credit += credit;
    }
  }

  const standing = new Map([...slates].map(([personId, slate]) => [personId, fillDues(slate)]));
  const rounds = issued.map(({ round, dues }) => ({
    round,
    dues,
    total: sumBy(dues, (due) => due.due),
    owed: sumBy(dues, (due) => due.owed),
  }));
  return { rounds, standing };
}

import type { Entry } from '@/core/models/entry';
import type { Day } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';
import { scaleNearest, sumBy } from './arithmetic';
import type { CostPool } from './costs';
import { amountOf } from './effects';
import { figuresOf, type PersonFigures } from './figures';
import { findEntryOf, inLedgerOrder, personIdOf, strikesOf } from './ledger';
import { memoize } from './memo';
import { stretchOn, type Stretch } from './roster';

/** The ways that a person's own money moves, and whether each raises what the purse owes them. */
const SIGNS = { paidIn: 1, bought: 1, moneyBack: -1, reimbursed: -1, toPurse: 1, toPerson: -1 };
export type MovementKind = keyof typeof SIGNS;

export interface Movement {
  kind: MovementKind;
  /** Positive when it raises what the purse owes the person. */
  amount: number;
  entries: readonly Entry[];
}

export interface CostPart {
  pool: CostPool;
  /** The person's part of the pool's `totalWeight`. */
  weight: number;
  /** To the nearest minor unit, as a calculator would give it. */
  amount: number;
  /** The expenses and money back that make up the pool. */
  entries: readonly Entry[];
}

/**
 * Always: Σ contributions = putIn; Σ parts + rounding = cost; putIn − cost = net;
 * net + Σ settlements = remaining.
 */
export interface Statement extends PersonFigures {
  contributions: Movement[];
  putIn: number;
  parts: CostPart[];
  /** The cost is the exact parts rounded up once, which the rounded parts can miss either way. */
  rounding: number;
  settlements: Movement[];
}

function append<Key>(lists: Map<Key, Entry[]>, key: Key, entry: Entry): void {
  const list = lists.get(key);
  if (list) list.push(entry);
  else lists.set(key, [entry]);
}

/** The unstruck entries in ledger order, by whose money they move and by who bears them. */
const sortEntries = memoize((snapshot: Snapshot) => {
  const strikes = strikesOf(snapshot);
  const byPerson = new Map<string, Entry[]>();
  const byStretch = new Map<Stretch | null | undefined, Entry[]>();
  const stretches = new Map<Day, Stretch | undefined>();

  for (const entry of inLedgerOrder(snapshot)) {
    if (strikes.has(entry.id)) continue;
    const personId = personIdOf(snapshot, entry);
    if (personId) append(byPerson, personId, entry);

    const expense =
      entry.kind === 'moneyBack' ? findEntryOf(snapshot, 'expense', entry.expenseId) : entry;
    if (expense?.kind !== 'expense') continue;
    const { date, spread } = expense;
    if (!stretches.has(date)) stretches.set(date, stretchOn(snapshot, date));
    append(byStretch, spread ? null : stretches.get(date), entry);
  }
  return { byPerson, byStretch };
});

function movementOf(entry: Entry): MovementKind {
  if (entry.kind === 'settlement') return entry.direction;
  if (entry.kind === 'payment') return 'paidIn';
  if (entry.kind === 'expense') return 'bought';
  return entry.kind === 'reimbursement' ? 'reimbursed' : 'moneyBack';
}

/** How one person's figure comes about. Undefined for someone who is not in the crew. */
export function statementOf(snapshot: Snapshot, personId: string): Statement | undefined {
  const { people, pools } = figuresOf(snapshot);
  const figures = people.find(({ person }) => person.id === personId);
  if (!figures) return undefined;
  const { byPerson, byStretch } = sortEntries(snapshot);

  const movements = (...kinds: MovementKind[]): Movement[] =>
    kinds.flatMap((kind) => {
      const entries = byPerson.get(personId)?.filter((entry) => movementOf(entry) === kind) ?? [];
      if (entries.length === 0) return [];
      return { kind, entries, amount: SIGNS[kind] * sumBy(entries, amountOf) };
    });

  const contributions = movements('paidIn', 'bought', 'moneyBack', 'reimbursed');
  const parts = pools.flatMap((pool) => {
    const weight = pool.weights.get(personId);
    if (!weight) return [];
    const amount = scaleNearest(pool.total, weight, pool.totalWeight);
    return { pool, weight, amount, entries: byStretch.get(pool.stretch) ?? [] };
  });

  return {
    ...figures,
    contributions,
    putIn: sumBy(contributions, (movement) => movement.amount),
    parts,
    rounding: figures.cost - sumBy(parts, (part) => part.amount),
    settlements: movements('toPurse', 'toPerson'),
  };
}

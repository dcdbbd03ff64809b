import type { Action } from '@/core/actions/action';
import { recordEntries } from '@/core/actions/entries';
import { proposeBudgetRound } from '@/core/logic/budget';
import { figuresOf } from '@/core/logic/figures';
import type { Category } from '@/core/models/category';
import type { Expense, Method, NewEntry } from '@/core/models/entry';
import type { Person } from '@/core/models/person';

type Undated<Draft> = Draft extends NewEntry ? Omit<Draft, 'id' | 'date'> & { id?: string } : never;

export const record =
  (...drafts: Undated<NewEntry>[]): Action =>
  (snapshot, stamp) =>
    recordEntries(
      drafts.map((draft) => ({ date: stamp.today, ...draft, id: draft.id ?? stamp.newId() })),
    )(snapshot, stamp);

export const spend = (
  category: Category,
  amount: number,
  description: string,
  details: Partial<Expense> = {},
): Action =>
  record({ kind: 'expense', category, amount, description, payer: 'purseCash', ...details });

export const BY_CARD = { payer: 'purseElectronic' } as const;

export const paidBy = (person: Person, reimburse: Expense['reimburse']): Partial<Expense> => ({
  payer: 'person',
  payerPersonId: person.id,
  reimburse,
});

export const issueBudgetRound: Action = (snapshot, stamp) => {
  const round = snapshot.budget && proposeBudgetRound(snapshot, snapshot.budget, stamp.today);
  return record(...(round ? [round] : []))(snapshot, stamp);
};

export const payDues =
  (method: Method, ...payers: Person[]): Action =>
  (snapshot, stamp) => {
    const { people, rounds } = figuresOf(snapshot);
    const payments = people
      .filter(
        ({ person, owedOnRounds }) => owedOnRounds > 0 && payers.some(({ id }) => id === person.id),
      )
      .map(({ person, owedOnRounds }) => ({
        kind: 'payment' as const,
        personId: person.id,
        roundId: rounds.at(-1)?.round.id,
        amount: owedOnRounds,
        method,
      }));
    return record(...payments)(snapshot, stamp);
  };

export const countCash =
  (difference: number): Action =>
  (snapshot, stamp) => {
    const expected = figuresOf(snapshot).cash;
    return record({ kind: 'cashCount', expected, counted: expected + difference })(snapshot, stamp);
  };

export const refund =
  ({ id: personId }: Person): Action =>
  (snapshot, stamp) => {
    const plan = figuresOf(snapshot).people.find(({ person }) => person.id === personId)?.refund;
    return record({
      kind: 'settlement',
      personId,
      direction: 'toPerson',
      cashPart: plan?.fromCash ?? 0,
      electronicPart: plan?.fromElectronic ?? 0,
    })(snapshot, stamp);
  };

import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFieldRules, useSchemaForm } from '@/components/form';
import { useMoney } from '@/components/purse';
import { sumBy } from '@/core/logic/arithmetic';
import { amountsOwed, splitHandover } from '@/core/logic/collecting';
import { householdsOf, type Household } from '@/core/logic/households';
import { METHODS, type Method, type NewEntry } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import { useDevice, useToday } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';

interface TypedRow {
  id: string;
  personId: string;
  ticked: boolean;
  amount: string;
  method: Method;
}

interface TypedBatch {
  date: string;
  roundId: string | null;
  /** In crew order. */
  rows: TypedRow[];
  /** In the order of the households. */
  handovers: string[];
}

export interface PaymentBatch {
  form: UseFormReturn<TypedBatch, unknown, NewEntry[]>;
  people: Person[];
  households: Household[];
  roundId: string | null;
  ticked: TypedRow[];
  total: number;
  /** Null when the ticked rows differ. */
  commonMethod: Method | null;
  owedBy(person: Person): number;
  isTicked(person: Person): boolean;
  tick(people: readonly Person[], ticked: boolean): void;
  payAllBy(method: Method): void;
  linkTo(roundId: string | null): void;
  handOver(household: Household, typedAmount: string): void;
  /** Keeps a household's amount equal to its members' rows after one of them has changed. */
  addUpHouseholdsOf(people: readonly Person[]): void;
}

const EDIT = { shouldDirty: true };

function useBatchSchema(): z.ZodType<NewEntry[], TypedBatch> {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const amount = rules.amount({ currency: useMoney().currency });
  const payment = z.object({
    id: z.string(),
    personId: z.string(),
    amount,
    method: z.enum(METHODS),
  });
  const row = z
    .custom<TypedRow>()
    .transform(({ ticked, ...typed }) => (ticked ? typed : null))
    .pipe(payment.nullable());
  return z
    .object({
      date: rules.day,
      roundId: z.string().nullable(),
      rows: z.array(row).refine((rows) => rows.some(Boolean), t('payments.nobody')),
      handovers: z.array(rules.orBlank(amount)),
    })
    .transform(({ date, roundId, rows }) =>
      rows.flatMap((paid) => (paid ? { kind: 'payment' as const, date, roundId, ...paid } : [])),
    );
}

/** A row for each person, prefilled with what they owe. Only ticked rows become payments. */
export function usePaymentBatch(payer: Person | undefined, linked: string | null): PaymentBatch {
  const { newId } = useDevice();
  const { currency, typed } = useMoney();
  const amountRule = useFieldRules().amount({ currency });
  const date = useToday();
  // As the form opened: the rows keep their people, and saving does not redraw them as paid.
  const [snapshot] = useState(useOpenPurse().snapshot);
  const { people } = snapshot;
  const households = householdsOf(people);

  const typedOrBlank = (amount = 0): string => typed(amount || null);
  const totalOf = (rows: TypedRow[]): number =>
    sumBy(rows, (row) => (row.ticked ? (amountRule.safeParse(row.amount).data ?? 0) : 0));
  const handoverOf = ({ members }: Household, rows: TypedRow[]): string =>
    typedOrBlank(totalOf(members.flatMap((member) => rows[people.indexOf(member)] ?? [])));

  const [initial] = useState((): TypedBatch => {
    const owedAtFirst = amountsOwed(snapshot, linked);
    const rows = people.map(({ id }): TypedRow => ({
      id: newId(),
      personId: id,
      ticked: id === payer?.id,
      amount: typedOrBlank(owedAtFirst.get(id)),
      method: 'cash',
    }));
    const handovers = households.map((household) => handoverOf(household, rows));
    return { date, roundId: linked, rows, handovers };
  });
  const form = useSchemaForm(useBatchSchema(), initial);
  const { control, setValue, getValues } = form;
  const [rows, roundId] = useWatch({ control, name: ['rows', 'roundId'] });

  const owed = amountsOwed(snapshot, roundId);
  const owedBy = ({ id }: Person): number => owed.get(id) ?? 0;
  const ticked = rows.filter((row) => row.ticked);
  const [method = null, ...otherMethods] = new Set(
    (ticked.length > 0 ? ticked : rows).map((row) => row.method),
  );

  function addUpHouseholdsOf(changed: readonly Person[]): void {
    households.forEach((household, place) => {
      if (!household.members.some((member) => changed.includes(member))) return;
      setValue(`handovers.${place}`, handoverOf(household, getValues('rows')), EDIT);
    });
  }

  return {
    ...{ form, people, households, roundId, ticked, owedBy, addUpHouseholdsOf },
    total: totalOf(rows),
    commonMethod: otherMethods.length === 0 ? method : null,
    isTicked: (person) => rows[people.indexOf(person)]?.ticked ?? false,
    tick(chosen, on) {
      for (const person of chosen) setValue(`rows.${people.indexOf(person)}.ticked`, on, EDIT);
      addUpHouseholdsOf(chosen);
    },
    payAllBy: (chosen) =>
      rows.forEach((_, place) => setValue(`rows.${place}.method`, chosen, EDIT)),
    linkTo(nextRoundId) {
      const nextOwed = amountsOwed(snapshot, nextRoundId);
      rows.forEach(({ personId, amount, ticked: counted }, place) => {
        // A ticked amount may be money already counted, so only suggestions follow the round.
        if (counted || amount !== typedOrBlank(owed.get(personId))) return;
        setValue(`rows.${place}.amount`, typedOrBlank(nextOwed.get(personId)));
      });
      setValue('roundId', nextRoundId, EDIT);
    },
    handOver({ members }, typedAmount) {
      const parts = splitHandover(
        amountRule.safeParse(typedAmount).data ?? 0,
        members.map((member) => ({ ...member, owed: owedBy(member) })),
      );
      members.forEach((member, index) => {
        const row = `rows.${people.indexOf(member)}` as const;
        setValue(`${row}.amount`, typedOrBlank(parts[index] || owedBy(member)), EDIT);
        setValue(`${row}.ticked`, !!parts[index], EDIT);
      });
    },
  };
}

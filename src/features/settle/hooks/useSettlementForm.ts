import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFieldRules, useSchemaForm, type FieldRule } from '@/components/form';
import { useMoney } from '@/components/purse';
import {
  directionOf,
  proposeSplit,
  type Direction,
  type Handover,
  type Party,
} from '@/core/logic/settling';
import type { Settlement } from '@/core/models/entry';
import type { Day } from '@/core/models/primitives';
import { useToday } from '@/store/deviceContext';

export const DIRECTIONS = ['toPurse', 'toPerson'] as const;

export type SettlementValues = Handover & { date: Day; reason: string };
type Typed = Record<keyof SettlementValues, string> & { direction: Direction };
export type SettlementFields = UseFormReturn<Typed, unknown, SettlementValues>;

/** `draft` is what the fields say so far, an unreadable amount counting as none. */
export function useSettlementForm(
  party: Party,
  original: Settlement | undefined,
  reasonRule: FieldRule<string>,
): { form: SettlementFields; draft: SettlementValues } {
  const { t } = useTranslation();
  const { currency, typed } = useMoney();
  const rules = useFieldRules();
  const today = useToday();
  const part = rules
    .orBlank(rules.amount({ currency, allowZero: true }))
    .transform((amount) => amount ?? 0);
  const cancelsOut = !original && party.remaining === 0;
  const split = original ?? proposeSplit(party);

  const initial = {
    personId: party.members[0]?.person.id ?? '',
    direction: original?.direction ?? directionOf(party.remaining),
    cashPart: typed(split.cashPart || null),
    electronicPart: typed(split.electronicPart || null),
    date: original?.date ?? today,
    reason: '',
  };
  const form = useSchemaForm(
    z
      .object({
        personId: z.string(),
        direction: z.enum(DIRECTIONS),
        cashPart: part,
        electronicPart: part,
        date: rules.day,
        reason: reasonRule,
      })
      .refine(({ cashPart, electronicPart }) => cancelsOut || cashPart + electronicPart > 0, {
        path: ['cashPart'],
        error: t('settle.form.needsAmount'),
      }),
    initial,
  );

  const fields = { ...initial, ...useWatch({ control: form.control }) };
  const draft = {
    ...fields,
    cashPart: part.safeParse(fields.cashPart).data ?? 0,
    electronicPart: part.safeParse(fields.electronicPart).data ?? 0,
  };
  return { form, draft };
}

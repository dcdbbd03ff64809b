import { useLocalSearchParams } from 'expo-router';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useCorrection, useFieldRules, useSchemaForm } from '@/components/form';
import { useMoney } from '@/components/purse';
import type { Action } from '@/core/actions/action';
import { coversOf, roundOnOffer } from '@/core/logic/budgetCover';
import type { Round } from '@/core/models/entry';
import { amountSchema, type Day } from '@/core/models/primitives';
import { useNewId, useToday } from '@/store/deviceContext';
import { useFigures, useOpenPurse } from '@/store/openPurse';

export const DIRECTIONS = ['raise', 'lower'] as const;
type Direction = (typeof DIRECTIONS)[number];
const KINDS = ['opening', 'topUp', 'budgetChange'] as const;
const LEADING_MINUS = /^([^\d]*)[-−–]/;

interface Fields<Amount> {
  amount: Amount;
  direction: Direction;
  kind: Round['reason'];
  date: Day;
  reason: string;
}

interface RoundForm {
  form: UseFormReturn<Fields<string>, unknown, Fields<number>>;
  correcting: boolean;
  /** The kinds that this round can be. */
  kinds: Round['reason'][];
  /** The round as it stands, with null for what cannot be read yet. */
  draft: Pick<Fields<string>, 'direction' | 'kind'> & { perShare: number | null; date: Day | null };
  turn(direction: Direction): void;
  /** A minus sign, where the keyboard has one, chooses the direction too. */
  followSign(typedAmount: string): void;
  toAction(values: Fields<number>): Action;
}

const signed = (amount: number, direction: Direction): number =>
  Math.abs(amount) * (direction === 'lower' || amount < 0 ? -1 : 1);

export function useRoundForm(): RoundForm {
  const { snapshot } = useOpenPurse();
  const { rounds } = useFigures();
  const { currency, typed } = useMoney();
  const rules = useFieldRules();
  const id = useNewId();
  const today = useToday();
  const { original, reasonRule, recordOrCorrect } = useCorrection('round');
  const params = useLocalSearchParams<{ perShare?: string }>();

  const { startDate } = snapshot.purse;
  const suggested = amountSchema.safeParse(Number(params.perShare)).data;
  const opens = rounds.length === 0 && suggested === undefined;
  const source = original ?? (opens ? roundOnOffer(snapshot, today) : null);
  const amountRule = rules.amount({ currency, allowNegative: true });

  const form = useSchemaForm<Fields<string>, Fields<number>>(
    z.object({
      amount: amountRule,
      direction: z.enum(DIRECTIONS),
      kind: z.enum(KINDS),
      date: rules.day,
      reason: reasonRule,
    }),
    {
      amount: typed(source ? Math.abs(source.perShare) : suggested),
      direction: source && source.perShare < 0 ? 'lower' : 'raise',
      kind: original?.reason ?? (opens ? 'opening' : 'topUp'),
      // Before the voyage, a round is dated on its first day so that it follows the opening round.
      date: original?.date ?? (today < startDate ? startDate : today),
      reason: '',
    },
  );
  const [amount, direction, kind, date] = useWatch({
    control: form.control,
    name: ['amount', 'direction', 'kind', 'date'],
  });
  const size = amountRule.safeParse(amount).data;
  const opened = rounds.some(
    ({ round }) => round.reason === 'opening' && round.id !== original?.id && round.id !== id,
  );
  const dateFor = (day: Day): Day => (kind === 'opening' ? startDate : day);

  function turn(to: Direction): void {
    if (to === direction) return;
    form.setValue('direction', to, { shouldDirty: true });
    if (to === 'raise') form.setValue('amount', amount.replace(LEADING_MINUS, '$1'));
    if (to === 'lower') form.setValue('kind', 'budgetChange');
    else form.resetField('kind');
  }

  return {
    form,
    correcting: !!original,
    kinds: KINDS.filter(
      (one) => one !== 'opening' || one === kind || (!opened && direction === 'raise'),
    ),
    draft: {
      direction,
      kind,
      perShare: size === undefined ? null : signed(size, direction),
      date: rules.day.safeParse(dateFor(date)).data ?? null,
    },
    turn,
    followSign(typedAmount) {
      if (LEADING_MINUS.test(typedAmount)) turn('lower');
    },
    toAction(values) {
      const terms = {
        perShare: signed(values.amount, values.direction),
        date: dateFor(values.date),
        reason: values.kind,
      };
      const covers = coversOf(snapshot, terms, source);
      return recordOrCorrect({ id, kind: 'round', ...terms, covers }, values.reason);
    },
  };
}

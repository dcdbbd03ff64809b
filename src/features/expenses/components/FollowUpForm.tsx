import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  FormAmount,
  FormChoice,
  FormDate,
  FormReason,
  PurseForm,
  useCorrection,
  useFieldRules,
  useSchemaForm,
} from '@/components/form';
import {
  MONEY_ICONS,
  personChoice,
  ShortPocket,
  useMethodChoices,
  useMoney,
} from '@/components/purse';
import { Column, Text, type Choice } from '@/components/ui';
import { POCKETS } from '@/core/logic/effects';
import { followUpCap } from '@/core/logic/expenses';
import type { FollowUp } from '@/core/logic/ledger';
import { METHODS, type Expense, type MoneyBack } from '@/core/models/entry';
import { useNewId, useToday } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { PURSE_PAYERS } from '../expenseForm';
import { useTypedAmount } from '../hooks/useTypedAmount';
import { ExpenseCard } from './ExpenseCard';

interface Props {
  title: string;
  kind: FollowUp['kind'];
  expense: Expense;
}

/** A reimbursement or money back. They differ only in their cap and in the way the money goes. */
export function FollowUpForm({ title, kind, expense }: Props): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  const { currency, money, typed } = useMoney();
  const rules = useFieldRules();
  const id = useNewId();
  const today = useToday();
  const { original, reasonRule, recordOrCorrect } = useCorrection(kind);
  const [cap] = useState(() => followUpCap(snapshot, expense, kind, original?.id));
  const payer = snapshot.people.find((person) => person.id === expense.payerPersonId);
  const methods = useMethodChoices();
  const reimbursing = kind === 'reimbursement';

  const form = useSchemaForm(
    z.object({
      amount: rules
        .amount({ currency })
        .pipe(z.number().max(cap, t(`expense.followUp.${kind}.overCap`, { amount: money(cap) }))),
      method: z.enum(METHODS),
      into: z.enum([...POCKETS, 'payer']),
      date: rules.day,
      reason: reasonRule,
    }),
    {
      amount: typed(original?.amount ?? (reimbursing ? cap : null)),
      method: original?.kind === 'reimbursement' ? original.method : 'cash',
      // Money usually comes back the way it went.
      into:
        original?.kind === 'moneyBack'
          ? original.into
          : { ...PURSE_PAYERS, person: 'payer' as const }[expense.payer],
      date: original?.date ?? today,
      reason: '',
    },
  );
  const { control, formState } = form;
  const [amount, method] = useWatch({ control, name: ['amount', 'method'] });
  const taken = useTypedAmount(amount);

  const destinations: Choice<MoneyBack['into']>[] = POCKETS.map((value) => ({
    value,
    label: t(`expense.payer.${value}`),
    icon: MONEY_ICONS[value],
  }));
  if (payer) destinations.push({ ...personChoice(payer), value: 'payer' });

  return (
    <PurseForm
      {...{ title, form }}
      onSave={({ reason, method, into, ...values }, perform) => {
        const way = kind === 'reimbursement' ? { kind, method } : { kind, into };
        return perform(recordOrCorrect({ id, expenseId: expense.id, ...values, ...way }, reason));
      }}
      summary={
        reimbursing && (
          <ShortPocket
            pocket={method === 'cash' ? 'cash' : 'electronic'}
            {...{ id, taken, original }}
          />
        )
      }
    >
      <ExpenseCard expense={expense} />
      <Column gap="xs">
        <FormAmount control={control} name="amount" label={t('common.amount')} large autoFocus />
        {!formState.errors.amount && (
          <Text variant="small" tone="muted">
            {t(`expense.followUp.${kind}.cap`, { amount: money(cap) })}
          </Text>
        )}
      </Column>
      {reimbursing ? (
        <FormChoice
          control={control}
          name="method"
          label={t('expense.followUp.reimbursement.way', { name: payer?.name ?? '' })}
          choices={methods}
        />
      ) : (
        <FormChoice
          control={control}
          name="into"
          label={t('expense.followUp.moneyBack.way')}
          hint={t('expense.followUp.moneyBack.hint')}
          choices={destinations}
        />
      )}
      <FormDate control={control} name="date" label={t('common.date')} />
      {original && <FormReason control={control} name="reason" />}
    </PurseForm>
  );
}

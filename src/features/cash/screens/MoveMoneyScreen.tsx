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
import { Money, MONEY_ICONS, ShortPocket, useMoney } from '@/components/purse';
import { Card, FigureRow } from '@/components/ui';
import { effectOn, POCKETS, type Pocket } from '@/core/logic/effects';
import { IfCorrectable } from '@/features/ledger/components/IfCorrectable';
import { useNewId, useToday } from '@/store/deviceContext';
import { useFigures } from '@/store/openPurse';

function MoveMoneyForm(): ReactNode {
  const { t } = useTranslation();
  const { currency, typed } = useMoney();
  const figures = useFigures();
  const rules = useFieldRules();
  const id = useNewId();
  const today = useToday();
  const { original, reasonRule, recordOrCorrect } = useCorrection('transfer');
  const [opened] = useState(figures);

  const amountRule = rules.amount({ currency });
  const form = useSchemaForm(
    z.object({
      amount: amountRule,
      into: z.enum(POCKETS),
      date: rules.day,
      reason: reasonRule,
    }),
    {
      amount: typed(original?.amount),
      into: original?.into ?? 'cash',
      date: original?.date ?? today,
      reason: '',
    },
  );
  const { control } = form;
  const [typedAmount, into] = useWatch({ control, name: ['amount', 'into'] });
  const taken = amountRule.safeParse(typedAmount).data ?? 0;
  const afterwards = (pocket: Pocket): number =>
    opened[pocket] -
    (original ? effectOn(pocket, original) : 0) +
    (pocket === into ? taken : -taken);

  return (
    <PurseForm
      title={t(original ? 'common.correction.title' : 'cash.move.title')}
      form={form}
      summary={
        <ShortPocket
          pocket={into === 'cash' ? 'electronic' : 'cash'}
          {...{ id, taken, original }}
        />
      }
      onSave={({ reason, ...transfer }, perform) =>
        perform(recordOrCorrect({ id, kind: 'transfer', ...transfer }, reason))
      }
    >
      <FormAmount control={control} name="amount" label={t('common.amount')} large autoFocus />
      <FormChoice
        control={control}
        name="into"
        label={t('cash.move.direction')}
        hint={t('cash.move.hint')}
        choices={POCKETS.map((value) => ({
          value,
          label: t(`cash.move.into.${value}`),
          icon: MONEY_ICONS[value],
        }))}
      />
      <FormDate control={control} name="date" label={t('common.date')} />
      {original && <FormReason control={control} name="reason" />}
      <Card>
        {POCKETS.map((pocket) => (
          <FigureRow key={pocket} label={t(`cash.move.${taken ? 'after' : 'now'}.${pocket}`)}>
            <Money amount={taken ? afterwards(pocket) : figures[pocket]} />
          </FigureRow>
        ))}
      </Card>
    </PurseForm>
  );
}

export function MoveMoneyScreen(): ReactNode {
  return (
    <IfCorrectable kind="transfer">
      <MoveMoneyForm />
    </IfCorrectable>
  );
}

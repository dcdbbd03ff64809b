import type { ReactNode } from 'react';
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
import { personChoice, useMethodChoices, useMoney } from '@/components/purse';
import { METHODS, type Payment } from '@/core/models/entry';
import { useNewId } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { useLiveRoundId, useRoundChoices } from '../hooks/useRoundChoices';

export function PaymentCorrectionForm({ original }: { original: Payment }): ReactNode {
  const { t } = useTranslation();
  const { people } = useOpenPurse().snapshot;
  const { currency, typed } = useMoney();
  const rules = useFieldRules();
  const id = useNewId();
  const { reasonRule, recordOrCorrect } = useCorrection('payment');
  const roundId = useLiveRoundId(original.roundId);
  const rounds = useRoundChoices(roundId);
  const methods = useMethodChoices();

  const { personId, method, date } = original;
  const form = useSchemaForm(
    z.object({
      amount: rules.amount({ currency }),
      personId: z.string(),
      method: z.enum(METHODS),
      date: rules.day,
      roundId: z.string().nullable(),
      reason: reasonRule,
    }),
    { amount: typed(original.amount), personId, method, date, roundId, reason: '' },
  );
  const { control } = form;

  return (
    <PurseForm
      title={t('common.correction.title')}
      form={form}
      onSave={({ reason, ...payment }, perform) =>
        perform(recordOrCorrect({ id, kind: 'payment', ...payment }, reason))
      }
    >
      <FormAmount control={control} name="amount" label={t('common.amount')} large autoFocus />
      <FormReason control={control} name="reason" />
      <FormChoice
        control={control}
        name="personId"
        label={t('payments.who')}
        choices={people.map(personChoice)}
      />
      <FormChoice control={control} name="method" label={t('payments.method')} choices={methods} />
      <FormDate control={control} name="date" label={t('common.date')} />
      {rounds.length > 1 && (
        <FormChoice control={control} name="roundId" label={t('payments.round')} choices={rounds} />
      )}
    </PurseForm>
  );
}

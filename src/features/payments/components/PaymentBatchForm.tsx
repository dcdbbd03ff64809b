import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDate, PurseForm } from '@/components/form';
import { Money, useMethodChoices } from '@/components/purse';
import { Button, ChoiceChips, FigureRow, ListCard, Text } from '@/components/ui';
import { recordEntries } from '@/core/actions/entries';
import type { Method } from '@/core/models/entry';
import type { Person } from '@/core/models/person';
import { useRoundChoices } from '../hooks/useRoundChoices';
import { usePaymentBatch, type PaymentBatch } from '../hooks/usePaymentBatch';
import { GroupRow, HouseholdCard, PayerRow } from './PayerRows';

function WholeCrew({ batch }: { batch: PaymentBatch }): ReactNode {
  const { t } = useTranslation();
  const methods = useMethodChoices();
  const { people, households } = batch;
  const housed = new Set(households.flatMap(({ members }) => members));
  const singles = people.filter((person) => !housed.has(person));
  const anyOwes = people.some((person) => batch.owedBy(person) > 0);
  return (
    <>
      <ChoiceChips<Method | null>
        label={t('payments.methodForAll')}
        choices={methods}
        value={batch.commonMethod}
        onChange={(method) => method && batch.payAllBy(method)}
      />
      <ListCard>
        <GroupRow
          batch={batch}
          title={t(anyOwes ? 'payments.everyone' : 'payments.wholeCrew')}
          icon="people-outline"
          members={people}
        />
      </ListCard>
      {households.map((household) => (
        <HouseholdCard key={household.name} {...{ batch, household }} />
      ))}
      {singles.length > 0 && (
        <ListCard>
          {singles.map((person) => (
            <PayerRow key={person.id} {...{ batch, person }} />
          ))}
        </ListCard>
      )}
    </>
  );
}

interface Props {
  /** Starts ticked, and alone on the screen. */
  payer: Person | undefined;
  roundId: string | null;
}

export function PaymentBatchForm({ payer, roundId }: Props): ReactNode {
  const { t } = useTranslation();
  const batch = usePaymentBatch(payer, roundId);
  const rounds = useRoundChoices(roundId);
  const [alone, setAlone] = useState(payer);
  const { form, ticked } = batch;
  const { isSubmitted } = useFormState({ control: form.control });

  const summary =
    isSubmitted && ticked.length === 0 ? (
      <Text variant="label" tone="danger" align="center" role="alert">
        {t('payments.nobody')}
      </Text>
    ) : (
      <FigureRow label={t('common.total')} strong>
        <Money testID="payments-total" amount={batch.total} />
      </FigureRow>
    );

  return (
    <PurseForm
      title={t('payments.title')}
      {...{ form, summary }}
      saveLabel={ticked.length > 1 ? t('payments.save', { count: ticked.length }) : undefined}
      onSave={(payments, perform) => perform(recordEntries(payments))}
    >
      {alone ? (
        <ListCard>
          <PayerRow batch={batch} person={alone} />
          <Button kind="quiet" label={t('payments.showCrew')} onPress={() => setAlone(undefined)} />
        </ListCard>
      ) : (
        <WholeCrew batch={batch} />
      )}
      <FormDate control={form.control} name="date" label={t('common.date')} />
      {rounds.length > 1 && (
        <ChoiceChips
          label={t('payments.round')}
          choices={rounds}
          value={batch.roundId}
          onChange={batch.linkTo}
        />
      )}
    </PurseForm>
  );
}

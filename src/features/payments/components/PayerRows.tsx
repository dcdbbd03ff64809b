import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormAmount, FormChoice } from '@/components/form';
import { PersonAvatar, useMethodChoices, useMoney } from '@/components/purse';
import { IconTile, ListCard, type IconName } from '@/components/ui';
import { sumBy } from '@/core/logic/arithmetic';
import type { Household } from '@/core/logic/households';
import type { Person } from '@/core/models/person';
import { useIsWide } from '@/theme';
import type { PaymentBatch } from '../hooks/usePaymentBatch';
import { TickRow, UnderRow } from './TickRow';

interface InBatch {
  batch: PaymentBatch;
}

export function PayerRow({ batch, person }: InBatch & { person: Person }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const methods = useMethodChoices();
  const wide = useIsWide();
  const { control } = batch.form;
  const { name } = person;
  const place = batch.people.indexOf(person);
  const owed = batch.owedBy(person);
  const ticked = batch.isTicked(person);

  return (
    <>
      <TickRow
        title={name}
        detail={
          owed > 0 ? t('rounds.due.owes', { amount: money(owed) }) : t('payments.nothingOwed')
        }
        leading={<PersonAvatar person={person} />}
        ticked={ticked}
        onChange={(on) => batch.tick([person], on)}
      />
      {ticked && (
        <UnderRow inLine={wide}>
          <FormAmount
            control={control}
            name={`rows.${place}.amount`}
            label={t('payments.amountFrom', { name })}
            hideLabel
            grow={wide}
            onChangeText={() => batch.addUpHouseholdsOf([person])}
          />
          <FormChoice
            control={control}
            name={`rows.${place}.method`}
            label={t('payments.methodOf', { name })}
            hideLabel
            grow={wide}
            choices={methods}
          />
        </UnderRow>
      )}
    </>
  );
}

interface GroupProps extends InBatch {
  title: string;
  icon: IconName;
  members: Person[];
}

/** Ticks those of a group who owe, or all of them when none does. */
export function GroupRow({ batch, title, icon, members }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const owed = sumBy(members, batch.owedBy);
  const payers = owed > 0 ? members.filter((member) => batch.owedBy(member) > 0) : members;
  return (
    <TickRow
      title={title}
      detail={
        owed > 0 ? t('payments.oweTogether', { amount: money(owed) }) : t('payments.nothingOwed')
      }
      leading={<IconTile name={icon} />}
      ticked={payers.every(batch.isTicked)}
      onChange={(on) => batch.tick(on ? payers : members, on)}
    />
  );
}

export function HouseholdCard({ batch, household }: InBatch & { household: Household }): ReactNode {
  const { t } = useTranslation();
  const { name, members } = household;
  return (
    <ListCard>
      <>
        <GroupRow {...{ batch, members }} title={name} icon="home-outline" />
        <UnderRow>
          <FormAmount
            control={batch.form.control}
            name={`handovers.${batch.households.indexOf(household)}`}
            label={t('payments.handedOver')}
            aria-label={t('payments.handedOverBy', { name })}
            hint={t('payments.handedOverHint')}
            onChangeText={(amount) => batch.handOver(household, amount)}
          />
        </UnderRow>
      </>
      {members.map((person) => (
        <PayerRow key={person.id} {...{ batch, person }} />
      ))}
    </ListCard>
  );
}

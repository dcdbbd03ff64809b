import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormAmount, FormChoice, FormDate, FormReason, PurseForm } from '@/components/form';
import { PurseScreen, WhoIsAboard } from '@/components/purse';
import { ChoiceChips } from '@/components/ui';
import { NoCrew } from '@/features/people/components/NoCrew';
import { useFormats } from '@/i18n/LocaleProvider';
import { useOpenPurse } from '@/store/openPurse';
import { DuesPreview } from '../components/DuesPreview';
import { IfCorrectable } from '@/features/ledger/components/IfCorrectable';
import { DIRECTIONS, useRoundForm } from '../hooks/useRoundForm';

function RoundForm(): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormats();
  const { startDate } = useOpenPurse().snapshot.purse;
  const { form, correcting, kinds, draft, turn, followSign, toAction } = useRoundForm();
  const { control } = form;
  const { perShare, direction, kind, date } = draft;

  return (
    <PurseForm
      title={t(correcting ? 'common.correction.title' : 'rounds.new')}
      form={form}
      {...(!correcting && {
        saveLabel: t('rounds.form.issue'),
        confirmation: t('rounds.form.issued'),
      })}
      onSave={(values, perform) => perform(toAction(values))}
    >
      <FormAmount
        control={control}
        name="amount"
        label={t('rounds.form.perShare')}
        onChangeText={followSign}
        large
        autoFocus
      />
      <ChoiceChips
        label={t('rounds.form.direction')}
        hint={direction === 'lower' ? t('rounds.form.lowerHint') : undefined}
        choices={DIRECTIONS.map((value) => ({ value, label: t(`rounds.form.${value}`) }))}
        value={direction}
        onChange={turn}
      />
      <FormChoice
        control={control}
        name="kind"
        label={t('rounds.form.kind')}
        hint={t(`rounds.form.kindHint.${kind}`, { day: day(startDate) })}
        choices={kinds.map((value) => ({ value, label: t(`terms.round.${value}`) }))}
      />
      {kind !== 'opening' && <FormDate control={control} name="date" label={t('common.date')} />}
      {date && <WhoIsAboard date={date} advice={t('rounds.form.onlyAboard')} />}
      {correcting && <FormReason control={control} name="reason" />}
      {date && perShare !== null && <DuesPreview {...{ perShare, date }} />}
    </PurseForm>
  );
}

export function RoundScreen(): ReactNode {
  const { t } = useTranslation();
  if (useOpenPurse().snapshot.people.length > 0) {
    return (
      <IfCorrectable kind="round">
        <RoundForm />
      </IfCorrectable>
    );
  }
  return (
    <PurseScreen title={t('rounds.new')}>
      <NoCrew />
    </PurseScreen>
  );
}

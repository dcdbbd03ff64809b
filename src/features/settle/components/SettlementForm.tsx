import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormDate, FormReason, PurseForm, useCorrection } from '@/components/form';
import { Money, personChoice, ShortPocket } from '@/components/purse';
import { Banner, FigureRow, ListCard } from '@/components/ui';
import type { Action } from '@/core/actions/action';
import { recordEntries } from '@/core/actions/entries';
import { amountOf, POCKETS } from '@/core/logic/effects';
import type { Figures } from '@/core/logic/figures';
import { partyOf, shareOut, shiftOf, standingOf, type Party } from '@/core/logic/settling';
import { goBack } from '@/navigation/goBack';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { DIRECTIONS, useSettlementForm, type SettlementValues } from '../hooks/useSettlementForm';
import { EarlyWarning } from './EarlyWarning';
import { PartyRow } from './PartyRow';
import { SplitFields } from './SplitFields';

/** `party` and `figures` are as they stood when the form opened. */
export function SettlementForm({ party, figures }: { party: Party; figures: Figures }): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  const { newId } = useDevice();
  const [ids] = useState(() => party.members.map(() => newId()));
  const { original, reasonRule, recordOrCorrect } = useCorrection('settlement');
  const { form, draft } = useSettlementForm(party, original, reasonRule);
  const { control } = form;

  function actionFor({ date, reason, ...typed }: SettlementValues): Action {
    const blank = (index: number) => ({ id: ids[index] ?? '', kind: 'settlement', date }) as const;
    if (original) return recordOrCorrect({ ...blank(0), ...typed }, reason);
    return recordEntries(shareOut(party, typed).map((part, at) => ({ ...blank(at), ...part })));
  }

  function remainingBefore(): number {
    if (!original) return party.remaining;
    const line = figures.people.find(({ person }) => person.id === draft.personId);
    return (line?.remaining ?? 0) - (draft.personId === original.personId ? shiftOf(original) : 0);
  }

  const remaining = remainingBefore() + shiftOf(draft);
  const whole = original ? amountOf(original) : Math.abs(party.remaining);
  const paysOut = draft.direction === 'toPerson';
  const members = party.members.length > 1 ? party.members : [];
  const offsets = members.some((a) => members.some((b) => a.remaining > 0 && b.remaining < 0));

  return (
    <PurseForm
      title={t(original ? 'common.correction.title' : 'settle.markPaid')}
      form={form}
      saveLabel={original ? undefined : t('settle.form.save')}
      confirmation={original ? undefined : t('settle.form.saved')}
      onSave={(values, perform) => perform(actionFor(values))}
      onSaved={original ? undefined : () => goBack(paths.settle())}
      summary={
        <>
          {paysOut &&
            POCKETS.map((pocket) => (
              <ShortPocket
                key={pocket}
                id={ids[0] ?? ''}
                taken={draft[`${pocket}Part`]}
                {...{ pocket, original }}
              />
            ))}
          <FigureRow label={t(`settle.form.after.${standingOf(remaining)}`)} testID="afterwards">
            <Money amount={Math.abs(remaining || shiftOf(draft))} />
          </FigureRow>
        </>
      }
    >
      {!original && (
        <>
          <ListCard>
            <PartyRow party={party} />
            {members.map((line) => (
              <PartyRow key={line.person.id} party={partyOf(line)} minor />
            ))}
          </ListCard>
          {offsets && <Banner message={t(`settle.form.${whole > 0 ? 'offset' : 'cancelsOut'}`)} />}
          {party.refund?.funded === false && (
            <Banner tone="warning" message={t('settle.form.unfunded')} />
          )}
          <EarlyWarning party={party} date={draft.date} />
        </>
      )}
      {whole > 0 && <SplitFields {...{ form, draft, whole }} />}
      <FormDate control={control} name="date" label={t('common.date')} />
      {original && (
        <>
          <FormChoice
            control={control}
            name="personId"
            label={t('settle.form.person')}
            choices={figures.people.map(({ person }) => personChoice(person))}
          />
          <FormChoice
            control={control}
            name="direction"
            label={t('settle.form.direction')}
            choices={DIRECTIONS.map((value) => ({
              value,
              label: t(`settle.form.directions.${value}`),
            }))}
          />
          <FormReason control={control} name="reason" />
        </>
      )}
    </PurseForm>
  );
}

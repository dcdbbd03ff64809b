import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FieldErrorsNote, ProblemBanner, useDiscardGuard, useSaving } from '@/components/form';
import { WhoIsAboard } from '@/components/purse';
import { useQuestion } from '@/components/ui';
import { saveBudget } from '@/core/actions/budget';
import { issueBudgetRound } from '@/core/actions/budgetRound';
import type { BudgetRound } from '@/core/logic/budget';
import { roundOnOffer } from '@/core/logic/budgetCover';
import { useToday } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { useOfferWords } from './useOfferWords';
import type { LiveWorksheet } from './useWorksheet';

interface BudgetSaving {
  /** Saves, then offers the round that the budget calls for. Absent in the sample. */
  submit?: () => void;
  /** From the tap on Save until the offer has been dealt with. */
  busy: boolean;
  unsaved: boolean;
  /** Failures and questions, to render above Save. */
  messages: ReactNode;
}

/** On its own, because the guard hears of all navigation, which must not redraw the worksheet. */
function DiscardGuard({ unsaved }: { unsaved: boolean }): null {
  useDiscardGuard(unsaved);
  return null;
}

export function useBudgetSaving({ form, showAsSaved }: LiveWorksheet): BudgetSaving {
  const { t } = useTranslation();
  const { snapshot, perform } = useOpenPurse();
  const today = useToday();
  const wordsFor = useOfferWords();
  const { save, busy, problem } = useSaving();
  const { ask, dialog } = useQuestion();
  const { isDirty } = useFormState({ control: form.control });
  const unsaved = isDirty && !!perform;

  function accepts(round: BudgetRound): Promise<boolean | null> {
    const { action, ...words } = wordsFor(round);
    return ask({
      ...words,
      body: <WhoIsAboard date={round.date} advice={t('rounds.form.onlyAboard')} />,
      answers: [{ label: action, value: true }],
      cancelLabel: t('budget.offer.decline'),
    });
  }

  const submit =
    perform &&
    form.handleSubmit(async (budget) => {
      Keyboard.dismiss();
      if (!(await save(() => perform(saveBudget(budget)), t('budget.saved')))) return;
      showAsSaved(budget);
      const round = roundOnOffer({ ...snapshot, budget }, today);
      if (round && (await accepts(round))) {
        await save(() => perform(issueBudgetRound), t('rounds.form.issued'));
      }
    });

  return {
    submit: submit && (() => void submit()),
    busy: busy || dialog !== null,
    unsaved,
    messages: (
      <>
        <DiscardGuard unsaved={unsaved} />
        <ProblemBanner problem={problem} />
        <FieldErrorsNote control={form.control} />
        {dialog}
      </>
    ),
  };
}

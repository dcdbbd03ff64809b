import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner, useSaving } from '@/components/form';
import { KIND_ICONS } from '@/components/purse';
import { Banner } from '@/components/ui';
import { issueBudgetRound } from '@/core/actions/budgetRound';
import { roundOnOffer } from '@/core/logic/budgetCover';
import { useToday } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { useOfferWords } from '../hooks/useOfferWords';

interface Props {
  /** The worksheet has changed since it was saved, so the round cannot be issued yet. */
  outdated?: boolean;
  /** Shown when nothing is on offer. */
  children?: ReactNode;
}

/** Offers the round that the saved budget calls for, for as long as it has not been issued. */
export function RoundOffer({ outdated, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { snapshot, perform } = useOpenPurse();
  const { save, busy, problem } = useSaving();
  const wordsFor = useOfferWords();
  const round = roundOnOffer(snapshot, useToday());
  if (!round) return children;

  const { title, message, action } = wordsFor(round);
  const issue =
    perform && (() => void save(() => perform(issueBudgetRound), t('rounds.form.issued')));
  return (
    <>
      <Banner
        tone="accent"
        icon={KIND_ICONS.round}
        {...{ title, message }}
        actions={[{ label: action, busy, disabled: !issue || outdated, onPress: issue }]}
      />
      <ProblemBanner problem={problem} />
    </>
  );
}

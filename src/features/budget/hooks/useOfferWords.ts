import { useTranslation } from 'react-i18next';
import { useMoney } from '@/components/purse';
import type { BudgetRound } from '@/core/logic/budget';

type OfferWords = Record<'title' | 'message' | 'action', string>;

export function useOfferWords(): (round: BudgetRound) => OfferWords {
  const { t } = useTranslation();
  const { money } = useMoney();
  return ({ reason, covers, perShare }) => {
    const opening = reason === 'opening';
    const kind = opening ? reason : covers > 0 ? 'raise' : 'lower';
    return {
      title: t(`budget.offer.${kind}.title`),
      message: t(`budget.offer.${kind}.message`, {
        amount: money(Math.abs(covers)),
        perShare: money(Math.abs(perShare)),
      }),
      action: t(opening ? 'budget.offer.issueOpening' : 'budget.offer.issueDifference'),
    };
  };
}

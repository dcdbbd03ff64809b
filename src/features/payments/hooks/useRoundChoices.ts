import { useTranslation } from 'react-i18next';
import { useMoney } from '@/components/purse';
import type { Choice } from '@/components/ui';
import { useFormats } from '@/i18n/LocaleProvider';
import { useFigures } from '@/store/openPurse';

const LATEST_ROUNDS = 5;

/** No link, the latest rounds that ask for money, and the round that the form opened with. */
export function useRoundChoices(linked: string | null): Choice<string | null>[] {
  const { t } = useTranslation();
  const { day } = useFormats();
  const { money } = useMoney();
  const asking = useFigures().rounds.filter(({ round }) => round.perShare > 0);
  return [
    { value: null, label: t('payments.anyRound') },
    ...asking
      .filter(({ round }, place) => round.id === linked || place >= asking.length - LATEST_ROUNDS)
      .map(({ round }) => ({
        value: round.id,
        label: t('payments.roundChoice', {
          kind: t(`terms.round.${round.reason}`),
          day: day(round.date),
          amount: money(round.perShare),
        }),
      })),
  ];
}

/** A link to a struck or unknown round counts as none. */
export function useLiveRoundId(roundId: string | null | undefined): string | null {
  return useFigures().rounds.find(({ round }) => round.id === roundId)?.round.id ?? null;
}

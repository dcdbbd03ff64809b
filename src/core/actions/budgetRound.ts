import { roundOnOffer } from '@/core/logic/budgetCover';
import { succeed } from '@/core/result';
import type { Action } from './action';
import { recordEntries } from './entries';

/** Once issued, the round is no longer on offer, so a second tap records nothing. */
export const issueBudgetRound: Action = (snapshot, stamp) => {
  const round = roundOnOffer(snapshot, stamp.today);
  return round
    ? recordEntries([{ id: stamp.newId(), ...round }])(snapshot, stamp)
    : succeed(snapshot);
};

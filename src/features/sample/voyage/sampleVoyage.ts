import type { TFunction } from 'i18next';
import { applyAction, together, type Action } from '@/core/actions/action';
import { saveBudget } from '@/core/actions/budget';
import { correctEntry } from '@/core/actions/mistakes';
import { savePeople } from '@/core/actions/people';
import { attachReceipt } from '@/core/actions/receipts';
import { emptySnapshot, type Snapshot } from '@/core/models/snapshot';
import { succeed } from '@/core/result';
import { budgetWithDockNights, crew, june, nextId, purse, steadyIds } from './crew';
import {
  BY_CARD,
  countCash,
  issueBudgetRound,
  paidBy,
  payDues,
  record,
  refund,
  spend,
} from './steps';

/** The sample stands still on this day, with five days of the voyage to go. */
export const SAMPLE_TODAY = june(21);

export const SAMPLE_PHOTOS = {
  supermarket: { id: nextId(), size: 34949 },
  marina: { id: nextId(), size: 22638 },
  taverna: { id: nextId(), size: 29212 },
  fuel: { id: nextId(), size: 19257 },
};

const ids = {
  shop: nextId(),
  deposit: nextId(),
  ice: nextId(),
  mistypedBuoy: nextId(),
  buoy: nextId(),
  marina: nextId(),
  taverna: nextId(),
  inbound: nextId(),
};

const receiveFuelBill =
  (description: string): Action =>
  (snapshot, { now, today }) =>
    succeed({
      ...snapshot,
      inbound: [
        {
          id: ids.inbound,
          receivedAt: now,
          status: 'pending',
          sourceId: 'logbook-0621-fuel',
          date: today,
          amount: 9840,
          currency: purse.currency,
          description,
          category: 'fuel',
          photoId: SAMPLE_PHOTOS.fuel.id,
          expenseId: null,
        },
      ],
    });

/** What the bookkeeper did, by day of June. */
function logbook(t: TFunction): Record<number, Action[]> {
  const { maren, jonas, pia, amara, luca, sofie, tomas } = crew;
  const text = t('sample.entries', { returnObjects: true });
  const holts = [maren, jonas, pia].map((holt) => ({ ...holt, household: t('sample.household') }));
  return {
    13: [
      savePeople([...holts, amara, luca, { ...sofie, leaveDate: null }, tomas]),
      saveBudget(budgetWithDockNights(2)),
      issueBudgetRound,
      payDues('app', maren, jonas, pia),
      payDues('cash', amara, luca, sofie),
      spend('provisions', 86_415, text.shop, { id: ids.shop, ...BY_CARD, spread: true }),
      attachReceipt({ ...SAMPLE_PHOTOS.supermarket, expenseId: ids.shop }),
      spend('fees', 15_000, text.deposit, { id: ids.deposit, ...BY_CARD }),
    ],
    14: [
      spend('mooring', 25_000, text.buoy, { id: ids.mistypedBuoy }),
      correctEntry(
        { entryId: ids.mistypedBuoy, reason: t('common.correction.reasons.amount') },
        {
          id: ids.buoy,
          kind: 'expense',
          date: june(14),
          category: 'mooring',
          amount: 2500,
          description: text.buoy,
          payer: 'purseCash',
        },
      ),
      spend('waterIce', 1450, text.ice, { id: ids.ice, ...paidBy(luca, 'cash') }),
      record({ kind: 'reimbursement', expenseId: ids.ice, amount: 1450, method: 'cash' }),
      spend('dinner', 9600, text.fish),
    ],
    15: [
      spend('breakfast', 2380, text.bakery),
      spend('ashore', 21_650, text.taverna, { id: ids.taverna }),
      attachReceipt({ ...SAMPLE_PHOTOS.taverna, expenseId: ids.taverna }),
    ],
    16: [
      spend('dockage', 11_800, text.marina, { id: ids.marina, ...paidBy(amara, 'credit') }),
      attachReceipt({ ...SAMPLE_PHOTOS.marina, expenseId: ids.marina }),
      spend('provisions', 16_240, text.market, BY_CARD),
    ],
    17: [
      savePeople([sofie]),
      saveBudget(budgetWithDockNights(4)),
      issueBudgetRound,
      payDues('cash', maren, jonas, pia, sofie, tomas),
      spend('dockage', 9500, text.quay, BY_CARD),
      spend('ashore', 23_400, text.harbourDinner),
    ],
    18: [
      record({ kind: 'transfer', amount: 15_000, into: 'cash' }),
      spend('fees', 7000, text.park),
      spend('lunch', 8420, text.market),
      spend('contingency', 6490, text.boathook),
    ],
    19: [
      record({ kind: 'moneyBack', expenseId: ids.deposit, amount: 10_000, into: 'electronic' }),
      spend('provisions', 18_775, text.shopAgain, BY_CARD),
      spend('waterIce', 2200, text.water),
      countCash(0),
    ],
    20: [spend('ashore', 35_200, text.farewell), spend('mooring', 3000, text.buoy), refund(sofie)],
    21: [
      spend('dockage', 10_500, text.quay),
      spend('dinner', 8800, text.fish),
      record({ kind: 'round', reason: 'topUp', perShare: 6000 }),
      payDues('card', maren, jonas, pia),
      countCash(-500),
      receiveFuelBill(text.diesel),
    ],
  };
}

/** Plays the logbook through the real actions, so the sample obeys every rule that they do. */
export function sampleVoyage(t: TFunction): Snapshot {
  const newId = steadyIds(1);
  const empty = emptySnapshot({ ...purse, name: t('sample.name') });
  return Object.entries(logbook(t)).reduce((snapshot, [day, actions]) => {
    const today = june(Number(day));
    const next = applyAction(together(...actions), snapshot, {
      today,
      now: `${today}T17:00:00Z`,
      newId,
    });
    if (!next.ok) throw new Error(`The sample breaks a rule on ${today}: ${next.problem.code}`);
    return next.value;
  }, empty);
}

import type { TFunction } from 'i18next';
import type { Arrears } from '@/core/logic/arrears';
import { figuresOf } from '@/core/logic/figures';
import { settlementSheetOf, standingOf } from '@/core/logic/settling';
import type { Purse } from '@/core/models/purse';
import type { Snapshot } from '@/core/models/snapshot';
import type { Formats } from '@/core/text/formats';

const paragraphs = (...groups: string[][]): string =>
  groups
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');

export function arrearsMessage(
  t: TFunction,
  formats: Formats,
  purse: Purse,
  { round, debtors, total }: Arrears,
): string {
  const money = (amount: number): string => formats.money(amount, purse.currency);
  return paragraphs(
    [
      t('chat.round.heading', {
        purse: purse.name,
        round: t(`terms.round.${round.reason}`),
        day: formats.day(round.date),
      }),
      t('chat.round.perShare', { amount: money(round.perShare) }),
    ],
    debtors.map(({ person: { name }, owed, earlier }) => {
      const line = earlier === 0 ? 'line' : earlier < owed ? 'linePartEarlier' : 'lineAllEarlier';
      return t(`chat.round.${line}`, { name, amount: money(owed), earlier: money(earlier) });
    }),
    [t('chat.round.total', { amount: money(total) })],
  );
}

export function settlementMessage(t: TFunction, formats: Formats, snapshot: Snapshot): string {
  const { purse } = snapshot;
  const money = (amount: number): string => formats.money(Math.abs(amount), purse.currency);
  const { spent, rounding } = figuresOf(snapshot);
  const { debtors, creditors, square, households } = settlementSheetOf(snapshot);
  return paragraphs(
    [
      t('chat.settlement.heading', { purse: purse.name }),
      t('chat.settlement.spent', { amount: money(spent) }),
    ],
    [...debtors, ...creditors, ...square].map(({ person: { name }, remaining }) =>
      t(`chat.settlement.${standingOf(remaining)}`, { name, amount: money(remaining) }),
    ),
    households.map(({ name, remaining }) =>
      t(`chat.settlement.household.${standingOf(remaining)}`, { name, amount: money(remaining) }),
    ),
    rounding > 0 ? [t('chat.settlement.rounding', { amount: money(rounding) })] : [],
  );
}

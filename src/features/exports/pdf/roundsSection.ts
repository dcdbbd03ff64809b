import { sumBy } from '@/core/logic/arithmetic';
import { html, table, type Markup } from '../html';
import { figureColumns, type Wording } from './wording';

export function roundsSection(wording: Wording): Markup | null {
  const { t, figure, money, day, numberOf, numberAndDate } = wording;
  const { rounds } = wording.figures;
  if (rounds.length === 0) return null;

  const rows = rounds.map(({ round, dues, total, owed }) => {
    const debts = dues
      .filter((due) => due.owed > 0)
      .map((due) =>
        t('exports.pdf.rounds.owes', { name: due.person.name, amount: money(due.owed) }),
      );
    return {
      cells: [
        numberOf(round.id),
        day(round.date),
        html`${t(`terms.round.${round.reason}`)}<small>${debts.join(' · ')}</small>`,
        ...[round.perShare, total, owed].map(figure),
      ],
    };
  });
  const totals = [sumBy(rounds, ({ total }) => total), sumBy(rounds, ({ owed }) => owed)];
  return table(
    [
      ...numberAndDate,
      { label: t('terms.kind.round') },
      ...figureColumns(
        t('exports.pdf.rounds.perShare'),
        t('exports.pdf.rounds.asked'),
        t('ledger.facts.stillOwed'),
      ),
    ],
    [...rows, { total: true, cells: ['', '', t('common.total'), '', ...totals.map(figure)] }],
  );
}

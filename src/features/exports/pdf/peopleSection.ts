import { sumBy } from '@/core/logic/arithmetic';
import type { PersonFigures } from '@/core/logic/figures';
import { lastDayAboard } from '@/core/logic/roster';
import { directionOf } from '@/core/logic/settling';
import type { Person } from '@/core/models/person';
import { html, table, type Markup } from '../html';
import { figureColumns, type Wording } from './wording';

type Amount = (line: PersonFigures) => number;

const NET_PARTS: Amount[] = [
  (line) => line.payments,
  (line) => line.personallyPaid,
  (line) => -line.reimbursed,
  (line) => -line.cost,
  (line) => line.net,
];

const SETTLING_PARTS: Amount[] = [
  (line) => line.net,
  (line) => line.settledToPurse - line.settledToPerson,
  (line) => line.remaining,
];

function berthWords({ t, formats, snapshot }: Wording, person: Person): string {
  return t('exports.pdf.people.berth', {
    share: formats.decimal(person.share),
    days: formats.dayRange(person.joinDate, lastDayAboard(person, snapshot.purse)),
  });
}

export function netsSection(wording: Wording): Markup {
  const { t, figure, figures } = wording;
  const words = t('exports.pdf.people.columns', { returnObjects: true });
  const columns = [
    { label: t('exports.columns.person') },
    ...figureColumns(words.payments, words.personallyPaid, words.reimbursed, words.cost, words.net),
  ];
  const rows = figures.people.map((line) => ({
    cells: [
      html`${line.person.name}<small>${berthWords(wording, line.person)}</small>`,
      ...NET_PARTS.map((part) => figure(part(line))),
    ],
  }));
  const totals = NET_PARTS.map((part) => figure(sumBy(figures.people, part)));
  return html`<p class="quiet lead">${t('exports.pdf.people.method')}</p>
    ${table(columns, [...rows, { total: true, cells: [t('common.total'), ...totals] }])}`;
}

function outcomeWords({ t, money }: Wording, remaining: number): Markup {
  if (remaining === 0) return html`<span class="quiet">${t('terms.direction.even')}</span>`;
  const direction = directionOf(remaining);
  return html`<b
    >${t(`exports.pdf.people.${direction}`, { amount: money(Math.abs(remaining)) })}</b
  >`;
}

export function settlingSection(wording: Wording): Markup {
  const { t, figure, figures } = wording;
  const words = t('exports.pdf.people.columns', { returnObjects: true });
  const columns = [
    { label: t('exports.columns.person') },
    { label: words.outcome },
    ...figureColumns(words.net, words.settled, words.remaining),
  ];
  const rows = figures.people.map((line) => ({
    cells: [
      line.person.name,
      outcomeWords(wording, line.remaining),
      ...SETTLING_PARTS.map((part) => figure(part(line))),
    ],
  }));
  const total = sumBy(figures.people, (line) => line.remaining) + figures.rounding;
  return table(columns, [
    ...rows,
    { cells: [t('terms.rounding'), '', '', '', figure(figures.rounding)] },
    { cells: [t('exports.pdf.balance'), '', '', '', figure(total)], total: true },
  ]);
}

import type { TFunction } from 'i18next';
import type { CostPart, Movement, Statement } from '@/core/logic/personStatement';
import { lastDayAboard } from '@/core/logic/roster';
import { standingOf } from '@/core/logic/settling';
import type { Entry } from '@/core/models/entry';
import type { Purse } from '@/core/models/purse';
import type { Formats } from '@/core/text/formats';

export interface SumLine {
  key: string;
  label: string;
  detail?: string;
  amount: number;
  /** What the line opens to. */
  entries?: readonly Entry[];
}

/** Its lines add up to its total, exactly as they are shown. */
export interface Sum {
  key: 'putIn' | 'costs' | 'result' | 'settling';
  title: string;
  lines: SumLine[];
  total: SumLine;
  notes: string[];
}

export interface StatementWords {
  berth: string;
  /** Which way the remaining amount goes, such as "Ana gets back". */
  outcome: string;
  sums: Sum[];
}

const movementLine = (t: TFunction, { kind, amount, entries }: Movement): SumLine => ({
  key: kind,
  label: t(`statement.movement.${kind}`),
  detail: t('purses.entries', { count: entries.length }),
  amount,
  entries,
});

function putInSum(t: TFunction, { contributions, putIn }: Statement): Sum {
  return {
    key: 'putIn',
    title: t('statement.putIn.title'),
    lines: contributions.map((movement) => movementLine(t, movement)),
    total: { key: 'putIn', label: t('statement.putIn.total'), amount: putIn },
    notes: contributions.length === 0 ? [t('statement.putIn.none')] : [],
  };
}

function costSum(t: TFunction, formats: Formats, currency: string, statement: Statement): Sum {
  function partLine({ pool, weight, amount, entries }: CostPart): SumLine {
    const { stretch, total, totalWeight } = pool;
    return {
      key: stretch?.from ?? 'spread',
      label: stretch ? formats.dayRange(stretch.from, stretch.to) : t('statement.costs.spread'),
      detail: t(stretch ? 'statement.costs.ofShares' : 'statement.costs.ofShareDays', {
        count: totalWeight / 100,
        own: formats.decimal(weight / 100),
        all: formats.decimal(totalWeight / 100),
        total: formats.money(total, currency),
      }),
      amount,
      entries,
    };
  }

  const { parts, rounding, cost } = statement;
  const lines = parts.map(partLine);
  if (rounding !== 0) {
    lines.push({
      key: 'rounding',
      label: t('statement.costs.rounding'),
      detail: t('statement.costs.roundingDetail'),
      amount: rounding,
    });
  }
  const notes = [t(parts.length > 0 ? 'statement.costs.rule' : 'statement.costs.none')];
  if (parts.some(({ pool }) => !pool.stretch)) notes.push(t('statement.costs.spreadRule'));
  const total = { key: 'costs', label: t('statement.costs.total'), amount: cost };
  return { key: 'costs', title: t('statement.costs.title'), lines, total, notes };
}

/** The screen and the PDF both word a statement here, so that they agree. */
export function wordStatement(
  t: TFunction,
  formats: Formats,
  purse: Purse,
  statement: Statement,
): StatementWords {
  const { person, cost, net, remaining, settlements } = statement;
  const outcome = t(`statement.outcome.${standingOf(remaining)}`, { name: person.name });
  const now = { key: 'now', label: t('statement.settledNow'), detail: outcome, amount: remaining };

  const putIn = putInSum(t, statement);
  const costs = costSum(t, formats, purse.currency, statement);
  const result: Sum = {
    key: 'result',
    title: t('statement.result.title'),
    lines: [putIn.total, { ...costs.total, amount: 0 - cost }],
    total:
      settlements.length > 0 ? { key: 'net', label: t('statement.result.net'), amount: net } : now,
    notes: [],
  };
  const settling: Sum = {
    key: 'settling',
    title: t('statement.result.settling'),
    lines: [result.total, ...settlements.map((movement) => movementLine(t, movement))],
    total: now,
    notes: [],
  };

  return {
    berth: t('statement.berth', {
      share: formats.decimal(person.share),
      days: formats.dayRange(person.joinDate, lastDayAboard(person, purse)),
    }),
    outcome,
    sums: [putIn, costs, result, ...(settlements.length > 0 ? [settling] : [])],
  };
}

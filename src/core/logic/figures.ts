import type { Category } from '@/core/models/category';
import type { CashCount } from '@/core/models/entry';
import type { Snapshot } from '@/core/models/snapshot';
import { sumBy } from './arithmetic';
import { costFor, poolCosts, type CostPool } from './costs';
import { byDate } from './days';
import { memoize } from './memo';
import { planRefunds, type RefundPlan } from './refunds';
import { workOutRounds, type RoundFigures } from './rounds';
import { tallyEntries, type Account, type FollowUpTotals } from './tally';

export interface PersonFigures extends Account {
  cost: number;
  /** Positive when the purse owes them. Settlements are not in it. */
  net: number;
  /** The net after settlements: "if we settled now". */
  remaining: number;
  owedOnRounds: number;
  paidAhead: number;
  /** How Settle proposes to pay a positive `remaining`. */
  refund: RefundPlan | null;
}

/** Always: Σ remaining + rounding = cash + electronic. */
export interface Figures {
  cash: number;
  electronic: number;
  balance: number;
  /** Expenses less money back, whoever paid. */
  spent: number;
  spentByCategory: Record<Category, number>;
  rounding: number;
  /** In crew order. */
  people: PersonFigures[];
  pools: CostPool[];
  /** Unstruck, in ledger order. */
  rounds: RoundFigures[];
  counts: CashCount[];
  /** By expense id, for the expenses that have any. */
  followUps: Map<string, FollowUpTotals>;
}

/** Every screen and export reads its figures from here. */
export const figuresOf = memoize((snapshot: Snapshot): Figures => {
  const tally = tallyEntries(snapshot);
  const pools = poolCosts(snapshot, tally);
  const { rounds, standing } = workOutRounds(snapshot, tally);

  const lines = [...tally.accounts.values()].map((account) => {
    const cost = costFor(account.person.id, pools);
    const net = account.payments + account.personallyPaid - account.reimbursed - cost;
    const ahead = standing.get(account.person.id) ?? 0;
    return {
      ...account,
      cost,
      net,
      remaining: net - account.settledToPerson + account.settledToPurse,
      owedOnRounds: Math.max(0, -ahead),
      paidAhead: Math.max(0, ahead),
    };
  });
  const refunds = planRefunds(lines, tally);
  const spent = sumBy(pools, (pool) => pool.total);

  return {
    cash: tally.cash,
    electronic: tally.electronic,
    balance: tally.cash + tally.electronic,
    spent,
    spentByCategory: tally.spentByCategory,
    rounding: sumBy(lines, (line) => line.cost) - spent,
    people: lines.map((line) => ({ ...line, refund: refunds.get(line) ?? null })),
    pools,
    rounds,
    counts: tally.counts.sort(byDate),
    followUps: tally.followUps,
  };
});

import type { Entry } from '@/core/models/entry';
import type { Snapshot } from '@/core/models/snapshot';
import { effectOn } from './effects';
import { strikesOf } from './ledger';

export const PURSE_FLOWS = [
  'payment',
  'moneyBack',
  'toPurse',
  'expense',
  'reimbursement',
  'toPerson',
] as const;
export type PurseFlow = (typeof PURSE_FLOWS)[number];

const flowOf = (entry: Entry): PurseFlow | undefined =>
  entry.kind === 'settlement' ? entry.direction : PURSE_FLOWS.find((flow) => flow === entry.kind);

/** What entered the purse, and as a negative amount what left it. Together they are its balance. */
export function purseFlowsOf(snapshot: Snapshot): Record<PurseFlow, number> {
  const flows = { payment: 0, moneyBack: 0, toPurse: 0, expense: 0, reimbursement: 0, toPerson: 0 };
  const strikes = strikesOf(snapshot);
  for (const entry of snapshot.entries) {
    const flow = flowOf(entry);
    if (!flow || strikes.has(entry.id)) continue;
    flows[flow] += effectOn('cash', entry) + effectOn('electronic', entry);
  }
  return flows;
}

import type { Entry } from '@/core/models/entry';

export const POCKETS = ['cash', 'electronic'] as const;
export type Pocket = (typeof POCKETS)[number];

/** What an unstruck entry adds to one of the purse's pockets. Negative takes money out. */
export function effectOn(pocket: Pocket, entry: Entry): number {
  const cash = pocket === 'cash';
  switch (entry.kind) {
    case 'expense':
      return entry.payer === (cash ? 'purseCash' : 'purseElectronic') ? -entry.amount : 0;
    case 'payment':
      return (entry.method === 'cash') === cash ? entry.amount : 0;
    case 'reimbursement':
      return (entry.method === 'cash') === cash ? -entry.amount : 0;
    case 'transfer':
      return entry.into === pocket ? entry.amount : -entry.amount;
    case 'moneyBack':
      return entry.into === pocket ? entry.amount : 0;
    case 'settlement': {
      const part = cash ? entry.cashPart : entry.electronicPart;
      return entry.direction === 'toPurse' ? part : 0 - part;
    }
    case 'round':
    case 'cashCount':
      return 0;
  }
}

/** The figure that an entry is known by. */
export function amountOf(entry: Entry): number {
  if (entry.kind === 'round') return entry.perShare;
  if (entry.kind === 'settlement') return entry.cashPart + entry.electronicPart;
  if (entry.kind === 'cashCount') return entry.counted;
  return entry.amount;
}

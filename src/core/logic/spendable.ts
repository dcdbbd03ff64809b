import type { Snapshot } from '@/core/models/snapshot';
import { sumBy } from './arithmetic';
import { byDate } from './days';
import { figuresOf } from './figures';
import { strikesOf } from './ledger';
import { memoize } from './memo';
import { unpaidOf } from './tally';

/** By person id: credited purchases that no round, reimbursement or settlement has made good yet. */
export const creditsOwed = memoize((snapshot: Snapshot): ReadonlyMap<string, number> => {
  const { people, followUps } = figuresOf(snapshot);
  const strikes = strikesOf(snapshot);
  const credited = new Map<string | null, number>();
  const events = snapshot.entries.filter(
    (entry) =>
      entry.kind === 'settlement' || (entry.kind === 'expense' && entry.reimburse === 'credit'),
  );
  for (const entry of events.sort(byDate)) {
    if (strikes.has(entry.id)) continue;
    if (entry.kind === 'settlement') credited.delete(entry.personId);
    if (entry.kind === 'expense') {
      const before = credited.get(entry.payerPersonId) ?? 0;
      credited.set(entry.payerPersonId, before + unpaidOf(entry, followUps));
    }
  }
  return new Map(
    people.map(({ person: { id }, paidAhead }) => [id, Math.min(paidAhead, credited.get(id) ?? 0)]),
  );
});

/** The balance, less what is owed for credited purchases. */
export const spendableOf = (snapshot: Snapshot): number =>
  figuresOf(snapshot).balance - sumBy([...creditsOwed(snapshot).values()], Number);

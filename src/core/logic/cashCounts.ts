import type { CashCount, Entry } from '@/core/models/entry';
import type { Day } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';
import { sumBy } from './arithmetic';
import { localDay } from './days';
import { effectOn } from './effects';
import { figuresOf } from './figures';
import { findEntry, strikesOf } from './ledger';
import { memoize } from './memo';

/** What a count should find: the cash as it stands or, for an earlier day, as that day ended. */
export function expectedCash(snapshot: Snapshot, day: Day, today: Day): number {
  if (day >= today) return figuresOf(snapshot).cash;
  const strikes = strikesOf(snapshot);
  return sumBy(snapshot.entries, (entry) =>
    entry.date > day || strikes.has(entry.id) ? 0 : effectOn('cash', entry),
  );
}

/** By entry id, its place in the order of recording. A correction takes the place of its original. */
function placesOf(snapshot: Snapshot): Map<string, number> {
  const places = new Map<string, number>();
  snapshot.entries.forEach((entry, index) => {
    const original = entry.replaces ? findEntry(snapshot, entry.replaces) : undefined;
    // A count that moves to another day is compared with the books afresh.
    const inherits = original && (entry.kind !== 'cashCount' || entry.date === original.date);
    places.set(entry.id, inherits ? (places.get(original.id) ?? index) : index);
  });
  return places;
}

/** Whether later entries put exactly this difference into the books, alone or together. */
function isMadeUp(difference: number, count: CashCount, later: readonly Entry[]): boolean {
  let together = 0;
  return later.some((entry) => {
    const effect = effectOn('cash', entry);
    const mayExplain =
      entry.kind === 'payment' ||
      entry.kind === 'moneyBack' ||
      (entry.kind === 'expense' && entry.category === 'contingency') ||
      (entry.kind !== 'settlement' && entry.date === count.date);
    if (!mayExplain || Math.sign(effect) !== Math.sign(difference)) return false;
    together += effect;
    return effect === difference || together === difference;
  });
}

export interface OpenDifference {
  count: CashCount;
  /** Negative for a shortfall. */
  difference: number;
}

/**
 * What the latest count found that the books still do not explain. Mending the books for the time
 * before the count changes it. Ordinary spending after the count does not.
 */
export const openDifferenceOf = memoize((snapshot: Snapshot): OpenDifference | null => {
  const { counts } = figuresOf(snapshot);
  const lastDay = counts.filter(({ date }) => date === counts.at(-1)?.date);
  if (lastDay.every(({ counted, expected }) => counted === expected)) return null;

  const places = placesOf(snapshot);
  const placeOf = (entry: Entry): number => places.get(entry.id) ?? 0;
  const count = lastDay.reduce((a, b) => (placeOf(b) > placeOf(a) ? b : a));
  if (count.counted === count.expected) return null;

  const recordedAt = snapshot.entries[placeOf(count)]?.recordedAt;
  const backdated = !!recordedAt && count.date < localDay(new Date(recordedAt));
  const precedes = (entry: Entry): boolean =>
    entry.date < count.date ||
    (placeOf(entry) < placeOf(count) && (!backdated || entry.date === count.date));

  const strikes = strikesOf(snapshot);
  const later: Entry[] = [];
  let difference = count.counted;
  for (const entry of snapshot.entries) {
    if (strikes.has(entry.id)) continue;
    if (precedes(entry)) difference -= effectOn('cash', entry);
    else later.push(entry);
  }
  return difference === 0 || isMadeUp(difference, count, later) ? null : { count, difference };
});

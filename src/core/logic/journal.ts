import type { Entry } from '@/core/models/entry';
import type { Note } from '@/core/models/note';
import type { Day } from '@/core/models/primitives';
import type { Snapshot } from '@/core/models/snapshot';
import { byDate } from './days';
import { effectOn } from './effects';
import { findEntry, inLedgerOrder, strikesOf } from './ledger';
import { memoize } from './memo';

/** What the ledger shows: its entries, and between them the notes on changed shares and dates. */
export type LedgerLine = Entry | Note;

export const isEntry = (line: LedgerLine): line is Entry => 'kind' in line;

export const findLine = (snapshot: Snapshot, id: string): LedgerLine | undefined =>
  findEntry(snapshot, id) ?? snapshot.notes.find((note) => note.id === id);

function comesBefore(note: Note, { date, recordedAt }: Entry): boolean {
  if (note.date !== date) return note.date < date;
  return recordedAt !== null && Date.parse(note.at) < Date.parse(recordedAt);
}

/** In ledger order. */
export const linesOf = memoize((snapshot: Snapshot): readonly LedgerLine[] => {
  const notes = [...snapshot.notes].sort(byDate);
  const lines: LedgerLine[] = [];
  let next = 0;
  for (const entry of inLedgerOrder(snapshot)) {
    for (let note = notes[next]; note && comesBefore(note, entry); note = notes[++next]) {
      lines.push(note);
    }
    lines.push(entry);
  }
  return lines.concat(notes.slice(next));
});

export interface LedgerDay {
  key: Day;
  data: LedgerLine[];
}

/** Turns lines in ledger order around, so that the latest day and its latest line come first. */
export function newestDaysFirst(lines: readonly LedgerLine[]): LedgerDay[] {
  const days: LedgerDay[] = [];
  let day: LedgerDay | undefined;
  for (const line of [...lines].reverse()) {
    if (day?.key !== line.date) days.push((day = { key: line.date, data: [] }));
    day.data.push(line);
  }
  return days;
}

/** By entry id, from 1 in ledger order. The PDF and the CSV share these numbers. */
export const entryNumbersOf = memoize(
  (snapshot: Snapshot): ReadonlyMap<string, number> =>
    new Map(inLedgerOrder(snapshot).map(({ id }, index) => [id, index + 1])),
);

/** By entry id: the cash in the purse after that entry. */
export const runningCashOf = memoize((snapshot: Snapshot): ReadonlyMap<string, number> => {
  const strikes = strikesOf(snapshot);
  const balances = new Map<string, number>();
  let cash = 0;
  for (const entry of inLedgerOrder(snapshot)) {
    if (!strikes.has(entry.id)) cash += effectOn('cash', entry);
    balances.set(entry.id, cash);
  }
  return balances;
});

/** What an unstruck entry adds to the voyage's spending, whoever paid. */
export function spendingOf(entry: Entry): number {
  if (entry.kind === 'expense') return entry.amount;
  return entry.kind === 'moneyBack' ? -entry.amount : 0;
}

import type { Entry } from '@/core/models/entry';
import { LIMITS } from '@/core/models/limits';
import type { Person } from '@/core/models/person';
import type { Voyage } from '@/core/models/purse';
import { parseSnapshot, type Snapshot } from '@/core/models/snapshot';
import { done, fail, type Result } from '@/core/result';
import { atOnce, between, type Steps } from '@/core/steps';
import { sumBy } from './arithmetic';
import { workOutBudget } from './budget';
import { countDays } from './days';
import { amountOf } from './effects';
import { figuresOf } from './figures';
import { findEntry, findEntryOf, isFollowUp, personIdOf } from './ledger';
import { lastDayAboard } from './roster';

// Where a progress bar stands once the parts have been read.
const PARSED = 0.7;

type Check = (snapshot: Snapshot) => Result;

function checkEach<Item>(items: Iterable<Item>, check: (item: Item) => Result): Result {
  for (const item of items) {
    const result = check(item);
    if (!result.ok) return result;
  }
  return done;
}

export function checkVoyage({ startDate, endDate }: Voyage): Result {
  if (endDate < startDate) return fail('endBeforeStart');
  const tooLong = countDays(startDate, endDate) > LIMITS.voyageDays;
  return tooLong ? fail('voyageTooLong', { max: LIMITS.voyageDays }) : done;
}

function checkDaysAboard(person: Person, voyage: Voyage): Result {
  const { name, joinDate } = person;
  const lastDay = lastDayAboard(person, voyage);
  if ([joinDate, lastDay].some((day) => day < voyage.startDate || day > voyage.endDate)) {
    return fail('outsideVoyage', { name });
  }
  return lastDay < joinDate ? fail('leavesBeforeJoining', { name }) : done;
}

const checkLimits: Check = (snapshot) => {
  const { people, entries, notes, inbound, budget } = snapshot;
  if (people.length > LIMITS.people) return fail('tooManyPeople', { max: LIMITS.people });
  if (entries.length > LIMITS.entries) return fail('tooManyEntries', { max: LIMITS.entries });
  if (notes.length > LIMITS.notes) return fail('tooManyEntries', { max: LIMITS.notes });
  if (inbound.length > LIMITS.inbound) return fail('tooManyEntries', { max: LIMITS.inbound });
  const turnover = sumBy(entries, (entry) => Math.abs(amountOf(entry)));
  const budgeted = budget ? workOutBudget(snapshot, budget).total : 0;
  return Math.max(turnover, budgeted) > LIMITS.purseTotal ? fail('totalTooLarge') : done;
};

function checkDistinct(ids: readonly string[]): Result {
  const seen = new Set<string>();
  return checkEach(ids, (id) => {
    if (seen.has(id)) return fail('duplicateId', { id });
    seen.add(id);
    return done;
  });
}

const checkIds: Check = (snapshot) =>
  checkEach(
    [
      snapshot.people.map(({ id }) => id),
      snapshot.notes.map(({ id }) => id),
      snapshot.inbound.map(({ id }) => id),
      snapshot.receipts.map(({ id }) => id),
      snapshot.receipts.map(({ expenseId }) => expenseId),
      snapshot.strikes.map(({ entryId }) => entryId),
      snapshot.budget?.lines.map(({ category }) => category) ?? [],
    ],
    checkDistinct,
  );

function checkEntry(snapshot: Snapshot, crew: ReadonlySet<string>, entry: Entry): Result {
  if (findEntry(snapshot, entry.id) !== entry) return fail('duplicateId', { id: entry.id });
  if (crew.size === 0 && (entry.kind === 'expense' || entry.kind === 'round')) {
    return fail('noCrew');
  }
  if (entry.replaces && !findEntry(snapshot, entry.replaces)) {
    return fail('unknownEntry', { id: entry.replaces });
  }
  if (entry.kind === 'payment' && entry.roundId && !findEntryOf(snapshot, 'round', entry.roundId)) {
    return fail('unknownEntry', { id: entry.roundId });
  }
  if (isFollowUp(entry)) {
    const expense = findEntryOf(snapshot, 'expense', entry.expenseId);
    if (!expense) return fail('unknownEntry', { id: entry.expenseId });
    const toPayer = entry.kind === 'reimbursement' || entry.into === 'payer';
    if (toPayer && expense.payer !== 'person') return fail('notPaidByPerson');
  }
  const personId = personIdOf(snapshot, entry);
  return personId && !crew.has(personId) ? fail('unknownPerson', { id: personId }) : done;
}

const checkEntries: Check = (snapshot) => {
  const crew = new Set(snapshot.people.map(({ id }) => id));
  return checkEach(snapshot.entries, (entry) => checkEntry(snapshot, crew, entry));
};

const checkAttachments: Check = (snapshot) => {
  const id =
    snapshot.strikes.find(({ entryId }) => !findEntry(snapshot, entryId))?.entryId ??
    [...snapshot.receipts, ...snapshot.inbound].find(
      ({ expenseId }) => expenseId && !findEntryOf(snapshot, 'expense', expenseId),
    )?.expenseId;
  return id ? fail('unknownEntry', { id }) : done;
};

const checkMoneyBack: Check = (snapshot) =>
  checkEach(figuresOf(snapshot).followUps, ([expenseId, { moneyBack }]) => {
    const amount = findEntryOf(snapshot, 'expense', expenseId)?.amount ?? 0;
    return moneyBack > amount ? fail('moneyBackTooLarge') : done;
  });

// Each check relies on those before it.
const CHECKS: Check[] = [
  ({ purse }) => checkVoyage(purse),
  ({ purse, people }) => checkEach(people, (person) => checkDaysAboard(person, purse)),
  checkLimits,
  checkIds,
  checkEntries,
  checkAttachments,
  checkMoneyBack,
];

function* checkInSteps(snapshot: Snapshot): Steps<Result> {
  for (const [index, check] of CHECKS.entries()) {
    yield index / CHECKS.length;
    const result = check(snapshot);
    if (!result.ok) return result;
  }
  return done;
}

/** The rules that hold between a snapshot's parts, whether it was edited, restored or received. */
export const checkSnapshot: Check = (snapshot) => atOnce(checkInSteps(snapshot));

/** The one way from outside data to a snapshot. */
export function* readSnapshotInSteps(data: unknown): Steps<Result<Snapshot>> {
  const parsed = yield* between(0, PARSED, parseSnapshot(data));
  if (!parsed.ok) return parsed;
  const checked = yield* between(PARSED, 1, checkInSteps(parsed.value));
  return checked.ok ? parsed : checked;
}

export const readSnapshot = (data: unknown): Result<Snapshot> => atOnce(readSnapshotInSteps(data));

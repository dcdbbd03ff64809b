export type ProblemCode =
  | 'required'
  | 'textTooLong'
  | 'notANumber'
  | 'unclearSeparators'
  | 'otherCurrency'
  | 'notPositive'
  | 'negative'
  | 'tooLarge'
  | 'tooManyDecimals'
  | 'noDecimals'
  | 'notWhole'
  | 'outOfRange'
  | 'badDate'
  | 'endBeforeStart'
  | 'voyageTooLong'
  | 'outsideVoyage'
  | 'leavesBeforeJoining'
  | 'duplicateName'
  | 'tooManyPeople'
  | 'tooManyEntries'
  | 'totalTooLarge'
  | 'currencyLocked'
  | 'noCrew'
  | 'personInUse'
  | 'unknownPerson'
  | 'unknownEntry'
  | 'duplicateId'
  | 'alreadyStruck'
  | 'reasonRequired'
  | 'notPaidByPerson'
  | 'reimbursementTooLarge'
  | 'moneyBackTooLarge'
  | 'invalidData'
  | 'notABackup'
  | 'versionMismatch'
  | 'purseNotFound'
  | 'purseDamaged'
  | 'newerDatabase'
  | 'databaseInUse'
  | 'storageFull'
  | 'storageFailed';

/** An expected failure. `values` fill the message that the user reads. */
export interface Problem<Code extends string = ProblemCode> {
  code: Code;
  values?: Record<string, string | number>;
}

export type Failure<Code extends string = ProblemCode> = { ok: false; problem: Problem<Code> };

export type Result<Value = void, Code extends string = ProblemCode> =
  { ok: true; value: Value } | Failure<Code>;

export const succeed = <Value>(value: Value): Result<Value, never> => ({ ok: true, value });

export const done: Result<void, never> = succeed(undefined);

export function fail<Code extends string>(code: Code, values?: Problem['values']): Failure<Code> {
  return { ok: false, problem: values ? { code, values } : { code } };
}

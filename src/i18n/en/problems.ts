import type { Flaw } from '@/core/models/parse';
import type { ProblemCode } from '@/core/result';

export const problems: Record<ProblemCode, string> = {
  required: 'Fill this in.',
  textTooLong: 'Too long: at most {{max}} characters.',
  notANumber: 'That is not a number. Use digits and a decimal mark only.',
  unclearSeparators: 'The separators are unclear. Use digits and one decimal mark.',
  otherCurrency: 'This purse is kept in {{currency}}. Enter the amount in {{currency}}.',
  notPositive: 'The amount must be greater than zero.',
  negative: 'This cannot be negative.',
  tooLarge: 'That number is too large.',
  tooManyDecimals: 'Too many decimals: at most {{digits}}.',
  noDecimals: '{{currency}} has no decimals.',
  notWhole: 'Enter a whole number.',
  outOfRange: 'Enter a number from {{min}} to {{max}}.',
  badDate: 'Choose a date between the years 1900 and 2999.',
  endBeforeStart: 'The voyage cannot end before it starts.',
  voyageTooLong: 'A voyage can last at most {{max}} days.',
  outsideVoyage: '{{name}} would join or leave outside the voyage’s dates.',
  leavesBeforeJoining: '{{name}} cannot leave before joining.',
  duplicateName: '{{name}} is already in the crew. Add an initial to tell them apart.',
  tooManyPeople: 'A purse holds at most {{max}} people.',
  tooManyEntries: 'This purse is full: it holds at most {{max}} of these. Start a new purse.',
  totalTooLarge: 'The purse’s amounts would add up to more than can be counted exactly.',
  currencyLocked: 'The currency cannot change once an amount has been entered.',
  noCrew: 'Expenses and rounds need at least one person in the crew.',
  personInUse:
    'This person is named in the ledger and cannot be removed. Set a leave date instead.',
  unknownPerson: 'An entry names someone who is not in the crew ({{id}}).',
  unknownEntry: 'Something refers to an entry that is missing or of the wrong kind ({{id}}).',
  duplicateId: 'The same id is used twice ({{id}}).',
  alreadyStruck: 'That entry has already been struck.',
  reasonRequired: 'Give a reason. It stays beside the struck entry.',
  notPaidByPerson: 'The purse paid that expense, so there is no person to pay back.',
  reimbursementTooLarge: 'That is more than is still unpaid of the expense.',
  moneyBackTooLarge: 'The money back on an expense cannot be more than the expense.',
  invalidData: 'The data is not valid at “{{place}}”: $t(flaws.{{flaw}}).',
  notABackup: 'This is not a Kittiwake backup.',
  versionMismatch: 'Version mismatch: this backup has a newer or unknown format. Update Kittiwake.',
  purseNotFound: 'This purse is not on this device.',
  purseDamaged:
    'This purse’s stored data is damaged ({{place}}). It has been left as it is. Restore it from a backup.',
  newerDatabase:
    'Your purses were saved by a newer Kittiwake and have been left as they are. Update the app to open them.',
  databaseInUse: 'Kittiwake is open in another tab. Close that tab, then reload this one.',
  storageFull: 'The device is out of space. Free some and try again; nothing has changed.',
  storageFailed: 'The device’s storage failed. Try again; nothing has changed.',
};

export const flaws: Record<Flaw, string> = {
  wrongType: 'the value is missing or of the wrong kind',
  tooBig: 'the value is too large or too long',
  tooSmall: 'the value is too small or empty',
  notAllowed: 'the value is not allowed there, or is past a limit',
};

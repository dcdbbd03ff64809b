import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad, hex } from '@scure/base';
import { fail } from '@/core/result';
import { readExpense, writeExpense, type Reading, type SentExpense } from './expenseFile';

/** Within what chat apps and Android's intents carry. */
export const MAX_LINK_LENGTH = 60_000;

export type LinkParams = { expense?: string; check?: string };

const checkOf = (content: Uint8Array): string => hex.encode(sha256(content).subarray(0, 4));

// One opaque parameter, because routers and chat apps decode `%` and `&` in text a second time.
function linkTo(expense: SentExpense): string {
  const content = writeExpense(expense);
  return `kittiwake://receive?check=${checkOf(content)}&expense=${base64urlnopad.encode(content)}`;
}

/** Leaves out a photo that would make the link too long. */
export function writeLink(expense: SentExpense): { link: string; hasPhoto: boolean } {
  if (expense.receipt && expense.receipt.length < MAX_LINK_LENGTH) {
    const link = linkTo(expense);
    if (link.length <= MAX_LINK_LENGTH) return { link, hasPhoto: true };
  }
  return { link: linkTo({ ...expense, receipt: null }), hasPhoto: false };
}

export function readLinkParams({ expense = '', check }: LinkParams): Reading {
  if (expense.length > MAX_LINK_LENGTH) return fail('linkTooLong');
  try {
    const content = base64urlnopad.decode(expense.replace(/=+$/, ''));
    if (check !== undefined && check.toLowerCase() !== checkOf(content)) return fail('linkDamaged');
    return readExpense(content);
  } catch {
    return fail('linkDamaged');
  }
}

/** A link as pasted, perhaps with the rest of its message around it. */
export function readLink(pasted: string): Reading {
  const query = /\/receive\?(\S*)/.exec(pasted)?.[1];
  if (query === undefined) return fail('notAnExpense');
  const param = (name: string): string | undefined =>
    new RegExp(`(?:^|&)${name}=([\\w-]*)`).exec(query)?.[1];
  return readLinkParams({ expense: param('expense'), check: param('check') });
}

import { base64 } from '@scure/base';
import * as z from 'zod';
import type { IncomingFile } from '@/core/interfaces/documents';
import { categorySchema } from '@/core/models/category';
import { parseWith } from '@/core/models/parse';
import {
  amountSchema,
  currencySchema,
  daySchema,
  reasonSchema,
  textSchema,
} from '@/core/models/primitives';
import { fail, succeed, type Result } from '@/core/result';
import { parseDescription } from '@/core/text/words';
import { jpegSize } from './jpeg';

export const EXPENSE_FILE = {
  format: 'kittiwake-expense',
  formatVersion: 1,
  extension: 'kittiwake',
  mimeType: 'application/vnd.kittiwake.expense+json',
  maxMegabytes: 10,
  /** A small file can describe a picture too large for a phone's memory. */
  maxMegapixels: 50,
} as const;

export const EXCHANGE_PROBLEMS = [
  'notAnExpense',
  'newerExpense',
  'badField',
  'badPhoto',
  'fileTooLarge',
  'fileUnreadable',
  'linkTooLong',
  'linkDamaged',
] as const;
export type ExchangeProblem = (typeof EXCHANGE_PROBLEMS)[number];

/** As if it had been typed here. Encoding replaces half an emoji, which SQLite would garble. */
const lineSchema = z.string().transform((text) => {
  const line = parseDescription(new TextDecoder().decode(new TextEncoder().encode(text)));
  return line.ok ? line.value : text.normalize();
});

const envelopeSchema = z.looseObject({ format: z.literal(EXPENSE_FILE.format) });

const factsSchema = z.object({
  sourceId: lineSchema.pipe(reasonSchema),
  date: daySchema,
  amount: amountSchema,
  currency: currencySchema,
  description: z.preprocess((text) => text ?? '', lineSchema.pipe(textSchema)),
  // Another app has categories of its own, and the user picks one when adding.
  category: categorySchema.nullable().catch(null),
});

/** An expense on its way between two apps. */
export type SentExpense = z.infer<typeof factsSchema> & { receipt: Uint8Array | null };
export type Reading = Result<SentExpense, ExchangeProblem>;

export function writeExpense({ receipt, ...facts }: SentExpense): Uint8Array {
  const { format, formatVersion } = EXPENSE_FILE;
  const content = { format, formatVersion, ...facts, receipt: receipt && base64.encode(receipt) };
  return new TextEncoder().encode(JSON.stringify(content));
}

function readReceipt(encoded: unknown): Result<Uint8Array | null, 'badPhoto'> {
  if (encoded == null) return succeed(null);
  try {
    // Android's encoder breaks lines unless told not to.
    const jpeg = base64.decode(String(encoded).replace(/\s/g, ''));
    const size = jpegSize(jpeg);
    const fits = size && size.width * size.height <= EXPENSE_FILE.maxMegapixels * 1e6;
    return fits ? succeed(jpeg) : fail('badPhoto');
  } catch {
    return fail('badPhoto');
  }
}

export function readExpense(bytes: Uint8Array): Reading {
  let content: z.infer<typeof envelopeSchema>;
  try {
    content = envelopeSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return fail('notAnExpense');
  }
  if (content.formatVersion !== EXPENSE_FILE.formatVersion) return fail('newerExpense');
  const facts = parseWith(factsSchema, content);
  if (!facts.ok) return fail('badField', facts.problem.values);
  const receipt = readReceipt(content.receipt);
  return receipt.ok ? succeed({ ...facts.value, receipt: receipt.value }) : receipt;
}

export async function readExpenseFile(file: IncomingFile): Promise<Reading> {
  const max = EXPENSE_FILE.maxMegabytes;
  if (file.size > max * 1e6) return fail('fileTooLarge', { max });
  return file.bytes().then(readExpense, () => fail('fileUnreadable'));
}

import * as z from 'zod';
import { CURRENCIES } from './currency';
import { LIMITS } from './limits';

export const idSchema = z.guid();

/** A local calendar day, `YYYY-MM-DD`. It is never converted between time zones. */
export const daySchema = z.iso.date().regex(/^(19|2\d)/, 'Expected a year from 1900 to 2999');
export type Day = z.infer<typeof daySchema>;

export const instantSchema = z.iso.datetime({ offset: true });

export const currencySchema = z
  .string()
  .refine((code) => CURRENCIES.has(code), 'Expected an ISO 4217 currency code');

/** Amounts are integer minor units. */
export const amountSchema = z.int().min(1).max(LIMITS.amount);
export const amountOrZeroSchema = z.int().min(0).max(LIMITS.amount);
export const signedAmountSchema = z.int().min(-LIMITS.amount).max(LIMITS.amount);
export const signedTotalSchema = z.int().min(-LIMITS.purseTotal).max(LIMITS.purseTotal);

const NOT_BLANK = [/\S/, 'Expected some text'] as const;
export const nameSchema = z
  .string()
  .max(LIMITS.nameLength)
  .regex(...NOT_BLANK);
export const textSchema = z.string().max(LIMITS.textLength);
export const reasonSchema = textSchema.regex(...NOT_BLANK);

/** Shares, quantities and percentages have two decimals and are calculated as whole hundredths. */
export const toHundredths = (decimal: number): number => Math.round(decimal * 100);

export function decimalSchema(min: number, max: number): z.ZodNumber {
  return z
    .number()
    .min(min)
    .max(max)
    .refine((value) => toHundredths(value) / 100 === value, 'Expected at most two decimals');
}

/** A field that a backup may leave out. */
export function orNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

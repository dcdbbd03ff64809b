import type * as z from 'zod';
import { fail, succeed, type Result } from '@/core/result';

export type Flaw = 'wrongType' | 'tooBig' | 'tooSmall' | 'notAllowed';

// zod's own messages are in English, and written for programmers.
const FLAWS: Partial<Record<z.core.$ZodIssueCode, Flaw>> = {
  invalid_type: 'wrongType',
  too_big: 'tooBig',
  too_small: 'tooSmall',
};

/** Reads data against a schema, naming the first place where it does not fit. */
export function parseWith<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
  within: readonly PropertyKey[] = [],
): Result<z.output<Schema>, 'invalidData'> {
  const parsed = schema.safeParse(data);
  if (parsed.success) return succeed(parsed.data);
  const [issue] = parsed.error.issues;
  const flaw = (issue && FLAWS[issue.code]) ?? 'notAllowed';
  return fail('invalidData', { place: within.concat(issue?.path ?? []).join('.'), flaw });
}

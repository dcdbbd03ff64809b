import type * as z from 'zod';
import { fail, succeed, type Result } from '@/core/result';

/** Reads data against a schema, naming the first place where it does not fit. */
export function parseWith<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): Result<z.output<Schema>, 'invalidData'> {
  const parsed = schema.safeParse(data);
  if (parsed.success) return succeed(parsed.data);
  const [issue] = parsed.error.issues;
  return fail('invalidData', { place: issue?.path.join('.') ?? '', detail: issue?.message ?? '' });
}

import * as z from 'zod';
import { daySchema, decimalSchema, idSchema, nameSchema, orNull } from './primitives';

export const SHARE_RANGE = { min: 0.01, max: 1 } as const;

/** What decides a person's part of the costs. */
export const berthSchema = z.object({
  share: decimalSchema(SHARE_RANGE.min, SHARE_RANGE.max),
  joinDate: daySchema,
  leaveDate: orNull(daySchema),
});
export type Berth = z.infer<typeof berthSchema>;

export const personSchema = z.object({
  id: idSchema,
  name: nameSchema,
  ...berthSchema.shape,
  /** People with the same household name pay and settle together. */
  household: orNull(nameSchema),
});
export type Person = z.infer<typeof personSchema>;

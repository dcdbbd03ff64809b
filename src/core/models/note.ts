import * as z from 'zod';
import { LIMITS } from './limits';
import { berthSchema } from './person';
import { daySchema, idSchema, instantSchema, nameSchema, signedTotalSchema } from './primitives';
import { voyageSchema } from './purse';

const subjectSchema = z.discriminatedUnion('kind', [
  // A null `before` is someone added, and a null `after` someone removed.
  z.object({
    kind: z.literal('person'),
    name: nameSchema,
    before: berthSchema.nullable(),
    after: berthSchema.nullable(),
  }),
  z.object({ kind: z.literal('voyage'), before: voyageSchema, after: voyageSchema }),
]);
export type NoteSubject = z.infer<typeof subjectSchema>;

const netChangeSchema = z.object({
  personId: idSchema,
  name: nameSchema,
  before: signedTotalSchema,
  after: signedTotalSchema,
});
export type NetChange = z.infer<typeof netChangeSchema>;

/** The ledger's record of a change to shares or dates. It moves no money and cannot be struck. */
export const noteSchema = z.object({
  id: idSchema,
  date: daySchema,
  at: instantSchema,
  subjects: z
    .array(subjectSchema)
    .min(1)
    .max(2 * LIMITS.people + 1),
  nets: z.array(netChangeSchema).max(2 * LIMITS.people),
});
export type Note = z.infer<typeof noteSchema>;

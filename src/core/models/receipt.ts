import * as z from 'zod';
import { idSchema, instantSchema } from './primitives';

/** An expense's photo. `id` names its file, and a replaced photo gets a new one. */
export const receiptSchema = z.object({
  id: idSchema,
  expenseId: idSchema,
  size: z.int().min(1),
  addedAt: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

/** A JPEG on its way into storage. */
export interface Photo {
  id: string;
  bytes: Uint8Array;
}

import * as z from 'zod';
import { categorySchema } from './category';
import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  instantSchema,
  orNull,
  textSchema,
} from './primitives';

/** An expense received from another app or device. It is not part of the ledger. */
export const inboundSchema = z.object({
  id: idSchema,
  receivedAt: instantSchema,
  status: z.enum(['pending', 'linked', 'added', 'dismissed']),
  sourceId: textSchema,
  date: daySchema,
  amount: amountSchema,
  currency: currencySchema,
  description: textSchema.default(''),
  category: orNull(categorySchema),
  photoId: orNull(idSchema),
  /** The ledger line that it was linked to or added as. */
  expenseId: orNull(idSchema),
});
export type InboundExpense = z.infer<typeof inboundSchema>;

import * as z from 'zod';
import { currencySchema, daySchema, idSchema, instantSchema, nameSchema } from './primitives';

export const voyageSchema = z.object({ startDate: daySchema, endDate: daySchema });
export type Voyage = z.infer<typeof voyageSchema>;

export const purseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  currency: currencySchema,
  ...voyageSchema.shape,
  createdAt: instantSchema,
});
export type Purse = z.infer<typeof purseSchema>;
export type PurseDetails = Omit<Purse, 'id' | 'createdAt'>;

import * as z from 'zod';
import { BUDGET_CATEGORIES, budgetCategorySchema } from './category';
import { LIMITS } from './limits';
import { amountOrZeroSchema, decimalSchema, orNull } from './primitives';

const quantitySchema = decimalSchema(0, LIMITS.quantity);

export const budgetLineSchema = z.object({
  category: budgetCategorySchema,
  /** Null takes the quantity from the voyage. */
  quantity: orNull(quantitySchema),
  /** Per unit. For a tip without a percentage, the fixed amount. */
  rate: orNull(amountOrZeroSchema),
  percent: orNull(decimalSchema(0, LIMITS.percent)),
});
export type BudgetLine = z.infer<typeof budgetLineSchema>;

export const budgetSchema = z.object({
  /** A skipper or cook who eats aboard and does not pay. */
  extraMouths: z.int().min(0).max(LIMITS.extraMouths).default(0),
  meterStart: orNull(quantitySchema),
  meterEnd: orNull(quantitySchema),
  lines: z.array(budgetLineSchema).max(BUDGET_CATEGORIES.length),
});
export type Budget = z.infer<typeof budgetSchema>;

import * as z from 'zod';

export const MEALS_ABOARD = ['breakfast', 'lunch', 'dinner'] as const;

/** The budget rows that are a quantity times a rate. */
export const RATED_CATEGORIES = [
  ...MEALS_ABOARD,
  'ashore',
  'fuel',
  'mooring',
  'dockage',
  'waterIce',
  'fees',
] as const;
export type RatedCategory = (typeof RATED_CATEGORIES)[number];

export const BUDGET_CATEGORIES = [...RATED_CATEGORIES, 'tip', 'contingency'] as const;
export const budgetCategorySchema = z.enum(BUDGET_CATEGORIES);
export type BudgetCategory = z.infer<typeof budgetCategorySchema>;

export const CATEGORIES = ['provisions', ...BUDGET_CATEGORIES] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

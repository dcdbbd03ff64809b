import { budgetSchema, type Budget } from '@/core/models/budget';
import { parseWith } from '@/core/models/parse';
import { succeed } from '@/core/result';
import type { Action } from './action';

export function saveBudget(budget: Budget): Action {
  return (snapshot) => {
    const parsed = parseWith(budgetSchema, budget);
    return parsed.ok ? succeed({ ...snapshot, budget: parsed.value }) : parsed;
  };
}

import { expect } from './app';

/**
 * Fills the open expense form. `category` and `paidBy` are as their chips read, and `reimburse` is
 * 'cash' or 'credit'.
 */
export async function fillExpense(user, details) {
  const { amount, category, description, date, paidBy, reimburse, spread } = details;
  if (amount) await user.type('Amount', amount);
  if (category) await user.choose(category);
  if (paidBy) await user.choose(paidBy);
  if (reimburse) {
    await user.choose(reimburse === 'cash' ? 'Reimburse in cash' : 'Credit on next round');
  }
  if (description) await user.type('Description', description);
  if (date) await user.type('Date', date);
  if (spread) await user.tap('Spread over the voyage', 'switch');
}

export async function saveForm(user) {
  await user.tap('Save');
  await expect(user.field('Amount')).toBeHidden();
}

/** From a tab with the "+", and back to it. */
export async function addExpense(user, details) {
  await user.tap('Add expense');
  await fillExpense(user, details);
  await saveForm(user);
}

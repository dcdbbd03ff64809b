import { expect, test } from './support/app';

test('an error goes when another field mends it, and leaving asks first', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.tap('New purse');
  await user.type('First day', '2026-06-10');
  await user.type('Last day', '2026-06-08');
  await user.type('Name', 'Backwards');
  await user.tap('Create purse');
  await user.sees('The voyage cannot end before it starts.');

  await user.type('First day', '2026-06-01');
  await expect(user.text('The voyage cannot end before it starts.')).toBeHidden();

  await user.tap('Back');
  await user.tap('Keep editing');
  await expect(user.field('Name')).toHaveValue('Backwards');
  await user.tap('Back');
  await user.tap('Discard');
  await user.sees('No purses yet');
});

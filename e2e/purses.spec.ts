import { expect, test, userOf } from './support/app';
import { createPurse } from './support/purses';

test('a purse survives a reload, and the app reopens on it', async ({ page, user }) => {
  await page.goto('/');
  await user.sees('No purses yet');
  await createPurse(user, { name: 'Tahiti', currency: 'XPF' });

  await page.goto('/');
  await user.isOn('Tahiti');
  await expect(user.byId('balance')).toHaveText(/^CFPF\s0$/);
  await user.tap('All purses');
  await user.sees('6 Jun – 15 Jun 2026');
});

test('a second tab is told that the first one has the database', async ({
  page,
  context,
  user,
}) => {
  await page.goto('/');
  await user.sees('No purses yet');
  const second = await context.newPage();
  await second.goto('/');
  await userOf(second).sees('Kittiwake is open in another tab');
});

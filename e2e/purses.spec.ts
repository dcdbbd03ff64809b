import { anExpense, aPerson, aSnapshot } from '../test/factories';
import { expect, test, userOf } from './support/app';
import { openPurse } from './support/backup';
import { setBudget } from './support/crew';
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

async function openSettings(user) {
  await user.tap(/^Purse menu/);
  await user.tap('Purse settings');
}

test('new dates show each net before and after, and an amount locks the currency', async ({
  user,
}) => {
  const people = [aPerson('Ana'), aPerson('Ben', { joinDate: '2026-06-11' })];
  await openPurse(user, aSnapshot({ people, entries: [anExpense(30_000, { spread: true })] }));
  await openSettings(user);
  await user.sees('The currency cannot change');
  await user.type('Last day', '2026-06-10');
  await user.tap('Save');
  await user.sees('Ben would join or leave outside the voyage’s dates.');

  await user.type('Name', 'Kornati');
  await user.type('Last day', '2026-06-20');
  await user.tap('Save');
  await expect(user.byId('net-change-Ben')).toContainText(/pays €100.00.*pays €120.00/);
  await user.tap('Save the change');
  await user.isOn('Kornati');
});

test('deleting a purse asks once, whatever is left unsaved', async ({ user }) => {
  await openPurse(user, aSnapshot());
  await user.tab('Budget');
  await user.type('Fees: Each', '140');
  await openSettings(user);
  await user.type('Name', 'Kornati');
  await user.tap('Delete purse');
  await user.tap('Delete for good');
  await user.isOn('Purses');
  await user.sees('No purses yet');
});

test('a new purse starts from an earlier one’s crew and rates', async ({ user }) => {
  await openPurse(user, aSnapshot({ people: [aPerson('Ana'), aPerson('Pia', { share: 0.5 })] }));
  await setBudget(user, { Lunch: '4', Dockage: { quantity: '3', rate: '90' } });
  await user.tap('All purses');
  await user.tap('New purse');
  await user.type('Name', 'Elba');
  await user.tap(/^Start from/);
  await user.page.getByRole('dialog').getByText('Dalmatia').click();
  await user.tap('Create purse');
  await user.isOn('Elba');

  await user.tab('Crew');
  await expect(user.byId('person-Pia')).toContainText('0.5 of a share');
  await user.sees('No rounds yet');
  await user.tab('Budget');
  await expect(user.byId('budget-lunch')).toHaveText('€48.00');
  await expect(user.field('Dockage: Per night')).toHaveValue('90.00');
  await user.sees('still needs quantities for: Dockage');
});

import { workedVoyage } from '../test/voyages';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';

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

test('the second half of a double tap does not land on the screen beneath', async ({
  page,
  user,
}) => {
  const { backup } = workedVoyage('cash-first');
  await openPurse(user, backup);
  await user.tap('Move money');
  await user.control('Back').hover();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
    await user.isOn(backup.purse.name);
  }
  await user.tap('Count cash');
  await user.isOn('Count cash');
});

test('deleting a purse asks nothing about a form left open beneath', async ({ user }) => {
  await openPurse(user, workedVoyage('cash-first').backup);
  await user.tap('Move money');
  await user.type('Amount', '5');
  await user.tap('Purse menu');
  await user.tap(/^Purse settings/);
  await user.type('Name', 'Half renamed');
  await user.tap('Delete purse');
  await user.tap('Delete for good');
  await user.sees('No purses yet');
});

test('the browser’s Back and reload ask before losing input, and the keyboard can save', async ({
  page,
  context,
  user,
}) => {
  await openPurse(user, workedVoyage('cash-first').backup);
  await user.tap('Move money');
  await user.type('Amount', '5');

  // page.goBack would wait for a navigation that must not happen.
  const browser = await context.newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await user.tap('Keep editing');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  await user.control('Cash banked', 'radio').press('Space');
  await user.field('Amount').press('Enter');
  await expect(user.byId('cash')).toHaveText('€95.00');
});

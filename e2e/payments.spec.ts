import { aPayment, aPerson, aRound, aSnapshot } from '../test/factories';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';
import { addPayments, editPerson, tick } from './support/crew';

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-06-10T10:00:00Z'));

const people = ['Ana', 'Ben', 'Cleo', 'Dan', 'Eva', 'Finn'].map((name) => aPerson(name));
const owing = (perShare, ...entries) =>
  aSnapshot({ people, entries: [aRound(perShare, { reason: 'opening' }), ...entries] });

test('one person pays within 3 taps, and everyone within 4', async ({ user }) => {
  await openPurse(user, owing(50_000));
  await user.tap(/^Ben/);
  await user.choose('Card');
  await user.tap('Save');
  expect(user.taps).toBe(3);
  await expect(user.byId('electronic')).toHaveText('€500.00');

  user.taps = 0;
  await user.tap('Collect payments');
  await user.choose('App');
  await tick(user, 'Everyone who owes');
  await user.tap('Save 5 payments');
  expect(user.taps).toBe(4);
  await expect(user.byId('electronic')).toHaveText('€3,000.00');
});

test('a batch saves all or nothing, and once on a double tap', async ({ user }) => {
  await openPurse(user, owing(50_000));
  await user.tap('Collect payments');
  await user.tap('Save');
  await user.sees('Tick at least one person.');
  await tick(user, 'Everyone who owes');
  await user.type('Amount from Finn', '12.345');
  await user.tap('Save 6 payments');
  await user.sees('Too many decimals');

  await user.type('Amount from Finn', '12,50');
  await user.control('Save 6 payments').evaluate((save) => [save.click(), save.click()]);
  await expect(user.byId('cash')).toHaveText('€2,512.50');
  await user.tap('All purses');
  await user.sees('7 entries');
});

test('10.54 and 8.44 pay a due of 18.98 in full, also before the voyage', async ({ user }) => {
  await openPurse(user, owing(1898));
  const rows = [
    { name: 'Ana', amount: '10.54', method: 'Card' },
    { name: 'Ben', amount: '20' },
  ];
  await addPayments(user, rows, { date: '2026-05-16', round: 'Opening round' });
  await expect(user.byId('electronic')).toHaveText('€10.54');

  await user.tab('Crew');
  await user.byId('due-Ana').click();
  await expect(user.field('Amount from Ana')).toHaveValue('8.44');
  await user.tap('Save');
  await expect(user.byId('due-Ana')).toContainText('Paid');
  await expect(user.byId('person-Ben')).toContainText('Paid ahead €1.02');
});

test('a household hands over one amount, which fills each member’s row', async ({ user }) => {
  await openPurse(user, owing(50_000));
  await editPerson(user, 'Ana', { household: 'The Holts' });
  await editPerson(user, 'Cleo', { household: 'The Holts', share: '0.5' });
  await user.tab('Home');
  await user.tap('Collect payments');
  const together = user.field('One amount for the household The Holts');
  await together.fill('900');
  await expect(user.field('Amount from Ana')).toHaveValue('600.00');
  await expect(user.field('Amount from Cleo')).toHaveValue('300.00');
  await user.type('Amount from Cleo', '250');
  await expect(together).toHaveValue('850.00');
  await user.tap('Save 2 payments');
  await expect(user.byId('cash')).toHaveText('€850.00');
});

test('a payment is corrected with a reason', async ({ page, user }) => {
  const payment = aPayment(people[0], 50_000);
  const snapshot = owing(50_000, payment);
  await openPurse(user, snapshot);
  await page.goto(`/purse/${snapshot.purse.id}/payments?corrects=${payment.id}`);
  await user.choose('Ben');
  await user.tap('Save');
  await user.sees('Give a reason.');
  await user.tap('Wrong person');
  await user.tap('Save');
  await user.tab('Crew');
  await expect(user.byId('due-Ana')).toContainText('Owes €500.00');
  await expect(user.byId('due-Ben')).toContainText('Paid');

  await page.goto(`/purse/${snapshot.purse.id}/payments?corrects=${payment.id}`);
  await user.sees('This entry is struck');
});

import { anExpense, aPayment, aPerson, aRound, aSnapshot } from '../test/factories';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';
import { addPeople, editPerson, issueRound } from './support/crew';

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-06-10T10:00:00Z'));

const [ana, ben] = [aPerson('Ana'), aPerson('Ben')];

test('acceptance 3: half a share owes half; acceptance 4: a late joiner owes nothing', async ({
  user,
}) => {
  await openPurse(user, aSnapshot());
  await addPeople(user, ['Ana', 'Pia']);
  await addPeople(user, ['Tom'], { joins: '2026-06-09' });
  await editPerson(user, 'Pia', { share: '0,5' });
  await issueRound(user, '500');

  await expect(user.byId('round')).toContainText('Opening round · 6 Jun');
  await expect(user.byId('due-Ana')).toContainText('Owes €500.00');
  await expect(user.byId('due-Pia')).toContainText('Owes €250.00');
  await expect(user.byId('round')).not.toContainText('Tom');
  await expect(user.byId('person-Tom')).not.toContainText('Round due');

  await user.tab('Home');
  user.taps = 0;
  await issueRound(user, '100');
  expect(user.taps).toBe(3);
  await expect(user.byId('person-Tom')).toContainText('Round due €100.00');
});

test('a change to the crew shows each net before and after, ahead of saving', async ({ user }) => {
  const entries = [aPayment(ana, 30_000), anExpense(30_000)];
  await openPurse(user, aSnapshot({ people: [ana, ben], entries }));
  await user.tab('Crew');
  await user.tap('Edit Ben');
  await user.type('Name', 'ana');
  await user.type('Share', '1.5');
  await user.type('Joins', '2026-07-01');
  await user.tap('Save');
  await user.sees('ana is already in the crew');
  await user.sees('Enter a number from 0.01 to 1.');
  await user.sees('Choose a day of the voyage');

  await user.type('Name', 'Ben');
  await user.type('Joins', '2026-06-06');
  await user.tap('Half share');
  await user.tap('Save');
  await expect(user.byId('net-change-Ben')).toContainText(/pays €150.00.*pays €100.00/);
  await expect(user.byId('net-change-Ana')).toContainText(/back €150.00.*back €100.00/);
  await user.tap('Cancel');
  await expect(user.field('Share')).toHaveValue('0.5');

  await user.tap('Remove from the crew');
  await expect(user.byId('net-change-Ana')).toContainText(/back €150.00.*is square/);
  await user.tap('Remove');
  await user.sees('1 person');

  await user.tap('Add people');
  await user.type('Names', 'Cleo');
  await user.tap('Add 1 person');
  await expect(user.byId('net-change-Cleo')).toContainText('pays €150.00');
  await user.tap('Save the change');
  await user.tap('Edit Ana');
  await user.sees('named in the ledger and cannot be removed');
});

test('a negative round lowers what is owed, and can be corrected', async ({ user }) => {
  const entries = [aRound(50_000, { reason: 'opening' })];
  await openPurse(user, aSnapshot({ people: [ana, ben], entries }));
  await issueRound(user, '-100.01', { date: '2026-06-08' });
  await user.sees('€100.01 less a share');
  await expect(user.byId('person-Ana')).toContainText('Round due €399.99');

  await user.tap('View in the ledger');
  await user.tap('Correct this');
  await expect(user.field('Amount per share')).toHaveValue('100.01');
  await expect(user.control('Lower what is owed', 'radio')).toBeChecked();
  await user.type('Amount per share', '50');
  await user.tap('Wrong amount');
  await user.tap('Save');
  await user.isOn('Round');
  await user.tap('Back');
  await user.sees('Budget change · 8 Jun');
  await expect(user.byId('person-Ana')).toContainText('Round due €450.00');
});

test('a link prefills a top-up, and a typed minus turns it round', async ({ page, user }) => {
  const snapshot = aSnapshot({ people: [ana, aPerson('Tom', { joinDate: '2026-06-12' })] });
  await openPurse(user, snapshot);
  await page.goto(`/purse/${snapshot.purse.id}/round?perShare=12550`);
  await expect(user.field('Amount per share')).toHaveValue('125.50');
  await expect(user.control('Top-up round', 'radio')).toBeChecked();
  await user.sees('Aboard then: Ana');

  await user.type('Amount per share', '-20');
  await expect(user.control('Lower what is owed', 'radio')).toBeChecked();
  await user.choose('Ask for money');
  await expect(user.field('Amount per share')).toHaveValue('20');
});

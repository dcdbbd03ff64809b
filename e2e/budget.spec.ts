import { aPerson, aSnapshot } from '../test/factories';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';
import { setBudget } from './support/crew';
import { createPurse } from './support/purses';

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-06-10T10:00:00Z'));

const NAMES = ['Ana', 'Ben', 'Cleo', 'Dan', 'Eva', 'Finn'];
const sixAboard = () => aSnapshot({ people: NAMES.map((name) => aPerson(name)) });

test('acceptance 2: 3,000 for six opens at 500 a share, within 15 taps of first launch', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await createPurse(user);
  await user.tab('Crew');
  await user.tap('Add people');
  await user.type('Names', 'Crew:\n1. Ana & Ben\n2. Cleo ✅\n3. Dan, Eva and Finn\n');
  await user.tap('Add 6 people');
  await setBudget(user, { Fees: '3,000' }, 'Issue opening round');
  expect(user.taps).toBeLessThanOrEqual(15);

  await user.tab('Crew');
  await expect(user.byId('round')).toContainText(/Opening round · 6 Jun.*€500.00 a share/);
  for (const name of NAMES) await expect(user.byId(`due-${name}`)).toContainText('Owes €500.00');
});

test('acceptance 5: 600 more is a round of 100, and a declined one stays on offer', async ({
  user,
}) => {
  await openPurse(user, sixAboard());
  await setBudget(user, { Fees: '3000' });
  await setBudget(user, { Fees: '3600' }, 'Issue difference round');
  await user.tab('Crew');
  await expect(user.byId('round').first()).toContainText(/Budget change · 10 Jun.*€100.00 a share/);

  await setBudget(user, { Fees: '4200' }, 'Not now');
  await setBudget(user, { Fees: '4500' }, 'Not now');
  await user.sees('leave €900.00 uncovered');
  await user.tap('Issue difference round');
  await setBudget(user, { Fees: '4200' });
  await user.tab('Crew');
  await expect(user.byId('round')).toContainText([
    '€50.00 less a share',
    '€150.00 a share',
    '€100.00 a share',
    '€500.00 a share',
  ]);
});

test('the worksheet is sized from the voyage, and names what is missing', async ({
  page,
  user,
}) => {
  await openPurse(user, sixAboard());
  await user.tab('Budget');
  const rates = user.field(/: (Per |Each|Percentage)/);
  await expect(rates).toHaveCount(11);
  const shown = await rates.evaluateAll((all) => all.map((one) => one.value + one.placeholder));
  expect(shown.join('')).toBe('');
  await user.sees('The charter fee and airfare are not part of the purse.');

  await user.type('Breakfast: Per meal', '3');
  await user.type('Extra mouths', '1');
  await expect(user.byId('budget-breakfast')).toHaveText('€210.00');
  await user.type('Fuel: Per hour', '8,50');
  await user.tap('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter how many, or clear the rate.');

  await user.choose('Meter readings');
  await user.type('Fuel: Meter at the start', '1240');
  await user.type('Fuel: Meter at the end', '1260');
  await user.type('Crew tip: Percentage', '10');
  await user.type('Contingency: Percentage', '5');
  await expect(user.byId('budget-total')).toHaveText('€437.00');
  await expect(user.byId('budget-per-share')).toHaveText('€72.84 a share');
  await expect(user.text('Check the marked fields.')).toBeHidden();
  await user.choose('Fixed amount');
  await setBudget(user, { 'Crew tip': '100' }, 'Not now');

  await page.reload();
  await expect(user.byId('budget-total')).toHaveText('€499.00');
  await expect(user.field('Fuel: Meter at the end')).toHaveValue('1260');
});

test('typed rates outlast a tab switch, and are not lost without a question', async ({ user }) => {
  await openPurse(user, sixAboard());
  await user.tab('Budget');
  await user.type('Fees: Each', '140');
  await user.tab('Crew');
  await user.tap('All purses');
  await user.tap('Keep editing');
  await user.tab('Budget');
  await expect(user.field('Fees: Each')).toHaveValue('140');
  await user.tap('All purses');
  await user.tap('Discard');
  await user.isOn('Purses');
});

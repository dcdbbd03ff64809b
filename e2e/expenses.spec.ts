import fr from '../src/i18n/translations/fr.json';
import {
  anExpense,
  aPayment,
  aPerson,
  aPurse,
  aReimbursement,
  aSnapshot,
  paidBy,
  someMoneyBack,
} from '../test/factories';
import { expect, test, userOf } from './support/app';
import { backUp, openExport, openPurse } from './support/backup';
import { addExpense, fillExpense, saveForm } from './support/expenses';

const [ana, ben] = [aPerson('Ana'), aPerson('Ben', { joinDate: '2026-06-10' })];
const funded = (...entries) =>
  aSnapshot({ people: [ana, ben], entries: [aPayment(ana, 50_000), ...entries] });

async function act(user, row, action) {
  await user.tab('Ledger');
  await user.tap(row);
  await user.tap(action);
}

async function expectPockets(user, snapshot, cash, electronic = '€0.00') {
  await user.page.goto(`/purse/${snapshot.purse.id}`);
  await expect(user.byId('cash')).toHaveText(cash);
  await expect(user.byId('electronic')).toHaveText(electronic);
}

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-06-08T10:00:00Z'));

test('a cash expense takes three taps, and one that a person paid five', async ({ page, user }) => {
  await openPurse(user, funded());
  await user.tap('Add expense');
  await expect(user.field('Amount')).toBeFocused();
  await page.keyboard.type('42.10');
  await expect(user.control('Other', 'radio')).toBeInViewport({ ratio: 1 });
  await expect(user.control('Save')).toBeInViewport({ ratio: 1 });
  await user.choose('Fuel');
  await saveForm(user);
  expect(user.taps).toBe(3);
  await expect(user.byId('cash')).toHaveText('€457.90');

  user.taps = 0;
  await addExpense(user, { amount: '20', category: 'Fees', paidBy: 'Ana', reimburse: 'cash' });
  expect(user.taps).toBe(5);
  await expect(user.byId('cash')).toHaveText('€437.90');
  await expect(user.byId('spent')).toHaveText('€62.10');

  await addExpense(user, { amount: '30', paidBy: 'Ana', reimburse: 'credit' });
  await expect(user.byId('spent')).toHaveText('€92.10');
  await expect(user.byId('cash')).toHaveText('€437.90');
});

test('five taps also hold in a crew of twenty', async ({ user }) => {
  const people = Array.from({ length: 20 }, (_, place) => aPerson(`Hand ${place + 1}`));
  await openPurse(user, aSnapshot({ people }));
  await user.tap('Add expense');
  await fillExpense(user, { amount: '20', category: 'Fees', paidBy: 'A person' });
  await user.tap('Cash for Hand 17');
  await saveForm(user);
  expect(user.taps).toBe(5);
  await expect(user.byId('cash')).toHaveText('−€20.00');
});

test('the form names a bad amount, who is aboard, short cash and a duplicate', async ({ user }) => {
  await openPurse(user, funded());
  await user.tap('Add expense');
  await user.type('Amount', '0');
  await user.tap('Save');
  await user.sees('The amount must be greater than zero.');
  await user.type('Amount', '1.234');
  await user.sees('Too many decimals');

  await user.sees('Aboard then: Ana');
  await fillExpense(user, { amount: '600', spread: true });
  await expect(user.text('Aboard then')).toHaveCount(0);
  await user.sees('Cash would be €100.00 short');
  await saveForm(user);
  await expect(user.byId('cash')).toHaveText('−€100.00');

  await user.tap('Add expense');
  await user.type('Amount', '600');
  await user.tap('Save');
  await user.sees('Already entered?');
  await user.tap('Cancel');
  await expect(user.field('Amount')).toHaveValue('600');
  await user.tap('Save');
  await user.tap('Save anyway');
  await expect(user.byId('spent')).toHaveText('€1,200.00');
});

test('with no people it asks for one first, and a stale address shows a way back', async ({
  page,
  user,
}) => {
  const snapshot = aSnapshot();
  await openPurse(user, snapshot);
  await user.tap('Add expense');
  await user.sees('Who is aboard?');
  await page.goto(`/purse/${snapshot.purse.id}/reimburse?expenseId=gone`);
  await user.sees('Entry not found');
  await user.tap('Go back');
  await user.isOn('Dalmatia');
});

test('yen, dinar and rupiah keep their own decimals', async ({ user }) => {
  for (const [currency, amount, shown] of [
    ['JPY', '1000', /¥1,000$/],
    ['JOD', '1.234', /JOD\s1\.234$/],
    ['IDR', '25,000,000', /IDR\s25,000,000\.00$/],
  ]) {
    await openPurse(user, aSnapshot({ purse: aPurse({ currency }), people: [ana] }));
    await addExpense(user, { amount });
    await expect(user.byId('spent')).toHaveText(shown);
  }
});

test('digits typed before a busy page gets to its timers are all kept', async ({ page, user }) => {
  await openPurse(user, funded());
  await user.tap('Count cash');
  await user.field('Counted').evaluate((field) => field.blur());
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await user.field('Counted').focus();
  await page.keyboard.type('12.');
  await page.clock.runFor(10);
  await page.keyboard.type('50');
  await expect(user.field('Counted')).toHaveValue('12.50');
});

test.describe('in a French locale', () => {
  test.use({ locale: 'fr-FR' });

  test('12,50 is saved as typed while the field still has the focus', async ({ page, user }) => {
    // The purse is seeded in English, and then the app follows the device again.
    await page.goto('/');
    await page.evaluate(() => localStorage.setItem('preferences', '{"language":"en"}'));
    await openPurse(user, funded());
    await page.addInitScript(() => localStorage.removeItem('preferences'));
    await page.reload();
    await user.tap(fr.shell.addExpense);
    await expect(user.field(fr.common.amount)).toBeFocused();
    await page.keyboard.type('12,50');
    // A real click would move the focus first, which a tap on a phone does not.
    await user.control(fr.common.save).evaluate((save) => [save.click(), save.click()]);
    await expect(user.byId('spent')).toHaveText(/^\D*12,50\D*$/);
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an expense at 17:31 on 3 July is dated 3 July, also in Auckland', async ({
    browser,
    baseURL,
    page,
    user,
  }) => {
    await page.clock.setFixedTime('2026-07-03T17:31:00-07:00');
    await openPurse(user, aSnapshot({ people: [ana] }));
    await addExpense(user, { amount: '9' });
    await user.tab('Ledger');
    await user.sees(/\b3 Jul/);

    await openExport(user);
    const auckland = userOf(await browser.newPage({ baseURL, timezoneId: 'Pacific/Auckland' }));
    await openPurse(auckland, JSON.parse((await backUp(user)).bytes.toString()));
    await auckland.tab('Ledger');
    await auckland.sees(/\b3 Jul/);
    await auckland.page.close();
  });
});

test('reimbursing in part and money back stop at their caps, and can be corrected', async ({
  user,
}) => {
  const snapshot = funded(anExpense(10_000, { description: 'Gas', ...paidBy(ana) }));
  await openPurse(user, snapshot);
  await act(user, /^Gas/, 'Reimburse');
  await expect(user.field('Amount')).toHaveValue('100.00');
  await user.type('Amount', '100.01');
  await user.tap('Save');
  await user.sees('Too much: only €100.00 is still unpaid.');
  await user.type('Amount', '40');
  await user.choose('App');
  await saveForm(user);

  await user.tap('Money back');
  await user.type('Amount', '101');
  await user.tap('Save');
  await user.sees('Too much: only €100.00 can still come back.');
  await user.type('Amount', '25');
  await user.choose('Purse cash');
  await saveForm(user);
  await expectPockets(user, snapshot, '€525.00', '−€40.00');

  for (const [row, amount, pockets] of [
    [/^Reimburse/, '100', ['€525.00', '−€100.00']],
    [/^Money back/, '80', ['€580.00', '−€100.00']],
  ]) {
    await act(user, row, 'Correct this');
    await user.type('Amount', amount);
    await user.tap('Wrong amount');
    await saveForm(user);
    await expectPockets(user, snapshot, ...pockets);
  }
});

test('a correction says what carries over, and asks when the payer changes', async ({ user }) => {
  const gas = anExpense(10_000, { description: 'Gas', ...paidBy(ana, 'cash') });
  const snapshot = funded(gas, aReimbursement(gas, 10_000), someMoneyBack(gas, 1000));
  await openPurse(user, snapshot);
  await act(user, /^Gas/, 'Correct this');
  await fillExpense(user, { amount: '120', description: 'Bottles' });
  await user.sees('The €100.00 already reimbursed carries over.');
  await user.sees('That leaves €20.00 unpaid');
  await user.tap('Save');
  await user.sees('Give a reason.');
  await user.tap('Wrong amount');
  await saveForm(user);
  await expectPockets(user, snapshot, '€410.00');

  await act(user, /^Bottles/, 'Correct this');
  await fillExpense(user, { paidBy: 'Purse electronic' });
  await user.sees('the €10.00 of money back is struck too');
  await user.tap('Wrong person');
  await user.tap('Save');
  await user.tap(/^No/);
  await expect(user.field('Amount')).toBeHidden();
  await expectPockets(user, snapshot, '€500.00', '−€120.00');
});

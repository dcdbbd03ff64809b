import { existsSync } from 'node:fs';
import { workedVoyage } from '../test/voyages';
import { expect, test } from './support/app';
import { addPayments, addPeople, issueRound, setBudget } from './support/crew';
import { addExpense, saveForm } from './support/expenses';
import { openEntry, strikeOpenEntry } from './support/ledger';
import { createPurse } from './support/purses';
import { countCash, markPaid, moveMoney, readLine } from './support/settle';

async function backToHome(user) {
  await user.isOn('Expense');
  await user.tap('Back');
  await user.tab('Home');
}

test('acceptance 1: a fresh install offers the sample, which stores nothing', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.sees('No purses yet');
  const storedBefore = await page.context().storageState({ indexedDB: true });

  await user.tap(/^View sample/);
  for (const tab of ['Ledger', 'Crew', 'Budget', 'Settle']) {
    await user.tab(tab);
    await user.isOn(tab);
    await user.sees('Sample voyage · read-only');
  }
  await user.tab('Home');
  await user.tap('Add expense');
  await user.type('Amount', '12');
  await expect(user.control('Save')).toBeDisabled();

  await page.goto('/');
  await user.sees('No purses yet');
  expect(await page.context().storageState({ indexedDB: true })).toEqual(storedBefore);
});

test('a voyage from budget to settlement survives a reload, and asks only for the app’s own files', async ({
  page,
  context,
  baseURL,
  user,
}) => {
  const asked = [];
  context.on('request', (request) => asked.push(request));
  await page.clock.setFixedTime('2026-06-15T18:00:00+02:00');
  await page.goto('/');

  await createPurse(user);
  await addPeople(user, ['Ana', 'Ben', 'Cy']);
  await setBudget(user, { Fees: '900' });
  await addPayments(user);
  await expect(user.byId('cash')).toHaveText('€900.00');

  await addExpense(user, { amount: '100' });
  await addExpense(user, { amount: '40', description: 'Ice, twice' });
  await addExpense(user, { amount: '60', category: 'Dockage', paidBy: 'Ben', reimburse: 'credit' });
  await openEntry(user, 'Ice, twice');
  await strikeOpenEntry(user);
  await backToHome(user);
  await expect(user.byId('balance')).toHaveText('€800.00');

  await user.tab('Settle');
  expect(await readLine(user, 'Ben')).toEqual({ remaining: 30_666, fromCash: 30_666 });
  for (const name of ['Ana', 'Ben', 'Cy']) await markPaid(user, name);

  await page.goto('/');
  await expect(user.byId('balance')).toHaveText('€0.02');
  await user.tab('Settle');
  await user.sees('Everyone is settled');
  await user.tab('Ledger');
  await user.sees('Entered twice');

  const isOwnFile = (request) =>
    request.method() === 'GET' &&
    existsSync(decodeURIComponent(request.url().replace(baseURL, 'dist/test/keeper')));
  expect(asked.length).toBeGreaterThan(0);
  expect(asked.filter((request) => !isOwnFile(request)).map((request) => request.url())).toEqual(
    [],
  );
});

test('ten days entered by tapping and typing give the worked figures', async ({ page, user }) => {
  const june = (day) => ({ date: `2026-06-${day}` });
  const byCard = { paidBy: 'Purse electronic' };
  await page.clock.setFixedTime('2026-06-20T18:00:00+02:00');
  await page.goto('/');

  await createPurse(user, { name: 'Törn 6/2026, Šibenik' });
  await addPeople(user, [...'ABCDEF']);
  await addPeople(user, ['G'], { share: '0,5' });
  await addPeople(user, ['H'], { joins: '2026-06-09' });
  await addPeople(user, ['I'], { leaves: '2026-06-11' });
  await issueRound(user, '783.34');
  await addPayments(
    user,
    [...'ABCD'].map((name) => ({ name, method: 'App' })),
    { date: '2026-05-16' },
  );
  await addPayments(
    user,
    [{ name: 'E', amount: '800' }, { name: 'F', amount: '500' }, { name: 'G' }, { name: 'I' }],
    june('06'),
  );

  await addExpense(user, { amount: '1.420,37', ...byCard, ...june('05') });
  await addExpense(user, {
    amount: '300',
    category: 'Fees',
    description: 'Deposit',
    ...byCard,
    ...june('06'),
  });
  await addExpense(user, {
    amount: '450',
    category: 'Moorings',
    description: 'Buoy',
    ...june('07'),
  });
  await openEntry(user, 'Buoy');
  await user.tap('Correct this');
  await user.type('Amount', '45');
  await user.type('Reason', 'Typed 450 for 45');
  await saveForm(user);
  await backToHome(user);

  await moveMoney(user, '300', june('08'));
  await addExpense(user, {
    amount: '18,50',
    category: 'Water and ice',
    paidBy: 'B',
    reimburse: 'cash',
    ...june('08'),
  });
  await addExpense(user, {
    amount: '210',
    category: 'Dockage',
    paidBy: 'C',
    reimburse: 'credit',
    ...june('09'),
  });
  await issueRound(user, '-100', june('10'));
  await user.tab('Home');
  await addExpense(user, {
    amount: '582.40',
    category: 'Meals ashore',
    description: '=Dinner "at the quay" <b>',
    ...june('11'),
  });
  await user.tab('Settle');
  await markPaid(user, 'I', { electronic: '452.26', ...june('11') });
  await user.tab('Home');
  await countCash(user, '2109.11', june('12'));
  await issueRound(user, '150', june('12'));
  await addPayments(user, [{ name: 'H', amount: '50', method: 'Card' }], june('12'));
  await addExpense(user, { amount: '750', category: 'Crew tip', spread: true, ...june('15') });
  await addExpense(user, {
    amount: '612.80',
    category: 'Fuel',
    spread: true,
    ...byCard,
    ...june('16'),
  });
  await openEntry(user, 'Deposit');
  await user.tap(/^Money back/);
  await user.type('Amount', '200');
  await user.type('Date', '2026-06-16');
  await saveForm(user);
  await backToHome(user);

  await expect(user.byId('cash')).toHaveText('€1,379.11');
  await expect(user.byId('electronic')).toHaveText('€297.93');
  await user.tab('Settle');
  for (const { name, remaining, refundFromCash } of workedVoyage('ten-days').figures.people) {
    expect(await readLine(user, name)).toEqual({ remaining, fromCash: refundFromCash });
  }
  await expect(user.byId('rounding')).toHaveText('€0.05');
  await user.sees('The cash was €20.00 short');
});

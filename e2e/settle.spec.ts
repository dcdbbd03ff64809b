import { aPayment, aPerson, aSettlement, aSnapshot, anExpense } from '../test/factories';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';
import { markPaid, readLine, settleLine } from './support/settle';

const ana = aPerson('Ana');
const ben = aPerson('Ben');

async function openSettle(user, parts, today = '2026-06-15') {
  await user.page.clock.setFixedTime(`${today}T18:00:00+02:00`);
  await openPurse(user, aSnapshot({ people: [ana, ben], ...parts }));
  await user.tab('Settle');
}

test('acceptance 8: a refund of 150 takes the 100 in cash, then 50 electronic', async ({
  user,
}) => {
  const entries = [aPayment(ana, 10_000), aPayment(ana, 5000, { method: 'app' })];
  await openSettle(user, { people: [ana], entries });
  await expect(settleLine(user, 'Ana')).toContainText('gets back€150.00');
  await expect(user.byId('split')).toHaveText('€100.00 from cash, €50.00 electronic');
});

test('debtors come first, pay in parts, and in the end everyone is settled', async ({ user }) => {
  await openSettle(user, { entries: [aPayment(ana, 50_000), anExpense(20_001)] });
  await expect(user.byId('direction')).toHaveText(['pays the purse', 'gets back']);
  await expect(settleLine(user, 'Ana')).toContainText('Cannot be funded yet');
  await expect(user.byId('rounding')).toHaveText('€0.01');

  await user.tap('Mark paid: Ben');
  await user.type('In cash', '');
  await user.tap('Save as paid');
  await user.sees('Enter an amount in cash, electronic or both.');
  await user.type('Electronic', '60');
  await expect(user.byId('afterwards')).toHaveText('Still owes afterwards€40.01');
  await user.control('Save as paid').dblclick();
  await user.tab('Settle');
  await user.sees('Paid €60.00, now owes €40.01');

  await markPaid(user, 'Ben');
  await expect(user.text('Cannot be funded')).toHaveCount(0);
  expect(await readLine(user, 'Ana')).toEqual({ remaining: 39_999, fromCash: 34_000 });
  await markPaid(user, 'Ana', { cash: '339.99', electronic: '60' });
  await user.sees('Everyone is settled');
  await user.tab('Home');
  await expect(user.byId('cash')).toHaveText('€0.01');
});

test('settling early warns of fuel and tip, and takes a chosen date', async ({ user }) => {
  const parts = {
    people: [ana, { ...ben, leaveDate: '2026-06-10' }],
    budget: { lines: [{ category: 'tip', rate: 30_000 }] },
    entries: [aPayment(ana, 20_000), aPayment(ben, 20_000, { method: 'app' })],
  };
  await openSettle(user, parts, '2026-06-11');
  await user.tap('Mark paid: Ben');
  await user.sees(/fuel and tip of €300.00 are still to come. About €100.00 of that falls to Ben/);
  await user.tap('All cash');
  await user.type('Date', '2026-06-10');
  await user.tap('Save as paid');
  await expect(settleLine(user, 'Ben')).toContainText(/Got back €200.00.*Settled/);
  expect(await readLine(user, 'Ana')).toEqual({ remaining: 20_000, fromCash: 0 });
  await user.tab('Ledger');
  await user.sees(/Wed,? 10 Jun/);
});

test('a late receipt reopens a line, and a settlement can be corrected', async ({ user }) => {
  const entries = [
    aPayment(ana, 50_000),
    anExpense(20_600),
    aSettlement(ben, 'toPurse', 10_300),
    anExpense(2000),
  ];
  await openSettle(user, { entries });
  await user.sees('Paid €103.00, now owes €10.00');

  await user.tab('Ledger');
  await user.tap(/^Settlement/);
  await user.tap('Correct this');
  await expect(user.field('In cash')).toHaveValue('103.00');
  await user.type('In cash', '113');
  await expect(user.byId('afterwards')).toContainText('Settles in full');
  await user.tap('Wrong amount');
  await user.tap('Save');
  await expect(user.field('In cash')).toHaveCount(0);
  await user.tap('Back');
  await user.tab('Settle');
  await expect(settleLine(user, 'Ben')).toContainText(/Paid €113.00.*Settled/);
});

test('a household in which one owes and one gets back is marked paid once', async ({ user }) => {
  const cleo = aPerson('Cleo');
  await openSettle(user, {
    people: [{ ...ana, household: 'The Holts' }, { ...ben, household: 'The Holts' }, cleo],
    entries: [aPayment(ana, 35_000), aPayment(cleo, 12_000, { method: 'app' }), anExpense(30_000)],
  });
  await expect(user.byId('settle-line')).toHaveCount(3);
  expect(await readLine(user, 'The Holts')).toEqual({ remaining: 15_000, fromCash: 5000 });

  await user.tap('For the group chat');
  expect((await user.byId('chat-text').textContent()).split('\n')).toEqual([
    'Dalmatia: settling up',
    'Spent in all: €300.00',
    '',
    '• Ben pays the purse €100.00',
    '• Ana gets back €250.00',
    '• Cleo gets back €20.00',
    '',
    'The Holts, together: €150.00 back',
  ]);
  await user.tap('Close');

  await markPaid(user, 'The Holts');
  await expect(user.text(/^Settled$/)).toHaveCount(2);
  await user.tab('Home');
  await expect(user.byId('cash')).toHaveText('€0.00');
  await expect(user.byId('electronic')).toHaveText('€20.00');
});

test('an unknown person leads back to Settle, and a line to its statement', async ({ user }) => {
  await user.page.goto('/purse/sample/settlement?personId=nobody');
  await user.tap('Go to Settle');
  await expect(settleLine(user, 'The Holts')).toBeVisible();
  await user.tap(/^Luca Ferri/);
  await expect(user.page).toHaveURL(/\/statement\//);
});

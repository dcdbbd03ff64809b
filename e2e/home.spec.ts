import {
  aPayment,
  aPerson,
  aRound,
  aSnapshot,
  aStrike,
  anExpense,
  paidBy,
} from '../test/factories';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';

const ana = aPerson('Ana');
const ben = aPerson('Ben');
const people = [ana, ben];

test('a new purse shows its next steps and nothing else', async ({ user }) => {
  await openPurse(user, aSnapshot());
  await expect(user.byId('next-steps').getByRole('button')).toContainText([
    'Add the crew',
    'Set a budget',
    'Collect the opening round',
  ]);
  await expect(user.byId(/^(who-owes|spending|forecast|pending-inbound)$/)).toHaveCount(0);
  await user.tap(/^Add the crew/);
  await expect(user.page).toHaveURL(/add-people$/);
});

test('Home shows spending and who owes, also for the group chat', async ({ user, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const struck = anExpense(4000, { category: 'fees' });
  const entries = [
    aRound(20_000, { reason: 'opening' }),
    aPayment(ana, 20_000, { method: 'app' }),
    aPayment(ben, 8000),
    anExpense(10_000, { category: 'fees' }),
    struck,
    aRound(5000, { date: '2026-06-09' }),
  ];
  const budget = { lines: [{ category: 'fees', rate: 9000 }] };
  await openPurse(user, aSnapshot({ people, entries, budget, strikes: [aStrike(struck)] }));

  await expect(user.byId('balance')).toHaveText('€180.00');
  await expect(user.byId('cash')).toHaveText('−€20.00');
  await user.sees('Cash is below zero');
  await expect(user.control('Fees: €100.00 spent of €90.00 budgeted', 'img')).toBeVisible();
  await expect(user.byId('next-steps')).toHaveCount(0);

  await user.tap('For the group chat');
  await user.tap('Share text');
  await expect(user.byId('chat-text')).toHaveCount(0);
  expect((await user.page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'Dalmatia: Top-up round, 9 Jun',
    '€50.00 a share. Still to pay:',
    '',
    '• Ana: €50.00',
    '• Ben: €170.00 (€120.00 of it from earlier rounds)',
    '',
    'Total: €220.00',
  ]);

  await user.tap('Ben €120.00 of it from earlier rounds €170.00');
  await expect(user.page).toHaveURL(new RegExp(`payments\\?personId=${ben.id}`));
});

test('the forecast says when the purse runs low, and prefills the top-up', async ({ user }) => {
  await user.page.clock.setFixedTime('2026-06-10T09:00:00+02:00');
  const entries = [
    aRound(66_000),
    ...people.map((person) => aPayment(person, 66_000)),
    anExpense(100_000),
    anExpense(2000, { category: 'fees', ...paidBy(ana) }),
    ...[6, 7, 8, 9].map((day) => anExpense(5000, { category: 'mooring', date: `2026-06-0${day}` })),
  ];
  await openPurse(user, aSnapshot({ people, entries }));

  await user.sees(/^Runs low on Fri,? 12 Jun$/);
  await expect(user.byId('spendable')).toHaveText('€100.00');
  await expect(user.control(/€120.00 now, and about −€200.00 expected/, 'img')).toBeVisible();
  await user.tap('Day by day');
  await user.sees('−€150.00');
  await user.tap('Done');

  await user.tap('Top up €100.00 a share');
  await expect(user.field(/share/i)).toHaveValue('100.00');
  await user.tap(/^Issue/);
  await user.sees('Collecting the €180.00 still owed would reach the end.');
});

test('the sample’s Home has every card, and sends nothing', async ({ page, user }) => {
  await page.goto('/purse/sample');
  await expect(user.byId(/^(who-owes|spending|forecast|pending-inbound)$/)).toHaveCount(4);
  await expect(user.control(/^Top up /)).toBeVisible();
  await user.tap('For the group chat');
  await expect(user.control('Share text')).toBeDisabled();
  await user.tap('Close');
  await user.tap(/^1 expense received/);
  await expect(page).toHaveURL(/inbound$/);
});

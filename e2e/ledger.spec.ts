import { correctEntry } from '@/core/actions/mistakes';
import { savePeople } from '@/core/actions/people';
import {
  after,
  anExpense,
  aPayment,
  aPerson,
  aReimbursement,
  aSnapshot,
  aTransfer,
  paidBy,
  someMoneyBack,
} from '@test/factories';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';
import { openEntry, strikeOpenEntry } from './support/ledger';

const ana = aPerson('Ana');
const ben = aPerson('Ben');
const purseWith = (...entries) =>
  aSnapshot({ people: [ana, ben], entries: [aPayment(ana, 50_000), ...entries] });

async function expectCash(user, amount) {
  await user.tab('Home');
  await expect(user.byId('cash')).toContainText(amount);
}

test('acceptance 6: a strike needs a reason, crosses the entry out and lowers the totals', async ({
  page,
  user,
}) => {
  const buoy = anExpense(4000, { description: 'Buoy' });
  const snapshot = purseWith(anExpense(10_000), buoy);
  await openPurse(user, snapshot);
  await expectCash(user, '€360.00');

  await openEntry(user, 'Buoy');
  await user.tap('Strike');
  await user.type('Reason', '   ');
  await user.tap('Strike entry');
  await user.sees('Give a reason');

  await user.type('Reason', 'The marina waived it');
  await user.tap('Strike entry');
  await expect(user.byId('entry-card')).toContainText('Struck: The marina waived it');
  await expect(user.control('Strike')).toHaveCount(0);
  await user.tap('Back');
  const row = user.control(/^Buoy, Struck: The marina waived it, €40.00/);
  await expect(row.getByText('Buoy')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(row.getByText('€40.00')).toHaveCSS('text-decoration-line', 'line-through');
  await expectCash(user, '€400.00');

  await page.goto(`/purse/${snapshot.purse.id}/strike/${buoy.id}`);
  await user.sees('This entry is struck');
});

test('striking a reimbursed expense asks whether the person still has the money', async ({
  user,
}) => {
  const ice = anExpense(2000, { description: 'Ice', ...paidBy(ben, 'cash') });
  const fish = anExpense(3000, { description: 'Fish', ...paidBy(ben, 'cash') });
  await openPurse(
    user,
    purseWith(
      ice,
      aReimbursement(ice, 2000),
      fish,
      aReimbursement(fish, 3000),
      someMoneyBack(fish, 500),
    ),
  );

  await openEntry(user, 'Ice');
  await strikeOpenEntry(user);
  await user.sees('Does Ben still have the money?');
  await user.tap('Cancel');
  await user.tap('Strike entry');
  await user.tap('Yes, keep the reimbursement');
  await user.isOn('Expense');
  await user.tap('Back');
  await expectCash(user, '€455.00');

  await openEntry(user, 'Fish');
  await strikeOpenEntry(user);
  await user.tap('No, strike it too');
  await expect(user.byId('linked-children').getByText('Struck: Entered twice')).toHaveCount(2);
  await user.tap('Back');
  await expectCash(user, '€480.00');
});

test('a corrected entry and its replacement lead to each other', async ({ user }) => {
  await openPurse(user, purseWith(aTransfer(20_000)));
  await openEntry(user, 'Cash withdrawn');
  await user.tap('Correct this');
  await user.type('Amount', '20');
  await user.tap('Wrong amount');
  await user.tap('Save');

  await user.byId('linked-replacedBy').getByRole('button').click();
  await expect(user.byId('entry-card')).toContainText('€20.00');
  await expect(user.byId('linked-replaces')).toContainText(/Struck: Wrong amount.*€200.00/);
});

test('a tablet shows the list beside the entry or note that is chosen', async ({ page, user }) => {
  const mistyped = anExpense(90_000, { description: 'Market' });
  const snapshot = after(
    purseWith(mistyped),
    correctEntry(
      { entryId: mistyped.id, reason: 'Typo' },
      anExpense(9000, { description: 'Market' }),
    ),
    savePeople([{ ...ben, share: 0.5 }]),
  );
  await page.setViewportSize({ width: 768, height: 1024 });
  await openPurse(user, snapshot);
  await user.tab('Ledger');
  const pane = user.byId('detail-pane');
  await expect(pane).toContainText('Ben: share was 1, now 0.5');
  await expect(pane.getByTestId('net-change-Ben')).toContainText(/€45.00.*€30.00/);

  await user.tap(/^Market, Struck/);
  await pane.getByTestId('linked-replacedBy').getByRole('button').click();
  await expect(pane.getByTestId('bearers')).toContainText(/Ana€60.00.*BenShare 0.5€30.00/);
  await user.isOn('Ledger');
  const list = await user.byId('ledger-list').boundingBox();
  expect((await pane.boundingBox()).x).toBeGreaterThanOrEqual(list.x + list.width);
});

test('every kind of entry in the sample opens, and leads to its correction', async ({
  page,
  user,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto('/purse/sample/ledger');
  const facts = {
    Round: 'Still owed',
    Payment: 'Method',
    Expense: 'Paid by',
    Reimbursement: 'Method',
    'Money moved': 'From',
    'Money back': 'came back',
    Settlement: 'Electronic',
    'Cash count': 'Expected',
  };
  for (const [kind, fact] of Object.entries(facts)) {
    await user.tap(/^Kind/);
    await user.choose(kind);
    await expect(user.byId('entry-card')).toContainText(fact);
    await user.tap('Correct this');
    await user.isOn('Correct entry');
    await user.tap('Back');
  }
});

test('an expense shows its receipt, and leads on to what can follow it', async ({ page, user }) => {
  await page.goto('/purse/sample/ledger');
  await user.type('Search by text or amount', 'marina');
  await user.tap(/^Marina berth in Sami,.*Has a receipt/);
  await expect(page.locator('img:visible')).toHaveCount(1);
  const screens = { Reimburse: /\/reimburse\?/, 'Money back': /\/money-back\?/, Send: /\/send\// };
  for (const [action, address] of Object.entries(screens)) {
    await user.tap(action);
    await expect(page).toHaveURL(address);
    await user.sees('Marina berth in Sami');
    await user.tap('Back');
  }
});

test('an unknown entry has a way back, and an empty ledger leads to the next step', async ({
  page,
  user,
}) => {
  const snapshot = aSnapshot();
  await openPurse(user, snapshot);
  await page.goto(`/purse/${snapshot.purse.id}/entry/nothing`);
  await user.tap('Go back');
  await user.tab('Ledger');
  await user.sees('Nothing in the ledger yet');
  await user.tap('Add the crew');
  await expect(page).toHaveURL(/add-people$/);
});

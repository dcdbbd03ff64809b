import { aCashCount, aPayment, aPerson, aSnapshot, anExpense } from '../test/factories';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';
import { countCash, moveMoney, readLine } from './support/settle';

const ana = aPerson('Ana');
const purseWith = (...entries) => aSnapshot({ people: [ana], entries });

test.beforeEach(({ page }) => page.clock.setFixedTime('2026-06-10T09:00:00+02:00'));

test('acceptance 7: a count of 380 against 400 saves −20 and changes nothing', async ({ user }) => {
  await openPurse(user, purseWith(aPayment(ana, 40_000)));
  await countCash(user, '380');
  expect(user.taps).toBe(2);

  await expect(user.page).not.toHaveURL(/count-cash/);
  await user.page.reload();
  await expect(user.byId('cash')).toHaveText('€400.00');
  await user.tap('Count cash');
  await expect(user.byId('expected')).toHaveText('€400.00');
  await expect(user.byId('past-count')).toContainText(/€380.00, expected €400.00.*Short−€20.00/);
  await user.tap('Back');
  await user.tab('Ledger');
  await expect(user.byId('entry-row')).toHaveCount(2);
  await expect(user.control(/^Payment from Ana/)).toContainText('€400.00');
});

test('Settle offers to record a corrected count’s shortfall, until it is', async ({ user }) => {
  await openPurse(user, purseWith(aPayment(ana, 40_000), aCashCount(40_000, 3800)));
  await user.tab('Ledger');
  await user.tap(/^Cash count/);
  await user.tap('Correct this');
  await user.type('Counted', '380');
  await user.tap('Wrong amount');
  await user.tap('Save');
  await user.sees('Count saved: €20.00 short');

  await expect(user.field('Counted')).toHaveCount(0);
  await user.tap('Back');
  await user.tab('Settle');
  await user.sees('The cash was €20.00 short on 6 Jun');
  expect((await readLine(user, 'Ana')).remaining).toBe(40_000);
  await user.tap('Record the shortfall');
  await user.tap('Record expense');
  await expect(user.text('The cash was')).toHaveCount(0);
  expect((await readLine(user, 'Ana')).remaining).toBe(38_000);
});

test('after a surplus Settle offers money back, until it is added', async ({ user }) => {
  const deposit = anExpense(5000, { description: 'Bottle deposit' });
  await openPurse(user, purseWith(aPayment(ana, 40_000), deposit));
  await countCash(user, '362');
  await user.tab('Settle');
  await user.sees('The cash was €12.00 over on 10 Jun');
  await expect(user.control('Add the payment')).toBeVisible();
  await user.tap('Add money back');
  await user.tap(/^Bottle deposit/);
  await user.type(/^Amount/, '12');
  await user.tap(/^Save/);
  await user.isOn('Settle');
  await expect(user.text('The cash was')).toHaveCount(0);
});

test('a withdrawal takes at most 3 taps, and overdrawing warns but saves', async ({ user }) => {
  await openPurse(user, purseWith(aPayment(ana, 30_000, { method: 'card' })));
  await moveMoney(user, '200');
  expect(user.taps).toBeLessThanOrEqual(3);
  await expect(user.byId('cash')).toHaveText('€200.00');

  await user.tap('Move money');
  await user.type('Amount', '150');
  await user.sees('Electronic money would be €50.00 short');
  await user.tap('Save');
  await user.sees('Electronic money is below zero');
  await expect(user.byId('balance')).toHaveText('€300.00');
});

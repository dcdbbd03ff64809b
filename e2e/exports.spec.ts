import { readFileSync } from 'node:fs';
import { anExpense, aPayment, aPerson, aPurse, aSnapshot, newId, stamp } from '@test/factories';
import { expect, test } from './support/app';
import { openExport, openPurse } from './support/backup';

const jpeg = readFileSync('src/features/sample/receipts/marina.receipt');
const ana = aPerson('Ana');
const marina = anExpense(2000, { description: '<b>Šibenik</b>' });
const receipt = { id: newId(), expenseId: marina.id, size: jpeg.length, addedAt: stamp.now };
const snapshot = aSnapshot({
  purse: aPurse({ name: 'Törn 5/2027' }),
  people: [ana],
  entries: [aPayment(ana, 50_000), marina],
  receipts: [receipt],
});

test('the statement goes to the print dialog, with Home’s balance and the receipts', async ({
  page,
  user,
}) => {
  const printed = [];
  await page.exposeBinding('print', ({ frame }) => void printed.push(frame));
  await openPurse(user, snapshot, { [receipt.id]: jpeg });
  await expect(user.byId('balance')).toContainText('€480.00');
  await openExport(user);

  await user.tap('Include receipts', 'switch');
  await user.tap('Export PDF');
  await expect.poll(() => printed.length).toBe(1);
  const [frame] = printed;
  expect(await frame.title()).toContain('Törn 5-2027 statement');
  await expect(frame.locator('#ledger')).toContainText('<b>Šibenik</b>');
  await expect(frame.locator('#proof')).toContainText('All three come to €480.00.');
  expect(await frame.locator('img').evaluate((photo) => photo.naturalWidth)).toBeGreaterThan(0);
});

test.describe('where the comma is the decimal mark', () => {
  test.use({ locale: 'en-DE' });

  test('the spreadsheet downloads with semicolons', async ({ page, user }) => {
    await openPurse(user, snapshot);
    await openExport(user);
    const [download] = await Promise.all([page.waitForEvent('download'), user.tap('Export CSV')]);
    expect(download.suggestedFilename()).toBe('Törn 5-2027 ledger.csv');
    const lines = readFileSync(await download.path(), 'utf8').split('\r\n');
    expect(lines[0]).toMatch(/^\ufeffNo\.;Date;/);
    expect(lines[2]).toContain(';<b>Šibenik</b>;Provisions;;"20,00";EUR;"-20,00";');
  });
});

test('the sample shows both exports and sends neither', async ({ page, user }) => {
  await page.goto('/purse/sample/export');
  await expect(user.control('Export PDF')).toBeDisabled();
  await expect(user.control('Export CSV')).toBeDisabled();
});

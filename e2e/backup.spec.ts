import { readdirSync, readFileSync } from 'node:fs';
import { summarizeFigures } from '../dev/figureSummary';
import { fullPurse, restored, written } from '../test/backups';
import { aPayment, aPerson, aSnapshot } from '../test/factories';
import { expect, test } from './support/app';
import { backUp, backupOf, chooseBackup, openExport, openPurse } from './support/backup';

const VOYAGES = 'test/fixtures/voyages';
const ana = aPerson('Ana');
const snapshot = aSnapshot({
  people: [ana],
  entries: [aPayment(ana, 10_000), aPayment(ana, 2500)],
});

test('each worked voyage restores through the screen', async ({ page, user }) => {
  const files = readdirSync(VOYAGES).filter((name) => name.endsWith('.backup.json'));
  expect(files).not.toEqual([]);
  await page.goto('/');
  for (const name of files) {
    const file = readFileSync(`${VOYAGES}/${name}`);
    await user.tap(/^Restore a backup/);
    await chooseBackup(user, file);
    await user.tap('Restore purse');
    await user.isOn(JSON.parse(file).purse.name);

    await openExport(user);
    const stored = await restored((await backUp(user)).bytes);
    const expected = JSON.parse(readFileSync(`${VOYAGES}/${name.replace('backup', 'figures')}`));
    expect(summarizeFigures(stored.snapshot)).toEqual(expected);
  }
});

test('a purse with photos, strikes and notes comes out as it went in', async ({ page, user }) => {
  const purse = fullPurse(5, { photoBytes: 3000, entries: 80 });
  await page.clock.setFixedTime('2027-05-09T12:00:00Z');
  await openPurse(user, purse.snapshot, purse.photos);
  await page.reload();
  await openExport(user);

  const { name, bytes } = await backUp(user);
  expect(name).toMatch(/^Törn 5-2027 .* 2027-05-09\.backup\.json$/);
  expect(purse.snapshot.strikes).not.toEqual([]);
  expect(await restored(bytes)).toEqual(purse);
});

test('a restore shows what it would replace, and waits for a yes', async ({ page, user }) => {
  const older = backupOf({ ...snapshot, entries: snapshot.entries.slice(0, 1) });
  await openPurse(user, snapshot);
  await openExport(user);
  await user.tap(/^Restore a backup/);
  await chooseBackup(user, older);
  await user.sees('1 entry on this device is not in the backup');
  await expect(user.byId('in-backup')).toContainText(/1 Dec 2026.*€100\.00/);
  await user.tap('Replace purse');
  await user.tap('Cancel');

  await chooseBackup(user, older);
  await expect(user.byId('on-device')).toContainText('€125.00');
  await user.tap('Replace purse');
  await user.tap('Replace for good');
  await expect(user.byId('balance')).toHaveText('€100.00');
  await expect(page).toHaveURL(`/purse/${snapshot.purse.id}`);
  await user.tap('All purses');
  await expect(user.text('Dalmatia')).toHaveCount(1);
});

test('a refused file names the cause and changes nothing', async ({ page, user }) => {
  const file = String(await written({ snapshot }));
  await openPurse(user, snapshot);
  await page.goto('/restore');
  for (const [content, cause] of [
    [file.replace('"formatVersion":1', '"formatVersion":2'), 'Version mismatch'],
    [file.slice(0, 150), 'it has been cut short'],
    [file.replace('"amount":2500', '"amount":2600'), '“entries” has changed since it was made'],
    ['Date,Amount', 'This is not a Kittiwake backup'],
  ]) {
    await chooseBackup(user, content);
    await user.sees(cause);
  }
  await page.goto('/');
  await expect(user.byId('balance')).toHaveText('€125.00');
});

test('Home counts the entries that are newer than the last backup', async ({ page, user }) => {
  await openPurse(user, snapshot);
  await page.goto(`/purse/${snapshot.purse.id}/move-money`);
  await user.type('Amount', '20');
  await user.tap('Save');

  await user.tap(/^1 entry is newer than the last backup/);
  await backUp(user);
  await expect(user.text('newer than the last backup')).toHaveCount(0);
  await user.tap('Back');
  await user.isOn('Dalmatia');
  await expect(user.text('newer than the last backup')).toHaveCount(0);
});

test('the sample opens Export and makes no backup', async ({ page, user }) => {
  await page.goto('/purse/sample/export');
  await expect(user.control('Back up now')).toBeDisabled();
});

test.describe('in a phone’s browser', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a backup goes to the share sheet, and downloads if that refuses', async ({
    page,
    user,
  }) => {
    // Chromium on Linux has no share sheet. This one takes a single file.
    await page.addInitScript(() => {
      navigator.canShare = () => true;
      navigator.share = async ({ files }) => {
        if (window.sharedText) throw new DOMException('Refused', 'NotAllowedError');
        window.sharedText = await files[0].text();
      };
    });
    await openPurse(user, snapshot);
    await openExport(user);
    await user.tap('Back up now');
    const shared = await (await page.waitForFunction(() => window.sharedText)).jsonValue();
    expect((await restored(shared)).snapshot).toEqual(snapshot);

    await expect(user.byId('progress')).toHaveCount(0);
    expect((await restored((await backUp(user)).bytes)).snapshot).toEqual(snapshot);
  });
});

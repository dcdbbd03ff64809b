import { readFile } from 'node:fs/promises';
import { anExpense, aPerson, aSnapshot, newId, stamp } from '../test/factories';
import { userOf } from './support/app';
import { backUp, chooseBackup, openExport, openPurse } from './support/backup';
import { CREW_URL, expect, test } from './support/reader';
import { askForNewCode, crewIsUpToDate, openShare, turnOnSharing } from './support/sharing';

const aCrewedPurse = (parts) => aSnapshot({ people: [aPerson('Ana')], ...parts });

/** Shares a new purse. `copyStatus` asks the relay for the copy that the first code opens. */
async function sharedPurse(user, relay) {
  await openPurse(user, aCrewedPurse());
  const push = user.page.waitForRequest((request) => request.method() === 'PUT');
  const code = await turnOnSharing(user);
  const address = relay.url + new URL((await push).url()).pathname;
  return { code, copyStatus: async () => (await fetch(address)).status };
}

test('the invitation holds the code and its link, and turning off deletes the copy', async ({
  user,
  relay,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { code, copyStatus } = await sharedPurse(user, relay);
  await expect(user.control('QR code of the crew’s link', 'img')).toBeVisible();
  await user.tap('Send invitation');
  await user.sees('Copied');
  expect(await user.page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${CREW_URL}/#${code}`,
  );

  await user.tap('Back');
  await user.sees(/^Crew last updated /);
  await user.tab('Ledger');
  await user.tap(/^Push now/);
  await user.sees('Crew updated');

  await openShare(user);
  await user.tap('Share with the crew', 'switch');
  expect(await copyStatus()).toBe(200);
  await user.tap('Stop sharing');
  await expect.poll(copyStatus).toBe(404);
  expect(await turnOnSharing(user)).not.toBe(code);
});

test('offline, New code says that the old one still works, and holds the new one back', async ({
  user,
  relay,
  context,
}) => {
  const { code, copyStatus } = await sharedPurse(user, relay);
  await context.setOffline(true);
  await askForNewCode(user);
  await user.sees('The old code works until there is a connection.');
  await user.sees('Waiting for connection');
  await expect(user.byId('share-code')).toHaveCount(0);
  expect(await copyStatus()).toBe(200);

  await context.setOffline(false);
  expect(await user.byId('share-code').innerText()).not.toBe(code);
  await expect.poll(copyStatus).toBe(404);
});

test('Share shows receipts going up, and which were skipped', async ({ user, page }) => {
  const jpeg = await readFile('src/features/sample/receipts/fuel.receipt');
  const entries = ['Diesel', 'Ice', 'Bread'].map((description) => anExpense(900, { description }));
  const receipts = entries.map(({ id }) => ({
    id: newId(),
    expenseId: id,
    size: jpeg.length,
    addedAt: stamp.now,
  }));
  const photos = { [receipts[1].id]: jpeg, [receipts[2].id]: jpeg };
  await openPurse(user, aCrewedPurse({ entries, receipts }), photos);
  const heldBack = new Promise((resolve) => page.route(`**/receipts/${receipts[1].id}`, resolve));

  await turnOnSharing(user);
  await user.sees('1 of 3 receipts sent');
  await (await heldBack).continue();
  await crewIsUpToDate(user);
  await expect(user.byId('skipped')).toContainText(/1 receipt skipped.*Diesel/);
});

test('a restore on a new phone offers to replace the old copy, and the old phone is told', async ({
  user,
  relay,
  browser,
  baseURL,
}) => {
  const { code, copyStatus } = await sharedPurse(user, relay);
  await openExport(user);
  const { bytes } = await backUp(user);

  const newPhone = userOf(await browser.newPage({ baseURL }));
  await newPhone.page.goto('/restore');
  await chooseBackup(newPhone, bytes);
  await newPhone.tap('Restore purse');
  await newPhone.sees('This purse was shared before');
  await newPhone.tap('Open Share');
  await expect(newPhone.control('Share with the crew', 'switch')).not.toBeChecked();
  await newPhone.tap('Remove it and make a new code');
  expect(await newPhone.byId('share-code').innerText()).not.toBe(code);
  await expect.poll(copyStatus).toBe(404);
  await newPhone.page.close();

  await user.tap(/^Push now/);
  await user.tap('Crew sharing. This code no longer works');
  await user.isOn('Share');
  await askForNewCode(user);
  await crewIsUpToDate(user);
});

test('the sample shows Share, and nothing asks the network for anything', async ({
  user,
  page,
  baseURL,
}) => {
  const calls = [];
  page.on('request', (request) => {
    const isOwnFile = request.method() === 'GET' && request.url().includes(baseURL);
    if (!isOwnFile) calls.push(request.url());
  });
  await page.goto('/purse/sample/share');
  await user.sees('Sample voyage · read-only');
  await expect(user.byId('share-code')).toHaveText('DEMO-ONLY');
  await expect(user.control('Share with the crew', 'switch')).toBeDisabled();
  for (const name of ['Send invitation', 'Push update', 'New code']) {
    await expect(user.control(name)).toBeDisabled();
  }
  expect(calls).toEqual([]);
});

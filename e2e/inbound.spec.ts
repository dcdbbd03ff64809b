import { readFileSync } from 'node:fs';
import { anExpense, aPayment, aPerson, aPurse, aSnapshot, newId, stamp } from '../test/factories';
import { expect, test, userOf } from './support/app';
import { openPurse } from './support/backup';
import { saveForm } from './support/expenses';
import { createPurse } from './support/purses';
import { drawPicture, pickFile, shownPhoto } from './support/receipts';

const ana = aPerson('Ana');
const funded = ({ entries = [], ...parts } = {}) =>
  aSnapshot({ people: [ana], entries: [aPayment(ana, 50_000), ...entries], ...parts });

// Built from the documented format, as another app would.
const logbookExpense = (changes = {}) =>
  Buffer.from(
    JSON.stringify({
      format: 'kittiwake-expense',
      formatVersion: 1,
      sourceId: 'log-17',
      date: '2026-06-07',
      amount: 9840,
      currency: 'EUR',
      description: 'Diesel & 10% Šibenik',
      category: 'fuel',
      ...changes,
    }),
  );
const linkTo = (changes) => `/receive?expense=${logbookExpense(changes).toString('base64url')}`;

const chooseFile = (user, buffer) =>
  pickFile(user, 'Choose a file', { name: 'a.kittiwake', mimeType: 'application/json', buffer });

test('acceptance 11: the ledger is unchanged until Add or Link is tapped', async ({
  page,
  user,
}) => {
  await page.clock.install();
  await openPurse(user, funded());
  await page.goto(linkTo());
  await user.isOn('Inbound');
  await user.sees('Diesel & 10% Šibenik');
  await page.clock.fastForward('24:00:00');
  await user.tap('Back');
  await expect(user.byId('balance')).toHaveText('€500.00');

  await user.byId('pending-inbound').click();
  await user.tap('Add as new');
  await expect(user.field('Amount')).toHaveValue('98.40');
  await saveForm(user);
  await user.sees('Nothing is waiting');
  await user.tap('Back');
  await expect(user.byId('balance')).toHaveText('€401.60');

  await page.goto(linkTo());
  await user.sees('Already in the ledger');
  await user.tap('Link to that line');
  await user.sees('Nothing is waiting');
  await user.tap('Back');
  await expect(user.byId('balance')).toHaveText('€401.60');
  await expect(user.byId('pending-inbound')).toHaveCount(0);
});

test('an expense and its photo travel between two browser profiles', async ({
  browser,
  baseURL,
  context,
  page,
  user,
}) => {
  const berth = anExpense(7550, { description: 'Törn 5/2027', category: 'dockage' });
  const jpeg = await drawPicture(page, { width: 400, height: 600 });
  const receipt = { id: newId(), expenseId: berth.id, size: jpeg.length, addedAt: stamp.now };
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPurse(user, funded({ entries: [berth], receipts: [receipt] }), { [receipt.id]: jpeg });
  await user.tab('Ledger');
  await user.tap(/^Törn/);
  await user.tap('Send');
  await user.tap('Send as a link');
  await user.sees('Link copied');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  const [download] = await Promise.all([page.waitForEvent('download'), user.tap('Send as a file')]);
  expect(download.suggestedFilename()).toMatch(/5-2027 2026-06-06\.kittiwake$/);

  const mate = userOf(await browser.newPage({ baseURL }));
  const theirs = funded();
  await openPurse(mate, theirs);
  await mate.page.goto(`/purse/${theirs.purse.id}/inbound`);
  await chooseFile(mate, readFileSync(await download.path()));
  await mate.tap('Add as new');
  await saveForm(mate);
  await mate.tap(/^Törn.*Added/);
  await mate.sees('€75.50');
  expect(await shownPhoto(mate)).toMatchObject({ size: [400, 600], bottomLeft: 'dark' });

  await mate.tap('Back');
  await mate.tap('Paste a link');
  await mate.type('Link', `Here it is: ${link}.`);
  await mate.tap('Receive');
  await mate.tap('Link to that line');
  await mate.tap('Use the received photo');
  await mate.tap(/^Törn.*Linked/);
  expect((await shownPhoto(mate)).size).toEqual([400, 600]);
  await mate.page.close();
});

test('an arrival is kept until it has a purse, which is asked when there are several', async ({
  page,
  user,
}) => {
  await page.goto(linkTo());
  await user.sees('There is no purse to put it in yet.');
  await page.reload();
  await user.sees('There is no purse to put it in yet.');
  await user.tap('Back');
  await user.sees('1 received expense needs a purse');
  await createPurse(user);
  await user.sees('1 received expense needs a purse');

  await openPurse(user, funded({ purse: aPurse({ name: 'Ionian' }) }));
  await user.tap('1 received expense needs a purse');
  await user.sees('Which purse is it for?');
  await user.tap(/^Ionian/);
  await user.isOn('Inbound');
  await user.tap('Dismiss');
  await user.sees('Nothing is waiting');
  await user.tap(/tap to bring back/);
  await expect(user.byId('pending-item')).toHaveCount(1);

  await page.goto(linkTo({ sourceId: 'log-18' }));
  await user.sees('Which purse is it for?');
});

test('likely lines come first, another currency is retyped, and bad input changes nothing', async ({
  page,
  user,
}) => {
  const entries = [
    anExpense(9840, { description: 'Fuel dock', date: '2026-06-08' }),
    anExpense(300, { description: 'Ice', date: '2026-06-12' }),
  ];
  await openPurse(user, funded({ entries }));
  await page.goto(linkTo().slice(0, -20));
  await user.sees('cut short');

  await page.goto(linkTo());
  await user.tap('Link to a line');
  await expect(user.byId('likely-lines').getByRole('button')).toHaveText([/Fuel dock/]);
  await user.tap(/^Fuel dock/);

  for (const [file, message] of [
    [Buffer.alloc(10_000_001), 'at most 10 MB'],
    [logbookExpense({ amount: 98.4 }), 'Its “amount” is missing or not valid'],
    [logbookExpense({ receipt: '/9j/wAARCAAQABAD' }), 'Its receipt photo is damaged'],
  ]) {
    await chooseFile(user, file);
    await user.sees(message);
    await user.sees('Nothing is waiting');
  }

  await chooseFile(user, logbookExpense({ sourceId: 'log-19', currency: 'USD' }));
  await user.tap('Add as new');
  await user.sees('It was received as US$98.40. Enter what it cost in EUR.');
  await expect(user.field('Amount')).toHaveValue('');
});

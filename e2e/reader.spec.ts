import { readFileSync } from 'node:fs';
import { aPayment, aPurse } from '../test/factories';
import { sharedVoyage } from '../test/sharedVoyage';
import { publish } from './support/publisher';
import { CREW_URL, enterCode, expect, joinAs, pickName, test } from './support/reader';

const JPEG = readFileSync('src/features/sample/receipts/supermarket.receipt');

const paidUp = (snapshot) => ({
  ...snapshot,
  entries: [...snapshot.entries, aPayment(snapshot.people[1], 30_000)],
});

async function pullDown({ page }) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 200, y: 150 });
  for (const y of [200, 260, 320, 380]) await touch('touchMove', { x: 200, y });
  await touch('touchEnd');
}

test('a link opens the purse, leaves the address, and the name is asked once', async ({
  crew,
  relay,
}) => {
  const { code } = await publish(relay, sharedVoyage());
  const response = await crew.page.goto(`/#${code}`);
  expect(response.headers()['content-security-policy']).toContain("script-src 'self'");
  await pickName(crew, 'Bartholomew');
  await expect(crew.page).toHaveURL(`${CREW_URL}/purse`);
  await expect(crew.byId('round-due')).toContainText('€300.00');

  await crew.page.goto('/');
  await expect(crew.byId('settled-now')).toContainText('€73.27');
  await crew.tap('Menu');
  await crew.tap('Change name');
  await pickName(crew, 'Ingeborg');
  await expect(crew.byId('settled-now')).toContainText('€373.27');

  await crew.tab('Summary');
  await expect(crew.byId('balance')).toHaveText('€446.54');
  await crew.tab('Ledger');
  await expect(crew.control('Add expense')).toBeHidden();
  await crew.tap(/^Supermarket/);
  await expect(crew.byId('entry-card')).toContainText('€213.46');
  await expect(crew.control(/Strike|Correct/)).toBeHidden();
});

test('a link also works in a tab that shows the code screen, and stays out of its history', async ({
  crew,
  relay,
}) => {
  const { code } = await publish(relay, sharedVoyage());
  await crew.page.goto('/#ZZZZ-ZZZZ');
  await crew.sees('Code not found');
  await joinAs(crew, code, 'Bartholomew');

  const history = await crew.page.evaluate(() => navigation.entries().map(({ url }) => url));
  expect(history.filter((url) => url.includes('#'))).toEqual([]);
});

test('the code screen needs none of the purse’s script, which is fetched again after a failure', async ({
  crew,
  relay,
}) => {
  const { code } = await publish(relay, sharedVoyage());
  const script = /\/following-\w+\.js$/;
  await crew.page.route(script, (route) => route.abort());
  await crew.page.goto(`/#${code}`);
  await crew.sees('No connection');

  await crew.page.unroute(script);
  await crew.tap('Open purse');
  await pickName(crew, 'Bartholomew');
});

test('a bad code is explained at its field, and a dead link leaves the address too', async ({
  crew,
}) => {
  await crew.page.goto('/#ZZZZ-ZZZZ');
  await crew.sees('Code not found');
  await expect(crew.page).toHaveURL(`${CREW_URL}/`);
  await expect(crew.field('Crew code')).toHaveValue('ZZZZ-ZZZZ');
  await enterCode(crew, 'ZZZZ');
  await crew.sees('A code has 8 letters and digits.');
  await enterCode(crew, 'ZZZZ-ZZZ0');
  await crew.sees('No code has “0” in it.');
});

test('refreshing downloads only what changed, and a tampered update leaves the copy', async ({
  crew,
  relay,
}) => {
  const snapshot = sharedVoyage();
  const shared = await publish(relay, snapshot);
  await joinAs(crew, shared.code, 'Bartholomew');

  const answer = crew.page.waitForResponse(/\/purses\//);
  await crew.tap('Refresh');
  expect((await answer).status()).toBe(304);
  await crew.sees('Up to date');

  await shared.push(paidUp(snapshot), (sealed) => sealed.with(60, sealed[60] ^ 1));
  await crew.page.clock.setFixedTime(Date.now() + 3.5 * 3_600_000);
  await crew.page.reload();
  await crew.sees('The latest update is damaged, so your copy was kept.');
  await crew.sees('Last updated 3 hours ago');
  await expect(crew.byId('settled-now')).toContainText('€73.27');

  await shared.push(paidUp(snapshot));
  await pullDown(crew);
  await expect(crew.byId('settled-now')).toContainText('€373.27');
});

test('a receipt is fetched when opened and then kept, and a skipped one says so', async ({
  crew,
  relay,
}) => {
  const snapshot = sharedVoyage();
  const [harbour, supermarket] = snapshot.receipts;
  const shared = await publish(relay, snapshot, [harbour.id]);
  await shared.pushReceipt(supermarket.id, JPEG);
  const fetched = [];
  crew.page.on('request', (request) =>
    fetched.push(...(request.url().match(/receipts\/.+/) ?? [])),
  );

  await joinAs(crew, shared.code, 'Ingeborg');
  await crew.tab('Receipts');
  await expect(crew.control(/^Harbour dues/)).toContainText('Photo skipped');
  expect(fetched).toEqual([]);

  const photo = crew.page.getByRole('img', { name: 'Photo of the receipt' });
  await crew.tap(/^Supermarket/);
  await expect(photo).toBeVisible();
  await crew.page.reload();
  await expect(photo).toBeVisible();
  expect(fetched).toEqual([`receipts/${supermarket.id}`]);
});

test('another purse replaces this one only when agreed, and leaving wipes it', async ({
  crew,
  relay,
}) => {
  const first = await publish(relay, sharedVoyage());
  const second = await publish(relay, { ...sharedVoyage(), purse: aPurse({ name: 'Cyclades' }) });
  await joinAs(crew, first.code, 'Ingeborg');

  await crew.page.goto(`/#${second.code}`);
  await crew.sees('Your copy of Dalmatia will be removed.');
  await crew.tap('Cancel');
  await crew.tap('Back');
  await crew.isOn('Dalmatia');

  await crew.tap('Menu');
  await crew.tap('Enter another code');
  await enterCode(crew, `${CREW_URL}/#${second.code}`);
  await crew.tap('Switch purse');
  await pickName(crew, 'Ingeborg');
  await crew.isOn('Cyclades');

  const stored = async () =>
    JSON.stringify(await crew.page.context().storageState({ indexedDB: true }));
  expect(await stored()).toContain('followed');
  await crew.tap('Menu');
  await crew.tap('Leave this purse');
  await crew.tap('Leave');
  await crew.isOn('Kittiwake Crew');
  expect(await stored()).not.toContain('followed');
});

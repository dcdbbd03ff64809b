import { readFileSync } from 'node:fs';
import { deriveKeys } from '../src/core/sharing/keys';
import { sharedVoyage } from '../test/sharedVoyage';
import { openPurse } from './support/backup';
import { addExpense } from './support/expenses';
import { CREW_URL, enterCode, expect, joinAs, test } from './support/reader';
import { crewIsUpToDate, newCode, turnOnSharing } from './support/sharing';

const JPEG = readFileSync('src/features/sample/receipts/supermarket.receipt');

/** Ends on Home, and returns the code. */
async function shareVoyage(user) {
  const snapshot = sharedVoyage(JPEG.length);
  await openPurse(
    user,
    snapshot,
    Object.fromEntries(snapshot.receipts.map(({ id }) => [id, JPEG])),
  );
  const code = await turnOnSharing(user);
  await crewIsUpToDate(user);
  await user.tap('Back');
  return code;
}

async function goOfflineOnceStored({ page }) {
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
  await page.context().setOffline(true);
}

test('acceptance 9: after New code the old one is not found, and the new one opens the purse', async ({
  user,
  crew,
}) => {
  const oldCode = await shareVoyage(user);
  await joinAs(crew, oldCode, 'Bartholomew');
  const code = await newCode(user);

  await expect(async () => {
    await crew.tap('Refresh');
    await expect(crew.byId('copy-status')).toContainText('Code not found', { timeout: 1000 });
  }).toPass();
  await expect(crew.byId('round-due')).toContainText('€300.00');

  await crew.tap('Enter new code');
  await enterCode(crew, oldCode);
  await expect(crew.page.getByRole('alert')).toContainText('Code not found');

  await enterCode(crew, code.toLowerCase().replace('-', ' '));
  await crew.isOn('Dalmatia');
  await expect(crew.byId('copy-status')).not.toContainText('Code not found');
  await expect(crew.byId('round-due')).toContainText('€300.00');
});

test('acceptance 12: a push in airplane mode is queued, and sent when back online', async ({
  user,
  crew,
  context,
}) => {
  await joinAs(crew, await shareVoyage(user), 'Ingeborg');
  await context.setOffline(true);
  await addExpense(user, { amount: '100' });
  await user.tap(/^Push now/);
  await expect(user.control('Push now. Waiting for connection')).toBeVisible();
  await expect(user.byId('push-holdup')).toBeInViewport();
  await expect(user.byId('balance')).toHaveText('€346.54');
  await crew.tap('Refresh');
  await crew.sees('Up to date');
  await expect(crew.byId('settled-now')).toContainText('€373.27');

  await context.setOffline(false);
  await crewIsUpToDate(user);
  await crew.tap('Refresh');
  await expect(crew.byId('settled-now')).toContainText('€323.27');
});

test.describe('with the service workers', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 12: the waiting push survives a restart, and both apps open offline', async ({
    user,
    crew,
  }) => {
    const code = await shareVoyage(user);
    await joinAs(crew, code, 'Ingeborg');
    await goOfflineOnceStored(user);
    await addExpense(user, { amount: '100' });
    await user.tap(/^Push now/);
    await user.page.goto('/');
    await expect(user.control('Push now. Waiting for connection')).toBeVisible();
    await expect(user.byId('balance')).toHaveText('€346.54');

    await goOfflineOnceStored(crew);
    for (const address of ['/', `/#${code}`]) {
      await crew.page.goto(address);
      await crew.sees('No connection. This is your last copy.');
      await expect(crew.byId('settled-now')).toContainText('€373.27');
    }

    await user.page.context().setOffline(false);
    await crewIsUpToDate(user);
    await crew.page.context().setOffline(false);
    await expect(crew.byId('settled-now')).toContainText('€323.27');
  });
});

test('a receipt reaches the crew, and nothing readable reaches the relay', async ({
  user,
  crew,
  relay,
}) => {
  const requests = [];
  for (const { page } of [user, crew]) page.on('request', (request) => requests.push(request));
  const code = await shareVoyage(user);
  await addExpense(user, {
    amount: '987654.32',
    description: 'Spinnaker',
    paidBy: 'Ingeborg',
    reimburse: 'credit',
  });
  await user.tap(/^Push now/);
  await user.sees('Crew updated');

  await joinAs(crew, code, 'Ingeborg');
  await crew.tab('Ledger');
  await crew.sees('Spinnaker');
  await crew.tab('Receipts');
  await crew.tap(/^Supermarket/);
  await expect(crew.page.getByRole('img', { name: 'Photo of the receipt' })).toBeVisible();

  const toRelay = requests.filter((request) => request.url().startsWith(CREW_URL));
  const sent = toRelay.map((request) =>
    [
      request.method(),
      request.url(),
      JSON.stringify(request.headers()),
      request.postDataBuffer(),
    ].join(' '),
  );
  const bareCode = code.replace('-', '');
  const { lookupId, key } = await deriveKeys(bareCode);
  const seen = { requests: sent.join('\n'), log: relay.log(), database: await relay.dump() };
  expect(seen.requests).toContain(`GET ${CREW_URL}/purses/${lookupId}/receipts/`);
  expect(seen.requests).toContain('KWK');
  expect(seen.database).toContain('KWK');
  expect(seen.log).toContain('PUT');
  expect(seen.log).not.toContain(lookupId);

  const secrets = [
    'Dalmatia',
    'Ingeborg',
    'Spinnaker',
    '98765432',
    '987654.32',
    'JFIF',
    code,
    bareCode,
    key,
  ];
  for (const [place, text] of Object.entries(seen)) {
    expect(
      secrets.filter((secret) => text.includes(secret)),
      place,
    ).toEqual([]);
  }
});

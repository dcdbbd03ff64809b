import { randomUUID } from 'node:crypto';
import { standInRelay } from '../../dev/relay/standIn';
import { inProcess, outcome, purseOn, sharedPurseOn } from './support/client';

let now;
beforeEach(() => {
  now = Date.parse('2027-07-03');
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});
afterEach(() => jest.restoreAllMocks());

const refused = (error, seconds) => ({
  status: 429,
  json: { error },
  headers: { 'retry-after': String(seconds), 'access-control-allow-origin': '*' },
});

test('limits the requests of each address for a minute', async () => {
  const { app } = await standInRelay({ requestsPerMinute: 2 });
  const purse = await sharedPurseOn(inProcess(app));
  expect(await outcome(purse.get())).toBe('200');
  now += 15_000;
  expect(await purse.get()).toMatchObject(refused('too-many-requests', 45));
  expect(await outcome(purseOn(inProcess(app, '127.0.0.2'), purse).get())).toBe('200');
  now += 45_000;
  expect(await outcome(purse.get())).toBe('200');
});

test.each([
  ['reading unknown ids', (send) => purseOn(send).get()],
  ['reading receipts of unknown ids', (send) => purseOn(send).getReceipt(randomUUID())],
  ['sending receipts to unknown ids', (send) => purseOn(send).putReceipt(randomUUID())],
  ['deleting unknown ids', (send) => purseOn(send).delete()],
  ['pushing with wrong tokens', (send, id) => purseOn(send, { id }).push(2)],
  ['deleting with wrong tokens', (send, id) => purseOn(send, { id }).delete()],
])('after %s too often, even a right guess is refused for an hour', async (_, guess) => {
  const send = inProcess((await standInRelay({ guessesPerHour: 2 })).app);
  const purse = await sharedPurseOn(send);
  await guess(send, purse.id);
  expect((await guess(send, purse.id)).status).not.toBe(429);

  for (const attempt of [
    guess(send, purse.id),
    purse.get(),
    purse.getReceipt(randomUUID()),
    purse.push(2),
  ]) {
    expect(await attempt).toMatchObject(refused('too-many-guesses', 3600));
  }
  now += 3_600_000;
  expect((await purse.get()).text).toBe('ledger 1');
});

test('deleted ids, expired ids and missing receipts are not guesses', async () => {
  const { app, purses } = await standInRelay({ guessesPerHour: 1, retentionDays: 1 });
  const send = inProcess(app);
  const [expired, deleted] = [await sharedPurseOn(send), await sharedPurseOn(send)];
  now += 2 * 86_400_000;
  await deleted.delete();
  await purses.expireSome();
  const live = await sharedPurseOn(send);

  for (const read of [expired.get(), deleted.get(), live.getReceipt(randomUUID())]) {
    expect(await outcome(read)).toBe('404 not-found');
  }
  expect(await outcome(live.get())).toBe('200');
});

test('limits new purses for a day, and still takes pushes to the others', async () => {
  const { app, storage } = await standInRelay({ newPursesPerDay: 2 });
  const send = inProcess(app);
  const first = await sharedPurseOn(send);
  await first.push(2);
  await sharedPurseOn(send);

  expect(await purseOn(send).push(1)).toMatchObject(refused('too-many-purses', 86_400));
  expect(storage.held.size).toBe(2);
  expect(await outcome(first.push(3))).toBe('200');
});

test.each([
  ['ignores X-Forwarded-For by default', undefined, [200, 429, 429]],
  ['ignores it from an address that is not the proxy', ['127.0.0.9'], [200, 429, 429]],
  ['takes only the address that the proxy added', ['127.0.0.1'], [200, 200, 429]],
])('%s', async (_, trustedProxies, expected) => {
  const send = inProcess((await standInRelay({ requestsPerMinute: 1, trustedProxies })).app);
  const statuses = [];
  for (const client of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.2']) {
    statuses.push((await send('GET', '/health', { 'x-forwarded-for': client })).status);
  }
  expect(statuses).toEqual(expected);
});

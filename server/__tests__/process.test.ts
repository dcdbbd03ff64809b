import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnRelay } from '../../dev/relay/relayProcess';
import { queryOnce, throwawayDatabase } from '../../dev/relay/throwawayDatabase';
import { outcome, overHttp, purseOn, sharedPurseOn } from './support/client';

let database, relays;
beforeEach(async () => {
  relays = [];
  database = await throwawayDatabase();
});
afterEach(async () => {
  await Promise.all(relays.map((relay) => relay.stop('SIGKILL')));
  await database?.drop();
});

async function start(env = {}) {
  const relay = await spawnRelay({ DATABASE_URL: database.url, ...env });
  relays.push(relay);
  return { ...relay, send: overHttp(relay.url), port: new URL(relay.url).port };
}

async function logged(relay, message) {
  for (let tries = 0; tries < 3000 && !relay.log().includes(message); tries += 1) await sleep(10);
  expect(relay.log()).toContain(message);
}

/** A push whose headers the relay has read, and whose body is still to be sent. */
async function beginPush(relay, purse, version) {
  const headers = { ...purse.upload, 'x-version': version, expect: '100-continue' };
  const push = request(relay.url + purse.path, { method: 'PUT', headers });
  await once(push, 'continue');
  return push;
}

test('exits with one line when it has no database', async () => {
  await expect(start({ DATABASE_URL: '' })).rejects.toThrow(
    /^Exit 1: The relay cannot start: set DATABASE_URL .+\n$/,
  );
  await database.drop();
  await expect(start()).rejects.toThrow(
    /^Exit 1: The relay cannot start: the database at DATABASE_URL .+\n$/,
  );
});

test('two copies that start together on an empty database serve the same purses', async () => {
  const [one, other] = await Promise.all([start(), start()]);
  const purse = await sharedPurseOn(one.send);
  await purseOn(other.send, purse).push(2);
  expect((await purse.get()).text).toBe('ledger 2');
});

test('finishes a push before it stops, and wipes what has expired when it starts', async () => {
  const relay = await start();
  const [old, late] = [await sharedPurseOn(relay.send), purseOn(relay.send)];
  const push = await beginPush(relay, late, 1);
  const stopped = relay.stop();
  await logged(relay, 'Stopping');
  const [response] = await once(push.end('just in time'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);

  await queryOnce(
    database.url,
    `UPDATE purses SET updated_at = now() - interval '181 days' WHERE id = $1`,
    [old.id],
  );
  const next = await start();
  await logged(next, 'Wiped expired purses');
  expect((await purseOn(next.send, late).get()).text).toBe('just in time');
  expect(await outcome(purseOn(next.send, old).get())).toBe('404 not-found');
});

test('logs no lookup id, token or body, even at its most talkative', async () => {
  const relay = await start({ LOG_LEVEL: 'trace' });
  const purse = purseOn(relay.send);
  const receiptId = randomUUID();
  const body = 'sealed-bytes';

  await purse.push(1, body);
  await purse.putReceipt(receiptId, body);
  await purse.getReceipt(receiptId);
  await purse.delete(purse.writeToken);
  await purse.push(2, body, { 'content-type': body });
  await relay.send('GET', `${purse.path}/${body}?token=${purse.writeToken}`);
  await relay.send('GET', `${purse.path}%E0${body}`);

  const abandoned = (await beginPush(relay, purse, 2)).on('error', () => {});
  abandoned.write(body, () => abandoned.destroy());
  const notHttp = connect(relay.port, '127.0.0.1').end(
    `PUT ${purse.path} HTTP/1.1\r\n${body}\r\n\r\n`,
  );
  expect(await text(notHttp)).toMatch(/^HTTP\/1.1 400/);

  // PostgreSQL's report of a broken constraint quotes the whole row.
  await queryOnce(database.url, 'ALTER TABLE purses ADD CHECK (version < 3)');
  expect(await outcome(purse.push(3, body))).toBe('503 unavailable');
  await purse.delete();
  await relay.stop();

  const log = relay.log();
  const statuses = new Set(
    log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).status),
  );
  expect([...statuses].filter(Boolean).sort()).toEqual(
    expect.arrayContaining([200, 204, 403, 404, 415, 503]),
  );
  expect(statuses).not.toContain(500);
  for (const secret of [
    purse.id.slice(-12),
    receiptId,
    purse.writeToken,
    purse.deleteToken,
    body,
  ]) {
    const bytes = Buffer.from(secret);
    for (const form of [secret, bytes.toString('hex'), bytes.join()])
      expect(log).not.toContain(form);
  }
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteTokenOf } from '@/core/sharing/keys';
import { newId, problemOf, unwrap } from '@test/factories';
import { standInRelay } from '../../../../dev/relay/standIn';
import { createHttpRelay } from '@test/httpRelay';

const lookupId = 'a'.repeat(32);
const writeToken = 'b'.repeat(64);
const access = { lookupId, writeToken, deleteToken: deleteTokenOf(writeToken) };
const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
const receiptId = newId();

let close;
afterEach(() => close());

async function realRelay(settings, path = '') {
  const { app } = await standInRelay(settings);
  close = () => app.close();
  return createHttpRelay((await app.listen({ host: '127.0.0.1', port: 0 })) + path);
}

async function somethingElse(answer, patience) {
  const server = createServer((_request, response) => answer(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  close = () => server.close().closeAllConnections();
  return createHttpRelay(`http://127.0.0.1:${server.address().port}`, patience);
}

async function outcomesOfEveryCall(relay) {
  const results = await Promise.all([
    relay.putLedger(access, 1, bytes),
    relay.getLedger(lookupId),
    relay.deletePurse(access),
    relay.putReceipt(access, receiptId, bytes),
    relay.getReceipt(lookupId, receiptId),
    relay.deleteReceipt(access, receiptId),
  ]);
  return [...new Set(results.map(problemOf))];
}

test('every byte goes there and back, and an unchanged ledger is not sent again', async () => {
  const relay = await realRelay();
  unwrap(await relay.putLedger(access, 1, bytes));
  unwrap(await relay.putReceipt(access, receiptId, bytes.subarray(10, 200)));
  expect(unwrap(await relay.putLedger(access, 2, bytes)).receiptIds).toEqual([receiptId]);

  const ledger = unwrap(await relay.getLedger(lookupId));
  expect(ledger).toMatchObject({ sealed: bytes, version: 2 });
  expect(unwrap(await relay.getLedger(lookupId, ledger.etag))).toBeNull();
  expect(unwrap(await relay.getReceipt(lookupId, receiptId))).toEqual(bytes.slice(10, 200));
  unwrap(await relay.deleteReceipt(access, receiptId));
  expect(problemOf(await relay.getReceipt(lookupId, receiptId))).toBe('notFound');
});

test('each of the relay’s refusals has its own name', async () => {
  const relay = await realRelay({ maxReceiptBytes: 300, maxReceiptTotalBytes: 100 });
  unwrap(await relay.putLedger(access, 5, bytes));
  const problems = [
    await relay.putLedger(access, 4, bytes),
    await relay.putLedger({ lookupId, writeToken: 'c'.repeat(64) }, 6, bytes),
    await relay.putReceipt(access, receiptId, bytes),
    await relay.putReceipt(access, receiptId, new Uint8Array(301)),
    await relay.deletePurse(access),
    await relay.putLedger(access, 6, bytes),
    await relay.getLedger(lookupId),
  ].map(({ problem }) => problem);
  expect(problems).toEqual([
    { code: 'conflict', values: { version: 5 } },
    { code: 'forbidden' },
    { code: 'tooLarge', values: { scope: 'purse' } },
    { code: 'tooLarge', values: { scope: 'request' } },
    undefined,
    { code: 'gone' },
    { code: 'notFound' },
  ]);
});

test('a wrong path in the relay’s address is not an unknown code', async () => {
  expect(await outcomesOfEveryCall(await realRelay({}, '/wrong'))).toEqual(['unreachable']);
});

test.each([
  [200, { 'Content-Type': 'text/html' }, '<h1>Marina Wi-Fi</h1>'],
  [200, { 'Content-Type': 'application/json' }, '{"loggedIn":false}'],
  [302, { Location: '/login' }, ''],
  [403, { 'Content-Type': 'text/html' }, '<h1>Log in first</h1>'],
  [404, { 'Content-Type': 'text/html' }, '<h1>Not here</h1>'],
  [503, { 'Content-Type': 'application/json' }, '{'],
])('an answer of %i %j is neither success nor refusal', async (status, headers, body) => {
  const relay = await somethingElse((response) => response.writeHead(status, headers).end(body));
  expect(await outcomesOfEveryCall(relay)).toEqual(['unreachable']);
});

test.each([
  ['never answers', () => {}],
  ['stalls in its body', (response) => response.writeHead(200, { 'Content-Length': 9 }).write('x')],
  ['hangs up', (response) => response.destroy()],
])('a server that %s is given up on', async (_name, answer) => {
  const relay = await somethingElse(answer, { baseMs: 100, slowestBytesPerSecond: 1e9 });
  expect(await outcomesOfEveryCall(relay)).toEqual(['unreachable']);
});

test('a 429 says how long to wait', async () => {
  const relay = await somethingElse((response) =>
    response.writeHead(429, { 'Retry-After': 90 }).end(),
  );
  expect((await relay.getLedger(lookupId)).problem).toEqual({
    code: 'unreachable',
    values: { retryAfterMs: 90_000 },
  });
});

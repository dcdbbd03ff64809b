import fc from 'fast-check';
import { standInRelay } from '../../dev/relay/standIn';
import { inProcess, outcome, purseOn } from './support/client';

let send, purse, storage;
beforeEach(async () => {
  const relay = await standInRelay();
  storage = relay.storage;
  send = inProcess(relay.app);
  purse = purseOn(send);
});

const pushWith = (headers) => () => purse.push(1, 'ledger', headers);

test.each([
  ['a short id', '400 bad-lookup-id', () => send('GET', '/purses/abc')],
  ['a very long id', '400 bad-lookup-id', () => send('GET', `/purses/${'a'.repeat(5000)}`)],
  [
    'an id that is not hex',
    '400 bad-lookup-id',
    () => purseOn(send, { id: 'g'.repeat(32) }).push(1),
  ],
  ['an id with a line break', '400 bad-lookup-id', () => send('GET', `${purse.path}%0A`)],
  ['broken percent-encoding', '400 bad-url', () => send('GET', '/purses/%E0%A4%A')],
  ['a receipt id that is no UUID', '400 bad-receipt-id', () => purse.getReceipt('photo.jpg')],
  ['no token', '401 bad-token', pushWith({ authorization: undefined })],
  ['a short token', '401 bad-token', () => purse.delete('abc')],
  ['another scheme', '401 bad-token', pushWith({ authorization: `Basic ${'a'.repeat(64)}` })],
  ...[undefined, '', '0', '-1', '1.5', '1e3', 'two', '1, 2', '9'.repeat(16)].map((version) => [
    `version "${version}"`,
    '400 bad-version',
    pushWith({ 'x-version': version }),
  ]),
  ['an empty body', '400 empty-body', () => purse.push(1, '')],
  ['a body shorter than announced', '400 bad-request', pushWith({ 'content-length': '99' })],
  ['JSON', '415 bad-content-type', pushWith({ 'content-type': 'application/json' })],
  ['no content type', '415 bad-content-type', pushWith({ 'content-type': undefined })],
  ['an unknown method', '404 no-such-call', () => send('POST', purse.path)],
  ['a list of purses', '404 no-such-call', () => send('GET', '/purses')],
])('%s is answered with %s, and stores nothing', async (_, expected, request) => {
  const answer = await request();
  expect(await outcome(answer)).toBe(expected);
  expect(answer.json.message).toMatch(/^[A-Z].+\.$/);
  expect(storage.held.size).toBe(0);
});

test('no mix of valid and garbled parts is answered with a 5xx', async () => {
  const orGarbled = (...valid) => fc.oneof(fc.constantFrom(...valid), fc.string());
  const request = fc.tuple(
    fc.constantFrom('GET', 'HEAD', 'PUT', 'DELETE', 'POST', 'OPTIONS'),
    fc
      .tuple(orGarbled(purse.id), orGarbled('', '/receipts/'))
      .map((parts) => `/purses/${parts.join('')}`),
    fc.record({
      authorization: orGarbled(purse.upload.authorization),
      'content-type': orGarbled(purse.upload['content-type']),
      'x-version': orGarbled('1', '2'),
      'if-none-match': orGarbled('"1"'),
    }),
    fc.string(),
  );
  await fc.assert(
    fc.asyncProperty(request, async (parts) => {
      expect((await send(...parts)).status).toBeLessThan(500);
    }),
    { numRuns: 500 },
  );
});

test('a page on any origin may make every call and read every answer', async () => {
  const origin = 'https://crew.example';
  const preflight = await send('OPTIONS', purse.path, {
    origin,
    'access-control-request-method': 'PUT',
  });
  expect(preflight.headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': 'GET, PUT, DELETE',
    'access-control-allow-headers': 'Authorization, Content-Type, If-None-Match, X-Version',
  });
  expect((await purse.get({ origin })).headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'ETag, Last-Modified, Retry-After, X-Version',
  });
});

import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { standInRelay } from '../../dev/relay/standIn';
import { readSettings } from '../src/settings';
import { inProcess, outcome } from './support/client';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `_expo/static/js/web/entry-${HASH}.js`;
const FONT = `assets/node_modules/@fonts/Figtree.${HASH}.ttf`;
const BROWSER = { accept: 'text/html,*/*;q=0.8', 'accept-encoding': 'gzip, deflate, br, zstd' };

let folder, send;
beforeAll(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'kittiwake-'));
  const crewAppDir = path.join(folder, 'crew');
  for (const name of [
    'index.html',
    'sw.js',
    SCRIPT,
    `${SCRIPT}.br`,
    `${SCRIPT}.gz`,
    FONT,
    '../outside.txt',
  ]) {
    const file = path.join(crewAppDir, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, name);
  }
  send = inProcess((await standInRelay({ crewAppDir })).app);
});
afterAll(() => rmSync(folder, { recursive: true }));

test.each(['/', '/ledger', '/purse/1/entry/2?from=a.b'])(
  '%s opens the app under a strict policy',
  async (url) => {
    const { status, text, headers } = await send('GET', url, BROWSER);
    expect([status, text, headers['cache-control']]).toEqual([200, 'index.html', 'no-cache']);
    expect(headers['content-security-policy'].split('; ')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "connect-src 'self'",
        "frame-ancestors 'none'",
      ]),
    );
  },
);

test.each([
  [`/purses/${HASH}`, '404 not-found'],
  ['/purses/abc', '400 bad-lookup-id'],
  ['/purses', '404 no-such-call'],
  [`/purses/${HASH}/receipts`, '404 no-such-call'],
  ['/health/db', '404 no-such-call'],
  ['/_expo/static/js/web/entry-old.js', '404 no-such-call'],
])('%s is %s, and not the app', async (url, expected) => {
  expect(await outcome(send('GET', url, BROWSER))).toBe(expected);
});

test.each([
  ['/..%2foutside.txt', {}],
  ['/..%5coutside.txt', {}],
  ['/%00.js', {}],
  [`/${'a'.repeat(5000)}.js`, {}],
  ['/sw.js/more.js', {}],
  ['/sw.js', { 'if-match': '"other"' }],
  ['/ledger', { 'if-match': '"other"' }],
  ['/sw.js', { range: 'bytes=900-' }],
])('odd file request %# is refused with a 4xx', async (url, headers) => {
  expect(await outcome(send('GET', url, { ...BROWSER, ...headers }))).toMatch(/^4\d\d \w/);
});

test.each([
  [SCRIPT, 'public, max-age=31536000, immutable'],
  [FONT, 'public, max-age=31536000, immutable'],
  ['sw.js', 'no-cache'],
])('%s is cached as "%s"', async (name, expected) => {
  const { headers } = await send('GET', `/${name}`, BROWSER);
  expect(headers['cache-control']).toBe(expected);
  expect(
    (await send('GET', `/${name}`, { ...BROWSER, 'if-none-match': headers.etag })).status,
  ).toBe(304);
});

test.each([
  [BROWSER['accept-encoding'], 'br', '.br'],
  ['gzip, deflate', 'gzip', '.gz'],
  ['deflate', undefined, ''],
  [undefined, undefined, ''],
])('Accept-Encoding "%s" gets the %s file', async (accepted, encoding, ending) => {
  const { text, headers } = await send('GET', `/${SCRIPT}`, { 'accept-encoding': accepted });
  expect([text, headers['content-encoding']]).toEqual([SCRIPT + ending, encoding]);
  expect(headers['content-type']).toContain('javascript');
  expect(headers.vary).toMatch(/accept-encoding/i);
});

test('the policy lets the page reach the crash collector, without naming its key', async () => {
  const { crashCollectorUrl } = readSettings({
    CRASH_COLLECTOR_URL: 'https://key@sentry.example/42',
  });
  const { app } = await standInRelay({ crewAppDir: path.join(folder, 'crew'), crashCollectorUrl });
  const { headers } = await inProcess(app)('GET', '/', BROWSER);
  expect(headers['content-security-policy'].split('; ')).toContain(
    "connect-src 'self' https://sentry.example",
  );
});

test('without a build it serves only the API', async () => {
  const apiOnly = inProcess((await standInRelay({ crewAppDir: path.join(folder, 'none') })).app);
  expect(await outcome(apiOnly('GET', '/', BROWSER))).toBe('404 no-such-call');
  expect(await outcome(apiOnly('GET', '/health'))).toBe('200');
});

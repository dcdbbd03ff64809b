import { readSettings } from '../src/settings';

test('the default rate limits leave room for a crew behind one router', () => {
  expect(readSettings({})).toMatchObject({
    requestsPerMinute: 1200,
    guessesPerHour: 120,
    newPursesPerDay: 100,
  });
});

test('reads values as people write them, and takes an empty one as unset', () => {
  const env = { PORT: '', RETENTION_DAYS: ' 30 ', TRUSTED_PROXIES: '10.0.0.0/8, ::1' };
  expect(readSettings(env)).toMatchObject({
    port: 8787,
    retentionDays: 30,
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['MAX_LEDGER_BYTES', '2MB'],
  ['RETENTION_DAYS', '0'],
  ['GUESSES_PER_HOUR', '1.5'],
  ['LOG_LEVEL', 'loud'],
  ['TRUSTED_PROXIES', 'true'],
  ['CRASH_COLLECTOR_URL', 'sentry.example'],
  ['CRASH_COLLECTOR_URL', 'https://sentry.example;script-src'],
  ['DATABASE_URL', 'localhost'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must .+$`));
});

import { Platform } from 'react-native';

const SCRIPT = Platform.select({
  ios: '/private/var/containers/Bundle/Application/0A1B/Kittiwake.app/main.jsbundle',
  android: 'index.android.bundle',
});

test('an error that ends the app is first reported by position alone, without a native SDK', async () => {
  // The SDK would otherwise leave a timer running.
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.example/1';
  const endApp = jest.fn();
  ErrorUtils.setGlobalHandler(endApp);
  global.fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));
  jest.requireActual('../sentry');

  const error = new TypeError('Ana owes 642.19');
  error.stack = [
    'TypeError: Ana owes 642.19',
    '    at Ana (Dinner.js:642:19)',
    `    at settle (address at ${SCRIPT}:1:4711)`,
  ].join('\n');
  ErrorUtils.getGlobalHandler()(error, true);
  await jest.advanceTimersByTimeAsync(2000);

  const [[url, { body }], ...more] = fetch.mock.calls;
  expect([url.split('?')[0], more]).toEqual(['https://sentry.example/api/1/envelope/', []]);
  expect(body).not.toMatch(/Ana|642\.19|Dinner|0A1B/);
  expect(JSON.parse(body.split('\n')[2])).toMatchObject({
    level: 'fatal',
    contexts: { os: { name: Platform.OS } },
    exception: {
      values: [
        {
          type: 'TypeError',
          stacktrace: { frames: [{ filename: `app:///${SCRIPT.split('/').at(-1)}`, colno: 4712 }] },
        },
      ],
    },
  });
  expect(endApp).toHaveBeenCalledWith(error, true);
});

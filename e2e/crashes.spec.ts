import { aPayment, aPerson, aPurse, aRound, aSnapshot } from '../test/factories';
import { expect } from './support/app';
import { openPurse } from './support/backup';
import { test } from './support/collector';
import { CREW_URL, joinAs } from './support/reader';
import { turnOnSharing } from './support/sharing';

const people = [aPerson('Zenobia'), aPerson('Quirin')];
const voyage = aSnapshot({
  purse: aPurse({ name: 'Kornati' }),
  people,
  entries: [aRound(77_731), aPayment(people[0], 64_219)],
});
const CRASHED = 'This screen stopped working';

/** Makes a method of the browser throw an error that quotes the whole page, in each of its parts. */
const sabotage = (page, type, method) =>
  page.evaluateHandle(
    ([type, method]) => {
      const { prototype } = type === 'Date' ? Date : Intl[type];
      const original = Object.getOwnPropertyDescriptor(prototype, method);
      const quoted = `${location.href} ${document.body.textContent}`;
      function fail() {
        const message = `${quoted}\n    at Zenobia (${location.href}:642:19)`;
        throw Object.assign(new Error(message, { cause: quoted }), { name: 'Quirin', quoted });
      }
      Object.defineProperty(prototype, method, { value: fail, configurable: true });
      return { quoted, mend: () => void Object.defineProperty(prototype, method, original) };
    },
    [type, method],
  );

/** Until then, a fault would hit them too. */
async function hiddenTabsAreBuilt(page, lastTab) {
  await expect(page.locator('h1', { hasText: lastTab })).toBeAttached();
  await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle)));
}

const ownFrame = {
  filename: expect.stringMatching(/^app:\/\/\/_expo\/static\/js\/web\/\w+-[\da-f]{32}\.js$/),
  lineno: expect.any(Number),
  colno: expect.any(Number),
  in_app: true,
};

/** Checks every field of a request's envelope, and returns its one exception. */
function exceptionIn({ body, headers }) {
  const [header, item, event, ...more] = body.split('\n').map((line) => JSON.parse(line));
  const [{ stacktrace }] = event.exception.values;
  expect([Object.keys(header), item, more]).toEqual([
    ['event_id', 'sent_at', 'sdk'],
    { type: 'event' },
    [],
  ]);
  expect([headers.referer, headers.cookie]).toEqual([undefined, undefined]);
  expect(event).toEqual({
    event_id: header.event_id,
    timestamp: expect.any(Number),
    level: 'error',
    platform: 'javascript',
    environment: 'production',
    release: expect.stringMatching(/^kittiwake(-crew)?@[\d.]+$/),
    contexts: { os: { name: 'web' } },
    sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    exception: {
      values: [
        {
          type: expect.stringMatching(/^(Type)?Error$/),
          mechanism: { type: 'generic', handled: expect.any(Boolean) },
          stacktrace: { frames: stacktrace.frames.map(() => ownFrame) },
        },
      ],
    },
  });
  return event.exception.values[0];
}

test('a crash among names, amounts and a share code is reported without any of them', async ({
  page,
  user,
  collector,
}) => {
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await openPurse(user, voyage);
  const code = await turnOnSharing(user);
  expect([collector.requests, scripts.filter((url) => url.includes('sentry'))]).toEqual([[], []]);

  const fault = await sabotage(page, 'Date', 'toLocaleString');
  const quoted = await fault.evaluate(({ quoted }) => quoted);
  await user.tap('Push update');
  await user.sees(CRASHED);
  await expect.poll(() => collector.requests.length).toBeGreaterThan(0);
  expect(exceptionIn(collector.requests[0]).stacktrace.frames.length).toBeGreaterThan(3);

  // These two are meant to go uncaught.
  page.removeAllListeners('pageerror');
  await page.addScriptTag({
    content: `Promise.reject({ Zenobia: ${JSON.stringify(quoted)} }); null[${JSON.stringify(quoted)}];`,
  });
  const uncaught = () =>
    collector.requests.map(exceptionIn).filter(({ mechanism }) => !mechanism.handled);
  await expect
    .poll(() =>
      uncaught()
        .map(({ type }) => type)
        .sort(),
    )
    .toEqual(['Error', 'TypeError']);

  const sent = JSON.stringify(collector.requests);
  for (const secret of [
    'Kornati',
    'Zenobia',
    'Quirin',
    '777.31',
    '642.19',
    code,
    voyage.purse.id,
  ]) {
    expect(quoted).toContain(secret);
    expect(sent).not.toContain(secret);
  }
});

test('with the collector down, a crashed screen recovers and the purse still saves', async ({
  page,
  user,
  collector,
}) => {
  collector.isDown = true;
  await openPurse(user, voyage);
  await hiddenTabsAreBuilt(page, 'Settle');
  const fault = await sabotage(page, 'NumberFormat', 'format');
  await user.tap('Move money');
  await user.sees(CRASHED);
  await expect.poll(() => collector.requests.length).toBeGreaterThan(0);

  await fault.evaluate(({ mend }) => mend());
  await user.tap('Try again');
  await user.type('Amount', '12.34');
  await user.tap('Save');
  await expect(page).not.toHaveURL(/move-money/);
  await page.reload();
  await expect(user.byId('cash')).toHaveText('€654.53');
});

test('a crash in the crew app shows a way back, and its report passes the relay’s policy', async ({
  user,
  crew,
  collector,
}) => {
  await openPurse(user, voyage);
  await joinAs(crew, await turnOnSharing(user), 'Zenobia');
  await crew.tab('Ledger');
  await hiddenTabsAreBuilt(crew.page, 'Receipts');
  const fault = await sabotage(crew.page, 'NumberFormat', 'format');
  await crew.tap(/^Payment from/);
  await crew.sees(CRASHED);

  await expect.poll(() => collector.requests[0]?.headers.origin).toBe(CREW_URL);
  collector.requests.forEach(exceptionIn);
  await fault.evaluate(({ mend }) => mend());
  await crew.tap(/^Enter a \w+ code$/);
  await crew.tap('Back');
  await expect(crew.byId('settled-now')).toBeVisible();
});

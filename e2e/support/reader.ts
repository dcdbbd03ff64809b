import { withHostAt } from '../../dev/chromium';
import { TEST_RELAY_URL, TEST_SENTRY_DSN } from '../../dev/expoEnv';
import { UNLIMITED } from '../../dev/relay/relayProcess';
import { test as base, expect, userOf } from './app';
import { startRelay } from './relay';

export { expect };

/** Where the relay serves Kittiwake Crew, and where the bookkeeper's test build pushes. */
export const CREW_URL = TEST_RELAY_URL;

/** Adds `relay`, the real one on PostgreSQL, and `crew`, a user with a phone of their own. */
export const test = base.extend({
  relay: [
    async ({}, provide) => {
      const relay = await startRelay({ ...UNLIMITED, CRASH_COLLECTOR_URL: TEST_SENTRY_DSN });
      await provide(relay);
      await relay.close();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions, relay }, provide) =>
      provide(withHostAt(launchOptions, TEST_RELAY_URL, relay.url)),
    { scope: 'worker' },
  ],
  crew: async ({ browser }, provide) => {
    const context = await browser.newContext({ baseURL: CREW_URL, hasTouch: true });
    const page = await context.newPage();
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (line) => {
      if (line.text().includes('Content Security Policy')) faults.push(line.text());
    });
    await provide(userOf(page));
    await context.close();
    expect(faults).toEqual([]);
  },
});

export async function enterCode(crew, code) {
  await crew.type('Crew code', code);
  await crew.tap('Open purse');
}

export async function pickName(crew, name) {
  await crew.isOn('Who are you?');
  await crew.tap(name);
  await expect(crew.byId('settled-now')).toBeVisible();
}

/** From the invitation's link to that person's own figures. */
export async function joinAs(crew, code, name) {
  await crew.page.goto(`/#${code}`);
  await pickName(crew, name);
}

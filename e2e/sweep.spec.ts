import { emptySnapshot } from '../src/core/models/snapshot';
import { sampleVoyage } from '../src/features/sample/voyage/sampleVoyage';
import german from '../src/i18n/translations/de.json';
import { createTranslator } from '../src/i18n/translator';
import { aPurse, newId } from '../test/factories';
import { openPurse } from './support/backup';
import { publish } from './support/publisher';
import { expect, joinAs, test } from './support/reader';
import { crewIsUpToDate, turnOnSharing } from './support/sharing';
import { crowded, jpeg, MID_VOYAGE, photos } from './sweep/crowdedVoyage';
import { axeFaults, controlFaults, layoutFaults } from './sweep/faults';
import {
  beginnersStops,
  crewStops,
  keeperStops,
  purseStops,
  routesMissed,
  tour,
} from './sweep/stops';

const SMALLEST_PHONE = { width: 320, height: 568 };
const inEnglish = createTranslator('en').t;
const inGerman = createTranslator('de', german).t;

const APPS = {
  keeper: {
    stops: keeperStops(crowded),
    async open({ user }) {
      await user.page.clock.setFixedTime(MID_VOYAGE);
      await openPurse(user, crowded, photos);
      await turnOnSharing(user);
      await crewIsUpToDate(user);
      return user;
    },
  },
  crew: {
    stops: crewStops(crowded),
    async open({ crew, relay }) {
      await crew.page.clock.setFixedTime(MID_VOYAGE);
      const shared = await publish(relay, crowded);
      await shared.pushReceipt(crowded.receipts[0].id, jpeg);
      await joinAs(crew, shared.code, crowded.people[0].name);
      return crew;
    },
  },
};

/** Runs the checks at every stop on the smallest phone. Returns the addresses that it was at. */
async function expectNoFaults(user, t, stops, checks) {
  await user.page.setViewportSize(SMALLEST_PHONE);
  const faults = [];
  const visited = await tour(user, t, stops, async (place) => {
    for (const check of checks) {
      faults.push(...(await check(user.page)).map((fault) => `${place}: ${fault}`));
    }
  });
  expect(faults).toEqual([]);
  return visited;
}

for (const [app, { stops, open }] of Object.entries(APPS)) {
  test(`every ${app} screen is accessible and fits a small phone`, async ({
    user,
    crew,
    relay,
  }) => {
    const viewer = await open({ user, crew, relay });
    const checks = [layoutFaults, controlFaults, axeFaults];
    const visited = await expectNoFaults(viewer, inEnglish, stops, checks);
    expect(routesMissed(app, visited)).toEqual([]);
  });

  test(`every ${app} screen fits a small phone in German`, async ({ user, crew, relay }) => {
    const viewer = await open({ user, crew, relay });
    await viewer.page.goto('/preferences');
    await viewer.choose('Deutsch');
    await expect(viewer.control(inGerman('common.back'))).toBeVisible();
    await expectNoFaults(viewer, inGerman, stops, [layoutFaults]);
  });
}

test('empty states, a restore’s preview and the choice of purse are accessible and fit', async ({
  user,
}) => {
  const checks = [layoutFaults, controlFaults, axeFaults];
  await expectNoFaults(user, inEnglish, [['/']], checks);

  const empty = emptySnapshot(aPurse({ id: newId() }));
  await openPurse(user, crowded, photos);
  await openPurse(user, empty);
  await expectNoFaults(user, inEnglish, beginnersStops(empty, crowded), checks);
});

test('the sample opens every screen, marked, and can neither save nor send', async ({ user }) => {
  const COMMITS =
    /^(Save|Add \d|Issue round|Strike entry|Delete|Remove|Send |Share |Back up|New code|Dismiss|Record expense)/;
  async function sampleFaults(page) {
    const usable = page.getByRole('button', { name: COMMITS, disabled: false });
    const marks = await user.text(inEnglish('common.sample.marker')).count();
    return [...(await usable.allInnerTexts()), ...(marks === 1 ? [] : ['not marked'])];
  }
  const stops = purseStops(sampleVoyage(inEnglish), 'sample');
  const visited = await expectNoFaults(user, inEnglish, stops, [sampleFaults, layoutFaults]);
  expect(routesMissed('keeper', visited).filter((file) => file.startsWith('purse/'))).toEqual([]);

  await user.page.goto('/');
  await user.sees('No purses yet');
});

import { readdirSync } from 'node:fs';
import { writeLink } from '../../src/core/exchange/expenseLink';
import { crewPaths } from '../../src/features/reader/crewPaths';
import { keeperPaths } from '../../src/navigation/paths';
import { expect } from '../support/app';
import { backupOf, chooseBackup } from '../support/backup';

// A stop is an address, then the steps that each open a sheet or change the screen. Steps name
// controls by the keys of their strings, so that they work in every language.

const tap =
  (...keys) =>
  async ({ page }, t) => {
    for (const key of keys)
      await page
        .getByRole('button', { name: t(key) })
        .first()
        .click();
  };

const typeAndTap = (text, key) => async (user, t) => {
  await user.page.locator('input[inputmode=decimal]:visible').first().fill(text);
  await user.tap(t(key));
  // The question can follow a save, so it may come some frames after the tap.
  await user.page.getByRole('dialog').waitFor();
};

/** The screens that both apps have. */
function readingStops({ entries, notes, people, receipts, strikes }, paths) {
  const [{ id: photoId, expenseId }] = receipts;
  const lines = [expenseId, strikes[0].entryId, entries[0].id, notes[0].id, 'unknown'];
  return [
    ...lines.map((id) => [paths.entry(id)]),
    [paths.receipt(photoId)],
    [paths.statement(people[1].id)],
  ];
}

/** `saving` adds the steps that the sample cannot take. */
export function purseStops(snapshot, purseId = snapshot.purse.id) {
  const paths = keeperPaths(purseId);
  const saving = (...steps) => (purseId === snapshot.purse.id ? steps : []);
  const [person] = snapshot.people;
  const expense = snapshot.entries.find(({ reimburse }) => reimburse === 'credit');
  const payment = snapshot.entries.find(({ kind }) => kind === 'payment');
  return [
    [paths.home, tap('shell.menu.title'), tap('forecast.details.open')],
    [paths.ledger(), tap('ledger.filter.person')],
    [paths.crew()],
    [paths.budget(), ...saving(typeAndTap('7', 'common.save'))],
    [paths.settle(), tap('settle.count.short.action'), tap('chat.open')],
    ...readingStops(snapshot, paths),
    [paths.addPeople()],
    [paths.person(person.id), ...saving(typeAndTap('0.5', 'common.save'))],
    [paths.expense(), ...saving(tap('common.save'))],
    [paths.correct(expense)],
    [paths.payments(), ({ page }) => page.getByRole('checkbox').nth(2).click()],
    [paths.correct(payment)],
    [paths.round({ perShare: 123_456_789 })],
    [paths.reimburse(expense.id)],
    [paths.moneyBack(expense.id)],
    [paths.moveMoney()],
    [paths.countCash(), ...saving(typeAndTap('1234567', 'common.back'))],
    [paths.settlement(person.id)],
    [paths.householdSettlement(person.id)],
    [paths.strike(expense.id)],
    [paths.send(expense.id)],
    [paths.inbound(), tap('inbound.link.action')],
    [paths.export()],
    [paths.settings(), ...saving(tap('purses.delete.action'))],
    [paths.share(), ...saving(tap('sharing.newCode.action'))],
  ];
}

function receiveAddress({ inbound }) {
  const { link } = writeLink({ ...inbound[0], sourceId: 'logbook-2', receipt: null });
  return link.replace('kittiwake:/', '');
}

export function keeperStops(snapshot) {
  return [
    ...purseStops(snapshot),
    ['/new-purse', tap('purses.currency.label'), tap('purses.startFrom.label')],
    ['/preferences'],
    // Opened by its own address, the purse list would give way to the purse last used.
    ['/restore', tap('common.back')],
    [receiveAddress(snapshot).slice(0, -9)],
    ['/nowhere'],
  ];
}

/** With two purses on the device, of which `empty` is new. */
export function beginnersStops(empty, other) {
  const paths = keeperPaths(empty.purse.id);
  const tabs = [paths.home, paths.ledger(), paths.crew(), paths.budget(), paths.settle()];
  const others = [
    paths.expense(),
    paths.payments(),
    paths.inbound(),
    paths.share(),
    paths.export(),
  ];
  const choose = (content, heading) => async (user, t) => {
    await chooseBackup(user, content);
    await user.sees(t(heading));
  };
  return [
    ...[...tabs, ...others].map((address) => [address]),
    [
      '/restore',
      choose('{}', 'backup.restore.refused'),
      choose(backupOf(other), 'backup.restore.onDevice'),
    ],
    [receiveAddress(other), (user, t) => user.sees(t('inbound.receive.which'))],
  ];
}

export const crewStops = (snapshot) => [
  ['/', tap('reader.menu.title'), tap('reader.menu.title', 'reader.menu.leave')],
  ...['ledger', 'receipts', 'summary', 'name'].map((screen) => [`/purse/${screen}`]),
  ...readingStops(snapshot, crewPaths),
  ['/code'],
  ['/preferences'],
  ['/nowhere'],
];

async function settled(page) {
  await page.locator('h1:visible').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  });
}

/** Calls `look` with a name for each state on the way. Returns every address that it was at. */
export async function tour(user, t, stops, look) {
  const { page } = user;
  const visited = [];
  for (const [address, ...steps] of stops) {
    await page.goto(address);
    for (const [count, step] of [null, ...steps].entries()) {
      await step?.(user, t);
      await settled(page);
      visited.push(address.split('?')[0], new URL(page.url()).pathname);
      await look(count > 0 ? `${address} after step ${count}` : address);
      if (await page.locator('[aria-modal]').count()) await user.tap(t('common.close'));
    }
  }
  return visited;
}

/** The route files of an app that none of these addresses opens. */
export function routesMissed(app, addresses) {
  return readdirSync(`app/${app}`, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .filter((file) => {
      const route = `/${file}`
        .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
        .replace('+not-found', 'nowhere')
        .replace(/\[\w+\]/g, '[^/]+');
      return !addresses.some((address) => new RegExp(`^${route}/?$`).test(address));
    });
}

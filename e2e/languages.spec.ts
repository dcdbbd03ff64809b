import { readFileSync } from 'node:fs';
import { anExpense, aPayment, aPerson, aPurse, aSnapshot } from '@test/factories';
import { expect, test } from './support/app';
import { openExport, openPurse } from './support/backup';

const ana = aPerson('Ana');
const snapshot = aSnapshot({
  purse: aPurse({ name: 'Kornati' }),
  people: [ana],
  entries: [aPayment(ana, 150_000), anExpense(2000, { description: 'Market' })],
});

const TRANSLATION = /\/(de|es|fr|it|nl)-[\da-f]+\.js$/;

const speaks = (page, language) => expect(page.locator('html')).toHaveAttribute('lang', language);

async function switchFromMenu(user, language, back) {
  await user.tap('Purse menu');
  await user.tap('Language and theme');
  await user.choose(language);
  await user.tap(back);
}

async function download(user, action) {
  const [file] = await Promise.all([user.page.waitForEvent('download'), user.tap(action)]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

for (const [locale, inThePurse] of [
  ['de-DE', 'In der Bordkasse'],
  ['es-ES', 'En la caja'],
  ['fr-FR', 'En caisse'],
  ['it-IT', 'In cassa'],
  ['nl-BE', 'In de boordkas'],
]) {
  test.describe(`a device in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('gets its language and no other, with tabs that fit', async ({ page, user }) => {
      const language = locale.slice(0, 2);
      const fetched = [];
      page.on('request', (request) => fetched.push(TRANSLATION.exec(request.url())?.[1]));
      await page.goto('/purse/sample');

      await user.sees(inThePurse);
      await speaks(page, language);
      await expect(user.byId('balance')).toHaveText(/\d,\d\d\D*$/);
      expect(fetched.filter(Boolean)).toEqual([language]);
      const hidden = await page
        .getByRole('tab')
        .getByText(/\w/)
        .evaluateAll((labels) => labels.map((label) => label.scrollWidth - label.clientWidth));
      expect(hidden).toEqual([0, 0, 0, 0, 0]);
    });
  });
}

test.describe('a device in Croatian', () => {
  test.use({ locale: 'hr-HR' });

  test('gets English words with its own numbers and spreadsheet separator', async ({ user }) => {
    await openPurse(user, snapshot);
    await expect(user.byId('balance')).toHaveText('1.480,00 €');
    await openExport(user);
    expect((await download(user, 'Export CSV')).text).toContain(';Market;Provisions;;"20,00";');
  });
});

test('the chosen language and theme survive a reload, and can be undone', async ({
  page,
  user,
}) => {
  const hasGround = (colour) =>
    expect(page.getByRole('main')).toHaveCSS('background-color', colour);
  await page.goto('/');
  await user.tap('Language and theme');
  await user.choose('Dark');
  await user.choose('Deutsch');
  await user.tap('Zurück');

  await expect(page).not.toHaveURL(/preferences/);
  await page.reload();
  await user.isOn('Bordkassen');
  await speaks(page, 'de');
  await hasGround('rgb(22, 22, 42)');

  await user.tap('Sprache und Design');
  await user.choose('Auto');
  await user.choose('Wie das Gerät');
  await user.isOn('Language and theme');
  await speaks(page, 'en');
  await hasGround('rgb(245, 246, 251)');
});

test('a change of language keeps the screen and the value of what was typed', async ({ user }) => {
  await openPurse(user, snapshot);
  await user.tab('Budget');
  await user.type('Breakfast: Per meal', '4.50');
  await user.tap('Save');
  await user.tap('Not now');
  await user.type('Fees: Each', '3,000');
  await user.type('Dinner: Per meal', 'ten');
  await switchFromMenu(user, 'Deutsch', 'Zurück');

  await expect(user.field('Frühstück: Pro Mahlzeit')).toHaveValue('4,50');
  await expect(user.field('Gebühren: Einzelpreis')).toHaveValue('3000,00');
  await expect(user.field('Abendessen: Pro Mahlzeit')).toHaveValue('ten');
  await user.sees('Das ist keine Zahl');
  await user.sees('Summe, nicht gespeichert');
});

test('a half-filled form is still there after a change of language', async ({ user }) => {
  await openPurse(user, snapshot);
  await user.tap('Add expense');
  await user.type('Amount', '1,200');
  await switchFromMenu(user, 'Deutsch', 'Zurück');
  await user.tap('Speichern');
  await expect(user.byId('balance')).toHaveText('280,00 €');
});

test('the statement and the spreadsheet are in the chosen language', async ({ page, user }) => {
  const printed = [];
  await page.exposeBinding('print', ({ frame }) => void printed.push(frame));
  await openPurse(user, snapshot);
  await openExport(user);
  await switchFromMenu(user, 'Français', 'Retour');

  const sheet = await download(user, 'Exporter en CSV');
  expect(sheet.name).toBe('Kornati journal.csv');
  expect(sheet.text).toContain(';Dépense;Market;Vivres;;"20,00";');

  await user.tap('Exporter en PDF');
  await expect.poll(() => printed.length).toBe(1);
  await speaks(printed[0], 'fr-FR');
  await expect(printed[0].locator('#ledger')).toContainText('juin');
  await expect(printed[0].locator('#proof')).toContainText('Les trois donnent 1 480,00 €.');
});

test('a language that cannot be fetched leaves the app usable', async ({ page, user }) => {
  await page.route(TRANSLATION, (route) => route.abort());
  await page.goto('/preferences');
  await user.choose('Italiano');
  await user.sees('This language could not be fetched');
  await page.reload();
  await user.sees('This language could not be fetched');

  await page.unroute(TRANSLATION);
  await user.tap('Try again');
  await user.isOn('Lingua e tema');
});

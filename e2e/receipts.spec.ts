import { anExpense, aPerson, aSnapshot } from '../test/factories';
import { expect, test } from './support/app';
import { openPurse } from './support/backup';
import { fillExpense, saveForm } from './support/expenses';
import { choosePhoto, drawPicture, photoOnScreen, shownPhoto } from './support/receipts';

const PLACE = 'near Hvar';

/** As a phone held upright saves it: on its side, with orientation 6 and a GPS block. */
function withExif(jpeg) {
  const tiff = [
    '4d4d002a00000008',
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    '0001 001c00070000000900000038 00000000',
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex'),
    Buffer.from(PLACE),
  ]);
  return Buffer.concat([
    Buffer.of(0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
}

const storedFiles = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('kittiwake-files'));
    const all = await resultOf(database.transaction('files').objectStore('files').getAll());
    return all.map((bytes) => (bytes[0] === 0xff ? 'a photo' : new TextDecoder().decode(bytes)));
  });

const withIce = () =>
  aSnapshot({ people: [aPerson('Ana')], entries: [anExpense(500, { description: 'Ice' })] });

test('a photo is stored upright, at most 1600 px wide, on white and without its location', async ({
  page,
  user,
}) => {
  await openPurse(user, withIce());
  await user.tab('Ledger');
  await user.tap(/^Ice/);
  await choosePhoto(user, withExif(await drawPicture(page, { width: 2400, height: 1800 })));
  const upright = await shownPhoto(user);
  expect(upright).toMatchObject({ size: [1600, 2133], topRight: 'dark', bottomLeft: 'light' });
  expect(upright.bytes.includes('Exif') || upright.bytes.includes(PLACE)).toBe(false);

  await choosePhoto(user, Buffer.from('not a picture'));
  await user.sees('That file could not be read as a picture.');

  const small = { width: 300, height: 200, type: 'image/png', ground: 'transparent' };
  await choosePhoto(user, await drawPicture(page, small), 'image/png');
  await expect(photoOnScreen(user)).toHaveJSProperty('naturalWidth', 300);
  const flattened = await shownPhoto(user);
  expect(flattened).toMatchObject({ size: [300, 200], topRight: 'light', bottomLeft: 'dark' });
  await expect.poll(() => storedFiles(page)).toEqual(['a photo']);
});

test('a half-typed expense and its photo survive the app, until saved or discarded', async ({
  page,
  user,
}) => {
  const snapshot = withIce();
  await openPurse(user, snapshot);
  await user.tap('Add expense');
  await choosePhoto(user, await drawPicture(page, { width: 400, height: 600 }));
  await expect(photoOnScreen(user)).toBeVisible();
  await fillExpense(user, { amount: '18,', paidBy: 'Ana', description: 'Bread' });
  await expect.poll(async () => String(await storedFiles(page))).toContain('Bread');

  await page.goto('/');
  await expect(user.field('Amount')).toHaveValue('18,');
  await expect(user.control('Ana', 'radio')).toBeChecked();
  await saveForm(user);
  await user.tap('Add expense');
  await expect(user.field('Amount')).toHaveValue('');
  await user.type('Amount', '7');
  await user.tap('Back');
  await user.tap('Discard');
  await user.tab('Ledger');
  await user.tap(/^Bread/);
  expect((await shownPhoto(user)).size).toEqual([400, 600]);
  await expect.poll(() => storedFiles(page)).toEqual(['a photo']);

  await user.tap('Correct this');
  await user.type('Amount', '19');
  await expect.poll(() => storedFiles(page)).toHaveLength(2);
  await page.goto(`/purse/${snapshot.purse.id}/settings`);
  await user.tap('Delete purse');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await user.sees('No purses yet');
  expect(await storedFiles(page)).toEqual([]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the viewer zooms by button and by pinch, and drags', async ({ page, user }) => {
    await page.goto('/purse/sample/inbound');
    await user.tap('View receipt');
    await user.isOn('Receipt');
    const box = () => photoOnScreen(user).boundingBox();
    await user.tap('Zoom in');
    await user.tap('Zoom in');
    await expect.poll(box).toMatchObject({ width: 1560, x: -585 });
    await page.mouse.move(200, 400);
    await page.mouse.down();
    await page.mouse.move(260, 400, { steps: 3 });
    await page.mouse.up();
    await expect.poll(box).toMatchObject({ x: -525 });

    await user.tap('Show the whole receipt');
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...places) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: places.map((x, id) => ({ id, x, y: 400 })),
      });
    await touch('touchStart', 150, 250);
    await touch('touchMove', 50, 350);
    await touch('touchEnd');
    await expect.poll(async () => Math.round((await box()).width)).toBe(1170);
  });
});

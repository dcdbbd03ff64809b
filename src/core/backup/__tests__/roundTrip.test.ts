import { deflateSync } from 'node:zlib';
import { fileOf, fullPurse, restored, written } from '@test/backups';
import { unwrap } from '@test/factories';
import lateJoiner from '@test/fixtures/voyages/late-joiner.backup.json';
import lateJoinerFigures from '@test/fixtures/voyages/late-joiner.figures.json';
import { summarizeFigures } from '../../../../dev/figureSummary';
import { adler32 } from '../checksum';
import { CHUNK_BYTES } from '../outline';
import { readBackup } from '../readBackup';

const reversedKeys = (_key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const indented = (text) => JSON.stringify(JSON.parse(text), null, '\t');
const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

test.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['tabs', indented],
  ['Windows line ends', (text) => indented(text).replaceAll('\n', '\r\n')],
  ['old Mac line ends', (text) => indented(text).replaceAll('\n', '\r')],
  ['spaces around colons', (text) => text.replaceAll('"jpeg":', '"jpeg" :\n ')],
  ['keys in another order', (text) => JSON.stringify(JSON.parse(text), reversedKeys)],
  ['escaped slashes', (text) => text.replaceAll('/', '\\/')],
  ['escaped letters', (text) => text.replace(/[+ö⛵]/g, escaped)],
])('a backup saved again with %s reads the same', async (_how, saveAgain) => {
  const purse = fullPurse(1);
  expect(await restored(saveAgain(String(await written(purse))))).toEqual(purse);
});

test('a photo is found wherever a chunk of the file ends', async () => {
  const purse = fullPurse(2, { photoBytes: 6, entries: 3 });
  const file = await written(purse);
  const photoAt = file.indexOf(',"jpeg":"');
  for (let cut = photoAt; cut < photoAt + 25; cut++) {
    expect(await restored(' '.repeat(CHUNK_BYTES - cut) + file)).toEqual(purse);
  }
});

test('large photos are read one at a time, with rising progress', async () => {
  const purse = fullPurse(3);
  const photo = Buffer.alloc(2 * CHUNK_BYTES, 'ffd8a7', 'hex');
  for (const id in purse.photos) purse.photos[id] = photo;
  const file = fileOf(await written(purse));
  const read = jest.spyOn(file, 'read');
  const progress = [];

  const backup = unwrap(await readBackup(file, (fraction) => void progress.push(fraction)));
  const intact = [];
  for await (const { bytes } of backup.photos()) intact.push(photo.equals(bytes));

  expect(intact).toEqual([true, true, true, true, true]);
  const largestRead = Math.max(...read.mock.calls.map(([start, end]) => end - start));
  expect(largestRead).toBeLessThan(1.4 * photo.length);
  expect(progress.length).toBeGreaterThan(5);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
});

test('a backup from an older app restores with the same nets', async () => {
  const { snapshot } = await restored(JSON.stringify({ ...lateJoiner, appVersion: '0.1.0' }));
  expect(summarizeFigures(snapshot)).toEqual(lateJoinerFigures);
});

test('a backup holds the lookup id and the delete token, and no other secret', async () => {
  const access = { lookupId: 'ab'.repeat(16), deleteToken: 'cd'.repeat(32) };
  const sharing = { ...access, code: 'ABCD2345', writeToken: 'the-write-token' };
  const file = await written({ ...fullPurse(4), sharing });

  expect(unwrap(await readBackup(fileOf(file))).sharing).toEqual(access);
  expect(String(file)).not.toMatch(/ABCD2345|the-write-token/);
});

test('the checksum is the one that zlib computes', () => {
  for (const bytes of [Buffer.alloc(0), Buffer.from('Šibenik'), Buffer.alloc(300_000, 255)]) {
    expect(adler32(bytes)).toBe(deflateSync(bytes).subarray(-4).readUInt32BE());
  }
});

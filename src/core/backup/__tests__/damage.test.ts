import { fullPurse, restored, written } from '@test/backups';
import { newId, problemOf } from '@test/factories';
import { seededDice } from '../../../../dev/dice';
import { BACKUP_LIMITS, MEGABYTE } from '../format';
import { readBackup } from '../readBackup';

const purse = fullPurse(7);
const first = (data, kind) => data.entries.find((entry) => entry.kind === kind);

test.each([
  ['a newer format', 'versionMismatch', (data) => (data.formatVersion = 2)],
  ['no format version', 'versionMismatch', (data) => delete data.formatVersion],
  ['another app’s name', 'notABackup', (data) => (data.format = 'logbook')],
  ['a fraction of a cent', 'invalidData', (data) => (first(data, 'expense').amount = 1.5)],
  ['too many entries', 'invalidData', (data) => (data.entries = Array(50_001).fill(0))],
  ['no date', 'invalidData', (data) => delete data.exportedAt],
  ['an entry twice', 'duplicateId', (data) => data.entries.push(data.entries[0])],
  ['a photo twice', 'duplicateId', (data) => data.photos.push(data.photos[0])],
  ['a stranger’s payment', 'unknownPerson', (data) => (first(data, 'payment').personId = newId())],
  ['a receipt for nothing', 'unknownEntry', (data) => (data.receipts[0].expenseId = newId())],
  ['a changed amount', 'altered', (data) => (first(data, 'payment').amount += 1)],
  ['its receipts gone', 'altered', (data) => delete data.receipts],
  ['its photos gone', 'photoMissing', (data) => delete data.photos],
  ['swapped photos', 'photoDamaged', (data) => (data.photos[0].jpeg = data.photos[1].jpeg)],
  ['a photo that is not base64', 'photoDamaged', (data) => (data.photos[0].jpeg = '!')],
  [
    'a photo that is not a JPEG',
    'photoDamaged',
    (data) => (data.photos[0] = { id: data.photos[0].id, jpeg: btoa('<svg/>') }),
  ],
])('a backup with %s is refused as %s', async (_damage, cause, damage) => {
  const data = JSON.parse(await written(purse));
  damage(data);
  expect(await restored(JSON.stringify(data))).toBe(cause);
});

test.each([
  ['empty', 'fileEmpty', () => ''],
  ['a PDF', 'notABackup', () => '%PDF-1.7'],
  ['other JSON', 'notABackup', () => '{"name": "kittiwake"}'],
  ['cut within the books', 'cutShort', (file) => file.subarray(0, 200)],
  ['cut within a photo', 'cutShort', (file) => file.subarray(0, -8)],
  ['missing a comma', 'brokenText', (file) => String(file).replace(',', '')],
  ['saved as Latin-1', 'brokenText', (file) => Buffer.from(String(file), 'latin1')],
])('a file that is %s is refused as %s', async (_damage, cause, damage) => {
  expect(await restored(damage(await written(purse)))).toBe(cause);
});

test('a file over the limit is refused before it is read', async () => {
  const file = { size: BACKUP_LIMITS.file * MEGABYTE + 1, read: jest.fn() };
  expect(problemOf(await readBackup(file))).toBe('fileTooLarge');
  expect(file.read).not.toHaveBeenCalled();
});

test('a file that fails to open is reported', async () => {
  const file = { size: 100, read: () => Promise.reject(new Error('Gone')) };
  expect(problemOf(await readBackup(file))).toBe('fileUnreadable');
});

test('seeded damage is refused with a cause, or leaves the purse as it was', async () => {
  const file = await written(purse);
  const dice = seededDice(2027);
  const causes = new Set();
  for (let round = 0; round < 1500; round++) {
    const at = dice.int(0, file.length - 1);
    const [before, from] = [file.subarray(0, at), (skip) => file.subarray(Math.max(0, at + skip))];
    const pieces = dice.pick([
      [before, Buffer.of(file[at] ^ (1 << dice.int(0, 7))), from(1)],
      [before, Buffer.from(dice.pick([...'0123456789"\\{}[],:'])), from(dice.int(0, 1))],
      [before, from(dice.int(-400, 400))],
      [before],
    ]);
    const outcome = await restored(Buffer.concat(pieces));
    if (typeof outcome === 'string') causes.add(outcome);
    else expect(outcome).toEqual(purse);
  }
  // That cause stands for an exception, which damage must never raise.
  expect(causes).not.toContain('fileUnreadable');
  expect([...causes]).toEqual(
    expect.arrayContaining(['altered', 'photoDamaged', 'cutShort', 'brokenText', 'invalidData']),
  );
});

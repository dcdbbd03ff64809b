import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileOf, restored } from '@test/backups';
import { unwrap } from '@test/factories';
import { readBackup } from '@/core/backup/readBackup';
import { entrySchema } from '@/core/models/entry';
import { deriveKeys } from '@/core/sharing/keys';
import { openLedger, openReceipt } from '@/core/sharing/sealing';
import { connectDatabase } from '@/infrastructure/database/connection';
import { createSqlitePurses } from '@/infrastructure/database/sqlitePurses';
import { summarizeFigures } from '../../figureSummary';
import { openNodeSql } from '../../nodeSql';
import { FIXTURE_CODE, FIXTURE_VERSION } from '../sharing';

const FORMATS = join(__dirname, '../../../test/fixtures/formats');
const VERSIONS = readdirSync(FORMATS).filter((name) => /^\d/.test(name));
const expectedOf = (version) => JSON.parse(readFileSync(join(FORMATS, version, 'expected.json')));

test('every kind of entry is in a fixture', () => {
  const entries = VERSIONS.flatMap((version) => expectedOf(version).snapshot.entries);
  expect(new Set(entries.map(({ kind }) => kind))).toEqual(
    new Set(entrySchema.options.map(({ shape }) => shape.kind.value)),
  );
});

describe.each(VERSIONS)('what version %s wrote', (version) => {
  const read = (name) => readFileSync(join(FORMATS, version, name));
  const expected = expectedOf(version);

  function expectTheSamePurse(snapshot, except = {}) {
    // A later version may add fields, and must keep every one that was there.
    expect(snapshot).toMatchObject({ ...expected.snapshot, ...except });
    expect(summarizeFigures(snapshot)).toMatchObject(expected.figures);
  }

  test('its device database opens', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'kittiwake-'));
    copyFileSync(join(FORMATS, version, 'kittiwake.db'), join(folder, 'copy.db'));
    const sql = openNodeSql(join(folder, 'copy.db'));
    const purses = createSqlitePurses(connectDatabase(async () => sql));
    const { purse, entries } = expected.snapshot;
    try {
      expect(unwrap(await purses.list())).toMatchObject([{ purse, entryCount: entries.length }]);
      expectTheSamePurse(unwrap(await purses.load(purse.id)));
    } finally {
      sql.close();
      rmSync(folder, { recursive: true });
    }
  });

  test('its backup restores', async () => {
    const { snapshot, photos } = await restored(read('backup.json'));
    expectTheSamePurse(snapshot);
    expect(photos).toEqual({ [expected.photoId]: read('expected.jpg') });
    expect(unwrap(await readBackup(fileOf(read('backup.json')))).sharing).toEqual(expected.sharing);
  });

  test('its sealed ledger and receipt open with the same code', async () => {
    const keys = await deriveKeys(FIXTURE_CODE);
    expect(keys.lookupId).toBe(expected.sharing.lookupId);
    const ledger = unwrap(await openLedger(keys, FIXTURE_VERSION, read('ledger.sealed')));
    expectTheSamePurse(ledger.snapshot, { inbound: [] });
    expect(ledger.skippedReceiptIds).toEqual(expected.skippedReceiptIds);
    const jpeg = unwrap(openReceipt(keys, expected.photoId, read('receipt.sealed')));
    expect(Buffer.from(jpeg)).toEqual(read('expected.jpg'));
  });
});

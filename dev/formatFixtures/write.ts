import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { applyAction, together } from '@/core/actions/action';
import { closeInbound, dismissInbound, receiveInbound } from '@/core/actions/inbound';
import { editPurse } from '@/core/actions/purse';
import type { Snapshot } from '@/core/models/snapshot';
import type { Result } from '@/core/result';
import { writeBackup } from '@/core/backup/writeBackup';
import { deleteTokenOf, deriveKeys, makeWriteToken } from '@/core/sharing/keys';
import { sealLedger, sealReceipt } from '@/core/sharing/sealing';
import { SAMPLE_PHOTOS, SAMPLE_TODAY, sampleVoyage } from '@/features/sample/voyage/sampleVoyage';
import { createTranslator } from '@/i18n/translator';
import { connectDatabase } from '@/infrastructure/database/connection';
import { createSqlitePurses } from '@/infrastructure/database/sqlitePurses';
import { version } from '../../package.json';
import { summarizeFigures } from '../figureSummary';
import { openNodeSql } from '../nodeSql';
import { FIXTURE_CODE, FIXTURE_VERSION } from './sharing';

const stamp = { today: SAMPLE_TODAY, now: `${SAMPLE_TODAY}T19:00:00Z`, newId: randomUUID };

function valueOf<Value>(result: Result<Value, string>): Value {
  if (!result.ok) throw new Error(`The app refused the purse: ${result.problem.code}`);
  return result.value;
}

/** The sample has every kind of entry. This adds the other kind of note and each inbound status. */
function fullPurse(): Snapshot {
  const sample = sampleVoyage(createTranslator('en').t);
  const [waiting, receipt] = [sample.inbound[0], sample.receipts[0]];
  if (!waiting || !receipt) throw new Error('The sample needs an inbound item and a receipt.');

  const dealtWith = (['linked', 'added', 'dismissed'] as const).flatMap((status) => {
    const id = randomUUID();
    return [
      receiveInbound({ ...waiting, id, sourceId: `logbook-${status}`, photoId: null }),
      status === 'dismissed' ? dismissInbound(id) : closeInbound(id, status, receipt.expenseId),
    ];
  });
  const longer = editPurse({ ...sample.purse, name: 'Törn Λευκάδα ⛵', endDate: '2026-06-27' }, '');
  return valueOf(applyAction(together(...dealtWith, longer), sample, stamp));
}

async function writeFixtures(folder: string): Promise<void> {
  // Fails if the folder is there, since a released version's files never change.
  await mkdir(folder);
  const snapshot = fullPurse();
  const photoId = SAMPLE_PHOTOS.marina.id;
  const jpeg = await readFile('src/features/sample/receipts/marina.receipt');
  const skippedReceiptIds = snapshot.receipts.map(({ id }) => id).filter((id) => id !== photoId);
  const keys = await deriveKeys(FIXTURE_CODE);
  const sharing = {
    lookupId: keys.lookupId,
    deleteToken: deleteTokenOf(makeWriteToken(randomBytes)),
  };

  const sql = openNodeSql(join(folder, 'kittiwake.db'));
  valueOf(await createSqlitePurses(connectDatabase(async () => sql)).put(snapshot));
  sql.close();

  const loadPhoto = async (id: string): Promise<Uint8Array | null> =>
    id === photoId ? jpeg : null;
  const expected = {
    figures: summarizeFigures(snapshot),
    photoId,
    skippedReceiptIds,
    sharing,
    snapshot,
  };
  const files = {
    'backup.json': writeBackup({
      snapshot,
      sharing,
      appVersion: version,
      exportedAt: stamp.now,
      loadPhoto,
    }),
    'ledger.sealed': valueOf(
      await sealLedger(keys, FIXTURE_VERSION, { snapshot, skippedReceiptIds }, randomBytes),
    ),
    'receipt.sealed': sealReceipt(keys, photoId, jpeg, randomBytes),
    'expected.jpg': jpeg,
    'expected.json': `${JSON.stringify(expected, null, 2)}\n`,
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
}

writeFixtures(join('test/fixtures/formats', version)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

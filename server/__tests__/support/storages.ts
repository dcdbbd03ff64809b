import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { memoryStorage } from '../../../dev/relay/memoryStorage';
import { SERVER_DIR } from '../../../dev/relay/relayProcess';
import { throwawayDatabase } from '../../../dev/relay/throwawayDatabase';
import { buildRelay } from '../../src/http/app';
import { postgresStorage } from '../../src/postgres/storage';
import { readSettings } from '../../src/settings';
import { inProcess } from './client';

/** Runs the same tests on both storages. Every relay that `newRelay` makes shares the one storage. */
export function onEachStorage(defineTests) {
  let storage;

  async function newRelay(settings = {}, now = undefined) {
    const relay = await buildRelay(
      storage,
      { ...readSettings({ LOG_LEVEL: 'silent' }), ...settings },
      now,
    );
    return { ...relay, storage, send: inProcess(relay.app) };
  }

  describe('on the stand-in', () => {
    beforeAll(() => void (storage = memoryStorage()));
    defineTests(newRelay);
  });

  describe('on PostgreSQL', () => {
    let database;
    beforeAll(async () => {
      database = await throwawayDatabase();
      const env = { DATABASE_URL: database.url };
      // Jest cannot load the migration library, which is an ES module.
      await promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', 'src/migrateOnly.ts'], {
        cwd: SERVER_DIR,
        env,
      });
      storage = postgresStorage(readSettings(env));
    });
    afterAll(async () => {
      await storage?.close();
      await database?.drop();
    });
    defineTests(newRelay);
  });
}

import { spawnRelay } from '../../dev/relay/relayProcess';
import { queryOnce, throwawayDatabase } from '../../dev/relay/throwawayDatabase';

/**
 * The real relay process on a throwaway database and a free port, logging all that it can. It serves
 * the exported crew app at its own address. `env` holds any of the relay's settings.
 */
export async function startRelay(env = {}) {
  const database = await throwawayDatabase();
  const settings = {
    DATABASE_URL: database.url,
    LOG_LEVEL: 'trace',
    CREW_APP_DIR: 'dist/test/crew',
  };
  const relay = await spawnRelay({ ...settings, ...env }).catch(async (error) => {
    await database.drop();
    throw error;
  });

  const tables = async () => ({
    purses: await queryOnce(database.url, 'SELECT * FROM purses'),
    receipts: await queryOnce(database.url, 'SELECT * FROM receipts'),
  });

  return {
    url: relay.url,
    log: relay.log,
    tables,
    /** Every stored value in one text to search, with bytes both as UTF-8 and as hex. */
    async dump() {
      return Object.values(await tables())
        .flat()
        .flatMap(Object.values)
        .map((value) => (Buffer.isBuffer(value) ? `${value}\n${value.toString('hex')}` : value))
        .join('\n');
    },
    async close() {
      await relay.stop('SIGKILL');
      await database.drop();
    },
  };
}

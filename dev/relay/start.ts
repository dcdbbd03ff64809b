import { runCommand } from '../../server/src/command';
import { migrate } from '../../server/src/postgres/migrate';
import { postgresStorage } from '../../server/src/postgres/storage';
import type { Storage } from '../../server/src/rules/storage';
import { serve } from '../../server/src/serve';
import { memoryStorage } from './memoryStorage';

function standIn(): Storage {
  const storage = memoryStorage();
  storage.faults.delayMs = Number(process.env.STAND_IN_DELAY_MS ?? 0);
  storage.faults.fail = process.env.STAND_IN_ANSWER === '503';
  storage.faults.notFound = process.env.STAND_IN_ANSWER === '404';
  return storage;
}

void runCommand(
  async (settings) => {
    if (settings.databaseUrl) {
      await migrate(settings);
      console.log(`Relay: ${await serve(postgresStorage(settings), settings)}, on PostgreSQL`);
    } else {
      const address = await serve(standIn(), settings);
      console.log(`Relay: ${address}, on an in-memory stand-in (set DATABASE_URL for PostgreSQL)`);
    }
  },
  { HOST: '127.0.0.1', LOG_LEVEL: 'warn' },
);

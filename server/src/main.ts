import { runCommand } from './command';
import { migrate } from './postgres/migrate';
import { postgresStorage } from './postgres/storage';
import { serve } from './serve';

// A usual ledger is then cut from a shared block, which spares the collector one buffer a call.
Buffer.poolSize = 256 * 1024;

void runCommand(async (settings) => {
  await migrate(settings);
  await serve(postgresStorage(settings), settings);
});

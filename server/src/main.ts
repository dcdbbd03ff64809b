import { runCommand } from './command';
import { migrate } from './postgres/migrate';
import { postgresStorage } from './postgres/storage';
import { serve } from './serve';

void runCommand(async (settings) => {
  await migrate(settings);
  await serve(postgresStorage(settings), settings);
});

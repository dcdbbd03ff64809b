import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Settings } from '../settings';
import { connectionTo, describeFailure } from './connection';

const ignore = (): void => {};

export async function migrate(settings: Settings): Promise<void> {
  await runner({
    databaseUrl: connectionTo(settings),
    dir: path.resolve(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Copies that start together take turns.
    advisoryLockMode: 'wait',
    logger: { info: ignore, warn: ignore, error: ignore },
  }).catch((error: unknown) => {
    throw new Error(`the database at DATABASE_URL failed: ${describeFailure(error)}`);
  });
}

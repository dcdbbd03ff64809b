import { Database } from 'node-sqlite3-wasm';
import type { Sql } from '@/infrastructure/database/connection';

/** Real SQLite under Node, behind the interface that the app uses on a device. */
export function openNodeSql(file = ':memory:'): Sql & { close(): void } {
  const database = new Database(file);
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, params) => database.run(source, params),
    getAllAsync: async <Row>(source: string, params: Parameters<Sql['runAsync']>[1]) =>
      database.all(source, params) as Row[],
    close: () => database.close(),
  };
}

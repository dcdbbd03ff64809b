import pLimit from 'p-limit';
import { fail, type Result } from '@/core/result';
import { storageFailure } from '@/core/storageFailure';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Database {
  /** Commits only if `work` succeeds. Transactions take turns, as they share one connection. */
  transaction<Value>(work: (sql: Sql) => Promise<Result<Value>>): Promise<Result<Value>>;
}

async function atomically<Value>(
  sql: Sql,
  work: (sql: Sql) => Promise<Result<Value>>,
): Promise<Result<Value>> {
  try {
    await sql.execAsync('BEGIN');
    const result = await work(sql);
    await sql.execAsync(result.ok ? 'COMMIT' : 'ROLLBACK');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and refuses to do it again.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql): Promise<Result<Sql>> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) return fail('newerDatabase');
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version) await sql.execAsync(`${migration} PRAGMA user_version = ${index + 1};`);
  }
  return { ok: true, value: sql };
}

/** Opens on first use, and tries again on the next use if that failed. */
export function connectDatabase(open: () => Promise<Sql>): Database {
  const inTurn = pLimit(1);
  let opened: Sql | undefined;
  let ready: Result<Sql> | undefined;

  async function prepare(): Promise<Result<Sql>> {
    // On Android a second handle shares the first one's connection, and closes when that is collected.
    opened ??= await open();
    await opened.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    // Up to 32 MB, so that a long ledger's indexes are not written out again and again in a restore.
    await opened.execAsync('PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY;');
    return atomically(opened, migrate);
  }

  return {
    transaction: (work) =>
      inTurn(async () => {
        if (!ready?.ok) ready = await prepare();
        return ready.ok ? atomically(ready.value, work) : ready;
      }).catch(storageFailure),
  };
}

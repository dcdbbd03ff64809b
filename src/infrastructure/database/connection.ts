import pLimit from 'p-limit';
import { fail, succeed, type Result } from '@/core/result';
import { storageFailure } from '@/core/storageFailure';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

type Work<Value> = (sql: Sql) => Promise<Result<Value>>;

/** Pieces of work take turns, as they share one connection. */
export interface Database {
  /** For a single query, which needs no transaction around it. */
  read<Value>(work: Work<Value>): Promise<Result<Value>>;
  /** Commits only if `work` succeeds. */
  transaction<Value>(work: Work<Value>): Promise<Result<Value>>;
}

// The cache takes up to 32 MB, so that a restore does not write a long ledger's indexes again and again.
const SETTINGS = `
  PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY;`;

async function atomically<Value>(sql: Sql, work: Work<Value>): Promise<Result<Value>> {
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
  if (version === MIGRATIONS.length) return succeed(sql);

  return atomically(sql, async () => {
    const pending = MIGRATIONS.slice(version).join('');
    await sql.execAsync(`${pending} PRAGMA user_version = ${MIGRATIONS.length};`);
    return succeed(sql);
  });
}

/** Opens on first use, and tries again on the next use if that failed. */
export function connectDatabase(open: () => Promise<Sql>): Database {
  const inTurn = pLimit(1);
  let opened: Sql | undefined;
  let ready: Result<Sql> | undefined;

  async function prepare(): Promise<Result<Sql>> {
    // On Android a second handle shares the first one's connection, and closes when that is collected.
    opened ??= await open();
    await opened.execAsync(SETTINGS);
    return migrate(opened);
  }

  const read: Database['read'] = (work) =>
    inTurn(async () => {
      if (!ready?.ok) ready = await prepare();
      return ready.ok ? work(ready.value) : ready;
    }).catch(storageFailure);

  return { read, transaction: (work) => read((sql) => atomically(sql, work)) };
}

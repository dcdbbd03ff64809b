import type { PurseListing, PurseRepository } from '@/core/interfaces/purseRepository';
import { readSnapshotInSteps } from '@/core/logic/checks';
import { purseSchema } from '@/core/models/purse';
import { emptySnapshot, type Snapshot } from '@/core/models/snapshot';
import { fail, succeed, type Result } from '@/core/result';
import { pausing, withProgress, type Progress } from '@/core/steps';
import type { Database, Sql } from './connection';
import { jsonObjectOf, SELECT_LISTS, TABLES, writeChanges } from './tables';

const SELECT_PURSE = `${jsonObjectOf(purseSchema)} AS purse`;

async function list(sql: Sql): Promise<Result<PurseListing[]>> {
  type Row = Omit<PurseListing, 'purse' | 'crewNames'> & Record<'purse' | 'crewNames', string>;
  const rows = await sql.getAllAsync<Row>(
    `SELECT id, revision, ${SELECT_PURSE},
       (SELECT json_group_array(people.name ORDER BY position) FROM people
        WHERE purse_id = purses.id) AS crewNames,
       (SELECT ifnull(max(position) + 1, 0) FROM entries WHERE purse_id = purses.id) AS entryCount
     FROM purses ORDER BY start_date DESC, created_at DESC`,
    [],
  );
  return succeed(
    rows.map((row) => ({
      ...row,
      purse: purseSchema.safeParse(JSON.parse(row.purse)).data ?? null,
      crewNames: JSON.parse(row.crewNames) as string[],
    })),
  );
}

async function load(sql: Sql, purseId: string): Promise<Result<Snapshot>> {
  const [row] = await sql.getAllAsync<Record<string, string>>(
    `SELECT ${SELECT_PURSE}, ${SELECT_LISTS} FROM purses WHERE id = ?1`,
    [purseId],
  );
  if (!row) return fail('purseNotFound');

  const stored = Object.fromEntries(
    Object.entries(row).map(([name, json]) => [name, JSON.parse(json) as object[]]),
  );
  const budget = stored.budgets?.[0] && { ...stored.budgets[0], lines: stored.budget_lines };
  const snapshot = await withProgress(readSnapshotInSteps({ ...stored, budget }), pausing());
  if (snapshot.ok) return snapshot;
  const { code, values } = snapshot.problem;
  return fail('purseDamaged', { place: values?.place ?? code });
}

async function revisionOf(sql: Sql, purseId: string): Promise<number | undefined> {
  const query = 'SELECT revision FROM purses WHERE id = ?';
  return (await sql.getAllAsync<{ revision: number }>(query, [purseId]))[0]?.revision;
}

async function write(
  sql: Sql,
  before: Snapshot,
  after: Snapshot,
  revision: number,
  report?: Progress,
): Promise<Result<PurseListing[]>> {
  const { id, name, currency, startDate, endDate, createdAt } = after.purse;
  await sql.runAsync(
    `INSERT INTO purses (id, name, currency, start_date, end_date, created_at, revision)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7)
     ON CONFLICT (id) DO UPDATE
     SET name = ?2, currency = ?3, start_date = ?4, end_date = ?5, revision = ?7`,
    [id, name, currency, startDate, endDate, createdAt, revision],
  );
  for (const table of TABLES) {
    await writeChanges(sql, table, before, after, table.name === 'entries' ? report : undefined);
  }
  return list(sql);
}

const erase = (sql: Sql, purseId: string): Promise<unknown> =>
  sql.runAsync('DELETE FROM purses WHERE id = ?', [purseId]);

export function createSqlitePurses({ transaction }: Database): PurseRepository {
  return {
    list: () => transaction(list),
    load: (purseId) => transaction((sql) => load(sql, purseId)),
    put: (snapshot, report) =>
      transaction(async (sql) => {
        const revision = (await revisionOf(sql, snapshot.purse.id)) ?? 0;
        await erase(sql, snapshot.purse.id);
        return write(sql, emptySnapshot(snapshot.purse), snapshot, revision + 1, report);
      }),
    update: (before, after) =>
      transaction(async (sql) => {
        const revision = await revisionOf(sql, after.purse.id);
        if (revision === undefined) return fail('purseNotFound');
        return write(sql, before, after, revision + 1);
      }),
    remove: (purseId) =>
      transaction(async (sql) => {
        await erase(sql, purseId);
        return list(sql);
      }),
  };
}

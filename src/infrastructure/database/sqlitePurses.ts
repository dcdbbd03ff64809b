import type { PurseListing, PurseRepository } from '@/core/interfaces/purseRepository';
import { readSnapshotInSteps } from '@/core/logic/checks';
import { purseSchema } from '@/core/models/purse';
import { emptySnapshot, type Snapshot } from '@/core/models/snapshot';
import { fail, succeed, type Result } from '@/core/result';
import { pausing, withProgress, type Progress } from '@/core/steps';
import type { Database, Sql } from './connection';
import { SELECT_LISTS, TABLES, writeChanges } from './tables';

// Not derived from the schema, so that listing no purses needs no zod.
const SELECT_PURSE = `json_object('id', id, 'name', name, 'currency', currency, 'startDate', start_date,
  'endDate', end_date, 'createdAt', created_at) AS purse`;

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

async function writeLists(
  sql: Sql,
  before: Snapshot,
  after: Snapshot,
  report?: Progress,
): Promise<Result<PurseListing[]>> {
  for (const table of TABLES) {
    await writeChanges(sql, table, before, after, table.name === 'entries' ? report : undefined);
  }
  return list(sql);
}

const erase = (sql: Sql, purseId: string): Promise<unknown> =>
  sql.runAsync('DELETE FROM purses WHERE id = ?', [purseId]);

async function put(
  sql: Sql,
  snapshot: Snapshot,
  report?: Progress,
): Promise<Result<PurseListing[]>> {
  const { id, name, currency, startDate, endDate, createdAt } = snapshot.purse;
  const query = 'SELECT revision FROM purses WHERE id = ?';
  const [replaced] = await sql.getAllAsync<{ revision: number }>(query, [id]);
  await erase(sql, id);
  await sql.runAsync(
    `INSERT INTO purses (id, name, currency, start_date, end_date, created_at, revision)
    VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, name, currency, startDate, endDate, createdAt, (replaced?.revision ?? 0) + 1],
  );
  return writeLists(sql, emptySnapshot(snapshot.purse), snapshot, report);
}

async function update(
  sql: Sql,
  before: Snapshot,
  after: Snapshot,
): Promise<Result<PurseListing[]>> {
  const { id, name, currency, startDate, endDate } = after.purse;
  const { changes } = await sql.runAsync(
    `UPDATE purses SET name = ?, currency = ?, start_date = ?, end_date = ?, revision = revision + 1
    WHERE id = ?`,
    [name, currency, startDate, endDate, id],
  );
  return changes === 0 ? fail('purseNotFound') : writeLists(sql, before, after);
}

export function createSqlitePurses({ read, transaction }: Database): PurseRepository {
  return {
    list: () => read(list),
    load: (purseId) => read((sql) => load(sql, purseId)),
    put: (snapshot, report) => transaction((sql) => put(sql, snapshot, report)),
    update: (before, after) => transaction((sql) => update(sql, before, after)),
    remove: (purseId) =>
      transaction(async (sql) => {
        await erase(sql, purseId);
        return list(sql);
      }),
  };
}

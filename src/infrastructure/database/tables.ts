import { budgetLineSchema, budgetSchema } from '@/core/models/budget';
import { entrySchema, strikeSchema } from '@/core/models/entry';
import { inboundSchema } from '@/core/models/inbound';
import { noteSchema } from '@/core/models/note';
import { personSchema } from '@/core/models/person';
import { receiptSchema } from '@/core/models/receipt';
import type { Snapshot } from '@/core/models/snapshot';
import type { Progress } from '@/core/steps';
import type { Sql } from './connection';

/** A list within a purse. Each field of its model is a column of the same name in snake case. */
export interface Table {
  name: string;
  fields: string[];
  /** SQL for one row as a JSON object. */
  asJson: string;
  rowsOf(snapshot: Snapshot): readonly object[];
}

const columnOf = (field: string): string =>
  `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;

// SQLite has no type for these.
const READ_AS: Record<string, string> = {
  spread: `json(iif(spread, 'true', 'false'))`,
  subjects: 'json(subjects)',
  nets: 'json(nets)',
};

function jsonObjectOf({ shape }: { shape: object }): string {
  const pairs = Object.keys(shape).map(
    (field) => `'${field}', ${READ_AS[field] ?? columnOf(field)}`,
  );
  return `json_object(${pairs.join(', ')})`;
}

function table(name: string, model: { shape: object }, rowsOf: Table['rowsOf']): Table {
  return { name, fields: Object.keys(model.shape), asJson: jsonObjectOf(model), rowsOf };
}

const entries: Table = {
  name: 'entries',
  fields: [...new Set(entrySchema.options.flatMap((kind) => Object.keys(kind.shape)))],
  asJson: `CASE kind ${entrySchema.options
    .map((kind) => `WHEN '${kind.shape.kind.value}' THEN ${jsonObjectOf(kind)}`)
    .join(' ')} ELSE 'null' END`,
  rowsOf: (snapshot) => snapshot.entries,
};

export const TABLES: readonly Table[] = [
  table('people', personSchema, (snapshot) => snapshot.people),
  table('budgets', budgetSchema.omit({ lines: true }), ({ budget }) => (budget ? [budget] : [])),
  table('budget_lines', budgetLineSchema, ({ budget }) => budget?.lines ?? []),
  entries,
  table('strikes', strikeSchema, (snapshot) => snapshot.strikes),
  table('notes', noteSchema, (snapshot) => snapshot.notes),
  table('receipts', receiptSchema, (snapshot) => snapshot.receipts),
  table('inbound', inboundSchema, (snapshot) => snapshot.inbound),
];

// Rows cross to SQLite's thread as one JSON text, which is far quicker than one call a row.
export const SELECT_LISTS = TABLES.map(
  ({ name, asJson }) =>
    `(SELECT '[' || ifnull(group_concat(item), '') || ']' FROM (
        SELECT ${asJson} AS item FROM ${name} WHERE purse_id = ?1 ORDER BY position
      )) AS ${name}`,
).join(', ');

const ROWS_AT_ONCE = 1000;

/** Rewrites a list from its first changed row on. For the ledger, that is an append. */
export async function writeChanges(
  sql: Sql,
  { name, fields, rowsOf }: Table,
  before: Snapshot,
  after: Snapshot,
  report?: Progress,
): Promise<void> {
  const [oldRows, newRows] = [rowsOf(before), rowsOf(after)];
  if (oldRows === newRows) return;
  let kept = 0;
  while (kept < oldRows.length && oldRows[kept] === newRows[kept]) kept += 1;

  const purseId = after.purse.id;
  if (kept < oldRows.length) {
    await sql.runAsync(`DELETE FROM ${name} WHERE purse_id = ? AND position >= ?`, [purseId, kept]);
  }
  for (let from = kept; from < newRows.length; from += ROWS_AT_ONCE) {
    await report?.(from / newRows.length);
    await sql.runAsync(
      `INSERT INTO ${name} (purse_id, position, ${fields.map(columnOf).join(', ')})
       SELECT ?, ? + key, ${fields.map((field) => `value ->> '${field}'`).join(', ')}
       FROM json_each(?)`,
      [purseId, from, JSON.stringify(newRows.slice(from, from + ROWS_AT_ONCE))],
    );
  }
}

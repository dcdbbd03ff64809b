import { Pool, type QueryResultRow } from 'pg';
import {
  StorageUnavailable,
  type PurseRecord,
  type Storage,
  type StoredLedger,
  type Write,
} from '../rules/storage';
import type { Settings } from '../settings';
import { connectionTo, describeFailure } from './connection';
import { STATEMENTS, type StatementName } from './statements';

const QUERY_TIMEOUT_MS = 20_000;

function statementFor(
  id: string,
  { replaces, record, content }: Write,
): [StatementName, unknown[]] {
  if ('receiptId' in content) {
    const values = [id, record.revision, replaces, content.receiptId];
    return [content.kind, content.kind === 'putReceipt' ? [...values, content.sealed] : values];
  }
  const row = [
    id,
    record.revision,
    record.tokenHash,
    record.version,
    new Date(record.updatedAt).toISOString(),
    record.ledgerHash,
    content.kind === 'putLedger' ? content.sealed : null,
  ];
  return replaces ? [content.kind, [...row, replaces]] : ['claim', row];
}

/** Expects a migrated database. Connections are made as needed, so it outlives a restart. */
export function postgresStorage(settings: Settings): Storage {
  const pool = new Pool({
    ...connectionTo(settings),
    max: settings.databaseConnections,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // The pool has already dropped the idle connection that broke. Unheard, this would end the process.
  pool.on('error', () => {});

  const run = <Row extends QueryResultRow>(name: StatementName, values: unknown[] = []) =>
    pool.query<Row>({ name, text: STATEMENTS[name], values }).catch((error: unknown) => {
      throw new StorageUnavailable(describeFailure(error));
    });

  return {
    record: async (id) => (await run<PurseRecord>('record', [id])).rows[0],
    async ledger(id, knownVersion = 0) {
      const { rows } = await run<StoredLedger & { wiped: boolean }>('ledger', [id, knownVersion]);
      return rows[0]?.wiped ? null : rows[0];
    },
    async receipt(id, receiptId) {
      const { rows } = await run<{ sealed: Buffer | null }>('receipt', [id, receiptId]);
      return rows[0]?.sealed;
    },
    write: async (id, write) => (await run(...statementFor(id, write))).rowCount === 1,
    async pushedBefore(time, limit) {
      const { rows } = await run<{ id: string }>('pushedBefore', [new Date(time), limit]);
      return rows.map((row) => row.id);
    },
    async ping() {
      await run('ping');
    },
    close: () => pool.end(),
  };
}

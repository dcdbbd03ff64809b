import { Pool, type QueryResultRow } from 'pg';
import {
  StorageUnavailable,
  type Lookup,
  type PurseRecord,
  type Storage,
  type StoredLedger,
  type Write,
} from '../rules/storage';
import type { Settings } from '../settings';
import { inBatches } from './batches';
import { connectionTo, describeFailure } from './connection';
import { STATEMENTS, type StatementName } from './statements';

const QUERY_TIMEOUT_MS = 20_000;
const LEDGERS_A_QUERY = 8;

interface LedgerRow extends Omit<StoredLedger, 'sealed'> {
  place: number;
  wiped: boolean;
  base64: string | null;
}

const ledgerIn = ({ wiped, version, updatedAt, base64 }: LedgerRow): StoredLedger | null =>
  wiped ? null : { version, updatedAt, sealed: base64 ? Buffer.from(base64, 'base64') : null };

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

  // A round trip costs the relay more than all else in a read, so reads that arrive together share one.
  const readLedger = inBatches(
    LEDGERS_A_QUERY,
    async (asked: { purse: string; known: number }[]) => {
      const numbered = JSON.stringify(
        asked.map(({ purse, known }, place) => ({ place, purse, known })),
      );
      const { rows } = await run<LedgerRow>('ledgers', [numbered]);
      const ledgers: Lookup<StoredLedger>[] = [];
      for (const row of rows) ledgers[row.place] = ledgerIn(row);
      return ledgers;
    },
  );

  return {
    record: async (id) => (await run<PurseRecord>('record', [id])).rows[0],
    ledger: (purse, known = 0) => readLedger({ purse, known }),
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

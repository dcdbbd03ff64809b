import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';
import { describeFailure } from '../../server/src/postgres/connection';

const LOCAL_SERVER = 'postgres://kittiwake:kittiwake@127.0.0.1:5432/kittiwake';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends QueryResultRow>(
  url: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes an empty database on the server at DATABASE_URL, and leaves the one named there alone. */
export async function throwawayDatabase(
  server = process.env.DATABASE_URL || LOCAL_SERVER,
): Promise<ThrowawayDatabase> {
  const name = `kittiwake_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(server);
  url.pathname = name;
  await queryOnce(server, `CREATE DATABASE ${name}`).catch((error: unknown) => {
    throw new Error(
      `No test database could be made on PostgreSQL at ${url.host} (${describeFailure(error)}). ` +
        `Start one, and set DATABASE_URL to a login that may create databases. The default is ${LOCAL_SERVER}`,
    );
  });
  return {
    url: url.href,
    async drop() {
      await queryOnce(server, `DROP DATABASE IF EXISTS ${name}`);
    },
  };
}

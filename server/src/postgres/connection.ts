import type { ClientConfig } from 'pg';
import type { Settings } from '../settings';

export function connectionTo({ databaseUrl }: Settings): ClientConfig {
  if (!databaseUrl) {
    throw new Error(
      'set DATABASE_URL to an address like postgres://user:password@host:5432/database',
    );
  }
  return {
    connectionString: databaseUrl,
    application_name: 'kittiwake-relay',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  };
}

/** Leaves out the error's other fields, which can quote a row. */
export function describeFailure(error: unknown): string {
  // A refusal from a host with several addresses has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

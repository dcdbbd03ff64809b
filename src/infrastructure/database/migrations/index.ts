import { LEDGER } from './001-ledger';

/** The database's version is how many of these it has had. A released one never changes. */
export const MIGRATIONS: readonly string[] = [LEDGER];

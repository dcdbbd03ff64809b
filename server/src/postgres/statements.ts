const UPDATED_AT = `(extract(epoch FROM updated_at) * 1000)::float8 AS "updatedAt"`;

const SWAP_REVISION =
  'UPDATE purses SET revision = $2 WHERE id = $1 AND revision = $3 RETURNING id';

const SWAP_PURSE = `
  UPDATE purses
  SET revision = $2, token_hash = decode($3, 'hex'), version = $4, updated_at = $5,
    ledger_hash = decode($6, 'hex'), ledger = $7
  WHERE id = $1 AND revision = $8`;

/** The LIMIT keeps this an index lookup inside a join. */
export const selectLedger = (id: string, knownVersion: string): string => `
  SELECT version::float8, ${UPDATED_AT}, ledger IS NULL AS wiped,
    CASE WHEN version <> ${knownVersion} THEN ledger END AS sealed
  FROM purses WHERE id = ${id} LIMIT 1`;

/**
 * Each write is one statement, and so one transaction and one round trip. It counts one row if the
 * purse still had the expected revision, and otherwise changes nothing.
 */
export const STATEMENTS = {
  record: `
    SELECT revision, encode(token_hash, 'hex') AS "tokenHash", version::float8, ${UPDATED_AT},
      encode(ledger_hash, 'hex') AS "ledgerHash",
      (SELECT coalesce(json_object_agg(id, octet_length(sealed)), '{}')
        FROM receipts WHERE purse_id = $1) AS receipts
    FROM purses WHERE id = $1`,
  // With JSON PostgreSQL keeps one plan. With arrays it would plan again for each batch's length.
  // The driver reads only text, and base64 decodes in half the time that hex takes.
  ledgers: `
    SELECT place, version, "updatedAt", wiped, encode(sealed, 'base64') AS base64
    FROM json_to_recordset($1) AS asked (place int, purse uuid, known bigint),
      LATERAL (${selectLedger('purse', 'known')}) found`,
  receipt: `
    SELECT (SELECT sealed FROM receipts WHERE purse_id = $1 AND id = $2) FROM purses WHERE id = $1`,
  pushedBefore: `
    SELECT replace(id::text, '-', '') AS id FROM purses
    WHERE ledger_hash IS NOT NULL AND updated_at < $1 ORDER BY updated_at LIMIT $2`,
  ping: 'SELECT 1',

  claim: `
    INSERT INTO purses (id, revision, token_hash, version, updated_at, ledger_hash, ledger)
    VALUES ($1, $2, decode($3, 'hex'), $4, $5, decode($6, 'hex'), $7)
    ON CONFLICT DO NOTHING`,
  putLedger: SWAP_PURSE,
  wipe: `
    WITH purse AS (${SWAP_PURSE} RETURNING id),
      gone AS (DELETE FROM receipts WHERE purse_id = (SELECT id FROM purse))
    SELECT FROM purse`,
  putReceipt: `
    WITH purse AS (${SWAP_REVISION})
    INSERT INTO receipts (purse_id, id, sealed) SELECT id, $4, $5 FROM purse
    ON CONFLICT (purse_id, id) DO UPDATE SET sealed = excluded.sealed`,
  deleteReceipt: `
    WITH purse AS (${SWAP_REVISION}),
      gone AS (DELETE FROM receipts WHERE purse_id = (SELECT id FROM purse) AND id = $4)
    SELECT FROM purse`,
};

export type StatementName = keyof typeof STATEMENTS;

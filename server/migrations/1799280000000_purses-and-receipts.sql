-- Up Migration

CREATE TABLE purses (
  -- A lookup id is 128 bits, which uuid stores compactly and reads from plain hex.
  id uuid PRIMARY KEY,
  revision uuid NOT NULL,
  -- Null marks a tombstone.
  token_hash bytea,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  ledger_hash bytea,
  ledger bytea,
  CONSTRAINT ledger_has_hash CHECK ((ledger IS NULL) = (ledger_hash IS NULL)),
  CONSTRAINT tombstone_is_empty CHECK (token_hash IS NOT NULL OR ledger IS NULL)
);

CREATE INDEX purses_to_expire ON purses (updated_at) WHERE ledger_hash IS NOT NULL;

CREATE TABLE receipts (
  purse_id uuid NOT NULL REFERENCES purses,
  id uuid NOT NULL,
  sealed bytea NOT NULL,
  PRIMARY KEY (purse_id, id)
);

-- Ciphertext does not compress, so PostgreSQL should not try.
ALTER TABLE purses ALTER ledger SET STORAGE EXTERNAL;
ALTER TABLE receipts ALTER sealed SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE receipts, purses;

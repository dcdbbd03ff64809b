/** Rows leave such a table only when their whole purse is deleted. */
const appendOnly = (table: string, key: string): string => `
CREATE TRIGGER ${table}_never_change BEFORE UPDATE ON ${table}
BEGIN SELECT RAISE(ABORT, '${table} are append-only'); END;

CREATE TRIGGER ${table}_never_replaced BEFORE INSERT ON ${table}
WHEN EXISTS (SELECT 1 FROM ${table} WHERE purse_id = NEW.purse_id AND ${key} = NEW.${key})
  OR EXISTS (SELECT 1 FROM ${table} WHERE purse_id = NEW.purse_id AND position = NEW.position)
BEGIN SELECT RAISE(ABORT, '${table} are recorded once'); END;

CREATE TRIGGER ${table}_never_erased BEFORE DELETE ON ${table}
WHEN EXISTS (SELECT 1 FROM purses WHERE id = OLD.purse_id)
BEGIN SELECT RAISE(ABORT, '${table} are append-only'); END;
`;

const OF_A_PURSE = `
  purse_id TEXT NOT NULL REFERENCES purses (id) ON DELETE CASCADE,
  position INTEGER NOT NULL`;

const refers = (column: string, table: string): string =>
  `FOREIGN KEY (purse_id, ${column}) REFERENCES ${table} (purse_id, id)
    DEFERRABLE INITIALLY DEFERRED`;

const BUDGET_CATEGORIES = `'breakfast', 'lunch', 'dinner', 'ashore', 'fuel', 'mooring', 'dockage',
  'waterIce', 'fees', 'tip', 'contingency'`;

export const LEDGER = `
CREATE TABLE purses (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  start_date TEXT NOT NULL CHECK (start_date IS date(start_date)),
  end_date TEXT NOT NULL CHECK (end_date IS date(end_date) AND end_date >= start_date),
  created_at TEXT NOT NULL,
  revision INTEGER NOT NULL
) STRICT;

CREATE TABLE people (${OF_A_PURSE},
  id TEXT NOT NULL,
  name TEXT NOT NULL CHECK (name <> ''),
  share REAL NOT NULL CHECK (share BETWEEN 0.01 AND 1),
  join_date TEXT NOT NULL CHECK (join_date IS date(join_date)),
  leave_date TEXT CHECK (leave_date IS date(leave_date) AND leave_date >= join_date),
  household TEXT,
  PRIMARY KEY (purse_id, position),
  UNIQUE (purse_id, id)
) STRICT;

CREATE TABLE budgets (${OF_A_PURSE} CHECK (position = 0),
  extra_mouths INTEGER NOT NULL CHECK (extra_mouths >= 0),
  meter_start REAL,
  meter_end REAL,
  PRIMARY KEY (purse_id, position)
) STRICT;

CREATE TABLE budget_lines (${OF_A_PURSE},
  category TEXT NOT NULL CHECK (category IN (${BUDGET_CATEGORIES})),
  quantity REAL CHECK (quantity >= 0),
  rate INTEGER CHECK (rate >= 0),
  percent REAL CHECK (percent >= 0),
  PRIMARY KEY (purse_id, position),
  UNIQUE (purse_id, category)
) STRICT;

CREATE TABLE entries (${OF_A_PURSE},
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date)),
  recorded_at TEXT,
  replaces TEXT,
  amount INTEGER CHECK (amount > 0),
  method TEXT CHECK (method IN ('cash', 'app', 'card')),
  person_id TEXT,
  round_id TEXT,
  expense_id TEXT,
  per_share INTEGER,
  reason TEXT CHECK (reason IN ('opening', 'budgetChange', 'topUp')),
  covers INTEGER,
  category TEXT CHECK (category IN ('provisions', ${BUDGET_CATEGORIES})),
  description TEXT,
  payer TEXT CHECK (payer IN ('purseCash', 'purseElectronic', 'person')),
  payer_person_id TEXT,
  reimburse TEXT CHECK (reimburse IN ('cash', 'credit')),
  spread INTEGER CHECK (spread IN (0, 1)),
  source_id TEXT,
  "into" TEXT CHECK ("into" IN ('cash', 'electronic', 'payer')),
  direction TEXT CHECK (direction IN ('toPerson', 'toPurse')),
  cash_part INTEGER CHECK (cash_part >= 0),
  electronic_part INTEGER CHECK (electronic_part >= 0),
  expected INTEGER,
  counted INTEGER CHECK (counted >= 0),
  PRIMARY KEY (purse_id, position),
  UNIQUE (purse_id, id),
  ${refers('person_id', 'people')},
  ${refers('payer_person_id', 'people')},
  ${refers('round_id', 'entries')},
  ${refers('expense_id', 'entries')},
  ${refers('replaces', 'entries')},
  CONSTRAINT fields_of_its_kind CHECK (CASE kind
    WHEN 'round' THEN per_share NOTNULL AND reason NOTNULL
    WHEN 'payment' THEN person_id NOTNULL AND amount NOTNULL AND method NOTNULL
    WHEN 'expense' THEN amount NOTNULL AND category NOTNULL AND description NOTNULL
      AND spread NOTNULL AND (payer = 'person') = (payer_person_id NOTNULL)
    WHEN 'reimbursement' THEN expense_id NOTNULL AND amount NOTNULL AND method NOTNULL
    WHEN 'transfer' THEN amount NOTNULL AND "into" <> 'payer'
    WHEN 'moneyBack' THEN expense_id NOTNULL AND amount NOTNULL AND "into" NOTNULL
    WHEN 'settlement' THEN person_id NOTNULL AND direction NOTNULL
      AND cash_part + electronic_part > 0
    WHEN 'cashCount' THEN expected NOTNULL AND counted NOTNULL
  END IS TRUE)
) STRICT;

CREATE INDEX entries_by_person ON entries (purse_id, person_id) WHERE person_id NOTNULL;
CREATE INDEX entries_by_payer ON entries (purse_id, payer_person_id) WHERE payer_person_id NOTNULL;
CREATE INDEX entries_by_round ON entries (purse_id, round_id) WHERE round_id NOTNULL;
CREATE INDEX entries_by_expense ON entries (purse_id, expense_id) WHERE expense_id NOTNULL;
CREATE INDEX entries_by_replaced ON entries (purse_id, replaces) WHERE replaces NOTNULL;

CREATE TABLE strikes (${OF_A_PURSE},
  entry_id TEXT NOT NULL,
  reason TEXT NOT NULL CHECK (trim(reason) <> ''),
  at TEXT NOT NULL,
  PRIMARY KEY (purse_id, position),
  UNIQUE (purse_id, entry_id),
  ${refers('entry_id', 'entries')}
) STRICT;

CREATE TABLE notes (${OF_A_PURSE},
  id TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date)),
  at TEXT NOT NULL,
  subjects TEXT NOT NULL CHECK (json_valid(subjects)),
  nets TEXT NOT NULL CHECK (json_valid(nets)),
  PRIMARY KEY (purse_id, position),
  UNIQUE (purse_id, id)
) STRICT;

CREATE TABLE receipts (${OF_A_PURSE},
  id TEXT NOT NULL,
  expense_id TEXT NOT NULL,
  size INTEGER NOT NULL CHECK (size > 0),
  added_at TEXT NOT NULL,
  PRIMARY KEY (purse_id, position),
  UNIQUE (purse_id, id),
  UNIQUE (purse_id, expense_id),
  ${refers('expense_id', 'entries')}
) STRICT;

CREATE TABLE inbound (${OF_A_PURSE},
  id TEXT NOT NULL,
  received_at TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'linked', 'added', 'dismissed')),
  source_id TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date)),
  amount INTEGER NOT NULL CHECK (amount > 0),
  currency TEXT NOT NULL,
  description TEXT NOT NULL,
  category TEXT,
  photo_id TEXT,
  expense_id TEXT,
  PRIMARY KEY (purse_id, position),
  UNIQUE (purse_id, id),
  ${refers('expense_id', 'entries')}
) STRICT;

CREATE INDEX inbound_by_expense ON inbound (purse_id, expense_id);

${appendOnly('entries', 'id')}
${appendOnly('strikes', 'entry_id')}
${appendOnly('notes', 'id')}
`;

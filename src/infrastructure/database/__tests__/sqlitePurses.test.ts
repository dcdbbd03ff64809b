import { recordEntries } from '@/core/actions/entries';
import { savePeople } from '@/core/actions/people';
import { after, anExpense, problemOf, unwrap } from '@test/factories';
import { openNodeSql } from '../../../../dev/nodeSql';
import { randomVoyage } from '../../../../dev/randomVoyage';
import { connectDatabase } from '../connection';
import { createSqlitePurses } from '../sqlitePurses';

const pursesOn = (sql) => createSqlitePurses(connectDatabase(async () => sql));
const voyage = randomVoyage({ seed: 1 });

async function stored() {
  const sql = openNodeSql();
  const purses = pursesOn(sql);
  unwrap(await purses.put(voyage));
  return { sql, purses };
}

test('a purse comes back as it was stored, and again after each change', async () => {
  const { sql, purses } = await stored();
  expect(unwrap(await purses.load(voyage.purse.id))).toEqual(voyage);

  const changed = after(
    voyage,
    savePeople([{ ...voyage.people[0], name: `O'Neil"; DROP TABLE people; --`, share: 0.29 }]),
    recordEntries(
      ['123', '[1]', 'null', '⛵ Šibenik'].map((description) => anExpense(5, { description })),
    ),
  );
  expect(unwrap(await purses.update(voyage, changed))).toMatchObject([
    { entryCount: 304, revision: 2 },
  ]);
  expect(unwrap(await pursesOn(sql).load(voyage.purse.id))).toEqual(changed);
});

test.each([
  ['UPDATE entries SET amount = 1', /append-only/],
  ['DELETE FROM entries', /append-only/],
  ['INSERT OR REPLACE INTO entries SELECT * FROM entries LIMIT 1', /recorded once/],
  [`UPDATE strikes SET reason = 'x'`, /append-only/],
  ['DELETE FROM strikes', /append-only/],
  [
    `INSERT INTO strikes SELECT purse_id, 999, entry_id, 'again', at FROM strikes LIMIT 1`,
    /recorded once/,
  ],
  [
    `INSERT INTO strikes SELECT purse_id, 999, 'nothing', 'x', at FROM strikes LIMIT 1`,
    /FOREIGN KEY/,
  ],
  ['DELETE FROM people', /FOREIGN KEY/],
  [
    `INSERT INTO entries (purse_id, position, id, kind, date) SELECT id, 999, 'x', 'transfer', start_date FROM purses`,
    /fields_of_its_kind/,
  ],
])('the database itself refuses: %s', async (statement, refusal) => {
  const { sql } = await stored();
  await expect(sql.execAsync(statement)).rejects.toThrow(refusal);
});

test('deleting a purse leaves no row of it, and every row of another', async () => {
  const { sql, purses } = await stored();
  const other = randomVoyage({ seed: 2, entries: 20 });
  unwrap(await purses.put(other));
  expect(unwrap(await purses.remove(voyage.purse.id))).toMatchObject([{ id: other.purse.id }]);
  expect(await sql.getAllAsync('SELECT count(*) AS rows FROM entries', [])).toEqual([{ rows: 20 }]);
  expect(unwrap(await purses.load(other.purse.id))).toEqual(other);
});

test('a database from a newer app is refused and left as it is', async () => {
  const { sql } = await stored();
  await sql.execAsync('PRAGMA user_version = 99');
  expect(problemOf(await pursesOn(sql).remove(voyage.purse.id))).toBe('newerDatabase');
  expect(
    await sql.getAllAsync('SELECT user_version, id FROM pragma_user_version, purses', []),
  ).toEqual([{ user_version: 99, id: voyage.purse.id }]);
});

test('a row that fails its schema is reported, not dropped', async () => {
  const { sql, purses } = await stored();
  await sql.execAsync('UPDATE people SET share = 0.333 WHERE position = 2');
  expect((await purses.load(voyage.purse.id)).problem).toEqual({
    code: 'purseDamaged',
    values: { place: 'people.2.share' },
  });
});

test('a first launch that fails is tried again on the same connection', async () => {
  const sql = openNodeSql();
  jest.spyOn(sql, 'execAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  const open = jest.fn(async () => sql);
  const purses = createSqlitePurses(connectDatabase(open));
  expect(problemOf(await purses.list())).toBe('storageFull');
  expect(unwrap(await purses.list())).toEqual([]);
  expect(open).toHaveBeenCalledTimes(1);
});

test('a long ledger is stored in parts, with progress, and all or nothing', async () => {
  const long = randomVoyage({ seed: 2, entries: 2500 });
  const purses = pursesOn(openNodeSql());
  const heard = [];
  unwrap(await purses.put(long, (fraction) => void heard.push(fraction)));
  expect(heard).toEqual([0, 0.4, 0.8]);

  const endsWithATwin = { ...long, entries: [...long.entries, long.entries[0]] };
  expect((await purses.put(endsWithATwin)).ok).toBe(false);
  expect(unwrap(await purses.load(long.purse.id))).toEqual(long);
});

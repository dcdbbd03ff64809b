import {
  aCashCount,
  anExpense,
  aPerson,
  aPurse,
  aRound,
  aSnapshot,
  aStrike,
  newId,
  paidBy,
  stamp,
} from '@test/factories';
import { readSheet, readStatement, total } from './readExports';

const ana = aPerson('Ana');
const purseWith = (entries, parts) => aSnapshot({ people: [ana], entries, ...parts });
const aReceipt = (expense) => ({ id: newId(), expenseId: expense.id, size: 4, addedAt: stamp.now });

/** A purse with this text in every place where a user can type. */
function purseSaying(text) {
  const person = aPerson(text);
  const expense = anExpense(100, { description: text, ...paidBy(person) });
  const subjects = [{ kind: 'person', name: text, before: null, after: person }];
  return aSnapshot({
    purse: aPurse({ name: text }),
    people: [person],
    entries: [expense, aRound(100)],
    strikes: [aStrike(expense, text)],
    receipts: [aReceipt(expense)],
    notes: [{ id: newId(), date: stamp.today, at: stamp.now, subjects, nets: [] }],
  });
}

test('an expense of 100 and a struck one of 40 make 100 in both exports', () => {
  const mistake = anExpense(4000);
  const snapshot = purseWith([anExpense(10_000), mistake], { strikes: [aStrike(mistake)] });

  const { rows } = readSheet(snapshot);
  expect(['Amount', 'Spent', 'Cash'].map((column) => total(rows, column))).toEqual([
    10_000, 10_000, -10_000,
  ]);
  expect(rows[1]).toMatchObject({ 'Struck amount': '40.00', 'Reason for strike': 'Entered twice' });

  const { page, text, tables } = readStatement(snapshot);
  expect(text).toContain('Spent €100.00');
  expect(tables('ledger')[0].last).toMatchObject({ Spent: '100.00', Cash: '−100.00' });
  expect(page).toContain('<s>40.00</s>');
  expect(text).toContain('Struck: Entered twice');
});

test('a purse named Törn 5/2027 exports under valid file names', () => {
  const snapshot = purseWith([], { purse: aPurse({ name: 'Törn 5/2027' }) });
  expect(readSheet(snapshot).name).toBe('Törn 5-2027 ledger.csv');
  expect(readStatement(snapshot).name).toBe('Törn 5-2027 statement.pdf');
});

test('a purse without people or entries exports', () => {
  expect(readSheet(aSnapshot()).text).toMatch(/^No\.,Date,[^\n]*\r\n$/);
  expect(readStatement(aSnapshot()).text).toMatch(/Nothing in the ledger yet.*come to €0\.00/);
});

describe('the CSV', () => {
  test('keeps Šibenik intact, as UTF-8 with a byte-order mark', () => {
    const { bytes, rows } = readSheet(purseSaying('Šibenik; "old town", quay'));
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(rows[0].Description).toBe('Šibenik; "old town", quay');
  });

  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '=1\n2', '＝1+1'])(
    'keeps %j as text',
    (text) => {
      const safe = `'${text}`;
      expect(readSheet(purseSaying(text)).rows[0]).toMatchObject({
        Description: `'${text.trim()}`,
        Person: safe,
        'Reason for strike': safe,
      });
    },
  );

  test.each(['en-GB', 'de-DE'])(
    'made in %s holds no formula when split at another separator',
    (locale) => {
      const { text } = readSheet(purseSaying('a;=1+1,@b\t+c\n=d;"=e'), locale);
      expect(text.split(/[,;\t\r\n]/).filter((cell) => /^"*[=+@]/.test(cell))).toEqual([]);
    },
  );

  test.each([
    ['en-US', 'EUR', ',', '-20.00'],
    ['de-DE', 'EUR', ';', '-20,00'],
    ['fr-FR', 'TND', ';', '-2,000'],
    ['de-CH', 'CHF', ';', '-20.00'],
    ['de-DE', 'JPY', ';', '-2000'],
  ])(
    'in %s and %s parts cells with "%s" and writes the number %s',
    (locale, currency, mark, cash) => {
      const { separator, rows } = readSheet(
        purseWith([anExpense(2000)], { purse: aPurse({ currency }) }),
        locale,
      );
      expect([separator, rows[0].Cash]).toEqual([mark, cash]);
    },
  );
});

describe('the PDF', () => {
  test('keeps users’ text as text', () => {
    const { page } = readStatement(purseSaying('"></title><script>x</script>&amp;'), {
      photos: new Map(),
    });
    expect(page).not.toContain('<script');
    expect(page).toContain('&quot;&gt;&lt;/title&gt;&lt;script&gt;x&lt;/script&gt;&amp;amp;');
  });

  test('inlines receipts when asked, and says which photo is missing', () => {
    const entries = [
      anExpense(100, { description: 'Ice' }),
      anExpense(200, { description: 'Fish' }),
    ];
    const receipts = entries.map(aReceipt);
    const snapshot = purseWith(entries, { receipts });
    expect(readStatement(snapshot).text).not.toContain('Appendix');

    const { page, text } = readStatement(snapshot, {
      photos: new Map([[receipts[0].id, '/9j/2Q==']]),
    });
    expect(page.match(/src="[^"]*"/g)).toEqual(['src="data:image/jpeg;base64,/9j/2Q=="']);
    expect(text).toContain('No. 2: Fish 6 Jun · €2.00 The photo was not on the device');
  });

  test('lists a cash count with its difference', () => {
    const [counts] = readStatement(purseWith([aCashCount(40_000, 38_000)])).tables('counts');
    expect(counts.all).toMatchObject([
      { Result: '€20.00 short', Expected: '400.00', Counted: '380.00', Difference: '−20.00' },
    ]);
  });
});

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { linkInbound, receiveInbound } from '@/core/actions/inbound';
import { correctEntry, strikeEntry } from '@/core/actions/mistakes';
import { inboundSchema } from '@/core/models/inbound';
import {
  after,
  anExpense,
  aPerson,
  aSnapshot,
  newId,
  problemOf,
  stamp,
  unwrap,
} from '@test/factories';
import { EXCHANGE_PROBLEMS, readExpense, readExpenseFile, writeExpense } from '../expenseFile';
import { MAX_LINK_LENGTH, readLink, writeLink } from '../expenseLink';
import { findRepeatedLine, likelyMatches, toSentExpense } from '../matching';

function aJpeg(length, side = 16) {
  const bytes = new Uint8Array(length);
  bytes.set([0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, side >> 8, side, side >> 8, side]);
  return bytes;
}

const diesel = {
  sourceId: 'log-17',
  date: '2026-06-07',
  amount: 9840,
  currency: 'EUR',
  description: 'Diesel & 10% #2 Šibenik ⛽',
  category: 'fuel',
  receipt: aJpeg(30),
};
const bytesOf = (text) => new TextEncoder().encode(text);
const content = JSON.parse(new TextDecoder().decode(writeExpense(diesel)));
const readWith = (changes) => readExpense(bytesOf(JSON.stringify({ ...content, ...changes })));
const anItem = (details = {}) =>
  inboundSchema.parse({
    ...diesel,
    id: newId(),
    receivedAt: stamp.now,
    status: 'pending',
    ...details,
  });
const purseWith = (...entries) => aSnapshot({ people: [aPerson('Ana')], entries });

/** Cuts, drops, overwrites or inserts. */
const damaged = (text) =>
  fc
    .tuple(fc.nat(text.length), fc.constantFrom(0, 1, 4, 20, Infinity), fc.string({ maxLength: 4 }))
    .map(([at, lost, put]) => text.slice(0, at) + put + text.slice(at + lost));

describe('the file', () => {
  test('reads back, also when saved again with a byte-order mark and other line ends', () => {
    expect(unwrap(readExpense(writeExpense(diesel)))).toEqual(diesel);
    const resaved = `\ufeff${JSON.stringify(content, null, '\t').replaceAll('\n', '\r\n')}`;
    expect(unwrap(readExpense(bytesOf(resaved)))).toEqual(diesel);
  });

  test('takes another app’s category, extra fields and untidy text', () => {
    const read = readWith({ category: 'engine', hours: 3, description: ' a\n\0b \ud83d' });
    expect(unwrap(read)).toEqual({ ...diesel, category: null, description: 'a b \ufffd' });
  });

  test.each([
    [{ format: 'kittiwake-backup' }, 'notAnExpense'],
    [{ formatVersion: 2 }, 'newerExpense'],
    [{ amount: 98.4 }, 'badField'],
    [{ amount: 0 }, 'badField'],
    [{ amount: 1e13 }, 'badField'],
    [{ date: '2026-02-30' }, 'badField'],
    [{ currency: 'EURO' }, 'badField'],
    [{ sourceId: ' ' }, 'badField'],
    [{ description: 'x'.repeat(501) }, 'badField'],
    [{ receipt: 'iVBORw0KGgo=' }, 'badPhoto'],
    [{ receipt: Buffer.from(aJpeg(30, 60_000)).toString('base64') }, 'badPhoto'],
  ])('refuses case %#', (changes, problem) => {
    expect(problemOf(readWith(changes))).toBe(problem);
  });

  test('is refused unread when it is oversized', async () => {
    const file = { name: 'big', size: 10_000_001, bytes: jest.fn() };
    expect(problemOf(await readExpenseFile(file))).toBe('fileTooLarge');
    expect(file.bytes).not.toHaveBeenCalled();
  });

  test('with seeded damage is refused by name, or waits without touching the ledger', () => {
    const purse = purseWith(anExpense(100));
    const holds = fc.property(damaged(JSON.stringify(content)), (text) => {
      const read = readExpense(bytesOf(text));
      if (read.ok)
        expect(after(purse, receiveInbound(anItem(read.value))).entries).toBe(purse.entries);
      else expect(EXCHANGE_PROBLEMS).toContain(read.problem.code);
    });
    fc.assert(holds, { seed: 5, numRuns: 2000 });
  });
});

describe('the link', () => {
  test('carries a small photo and leaves out a big one', () => {
    expect(unwrap(readLink(writeLink(diesel).link))).toEqual(diesel);
    const { link, hasPhoto } = writeLink({ ...diesel, receipt: aJpeg(40_000) });
    expect([hasPhoto, unwrap(readLink(link))]).toEqual([false, { ...diesel, receipt: null }]);
    expect(problemOf(readLink(link + 'A'.repeat(MAX_LINK_LENGTH)))).toBe('linkTooLong');
  });

  test('with seeded damage is refused by name, or reads exactly as it was sent', () => {
    const holds = fc.property(damaged(writeLink(diesel).link), (link) => {
      const read = readLink(link);
      if (read.ok) expect(read.value).toEqual(diesel);
      else expect(EXCHANGE_PROBLEMS).toContain(read.problem.code);
    });
    fc.assert(holds, { seed: 5, numRuns: 2000 });
  });

  test('and the file in the manual are the same expense', () => {
    const page = readFileSync('docs/sending-expenses.md', 'utf8');
    const file = unwrap(readExpense(bytesOf(/```json\n([^`]+)/.exec(page)[1])));
    expect(unwrap(readLink(/kittiwake:\S+expense=ey\S+/.exec(page)[0]))).toEqual(file);
  });
});

describe('matching', () => {
  const corrected = (purse, line, replacement) =>
    after(purse, correctEntry({ entryId: line.id, reason: 'Wrong amount' }, replacement));

  test('a second copy of a waiting item adds only its photo', () => {
    const [first, second] = [anItem(), anItem({ photoId: newId() })];
    const purse = after(purseWith(), receiveInbound(first), receiveInbound(second));
    expect(purse.inbound).toEqual([{ ...first, photoId: second.photoId }]);
  });

  test('a sourceId follows its line through corrections, until the line is struck', () => {
    const [line, second, third] = [anExpense(1), anExpense(2), anExpense(3)];
    const item = anItem();
    const linked = after(
      purseWith(line),
      receiveInbound(item),
      linkInbound(item.id, line.id, null),
    );
    const purse = corrected(corrected(linked, line, second), second, third);
    const sent = toSentExpense(purse, purse.entries[2], null);

    expect(sent.sourceId).toBe(line.id);
    expect(findRepeatedLine(purse, anItem(sent)).id).toBe(third.id);
    expect(findRepeatedLine(purse, anItem()).id).toBe(third.id);
    const struck = after(purse, strikeEntry({ entryId: third.id, reason: 'Not ours' }));
    expect(findRepeatedLine(struck, anItem())).toBeUndefined();
  });

  test('the same amount ranks first, but never across currencies', () => {
    const sameDay = anExpense(9000, { date: diesel.date, category: 'fuel' });
    const sameAmount = anExpense(9840, { date: '2026-06-06' });
    const purse = purseWith(sameAmount, sameDay, anExpense(300, { date: diesel.date }));
    const idsFor = (item) => likelyMatches(purse, item).map(({ id }) => id);
    expect(idsFor(anItem())).toEqual([sameAmount.id, sameDay.id]);
    expect(idsFor(anItem({ currency: 'USD' }))).toEqual([sameDay.id]);
  });
});

import { randomBytes, randomUUID } from 'node:crypto';
import { outcome, purseOn, sharedPurseOn } from './support/client';
import { onEachStorage } from './support/storages';

const MB = 1024 * 1024;
const newIds = (length) => Array.from({ length }, () => randomUUID());

onEachStorage((newRelay) => {
  const sharedPurse = async (settings) => sharedPurseOn((await newRelay(settings)).send);

  test('keeps receipts across pushes, lists them, and deletes them one by one', async () => {
    const purse = await sharedPurse();
    const [first, second] = newIds(2).sort();
    const photo = randomBytes(250_000);
    expect(await outcome(purse.putReceipt(second, photo))).toBe('204');
    await purse.putReceipt(first);
    expect((await purse.push(2)).json.receiptIds).toEqual([first, second]);

    expect(await outcome(purse.deleteReceipt(first))).toBe('204');
    expect(await outcome(purse.deleteReceipt(first))).toBe('204');
    expect(await outcome(purse.getReceipt(first))).toBe('404 not-found');
    expect((await purse.getReceipt(second)).body.equals(photo)).toBe(true);
    expect((await purse.push(2)).json.receiptIds).toEqual([second]);
  });

  test('a receipt belongs to one purse', async () => {
    const [mine, yours] = [await sharedPurse(), await sharedPurse()];
    const receiptId = randomUUID();
    await mine.putReceipt(receiptId, 'mine');
    expect(await outcome(yours.getReceipt(receiptId))).toBe('404 not-found');

    await yours.putReceipt(receiptId, 'yours');
    await yours.deleteReceipt(receiptId);
    await yours.delete();
    expect((await mine.getReceipt(receiptId)).text).toBe('mine');
  });

  test('a receipt cannot claim an id', async () => {
    const purse = purseOn((await newRelay()).send);
    for (const call of [purse.putReceipt, purse.getReceipt, purse.deleteReceipt]) {
      expect(await outcome(call(randomUUID()))).toBe('404 not-found');
    }
  });

  test('holds 18 MB of receipts, each at most 2 MB, and counts a repeat once', async () => {
    const purse = await sharedPurse();
    const [extra, ...fitting] = newIds(10);
    const photo = randomBytes(2 * MB);
    expect(await outcome(purse.putReceipt(extra, randomBytes(2 * MB + 1)))).toBe('413 too-large');
    for (const receiptId of [...fitting, fitting[0]]) {
      expect(await outcome(purse.putReceipt(receiptId, photo))).toBe('204');
    }

    expect(await outcome(purse.putReceipt(extra, 'x'))).toBe('413 purse-full');
    expect(await outcome(purse.push(2, photo))).toBe('200');
    await purse.deleteReceipt(fitting[0]);
    expect(await outcome(purse.putReceipt(extra, 'x'))).toBe('204');
  });

  test('limits the number of receipts, however small', async () => {
    const purse = await sharedPurse({ maxReceipts: 2 });
    const outcomes = await Promise.all(newIds(3).map((id) => outcome(purse.putReceipt(id, 'x'))));
    expect(outcomes.sort()).toEqual(['204', '204', '413 purse-full']);
  });

  describe('uploads through several relays at once', () => {
    const copiesOf = (purse, settings) =>
      Promise.all(
        newIds(8).map(async (id) => [id, purseOn((await newRelay(settings)).send, purse)]),
      );

    test('cannot pass the cap together', async () => {
      const purse = await sharedPurse();
      const copies = await copiesOf(purse, { maxReceiptTotalBytes: 3500 });
      const answers = await Promise.all(
        copies.map(([id, copy]) => copy.putReceipt(id, randomBytes(1000))),
      );

      const accepted = copies.filter((_, n) => answers[n].status === 204).map(([id]) => id);
      expect(accepted).toHaveLength(3);
      expect((await purse.push(2)).json.receiptIds).toEqual(accepted.sort());
    });

    test('leave nothing behind a delete that they race', async () => {
      const purse = await sharedPurse();
      const copies = await copiesOf(purse);
      const uploads = copies.map(([id, copy]) => copy.putReceipt(id));
      await Promise.race(uploads);
      await Promise.all([purse.delete(), ...uploads]);

      for (const [id] of copies) expect(await outcome(purse.getReceipt(id))).toBe('404 not-found');
    });
  });
});

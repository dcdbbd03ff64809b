import { randomBytes, randomUUID } from 'node:crypto';
import { hashOfHex, outcome, purseOn, sharedPurseOn } from './support/client';
import { onEachStorage } from './support/storages';

const MB = 1024 * 1024;

onEachStorage((newRelay) => {
  let send;
  beforeAll(async () => void ({ send } = await newRelay()));

  test('gives back the pushed bytes with their version and time', async () => {
    const relay = await newRelay({}, () => Date.parse('2027-07-03T17:31:05.123Z'));
    const purse = purseOn(relay.send);
    const sealed = randomBytes(15_000);
    expect(await outcome(purse.get())).toBe('404 not-found');

    expect((await purse.push(7, sealed)).json).toEqual({
      version: 7,
      updatedAt: '2027-07-03T17:31:05.123Z',
      receiptIds: [],
    });
    const { body, headers } = await purse.get();
    expect(body.equals(sealed)).toBe(true);
    expect(headers).toMatchObject({
      etag: '"7"',
      'x-version': '7',
      'last-modified': 'Sat, 03 Jul 2027 17:31:05 GMT',
      'content-type': 'application/octet-stream',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store, no-transform',
    });
  });

  test('answers 304 with no body until there is a newer version', async () => {
    const purse = purseOn(send);
    await purse.push(2);
    for (const tag of ['"2"', 'W/"2"', '"1", "2"']) {
      const answer = await purse.get({ 'if-none-match': tag });
      expect(answer).toMatchObject({ status: 304, text: '', headers: { etag: '"2"' } });
    }
    await purse.push(3);
    for (const tag of ['"2"', '"4"', 'nonsense']) {
      expect((await purse.get({ 'if-none-match': tag })).text).toBe('ledger 3');
    }
  });

  test('gives each of many reads at once its own answer', async () => {
    const reads = [];
    for (let version = 2; version < 9; version += 1) {
      const [live, deleted, unknown] = [purseOn(send), await sharedPurseOn(send), purseOn(send)];
      await Promise.all([live.push(version), deleted.delete()]);
      reads.push(
        [unknown.get, { status: 404 }],
        [live.get, { status: 200, text: `ledger ${version}` }],
        [deleted.get, { status: 404 }],
        [() => live.get({ 'if-none-match': `"${version}"` }), { status: 304 }],
        [live.get, { status: 200, text: `ledger ${version}` }],
      );
    }
    const answers = await Promise.all(reads.map(([read]) => read()));
    expect(answers).toMatchObject(reads.map(([, expected]) => expected));
  });

  test('accepts a repeated push, and refuses any other that is not higher', async () => {
    const purse = purseOn(send);
    const version = 999_999_999_999_999;
    const first = await purse.push(version, 'same');
    expect(await purse.push(version, 'same')).toMatchObject({ status: 200, json: first.json });
    expect(await purse.push(version, 'other')).toMatchObject({ status: 409, json: { version } });
    expect(await purse.push(4, 'same')).toMatchObject({ status: 409, json: { version } });
    expect((await purse.get()).text).toBe('same');
  });

  test('takes a ledger of 2 MB and not a byte more', async () => {
    const purse = purseOn(send);
    const sealed = randomBytes(2 * MB);
    expect(await outcome(purse.push(1, sealed))).toBe('200');
    expect(await outcome(purse.push(2, randomBytes(2 * MB + 1)))).toBe('413 too-large');
    expect((await purse.get()).body.equals(sealed)).toBe(true);
  });

  test('reads hex in either case as the same id and token', async () => {
    const purse = await sharedPurseOn(send);
    const shouting = purseOn(send, {
      id: purse.id.toUpperCase(),
      writeToken: purse.writeToken.toUpperCase(),
    });
    await shouting.push(2);
    expect((await purse.get()).text).toBe('ledger 2');
  });

  test('a delete wipes everything, may be repeated, and is final', async () => {
    const purse = await sharedPurseOn(send);
    const receiptId = randomUUID();
    await purse.putReceipt(receiptId);
    await purse.get();

    expect(await outcome(purse.delete())).toBe('204');
    expect(await outcome(purse.delete())).toBe('204');
    expect(await outcome(purse.push(2))).toBe('410 deleted');
    expect(await outcome(purse.putReceipt(receiptId))).toBe('404 not-found');
    expect(await outcome(purse.get())).toBe('404 not-found');
    expect(await outcome(purse.get({ 'if-none-match': '"1"' }))).toBe('404 not-found');
    expect(await outcome(purse.getReceipt(receiptId))).toBe('404 not-found');
  });

  test('a first push that arrives after its delete is refused', async () => {
    const purse = purseOn(send);
    expect(await outcome(purse.delete())).toBe('204');
    expect(await outcome(purse.push(1))).toBe('410 deleted');
  });

  test('someone with only the code can neither write, delete nor re-create a purse', async () => {
    const purse = await sharedPurseOn(send);
    const receiptId = randomUUID();
    await purse.putReceipt(receiptId, 'genuine');
    const crew = purseOn(send, { id: purse.id });

    for (const attempt of [
      crew.push(2, 'forged'),
      crew.push(1),
      crew.putReceipt(receiptId, 'forged'),
      crew.deleteReceipt(receiptId),
      crew.delete(),
    ]) {
      expect(await outcome(attempt)).toBe('403 wrong-token');
    }
    expect((await crew.get()).text).toBe('ledger 1');
    expect((await crew.getReceipt(receiptId)).text).toBe('genuine');

    await purse.delete();
    expect(await outcome(crew.push(9, 'forged'))).toBe('410 deleted');
  });

  test('the delete token cannot write, and the stored hash can do nothing', async () => {
    const { storage } = await newRelay();
    const purse = await sharedPurseOn(send);
    const { tokenHash } = await storage.record(purse.id);
    expect(tokenHash).toBe(hashOfHex(purse.deleteToken));

    for (const writeToken of [purse.deleteToken, tokenHash]) {
      expect(await outcome(purseOn(send, { id: purse.id, writeToken }).push(2))).toBe(
        '403 wrong-token',
      );
    }
    expect(await outcome(purse.delete(tokenHash))).toBe('403 wrong-token');
  });

  test('wipes content 180 days after the last push, and lets only the owner push again', async () => {
    let now = Date.parse('2001-01-01');
    const relay = await newRelay({}, () => now);
    const [idle, active] = [await sharedPurseOn(relay.send), await sharedPurseOn(relay.send)];
    const receiptId = randomUUID();
    await idle.putReceipt(receiptId);

    now = Date.parse('2001-06-30');
    expect(await relay.purses.expireSome()).toBe(0);
    expect(await outcome(idle.get())).toBe('200');
    await active.push(2);
    now += 1;
    expect(await relay.purses.expireSome()).toBe(1);
    expect(await relay.purses.expireSome()).toBe(0);

    expect(await outcome(active.get())).toBe('200');
    expect(await outcome(idle.get())).toBe('404 not-found');
    expect(await outcome(idle.get({ 'if-none-match': '"1"' }))).toBe('404 not-found');
    expect(await outcome(idle.putReceipt(receiptId))).toBe('404 not-found');
    expect(await outcome(purseOn(send, { id: idle.id }).push(5))).toBe('403 wrong-token');
    expect(await idle.push(1)).toMatchObject({ status: 409, json: { version: 1 } });
    expect(await idle.push(2)).toMatchObject({ status: 200, json: { receiptIds: [] } });
    expect(await outcome(idle.getReceipt(receiptId))).toBe('404 not-found');
  });

  describe('several relays', () => {
    let sends;
    beforeAll(async () => {
      sends = await Promise.all([1, 2, 3, 4, 5].map(async () => (await newRelay()).send));
    });

    test('let exactly one of them claim an id', async () => {
      const { id } = purseOn(send);
      const claims = await Promise.all(
        sends.map((via, n) => outcome(purseOn(via, { id }).push(1, `by ${n}`))),
      );
      expect([...claims].sort()).toEqual(['200', ...Array(4).fill('403 wrong-token')]);
      expect((await purseOn(send, { id }).get()).text).toBe(`by ${claims.indexOf('200')}`);
    });

    test('end on the highest of many versions sent at once', async () => {
      const purse = await sharedPurseOn(send);
      const versions = [9, 3, 14, 20, 7, 2, 18, 11, 5, 19, 4, 16, 8, 12, 6];
      await Promise.all(versions.map((version, n) => purseOn(sends[n % 5], purse).push(version)));
      expect(await purse.get()).toMatchObject({ text: 'ledger 20', headers: { etag: '"20"' } });
    });

    test('never answer from what they remember once another has written', async () => {
      const here = await sharedPurseOn(send);
      const there = purseOn(sends[0], here);
      const receiptId = randomUUID();
      await here.get();

      await there.push(5);
      expect((await here.get()).text).toBe('ledger 5');
      expect(await here.push(1)).toMatchObject({ status: 409, json: { version: 5 } });
      expect(await here.push(2)).toMatchObject({ status: 409, json: { version: 5 } });
      await here.push(6);
      await there.putReceipt(receiptId);
      expect((await here.push(7)).json.receiptIds).toEqual([receiptId]);
      await there.delete();
      expect(await outcome(here.get())).toBe('404 not-found');
      expect(await outcome(here.push(8))).toBe('410 deleted');
    });
  });
});

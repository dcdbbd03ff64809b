import { createHash, hkdfSync, randomBytes, scryptSync } from 'node:crypto';
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import { aSnapshot, newId, problemOf, stamp, unwrap } from '@test/factories';
import { randomVoyage } from '../../../../dev/randomVoyage';
import { openEnvelope, sealEnvelope } from '../envelope';
import { deleteTokenOf, deriveKeys } from '../keys';
import { openLedger, openReceipt, sealLedger, sealReceipt } from '../sealing';

const keys = { lookupId: 'a'.repeat(32), key: 'b'.repeat(64) };
const seal = async (snapshot, skippedReceiptIds = []) =>
  unwrap(await sealLedger(keys, 7, { snapshot, skippedReceiptIds }, randomBytes));
const sealDeflated = (bytes) => sealEnvelope(keys, 'ledger/7', bytes, randomBytes);
const refusalOf = async (sealed, version = 7, using = keys) =>
  problemOf(await openLedger(using, version, sealed));

test('keys and tokens agree with Node’s own scrypt, HKDF and SHA-256', async () => {
  const cost = { N: 2 ** 15, r: 8, p: 1, maxmem: 2 ** 26 };
  const stretched = scryptSync('ABCDEFGH', 'kittiwake/share-code/1', 32, cost);
  const expand = (info, length) =>
    Buffer.from(hkdfSync('sha256', stretched, '', info, length)).toString('hex');
  const progress = [];

  expect(await deriveKeys('ABCDEFGH', (fraction) => progress.push(fraction))).toEqual({
    lookupId: expand('lookup-id', 16),
    key: expand('sealing-key', 32),
  });
  expect(progress).toEqual(Array.from({ length: 101 }, (_, step) => step / 100));

  const token = randomBytes(32);
  expect(deleteTokenOf(token.toString('hex'))).toBe(
    createHash('sha256').update(token).digest('hex'),
  );
});

test.each([0, 150, 3000])('a ledger of %i entries opens as it was sealed', async (entries) => {
  const shared = {
    snapshot: randomVoyage({ seed: entries, entries }),
    skippedReceiptIds: [newId()],
  };
  const sealed = await seal(shared.snapshot, shared.skippedReceiptIds);
  expect(unwrap(await openLedger(keys, 7, sealed))).toEqual(shared);
  expect(JSON.parse(inflateRawSync(unwrap(openEnvelope(keys, 'ledger/7', sealed))))).toEqual(
    shared,
  );
});

test('inbound items are not shared', async () => {
  const item = { id: newId(), receivedAt: stamp.now, status: 'pending', sourceId: 'log-1' };
  const inbound = [{ ...item, date: stamp.today, amount: 500, currency: 'EUR' }];
  const opened = unwrap(await openLedger(keys, 7, await seal(aSnapshot({ inbound }))));
  expect(opened.snapshot.inbound).toEqual([]);
});

test('a changed or missing byte, or another version, id or key, does not open', async () => {
  const sealed = await seal(aSnapshot());
  for (let place = 0; place < sealed.length; place += 1) {
    expect(await refusalOf(sealed.with(place, sealed[place] ^ 1))).toBe('cannotOpen');
    expect(await refusalOf(sealed.subarray(0, place))).toBe('cannotOpen');
  }
  expect(await refusalOf(sealed, 8)).toBe('cannotOpen');
  expect(await refusalOf(sealed, 7, { ...keys, lookupId: 'c'.repeat(32) })).toBe('cannotOpen');
  expect(await refusalOf(sealed, 7, { ...keys, key: 'c'.repeat(64) })).toBe('cannotOpen');
});

test('a newer format is told apart from damage', async () => {
  expect(await refusalOf((await seal(aSnapshot())).with(3, 2))).toBe('newerFormat');
  expect(await refusalOf(Buffer.from('<html>Welcome to the marina</html>'))).toBe('cannotOpen');
});

test('a properly sealed ledger must still obey the ledger’s rules', async () => {
  const snapshot = randomVoyage({ seed: 1, entries: 20 });
  expect(await refusalOf(await seal({ ...snapshot, people: [] }))).toBe('cannotOpen');
  expect(await refusalOf(sealDeflated(deflateRawSync('not JSON')))).toBe('cannotOpen');
  expect(await refusalOf(sealDeflated(Buffer.from('not deflated')))).toBe('cannotOpen');
});

test('a blob that would inflate to 1.5 GB is refused, though its ledger is sound', async () => {
  const spaces = deflateRawSync(Buffer.alloc(1e6, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const ledger = deflateRawSync(JSON.stringify({ snapshot: aSnapshot(), skippedReceiptIds: [] }));
  const padded = (megabytes) =>
    sealDeflated(Buffer.concat([...Array(megabytes).fill(spaces), ledger]));
  expect(await refusalOf(padded(2))).toBe('none');
  expect(await refusalOf(padded(33))).toBe('cannotOpen');
  expect(await refusalOf(padded(1500))).toBe('cannotOpen');
});

test('a receipt opens only under its own id, and never seals the same twice', () => {
  const [id, jpeg] = ['ABCDEF00-0000-4000-8000-000000000001', new Uint8Array(randomBytes(500))];
  const sealed = sealReceipt(keys, id, jpeg, randomBytes);
  expect(unwrap(openReceipt(keys, id.toLowerCase(), sealed))).toEqual(jpeg);
  expect(problemOf(openReceipt(keys, newId(), sealed))).toBe('cannotOpen');
  expect(sealReceipt(keys, id, jpeg, randomBytes)).not.toEqual(sealed);
});

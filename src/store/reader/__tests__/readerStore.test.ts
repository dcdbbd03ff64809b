import { randomBytes } from 'node:crypto';
import { aPurse, problemOf, stamp, unwrap } from '@test/factories';
import { sharedVoyage } from '@test/sharedVoyage';
import { deviceStandIns } from '@test/standIns';
import { fail, succeed } from '@/core/result';
import { sealLedger, sealReceipt } from '@/core/sharing/sealing';
import { openCopy } from '../copies';
import { createReaderStore } from '../readerStore';

const KEYS = { lookupId: 'a'.repeat(32), key: 'b'.repeat(64) };
const OTHER_KEYS = { lookupId: 'c'.repeat(32), key: 'd'.repeat(64) };
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const voyage = sharedVoyage();
const [skipped, receipt] = voyage.receipts;

async function blobOf(version, keys = KEYS) {
  const snapshot = { ...voyage, purse: aPurse({ name: `Version ${version}` }) };
  const ledger = { snapshot, skippedReceiptIds: [skipped.id] };
  const sealed = unwrap(await sealLedger(keys, version, ledger, randomBytes));
  return { sealed, version, etag: `"${version}"`, updatedAt: stamp.now };
}

const copyOf = async (version, keys = KEYS) =>
  unwrap(await openCopy(keys, await blobOf(version, keys)));
const nameIn = (reader) => reader().copy?.snapshot.purse.name;

async function started(device) {
  const { getState } = createReaderStore(device);
  await getState().load();
  return getState;
}

async function followingVersion5() {
  const offline = async () => fail('unreachable');
  const relay = { getLedger: jest.fn(offline), getReceipt: jest.fn(offline) };
  const device = { ...deviceStandIns(), relay };
  const reader = await started(device);
  unwrap(await reader().follow(await copyOf(5)));
  return { relay, device, reader };
}

const withByte = (index, change) => async () => {
  const blob = await blobOf(6);
  blob.sealed[index] = change(blob.sealed[index]);
  return succeed(blob);
};

test.each([
  ['an older version', 'older', async () => succeed(await blobOf(4))],
  [
    'an old blob under a new number',
    'cannotOpen',
    async () => succeed({ ...(await blobOf(4)), version: 6 }),
  ],
  ['another purse’s blob', 'cannotOpen', async () => succeed(await blobOf(6, OTHER_KEYS))],
  ['a tampered blob', 'cannotOpen', withByte(60, (byte) => byte ^ 1)],
  ['a newer format', 'newerFormat', withByte(3, (format) => format + 1)],
  ['no connection', 'unreachable', async () => fail('unreachable')],
  ['a dead code', 'notFound', async () => fail('notFound')],
])('%s leaves the copy intact, also after a restart', async (_, problem, answer) => {
  const { relay, device, reader } = await followingVersion5();
  relay.getLedger.mockImplementation(answer);
  expect(problemOf(await reader().refresh())).toBe(problem);
  for (const each of [reader, await started(device)]) {
    expect(nameIn(each)).toBe('Version 5');
    expect(each().gone).toBe(problem === 'notFound');
  }
});

test('a newer version and the chosen name are kept, and the files stay sealed', async () => {
  const { relay, device, reader } = await followingVersion5();
  const blob = await blobOf(6);
  relay.getLedger.mockResolvedValue(succeed(blob));
  reader().choosePerson(voyage.people[1].id);
  unwrap(await reader().refresh());
  expect(relay.getLedger).toHaveBeenCalledWith(KEYS.lookupId, '"5"');

  const restarted = await started(device);
  expect(nameIn(restarted)).toBe('Version 6');
  expect(restarted().personId).toBe(voyage.people[1].id);
  const files = [...device.files.contents.values()];
  expect(files.map((bytes) => bytes.slice(-blob.sealed.length))).toEqual([blob.sealed]);
});

test.each([
  ['files', 'write'],
  ['secrets', 'set'],
])('when %s cannot be written, a new code leaves the old copy', async (store, method) => {
  const { device, reader } = await followingVersion5();
  jest.spyOn(device[store], method).mockRejectedValueOnce(new Error('disk full'));
  expect(problemOf(await reader().follow(await copyOf(1, OTHER_KEYS)))).toBe('notKept');
  expect(nameIn(await started(device))).toBe('Version 5');
});

test('a new code may start at a lower version, and the old code’s files go', async () => {
  const { device, reader } = await followingVersion5();
  unwrap(await reader().follow(await copyOf(1, OTHER_KEYS)));
  expect(nameIn(await started(device))).toBe('Version 1');
  expect(device.files.contents.size).toBe(1);
});

test('a damaged file is fetched again with the stored key', async () => {
  const { relay, device } = await followingVersion5();
  for (const bytes of device.files.contents.values()) bytes.fill(0);
  relay.getLedger.mockResolvedValue(succeed(await blobOf(5)));
  expect(nameIn(await started(device))).toBe('Version 5');
});

test.each([
  ['is empty', async () => null],
  ['cannot be read', () => Promise.reject(new Error('Could not decrypt the value'))],
])('a secure store that %s is reported until the code is entered again', async (_, get) => {
  const { device } = await followingVersion5();
  const reader = await started({ ...device, secrets: { ...device.secrets, get } });
  expect(reader()).toMatchObject({ copy: null, codeLost: true });
  unwrap(await reader().follow(await copyOf(5)));
  expect(reader().codeLost).toBe(false);

  unwrap(await reader().leave());
  expect((await started(device))().codeLost).toBe(false);
});

test('a receipt is fetched once, a tampered one is not kept, and a skipped one is not asked for', async () => {
  const { relay, reader } = await followingVersion5();
  expect(await reader().loadReceipt(skipped.id)).toBeNull();
  relay.getReceipt
    .mockResolvedValueOnce(succeed(sealReceipt(KEYS, skipped.id, JPEG, randomBytes)))
    .mockResolvedValueOnce(succeed(sealReceipt(KEYS, receipt.id, JPEG, randomBytes)));
  await expect(reader().loadReceipt(receipt.id)).rejects.toThrow('does not open');
  expect(await reader().loadReceipt(receipt.id)).toEqual(JPEG);
  expect(await reader().loadReceipt(receipt.id)).toEqual(JPEG);
  expect(relay.getReceipt).toHaveBeenCalledTimes(2);
});

test('answers that arrive after leaving bring nothing back', async () => {
  const { relay, device, reader } = await followingVersion5();
  reader().choosePerson(voyage.people[0].id);
  let answer;
  const late = new Promise((resolve) => (answer = resolve));
  relay.getLedger.mockReturnValue(late.then(async () => succeed(await blobOf(6))));
  relay.getReceipt.mockReturnValue(
    late.then(() => succeed(sealReceipt(KEYS, receipt.id, JPEG, randomBytes))),
  );

  const underWay = [reader().refresh(), reader().loadReceipt(receipt.id)];
  unwrap(await reader().leave());
  answer();
  await Promise.all(underWay);

  expect(reader().copy).toBeNull();
  expect([...device.files.contents, ...device.secrets.values, ...device.settings.values]).toEqual(
    [],
  );
});

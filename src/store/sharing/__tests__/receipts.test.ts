import { issueCode, seconds } from './support/quickTime';
import { fail } from '@/core/result';
import { directRelay } from './support/directRelay';
import { aPhone, crewView } from './support/phone';

/** `ids` runs from the oldest receipt to the newest. */
async function withReceipts(sizes, relaySettings) {
  const relay = directRelay(relaySettings);
  const phone = await aPhone(relay);
  const receipts = [];
  for (const photoBytes of sizes) receipts.push(await phone.addExpense({ photoBytes }));
  const ids = receipts.map(({ id }) => id);

  async function shared() {
    const { photos, skippedReceiptIds } = await crewView(relay, phone.status().code);
    expect(phone.status()).toMatchObject({ state: 'upToDate', skippedReceiptIds });
    const places = (list) => list.map((id) => ids.indexOf(id)).sort((one, other) => one - other);
    return { sent: places(Object.keys(photos)), skipped: places(skippedReceiptIds) };
  }
  const takeRequests = () =>
    phone.requests
      .splice(0)
      .map(({ call, args }) => (call === 'putLedger' ? call : [call, args[1]]));
  return { relay, phone, receipts, ids, shared, takeRequests };
}

const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

test('the ledger goes first, then deletes, then the missing receipts, newest first', async () => {
  const { relay, phone, receipts, ids, takeRequests } = await withReceipts([100, 100]);
  const code = await issueCode(phone);
  expect(takeRequests()).toEqual(['putLedger', ['putReceipt', ids[1]], ['putReceipt', ids[0]]]);

  const retaken = await phone.setPhoto(receipts[0].expenseId, 200);
  await seconds(3);
  expect(takeRequests()).toEqual([
    'putLedger',
    ['deleteReceipt', ids[0]],
    ['putReceipt', retaken.id],
  ]);
  expect((await crewView(relay, code)).photos).toEqual({
    [ids[1]]: receipts[1].bytes,
    [retaken.id]: retaken.bytes,
  });
});

test('a purse with 30 MB of receipts shares, with the oldest marked skipped', async () => {
  const { phone, shared } = await withReceipts(Array(60).fill(500_000));
  await issueCode(phone);
  expect(await shared()).toEqual({ skipped: range(0, 25), sent: range(25, 60) });
  expect(phone.requests).toHaveLength(1 + 35);
});

test('a 413 from a smaller relay skips older receipts and pushes again', async () => {
  const settings = { maxReceiptTotalBytes: 2500 };
  const { phone, ids, shared } = await withReceipts([1000, 1000, 1000, 1000], settings);
  await issueCode(phone);
  expect(await shared()).toEqual({ skipped: [0, 1], sent: [2, 3] });

  ids.push((await phone.addExpense({ photoBytes: 1000 })).id);
  await seconds(3);
  expect(await shared()).toEqual({ skipped: [0, 1, 2], sent: [3, 4] });
});

test('a receipt that is refused for its own size costs no other its place', async () => {
  const { phone, shared } = await withReceipts([500, 2000, 500], { maxReceiptBytes: 1000 });
  await issueCode(phone);
  expect(await shared()).toEqual({ skipped: [1], sent: [0, 2] });
});

test('oversized and missing photos are skipped without being sent', async () => {
  const { phone, ids, shared, takeRequests } = await withReceipts([100, 2_000_000, 100, 100]);
  const { contents } = phone.services.files;
  const pathOf = (id) => [...contents.keys()].find((path) => path.includes(id));
  contents.delete(pathOf(ids[2]));
  contents.set(pathOf(ids[3]), new Uint8Array(3_000_000));

  await issueCode(phone);
  expect(await shared()).toEqual({ skipped: [1, 2, 3], sent: [0] });
  expect(takeRequests()).toEqual(['putLedger', ['putReceipt', ids[0]], 'putLedger']);
});

test('a receipt that cannot be deleted holds up no other', async () => {
  const { relay, phone, receipts } = await withReceipts([100]);
  const code = await issueCode(phone);
  phone.network = (send, call) => (call === 'deleteReceipt' ? fail('unreachable') : send());
  const retaken = await phone.setPhoto(receipts[0].expenseId, 200);
  await seconds(3);
  expect((await crewView(relay, code)).photos).toEqual({ [retaken.id]: retaken.bytes });
});

test('on a slow line progress shows, a new expense overtakes, and nothing is sent twice', async () => {
  const { relay, phone, shared, takeRequests } = await withReceipts(Array(6).fill(100));
  phone.network = (send, call) =>
    call === 'putReceipt'
      ? new Promise((resolve) => setTimeout(resolve, 10_000)).then(send)
      : send();
  const code = await issueCode(phone);
  await seconds(20);
  expect(phone.status()).toMatchObject({ state: 'sending', receipts: { sent: 2, total: 6 } });

  await phone.addExpense();
  await seconds(10);
  const { snapshot, photos } = await crewView(relay, code);
  expect([snapshot.entries.length, Object.keys(photos).length]).toEqual([7, 3]);
  await seconds(60);
  expect(await shared()).toEqual({ skipped: [], sent: range(0, 6) });
  expect(takeRequests()).toHaveLength(2 + 6);
});

test('a receipt that comes back stays skipped while its delete may still arrive', async () => {
  const { phone, receipts, shared } = await withReceipts([100]);
  await issueCode(phone);
  const backup = await phone.stored();
  await phone.setPhoto(receipts[0].expenseId, 200);
  await seconds(3);
  await phone.app.purses.putPurse(backup, receipts);
  await seconds(3);
  expect(await shared()).toEqual({ skipped: [0], sent: [] });

  const tenMinutesOn = new Date(phone.services.now().getTime() + 600_000);
  phone.services.now = () => tenMinutesOn;
  await phone.restart();
  await phone.addExpense();
  await seconds(3);
  expect(await shared()).toEqual({ skipped: [], sent: [0] });
});

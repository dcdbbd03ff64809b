import { randomBytes } from 'node:crypto';
import { showCode } from '@/core/sharing/code';
import { createHttpRelay } from '@test/httpRelay';
import { anExpense, aPerson, aPurse, aSnapshot } from '@test/factories';
import { randomVoyage } from '../../../../dev/randomVoyage';
import { standInRelay } from '../../../../dev/relay/standIn';
import { aPhone, crewView } from './support/phone';

let server, relay, phone, sent;
beforeEach(async () => {
  server = await standInRelay();
  relay = createHttpRelay(await server.app.listen({ host: '127.0.0.1', port: 0 }));
  sent = jest.spyOn(globalThis, 'fetch');
});
afterEach(async () => {
  phone.discard();
  sent.mockRestore();
  await server.app.close();
});

const takeTraffic = () =>
  Buffer.concat(
    sent.mock.calls
      .splice(0)
      .flatMap(([url, { headers, body = [] }]) => [url, JSON.stringify(headers), body])
      .map((part) => Buffer.from(part)),
  );

const reaches = (state) =>
  new Promise((resolve) => {
    phone.app.store.subscribe(() => phone.status().state === state && resolve(phone.status()));
  });

test('no name, amount, photo, code or key is in any request', async () => {
  const snapshot = aSnapshot({
    purse: aPurse({ name: 'Kornati' }),
    people: [aPerson('Marguerite')],
  });
  phone = await aPhone(relay, snapshot);
  const photo = await phone.addExpense({ amount: 7654321, description: 'Lobster', photoBytes: 64 });
  const secrets = ['Kornati', 'Marguerite', 'Lobster', '7654321', snapshot.purse.id, photo.bytes];
  for (let codes = 0; codes < 2; codes += 1) {
    await phone.act('issueCode');
    const { code } = await reaches('upToDate');
    const { key, writeToken } = phone.requests.at(-1).args[0];
    secrets.push(code, showCode(code), Buffer.from(key, 'hex'));

    const received = JSON.stringify(await crewView(relay, code));
    expect(received).toContain('Lobster');
    expect(received).not.toContain(writeToken);
    expect(received).not.toContain((await phone.act('deleteAccessOf')).deleteToken);
  }

  const traffic = takeTraffic();
  expect(traffic.includes(`/receipts/${photo.id}`)).toBe(true);
  const leaks = secrets
    .map((secret) => Buffer.from(secret))
    .flatMap((bytes) => [bytes, bytes.toString('hex'), bytes.toString('base64')])
    .filter((form) => traffic.includes(form));
  expect(leaks).toEqual([]);
});

test('one new expense on a purse of 150 entries and 60 receipts uploads at most 15 KB', async () => {
  const snapshot = randomVoyage({ seed: 4, entries: 150 });
  phone = await aPhone(relay, snapshot);
  const expenses = snapshot.entries.filter(({ kind }) => kind === 'expense');
  for (const { id } of expenses.slice(0, 60)) await phone.setPhoto(id, 20_000);
  await phone.act('issueCode');
  await reaches('upToDate');
  expect(takeTraffic().length).toBeGreaterThan(60 * 20_000);

  await phone.addExpense({ description: 'Ice' });
  const { code } = await reaches('upToDate');
  const uploaded = takeTraffic().length;
  expect(uploaded).toBeLessThanOrEqual(15_000);
  expect((await crewView(relay, code)).snapshot.entries).toHaveLength(151);
});

test('a ledger past the cap is never sent', async () => {
  const entries = Array.from({ length: 5500 }, () =>
    anExpense(100, { description: randomBytes(375).toString('base64') }),
  );
  phone = await aPhone(relay, aSnapshot({ people: [aPerson('Ana')], entries }));
  await phone.act('issueCode');
  expect(await reaches('tooLarge')).toMatchObject({ code: null });
  expect(sent).not.toHaveBeenCalled();
});

import { issueCode, seconds } from './support/quickTime';
import { directRelay } from './support/directRelay';
import { aPhone, crewView } from './support/phone';

let relay, phone, code, backup;
beforeEach(async () => {
  relay = directRelay();
  phone = await aPhone(relay);
  code = await issueCode(phone);
  backup = { snapshot: await phone.stored(), access: await phone.act('deleteAccessOf') };
});

async function restoreOn(device) {
  await device.app.purses.putPurse(backup.snapshot);
  await device.act('noteRestored', backup.access);
  await seconds(3);
  return device;
}

test('a backup gets the lookup id and the delete token, and the settings hold no secret', () => {
  const { lookupId, key, writeToken } = phone.requests[0].args[0];
  expect(backup.access).toEqual({ lookupId, deleteToken: expect.not.stringMatching(writeToken) });
  const settings = [...phone.services.settings.values.values()].join();
  expect(settings).toContain(lookupId);
  for (const secret of [code, key, writeToken, backup.access.deleteToken]) {
    expect(settings).not.toContain(secret);
  }
});

test('on a new phone sharing is off, and the old copy goes only when the user says so', async () => {
  const newPhone = await restoreOn(await aPhone(relay, backup.snapshot));
  await newPhone.restart();
  expect(newPhone.status()).toMatchObject({ state: 'off', hasLeftover: true });
  expect(await newPhone.act('deleteAccessOf')).toEqual(backup.access);
  expect(newPhone.requests).toEqual([]);

  await newPhone.act('removeLeftover');
  const next = await issueCode(newPhone);
  expect(await crewView(relay, code)).toBe('notFound');
  expect((await crewView(relay, next)).snapshot).toEqual(backup.snapshot);
  expect(newPhone.status().hasLeftover).toBe(false);
});

test.each([
  ['leaving the old copy', (tablet) => tablet.act('keepLeftover')],
  ['deleting the restored purse', (tablet) => tablet.app.purses.deletePurse(tablet.purseId)],
])('%s on a second device does not end the first one’s sharing', async (_name, act) => {
  const tablet = await restoreOn(await aPhone(relay, backup.snapshot));
  await act(tablet);
  await seconds(60);
  expect((await crewView(relay, code)).snapshot).toEqual(backup.snapshot);
});

test('restoring over a shared purse keeps its code, token and version counter', async () => {
  const current = await issueCode(phone);
  await phone.addExpense();
  await seconds(3);
  const [access, version] = phone.requests.at(-1).args;

  await restoreOn(phone);
  expect(phone.requests.at(-1).args.slice(0, 2)).toEqual([access, version + 1]);
  expect(phone.status()).toMatchObject({ state: 'upToDate', code: current, hasLeftover: false });
  expect((await crewView(relay, current)).snapshot).toEqual(backup.snapshot);
});

test('a lost secure store is reported, and a new code mends it', async () => {
  phone.services.secrets.values.clear();
  await phone.restart();
  expect(phone.status()).toMatchObject({ state: 'keysLost', code: null });
  expect((await crewView(relay, await issueCode(phone))).snapshot).toEqual(backup.snapshot);
  expect(phone.status().state).toBe('upToDate');
});

test('after a lost secure store, a backup brings back the power to delete the old copy', async () => {
  phone.services.secrets.values.clear();
  await phone.restart();
  await issueCode(await restoreOn(phone));
  expect(await crewView(relay, code)).toBe('notFound');
});

test.each([
  ['secrets', 'keysLost'],
  ['settings', 'off'],
])('%s that cannot be read for a while lose nothing', async (storage, meanwhile) => {
  const { get } = phone.services[storage];
  phone.services[storage].get = () => Promise.reject(new Error('Locked'));
  await phone.restart();
  await phone.addExpense();
  await seconds(3);
  expect(phone.status().state).toBe(meanwhile);

  phone.services[storage].get = get;
  phone.app.wake();
  await seconds(3);
  expect(phone.status()).toMatchObject({ state: 'upToDate', code });
  expect((await crewView(relay, code)).snapshot.entries).toHaveLength(1);
});

test('damaged settings are reported, and sharing can start again', async () => {
  phone.services.settings.values.set('sharing', '{"shares":');
  await phone.restart();
  expect(phone.app.store.getState().recordState).toBe('damaged');
  expect((await crewView(relay, await issueCode(phone))).snapshot).toEqual(backup.snapshot);
});

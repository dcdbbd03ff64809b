import { issueCode, seconds } from './support/quickTime';
import { fail } from '@/core/result';
import { problemOf } from '@test/factories';
import { directRelay } from './support/directRelay';
import { aPhone, crewView } from './support/phone';

let relay, phone, code;
beforeEach(async () => {
  relay = directRelay();
  phone = await aPhone(relay);
  code = await issueCode(phone);
  phone.requests.length = 0;
});

const calls = () => phone.requests.map(({ call }) => call);
const versions = () => phone.requests.map(({ args }) => args[1]);
const answer = (name, outcome) => (send, call) => (call === name ? outcome : send());

async function expectCrewUpToDate(withCode = code) {
  expect((await crewView(relay, withCode)).snapshot).toEqual(await phone.stored());
  expect(phone.status().state).toBe('upToDate');
}

test('a run of saves goes out by itself as one push, and a restart adds none', async () => {
  await phone.addExpense();
  await seconds(1);
  await phone.addExpense();
  expect(phone.status().state).toBe('sending');
  await seconds(3);
  await phone.restart();
  await seconds(60);
  expect(calls()).toEqual(['putLedger']);
  await expectCrewUpToDate();
});

test('a push waits through a restart and goes as soon as the connection is back', async () => {
  phone.setOnline(false);
  await phone.addExpense();
  await phone.restart();
  await seconds(10);
  expect(phone.status().state).toBe('waiting');
  phone.setOnline(true);
  await seconds(0.1);
  await expectCrewUpToDate();
});

test('Push update skips the pause, and is remembered even when nothing has changed', async () => {
  await phone.addExpense();
  const pushed = phone.act('pushNow');
  await seconds(0.1);
  expect(await pushed).toBe('upToDate');

  phone.setOnline(false);
  expect(await phone.act('pushNow')).toBe('waiting');
  await phone.restart();
  phone.setOnline(true);
  await seconds(3);
  expect(calls()).toEqual(['putLedger', 'putLedger']);
});

test('every attempt takes a higher version, also when answers are lost', async () => {
  phone.network = (send) => send().then(() => fail('unreachable'));
  await phone.addExpense();
  await seconds(6);
  expect(phone.status().state).toBe('waiting');
  await phone.restart();
  phone.network = (send) => send();
  await seconds(3);
  expect(versions()).toEqual([2, 3, 4, 5]);
  await expectCrewUpToDate();
});

test('a conflict is retried above the relay’s version', async () => {
  [...relay.held.values()][0].record.version = 40;
  await phone.addExpense();
  await seconds(2.1);
  expect(versions()).toEqual([2, 41]);
  await expectCrewUpToDate();
});

test('Retry-After is waited out', async () => {
  phone.network = () => fail('unreachable', { retryAfterMs: 90_000 });
  await phone.addExpense();
  await seconds(90);
  expect(calls()).toHaveLength(1);
  phone.network = (send) => send();
  await seconds(3);
  await expectCrewUpToDate();
});

test.each(['forbidden', 'gone'])('a push that is %s asks for a new code', async (problem) => {
  phone.network = answer('putLedger', fail(problem));
  await phone.addExpense();
  await seconds(60);
  await phone.addExpense();
  await seconds(60);
  expect(calls()).toHaveLength(1);
  expect(phone.status()).toMatchObject({ state: 'codeRefused', code: null });
  phone.network = (send) => send();
  await expectCrewUpToDate(await issueCode(phone));
});

test('a ledger that is too large says so and is not retried', async () => {
  phone.network = answer('putLedger', fail('tooLarge'));
  await phone.addExpense();
  await seconds(600);
  expect([phone.status().state, calls()]).toEqual(['tooLarge', ['putLedger']]);
});

test('New code deletes the old copy, then pushes', async () => {
  const next = await issueCode(phone);
  expect(calls()).toEqual(['deletePurse', 'putLedger']);
  expect(await crewView(relay, code)).toBe('notFound');
  await expectCrewUpToDate(next);
});

test('offline, the old code lives on and the new one is not offered yet', async () => {
  phone.setOnline(false);
  await issueCode(phone);
  await phone.restart();
  await seconds(3);
  expect(phone.status()).toMatchObject({ state: 'waiting', code: null, oldCodeAlive: true });
  phone.setOnline(true);
  await seconds(3);
  expect(calls()).toEqual(['deletePurse', 'putLedger']);
  expect(await crewView(relay, code)).toBe('notFound');
  expect(phone.status().oldCodeAlive).toBe(false);
  await expectCrewUpToDate(phone.status().code);
});

test.each([
  ['fails', fail('unreachable')],
  ['hangs', new Promise(() => {})],
])('a delete that %s holds up no push', async (_name, outcome) => {
  phone.network = answer('deletePurse', outcome);
  await expectCrewUpToDate(await issueCode(phone));
  expect(phone.status().oldCodeAlive).toBe(true);
});

test.each([
  ['turning sharing off', () => phone.act('turnOff')],
  ['deleting the purse', () => phone.app.purses.deletePurse(phone.purseId)],
  [
    'a kill just after deleting the purse',
    () => phone.services.purses.remove(phone.purseId).then(phone.restart),
  ],
])('%s deletes the shared copy and its secrets', async (_name, end) => {
  await end();
  await seconds(1);
  expect(await crewView(relay, code)).toBe('notFound');
  expect(phone.status()).toMatchObject({ state: 'off', oldCodeAlive: false });
  expect(phone.services.secrets.values.size).toBe(0);
});

test('a database that cannot be opened deletes nothing', async () => {
  phone.services.purses.list = async () => fail('databaseInUse');
  await phone.restart();
  await seconds(60);
  expect(calls()).toEqual([]);
});

test('a full disk keeps the code as it is, and stops no push', async () => {
  phone.services.settings.set = () => Promise.reject(new Error('database or disk is full'));
  expect(problemOf(await phone.act('issueCode'))).toBe('storageFull');
  expect(problemOf(await phone.act('turnOff'))).toBe('storageFull');
  await phone.addExpense();
  await seconds(3);
  expect(phone.status().code).toBe(code);
  await expectCrewUpToDate();
});

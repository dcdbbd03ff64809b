import { standInRelay } from '../standIn';

const ID = 'a'.repeat(32);
const ADDRESS = `https://relay.example/purses/${ID}`;

let relay;
beforeEach(async () => {
  relay = await standInRelay();
  await relay.purses.push(ID, {
    writeToken: 'b'.repeat(64),
    version: 1,
    sealed: Buffer.from('ledger'),
  });
});
afterEach(() => jest.useRealTimers());

test.each([
  ['fail', 503],
  ['notFound', 404],
])('while set to %s it answers %d, and forgets nothing', async (fault, status) => {
  relay.storage.faults[fault] = true;
  expect((await relay.fetch(ADDRESS)).status).toBe(status);
  relay.storage.faults[fault] = false;
  expect(await (await relay.fetch(ADDRESS)).text()).toBe('ledger');
});

test('can be set to delay', async () => {
  jest.useFakeTimers();
  relay.storage.faults.delayMs = 3000;
  const answered = jest.fn();
  relay.purses.ledger(ID).then(answered);

  await jest.advanceTimersByTimeAsync(2999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalled();
});

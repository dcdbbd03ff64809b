import { seconds } from './support/quickTime';
import { fail } from '@/core/result';
import { seededDice } from '../../../../dev/dice';
import { directRelay } from './support/directRelay';
import { aPhone, crewView } from './support/phone';

const SCHEDULES = Number(process.env.SCHEDULES ?? 50);
const BATCH = 50;
const LONGEST_DELAY_S = 60;

/** Loses, repeats and delays requests and answers. Delays of different lengths reorder them. */
function badNetwork(dice) {
  const wait = (longestS) =>
    new Promise((resolve) => setTimeout(resolve, dice.int(0, longestS * 1000)));
  const timeOut = () => wait(20).then(() => fail('unreachable'));
  const arriveLate = (send) => void wait(LONGEST_DELAY_S).then(send);
  const fates = {
    prompt: (send) => send(),
    slow: (send) =>
      wait(5)
        .then(send)
        .finally(() => wait(5)),
    lost: timeOut,
    answerLost: (send) => send().then(timeOut),
    arrivesAfterTimeout: (send) => arriveLate(send) ?? timeOut(),
    repeatedAtOnce: (send) => send().then(send),
    repeatedLater: (send) => arriveLate(send) ?? send(),
  };
  return (send) => dice.pick(Object.values(fates))(send);
}

async function play(seed) {
  const dice = seededDice(seed);
  const relayIsSmall = dice.chance(0.3);
  const relay = directRelay(relayIsSmall ? { maxReceiptTotalBytes: 500 } : {});
  const phone = await aPhone(relay);
  const codes = new Set();
  const expenseIds = [];

  async function newCode() {
    await phone.act('issueCode');
    Object.values(phone.app.store.getState().codes).forEach((code) => code && codes.add(code));
  }
  async function spend() {
    const photoBytes = dice.pick([0, dice.int(20, 200)]);
    expenseIds.push((await phone.addExpense({ photoBytes })).expenseId);
  }
  const steps = [
    ...[spend, spend, spend, newCode, newCode, phone.restart, phone.restart],
    () => phone.setPhoto(dice.pick(expenseIds), dice.int(20, 200)),
    () => void phone.act('pushNow'),
    () => phone.setOnline(dice.chance(0.6)),
    () => dice.chance(0.4) && phone.act('turnOff'),
  ];

  phone.network = badNetwork(dice);
  await spend();
  await newCode();
  for (let left = dice.int(5, 25); left > 0; left -= 1) {
    await dice.pick(steps)();
    if (dice.chance(0.6)) await seconds(dice.pick([1, 3, 10, 30]));
    else {
      // Stops partway through whatever the timers start, so that a kill can fall between two writes.
      jest.advanceTimersByTime(2000);
      for (let ticks = dice.int(0, 120); ticks > 0; ticks -= 1) await null;
    }
  }
  phone.network = (send) => send();
  phone.setOnline(true);
  await seconds(3 * LONGEST_DELAY_S);

  const { state, code, oldCodeAlive } = phone.status();
  expect([state, oldCodeAlive]).toEqual([code ? 'upToDate' : 'off', false]);
  codes.delete(code);
  for (const old of codes) expect(await crewView(relay, old)).toBe('notFound');
  if (code) {
    const { snapshot, photos, skippedReceiptIds } = await crewView(relay, code);
    expect(snapshot).toEqual(await phone.stored());
    const absent = snapshot.receipts.map(({ id }) => id).filter((id) => !photos[id]);
    expect(skippedReceiptIds).toEqual(expect.arrayContaining(absent));
    if (!relayIsSmall) expect(skippedReceiptIds).toEqual([]);
  }
  expect(jest.getTimerCount()).toBe(0);
  phone.discard();
}

const batches = Array.from({ length: Math.ceil(SCHEDULES / BATCH) }, (_, index) => index * BATCH);

test.each(batches)(
  'on a bad network the crew end with the latest ledger, and old codes die (seeds from %i)',
  async (first) => {
    for (let seed = first; seed < first + BATCH; seed += 1) {
      await play(seed).catch((cause) => {
        throw new Error(`Seed ${seed}: ${cause.stack}`);
      });
    }
  },
);

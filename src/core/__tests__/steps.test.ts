import { adler32, checksumsOf } from '../backup/checksum';
import { encodeJson } from '../encodeJson';
import { atOnce, between, mapInSteps, withProgress } from '../steps';

const numbers = (length) => Array.from({ length }, (_, index) => index);

test.each([0, 1, 200, 201, 1000])('%i items give the same in steps as at once', (count) => {
  const pair = (item) => [item, item];
  expect(atOnce(mapInSteps(numbers(count), pair))).toEqual(numbers(count).map(pair));

  const list = numbers(count).map((amount) => ({ amount, name: 'Šibenik' }));
  const whole = adler32(new TextEncoder().encode(JSON.stringify(list)));
  expect(atOnce(checksumsOf({ list }, ['list']))).toEqual({ list: whole });

  const data = { 'a"b': null, gone: undefined, within: { list, empty: {} } };
  expect(Buffer.concat(atOnce(encodeJson(data))).toString()).toBe(JSON.stringify(data));
});

test('work waits at each pause, and reports its place in a longer task', async () => {
  let mapped = 0;
  const heard = [];
  const steps = mapInSteps(numbers(800), () => (mapped += 1));
  await withProgress(between(0.5, 1, steps), async (fraction) => {
    await Promise.resolve();
    heard.push([fraction, mapped]);
  });
  expect(heard).toEqual([
    [0.625, 200],
    [0.75, 400],
    [0.875, 600],
  ]);
});

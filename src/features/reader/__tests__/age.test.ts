import { ageOf } from '../age';

test.each([
  ['2026-06-08T10:05:00Z', 'now', 0],
  ['2026-06-08T09:59:01Z', 'now', 0],
  ['2026-06-08T09:00:01Z', 'minutes', 59],
  ['2026-06-08T09:00:00Z', 'hours', 1],
  ['2026-06-06T10:00:01Z', 'hours', 47],
  ['2026-06-06T10:00:00Z', 'days', 2],
])('at 10:00 on 8 June, %s is %s: %d', (time, unit, count) => {
  expect(ageOf(time, new Date('2026-06-08T10:00:00Z'))).toEqual({ unit, count });
});

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { Day } from '@/core/models/primitives';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';

/** The day on this device's calendar at that moment. */
export const localDay = (moment: Date): Day => dayjs(moment).format(DAY_FORMAT);

/** Noon on that day here, for date pickers. No change of clocks moves noon to another day. */
export const localNoon = (day: Day): Date => dayjs(day).hour(12).toDate();

export const addDays = (day: Day, count: number): Day =>
  dayjs.utc(day).add(count, 'day').format(DAY_FORMAT);

export const daysBetween = (from: Day, to: Day): number =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** Counts both ends. */
export const countDays = (first: Day, last: Day): number => daysBetween(first, last) + 1;

export const clampDay = (day: Day, first: Day, last: Day): Day =>
  day < first ? first : day > last ? last : day;

/** With a stable sort over order of recording, this gives ledger order. */
export const byDate = (a: { date: Day }, b: { date: Day }): number =>
  a.date < b.date ? -1 : a.date > b.date ? 1 : 0;

import { recordEntries } from '@/core/actions/entries';
import { correctEntry, strikeEntry } from '@/core/actions/mistakes';
import {
  aCashCount,
  after,
  aPayment,
  aPerson,
  aSnapshot,
  anExpense,
  someMoneyBack,
  stamp,
  START,
} from '@test/factories';
import { expectedCash, openDifferenceOf } from '../cashCounts';

const ana = aPerson('Ana');
const today = { date: stamp.today };
const tomorrow = { date: '2026-06-09' };
const ice = anExpense(1000, today);

function counting(counted) {
  const count = aCashCount(40_000, counted, today);
  const snapshot = aSnapshot({ people: [ana], entries: [aPayment(ana, 41_000), ice, count] });
  const openAfter = (...actions) => openDifferenceOf(after(snapshot, ...actions))?.difference ?? 0;
  return { count, snapshot, openAfter };
}

const add = (...entries) => recordEntries(entries);
const mistake = (entry) => ({ entryId: entry.id, reason: 'Wrong amount' });

test('an earlier day expects the cash as that day ended', () => {
  const { snapshot } = counting(40_000);
  expect(expectedCash(snapshot, stamp.today, stamp.today)).toBe(40_000);
  expect(expectedCash(snapshot, START, stamp.today)).toBe(41_000);
});

test('a count for an earlier day is held against that day', () => {
  const snapshot = aSnapshot({ people: [ana], entries: [aPayment(ana, 41_000), ice] });
  const counted = after(snapshot, add(aCashCount(41_000, 40_500)));
  expect(openDifferenceOf(counted).difference).toBe(-500);
});

describe('a shortfall', () => {
  const { count, openAfter } = counting(38_000);

  test('stays open through ordinary spending', () => {
    expect(openAfter()).toBe(-2000);
    expect(openAfter(add(anExpense(4500, today), anExpense(2000, tomorrow)))).toBe(-2000);
  });

  test('closes when it is recorded, and opens again when that is struck', () => {
    const loss = anExpense(2000, { ...today, category: 'contingency' });
    expect(openAfter(add(anExpense(4500, today), loss))).toBe(0);
    expect(openAfter(add(loss), strikeEntry(mistake(loss)))).toBe(-2000);
  });

  test('shrinks by a forgotten expense, or a corrected one', () => {
    expect(openAfter(add(anExpense(1500)))).toBe(-500);
    expect(openAfter(correctEntry(mistake(ice), anExpense(3000, today)))).toBe(0);
  });

  test('gives way to a later count, and falls with its own', () => {
    expect(openAfter(add(aCashCount(40_000, 40_000, today)))).toBe(0);
    expect(openAfter(strikeEntry(mistake(count)))).toBe(0);
  });

  test('keeps its place among the entries when the count is corrected', () => {
    const recount = correctEntry(mistake(count), aCashCount(40_000, 39_000, today));
    expect(openAfter(add(anExpense(4500, today)), recount)).toBe(-1000);
  });
});

test('a surplus closes with the missing payments or money back', () => {
  const { openAfter } = counting(40_800);
  expect(openAfter(add(aPayment(ana, 10_000, tomorrow)))).toBe(800);
  expect(openAfter(add(aPayment(ana, 800, { ...tomorrow, method: 'app' })))).toBe(800);
  expect(openAfter(add(aPayment(ana, 800, tomorrow)))).toBe(0);
  expect(openAfter(add(aPayment(ana, 300, today), someMoneyBack(ice, 500, tomorrow)))).toBe(0);
});

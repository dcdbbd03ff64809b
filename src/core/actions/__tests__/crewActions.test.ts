import { figuresOf } from '@/core/logic/figures';
import {
  after,
  anExpense,
  aPayment,
  aPerson,
  aRound,
  aSnapshot,
  aStrike,
  attempt,
  END,
  problemOf,
} from '@test/factories';
import { removePerson, savePeople } from '../people';
import { editPurse } from '../purse';

const [ana, ben] = [aPerson('Ana'), aPerson('Ben')];
const sailing = aSnapshot({ people: [ana, ben], entries: [anExpense(900)] });

test('a changed share leaves a note with each net before and after', () => {
  const { notes } = after(sailing, savePeople([{ ...ben, share: 0.5 }]));
  expect(notes).toMatchObject([
    {
      subjects: [{ name: 'Ben', before: { share: 1 }, after: { share: 0.5 } }],
      nets: [
        { name: 'Ana', before: -450, after: -600 },
        { name: 'Ben', before: -450, after: -300 },
      ],
    },
  ]);
});

test('a new name, or a change before the first entry, leaves no note', () => {
  expect(after(sailing, savePeople([{ ...ben, name: 'Benno' }])).notes).toEqual([]);
  expect(after(aSnapshot({ people: [ben] }), savePeople([{ ...ben, share: 0.5 }])).notes).toEqual(
    [],
  );
});

test('two people cannot share a name', () => {
  expect(problemOf(attempt(sailing, savePeople([aPerson('ANA')])))).toBe('duplicateName');
});

test('nobody named in an entry, even a struck one, can be removed, nor the last to bear costs', () => {
  const payment = aPayment(ben, 1);
  const named = aSnapshot({ people: [ana, ben], entries: [payment], strikes: [aStrike(payment)] });
  expect(problemOf(attempt(named, removePerson(ben.id)))).toBe('personInUse');
  expect(after(sailing, removePerson(ben.id)).people).toEqual([ana]);
  expect(problemOf(attempt(sailing, removePerson(ben.id), removePerson(ana.id)))).toBe('noCrew');
});

test('moving the voyage takes along the dates that sat on its ends', () => {
  const late = aPerson('Late', { joinDate: '2026-06-10', leaveDate: END });
  const snapshot = aSnapshot({ people: [ana, late] });
  const moveTo = (startDate, endDate) => editPurse({ ...snapshot.purse, startDate, endDate });
  expect(after(snapshot, moveTo('2026-06-08', '2026-06-20')).people).toMatchObject([
    { joinDate: '2026-06-08', leaveDate: null },
    { joinDate: '2026-06-10', leaveDate: '2026-06-20' },
  ]);
  expect(attempt(snapshot, moveTo('2026-06-11', '2026-06-20')).problem).toEqual({
    code: 'outsideVoyage',
    values: { name: 'Late' },
  });
});

test('an earlier start takes the opening round along, and what was paid on it still counts', () => {
  const opening = aRound(500, { reason: 'opening', covers: 1000 });
  const entries = [opening, aPayment(ana, 500, { roundId: opening.id })];
  const snapshot = aSnapshot({ people: [ana, ben], entries });
  const moved = after(snapshot, editPurse({ ...snapshot.purse, startDate: '2026-06-01' }, 'Moved'));
  expect(figuresOf(moved).rounds).toMatchObject([
    { round: { date: '2026-06-01', covers: 1000 }, owed: 500 },
  ]);
});

test('the currency is locked once an amount exists', () => {
  const toYen = (snapshot) =>
    problemOf(attempt(snapshot, editPurse({ ...snapshot.purse, currency: 'JPY' })));
  expect(toYen(aSnapshot({ people: [ana] }))).toBe('none');
  expect(toYen(sailing)).toBe('currencyLocked');
  expect(toYen(aSnapshot({ budget: { lines: [{ category: 'fees', rate: 1 }] } }))).toBe(
    'currencyLocked',
  );
});

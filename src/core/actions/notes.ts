import { figuresOf } from '@/core/logic/figures';
import type { NetChange, Note, NoteSubject } from '@/core/models/note';
import type { Berth, Person } from '@/core/models/person';
import type { Voyage } from '@/core/models/purse';
import type { Snapshot } from '@/core/models/snapshot';
import { succeed, type Result } from '@/core/result';
import { applyAction, type Action, type Stamp } from './action';

const voyageOf = ({ purse: { startDate, endDate } }: Snapshot): Voyage => ({ startDate, endDate });

function berthIn(snapshot: Snapshot, personId: string): Berth | null {
  const person = snapshot.people.find(({ id }) => id === personId);
  if (!person) return null;
  return { share: person.share, joinDate: person.joinDate, leaveDate: person.leaveDate };
}

const netIn = (snapshot: Snapshot, personId: string): number =>
  figuresOf(snapshot).people.find(({ person }) => person.id === personId)?.net ?? 0;

function everyoneIn(before: Snapshot, after: Snapshot): Person[] {
  const people = [...before.people, ...after.people];
  return [...new Map(people.map((person) => [person.id, person])).values()];
}

function changedSubjects(before: Snapshot, after: Snapshot): NoteSubject[] {
  const changed = (subject: NoteSubject): boolean =>
    JSON.stringify(subject.before) !== JSON.stringify(subject.after);

  const voyage: NoteSubject = { kind: 'voyage', before: voyageOf(before), after: voyageOf(after) };
  if (changed(voyage)) return [voyage];
  return everyoneIn(before, after)
    .map(({ id, name }): NoteSubject => ({
      kind: 'person',
      name,
      before: berthIn(before, id),
      after: berthIn(after, id),
    }))
    .filter(changed);
}

function netChanges(before: Snapshot, after: Snapshot): NetChange[] {
  return everyoneIn(before, after).map(({ id, name }) => ({
    personId: id,
    name,
    before: netIn(before, id),
    after: netIn(after, id),
  }));
}

/** Once the ledger has begun, a change to shares or dates leaves a note in it. */
export function noted(action: Action): Action {
  return (snapshot, stamp) => {
    const next = applyAction(action, snapshot, stamp);
    if (!next.ok || snapshot.entries.length === 0) return next;
    const subjects = changedSubjects(snapshot, next.value);
    if (subjects.length === 0) return next;
    const nets = netChanges(snapshot, next.value);
    const note = { id: stamp.newId(), date: stamp.today, at: stamp.now, subjects, nets };
    return succeed({ ...next.value, notes: [...next.value.notes, note] });
  };
}

/** The note that an action would leave, to show each net before and after ahead of saving. */
export function previewNote(action: Action, snapshot: Snapshot, stamp: Stamp): Result<Note | null> {
  const next = applyAction(action, snapshot, stamp);
  return next.ok ? succeed(next.value.notes[snapshot.notes.length] ?? null) : next;
}

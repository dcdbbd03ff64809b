import type { TFunction } from 'i18next';
import { lastDayAboard } from '@/core/logic/roster';
import type { Note, NoteSubject } from '@/core/models/note';
import type { Berth } from '@/core/models/person';
import type { Voyage } from '@/core/models/purse';
import type { Snapshot } from '@/core/models/snapshot';
import type { Formats } from '@/core/text/formats';

export interface NoteWords {
  title: string;
  changes: string[];
}

/** The voyage's dates as they stood when the note was written. */
function voyageAt({ notes, purse }: Snapshot, note: Note): Voyage {
  for (const { subjects } of notes.slice(notes.indexOf(note) + 1)) {
    if (subjects[0]?.kind === 'voyage') return subjects[0].before;
  }
  return purse;
}

function changesOf(t: TFunction, formats: Formats, voyage: Voyage, subject: NoteSubject): string[] {
  if (subject.kind === 'voyage') {
    const dates = ({ startDate, endDate }: Voyage): string =>
      formats.dayRange(startDate, endDate, 'full');
    return [
      t('entries.note.voyage', { before: dates(subject.before), after: dates(subject.after) }),
    ];
  }

  const { name } = subject;
  const worded = (berth: Berth): { share: string; days: string } => ({
    share: formats.decimal(berth.share),
    days: formats.dayRange(berth.joinDate, lastDayAboard(berth, voyage)),
  });
  if (!subject.after) return [t('entries.note.removed', { name })];
  const after = worded(subject.after);
  if (!subject.before) return [t('entries.note.added', { name, ...after })];
  const before = worded(subject.before);
  return (['share', 'days'] as const)
    .filter((part) => before[part] !== after[part])
    .map((part) => t(`entries.note.${part}`, { name, before: before[part], after: after[part] }));
}

export function describeNote(
  t: TFunction,
  formats: Formats,
  snapshot: Snapshot,
  note: Note,
): NoteWords {
  const voyage = voyageAt(snapshot, note);
  const aboutVoyage = note.subjects[0]?.kind === 'voyage';
  return {
    title: t(aboutVoyage ? 'entries.note.voyageChanged' : 'entries.note.crewChanged'),
    changes: note.subjects.flatMap((subject) => changesOf(t, formats, voyage, subject)),
  };
}

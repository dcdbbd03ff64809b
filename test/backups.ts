import { readBackup } from '@/core/backup/readBackup';
import { writeBackup } from '@/core/backup/writeBackup';
import { seededDice } from '../dev/dice';
import { randomVoyage } from '../dev/randomVoyage';
import { aSnapshot, newId, stamp } from './factories';

export function fileOf(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { size: bytes.length, read: async (start, end) => bytes.slice(start, end) };
}

export async function joined(pieces) {
  const all = [];
  for await (const piece of pieces) all.push(piece);
  return Buffer.concat(all);
}

/** A random purse with every part that a backup holds, and its photos by id. */
export function fullPurse(seed, { photoBytes = 300, entries = 30 } = {}) {
  const dice = seededDice(seed);
  const voyage = randomVoyage({ seed, entries, people: dice.int(1, 6) });
  const { startDate, endDate } = voyage.purse;
  const photos = {};
  function aPhoto() {
    const noise = Array.from({ length: dice.int(1, photoBytes) }, () => dice.int(0, 255));
    const id = newId();
    photos[id] = Buffer.from([0xff, 0xd8].concat(noise));
    return { id, size: photos[id].length };
  }

  const snapshot = aSnapshot({
    ...voyage,
    purse: { ...voyage.purse, name: 'Törn 5/2027 ⛵ "jpeg":"' },
    people: voyage.people.map((person) => ({ ...person, household: dice.pick([null, 'Lund']) })),
    receipts: voyage.entries
      .filter(({ kind }) => kind === 'expense')
      .slice(0, 4)
      .map(({ id }) => ({ ...aPhoto(), expenseId: id, addedAt: stamp.now })),
    inbound: [
      {
        id: newId(),
        receivedAt: stamp.now,
        status: 'pending',
        sourceId: 'logbook-1',
        date: startDate,
        amount: 1250,
        currency: 'USD',
        photoId: aPhoto().id,
      },
    ],
    notes: [
      {
        id: newId(),
        date: startDate,
        at: stamp.now,
        subjects: [
          {
            kind: 'voyage',
            before: { startDate, endDate: startDate },
            after: { startDate, endDate },
          },
        ],
        nets: [],
      },
    ],
  });
  return { snapshot, photos };
}

export const written = ({ snapshot, photos = {}, sharing = null }) =>
  joined(
    writeBackup({
      snapshot,
      sharing,
      appVersion: '1.0.0',
      exportedAt: stamp.now,
      loadPhoto: async (id) => photos[id] ?? null,
    }),
  );

/** What a file would restore, shaped like `fullPurse`, or the code of its problem. */
export async function restored(content) {
  const backup = await readBackup(fileOf(content));
  if (!backup.ok) return backup.problem.code;
  const photos = {};
  for await (const { id, bytes } of backup.value.photos()) photos[id] = Buffer.from(bytes);
  return { snapshot: backup.value.snapshot, photos };
}

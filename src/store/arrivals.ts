import { byDate } from '@/core/logic/days';
import { isSameArrival } from '@/core/exchange/matching';
import type { FileStore } from '@/core/interfaces/storage';
import { inboundSchema, type InboundExpense } from '@/core/models/inbound';
import type { Photo } from '@/core/models/receipt';

/** A received expense with its photo, if it has one. */
export interface Arrival {
  item: InboundExpense;
  photos: Photo[];
}

// Arrivals are held here until they have a purse. These functions reject when storage fails.
const FOLDER = 'arrivals';

export async function heldItems(files: FileStore): Promise<InboundExpense[]> {
  const names = (await files.list(FOLDER)).filter((name) => name.endsWith('.json'));
  const stored = await Promise.all(names.map((name) => files.read(FOLDER, name)));
  return stored
    .flatMap((bytes) =>
      bytes ? inboundSchema.parse(JSON.parse(new TextDecoder().decode(bytes))) : [],
    )
    .sort(byDate);
}

/** Opening the same link twice holds one item. */
export async function hold(files: FileStore, { item, photos: [photo] }: Arrival): Promise<void> {
  const twin = (await heldItems(files)).find((other) => isSameArrival(other, item));
  if (twin && !photo) return;
  const id = twin?.id ?? item.id;
  if (photo) await files.write(FOLDER, `${id}.jpg`, photo.bytes);
  await files.write(
    FOLDER,
    `${id}.json`,
    new TextEncoder().encode(JSON.stringify({ ...item, id })),
  );
}

export async function heldPhotos(files: FileStore, item: InboundExpense): Promise<Photo[]> {
  const bytes = await files.read(FOLDER, `${item.id}.jpg`);
  return item.photoId && bytes ? [{ id: item.photoId, bytes }] : [];
}

export async function letGo(files: FileStore, { id }: InboundExpense): Promise<void> {
  await files.remove(FOLDER, `${id}.json`);
  await files.remove(FOLDER, `${id}.jpg`);
}

import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyAction, type Action } from '@/core/actions/action';
import type { PurseListing } from '@/core/interfaces/purseRepository';
import type { KeeperServices } from '@/core/interfaces/services';
import { checkSnapshot } from '@/core/logic/checks';
import type { Snapshot } from '@/core/models/snapshot';
import { done, succeed, type Result } from '@/core/result';
import type { Progress } from '@/core/steps';
import { draftFiles } from './draftFiles';
import { removePhotos, sweepPhotos, withPhotos, type Photos } from './photoFiles';
import { stampNow } from './stamp';

export interface PurseState {
  /** Null until first read. */
  listings: Result<PurseListing[]> | null;
  open: { purseId: string; snapshot: Result<Snapshot> } | null;

  loadListings(): Promise<void>;
  openPurse(purseId: string): Promise<void>;
  /** The latest snapshot of any purse, open or not. */
  readPurse(purseId: string): Promise<Result<Snapshot>>;
  /** Stores a new or restored purse, in place of any with the same id, and opens it. */
  putPurse(snapshot: Snapshot, photos?: Photos, report?: Progress): Promise<Result>;
  deletePurse(purseId: string): Promise<Result>;
  /** Checks and saves an action, with the new photos that it names, all or nothing. */
  perform(purseId: string, action: Action, photos?: Photos): Promise<Result>;
}

export type PurseStore = StoreApi<PurseState>;

type Needs = Pick<KeeperServices, 'purses' | 'files' | 'now' | 'newId'>;

export function createPurseStore(services: Needs): PurseStore {
  const { purses, files } = services;
  // Each action must see the one before it.
  const inTurn = pLimit(1);

  return createStore<PurseState>((set, get) => {
    async function current(purseId: string): Promise<Result<Snapshot>> {
      const { open } = get();
      return open?.purseId === purseId && open.snapshot.ok ? open.snapshot : purses.load(purseId);
    }

    async function save(
      snapshot: Snapshot,
      photos: Photos,
      commit: () => Promise<Result<PurseListing[]>>,
    ): Promise<Result> {
      const purseId = snapshot.purse.id;
      const listings = await withPhotos(files, purseId, photos, commit);
      if (!listings.ok) return listings;
      const isOpen = get().open?.purseId === purseId;
      set({ listings, ...(isOpen && { open: { purseId, snapshot: succeed(snapshot) } }) });
      return done;
    }

    async function perform(purseId: string, action: Action, photos: Photos): Promise<Result> {
      const loaded = await current(purseId);
      if (!loaded.ok) return loaded;
      const applied = applyAction(action, loaded.value, stampNow(services));
      if (!applied.ok) return applied;

      const [before, after] = [loaded.value, applied.value];
      if (after === before) return done;
      const saved = await save(after, photos, () => purses.update(before, after));
      const photosChanged = after.receipts !== before.receipts || after.inbound !== before.inbound;
      if (saved.ok && photosChanged) await sweepPhotos(files, after);
      return saved;
    }

    async function putPurse(
      snapshot: Snapshot,
      photos: Photos,
      report?: Progress,
    ): Promise<Result> {
      const checked = checkSnapshot(snapshot);
      if (!checked.ok) return checked;
      const saved = await save(snapshot, photos, () => purses.put(snapshot, report));
      if (!saved.ok) return saved;
      set({ open: { purseId: snapshot.purse.id, snapshot: succeed(snapshot) } });
      await sweepPhotos(files, snapshot);
      return done;
    }

    async function openPurse(purseId: string): Promise<void> {
      const snapshot = await current(purseId);
      set({ open: { purseId, snapshot } });
      if (snapshot.ok) await sweepPhotos(files, snapshot.value);
    }

    async function deletePurse(purseId: string): Promise<Result> {
      const listings = await purses.remove(purseId);
      if (!listings.ok) return listings;
      set({ listings, ...(get().open?.purseId === purseId && { open: null }) });
      await removePhotos(files, purseId);
      await draftFiles(files, purseId).removeAll();
      return done;
    }

    return {
      listings: null,
      open: null,
      loadListings: () => inTurn(async () => set({ listings: await purses.list() })),
      openPurse: (purseId) => inTurn(openPurse, purseId),
      readPurse: (purseId) => inTurn(current, purseId),
      putPurse: (snapshot, photos = [], report) => inTurn(putPurse, snapshot, photos, report),
      deletePurse: (purseId) => inTurn(deletePurse, purseId),
      perform: (purseId, action, photos = []) => inTurn(perform, purseId, action, photos),
    };
  });
}

import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/core/interfaces/storage';
import { done, type Result } from '@/core/result';
import type { ReceiptCount } from '@/core/sharing/push';
import {
  NOTHING_SHARED,
  readRecord,
  type RecordChange,
  type SharingRecord,
} from '@/core/sharing/record';
import { storageFailure } from '@/core/storageFailure';
import type { Vault } from './vault';

const KEY = 'sharing';

/** Why a push has not gone through. */
export type Holdup = 'waiting' | 'codeRefused' | 'tooLarge' | 'keysLost' | 'unreadable';

export interface PendingPush {
  holdup?: Holdup;
  receipts?: ReceiptCount;
}

type By<Value> = Partial<Record<string, Value>>;

export interface SharingState {
  record: SharingRecord;
  /** A damaged record is replaced by an empty one, and the user is told. */
  recordState: 'loading' | 'loaded' | 'damaged' | 'unreadable';
  online: boolean;
  /** By lookup id. A share without one has lost its keys. */
  codes: By<string>;
  /** By lookup id. */
  pending: By<PendingPush>;
  /** By purse id: how far the making of its code has come, from 0 to 1. */
  making: By<number>;
}

export interface SharingStore extends StoreApi<SharingState> {
  load(): Promise<Result>;
  /** Changes the record only if the change can be stored. */
  commit(change: RecordChange): Promise<Result>;
  /** For what a restart would find out again: a full disk must not stop a push. */
  note(change: RecordChange): Promise<void>;
  setEntry<Part extends 'codes' | 'pending' | 'making'>(
    part: Part,
    id: string,
    value: SharingState[Part][string],
  ): void;
}

export function createSharingStore(settings: KeyValueStore, vault: Vault): SharingStore {
  const inTurn = pLimit(1);
  const store = createStore<SharingState>(() => ({
    record: NOTHING_SHARED,
    recordState: 'loading',
    online: true,
    codes: {},
    pending: {},
    making: {},
  }));
  const { getState: get, setState: set } = store;
  const setEntry: SharingStore['setEntry'] = (part, id, value) =>
    set((state) => ({ [part]: { ...state[part], [id]: value } }));

  /** Asks again for missing ones, since a secure store can be closed for a while. */
  async function loadCodes(record: SharingRecord): Promise<void> {
    for (const { lookupId } of record.shares) {
      if (get().codes[lookupId]) continue;
      setEntry('codes', lookupId, (await vault.credentials(lookupId))?.code);
    }
  }

  async function loadOnce(): Promise<void> {
    if (get().recordState === 'loaded' || get().recordState === 'damaged') return;
    const stored = await settings.get(KEY).catch((error: unknown) => {
      set({ recordState: 'unreadable' });
      throw error;
    });
    const record = readRecord(stored);
    if (record) await loadCodes(record);
    set({ record: record ?? NOTHING_SHARED, recordState: record ? 'loaded' : 'damaged' });
  }

  const whenLoaded = (work?: () => Promise<void>): Promise<Result> =>
    inTurn(() => loadOnce().then(work)).then(() => done, storageFailure);

  const save = (record: SharingRecord): Promise<void> => settings.set(KEY, JSON.stringify(record));

  return {
    ...store,
    setEntry,
    load: () => whenLoaded(() => loadCodes(get().record)),
    commit: (change) =>
      whenLoaded(async () => {
        const record = change(get().record);
        await save(record);
        set({ record });
      }),
    async note(change) {
      await whenLoaded(() => {
        set({ record: change(get().record) });
        return save(get().record);
      });
    },
  };
}

import type { DeleteAccess } from '@/core/interfaces/relay';
import { done, type Result } from '@/core/result';
import { makeCode, type RandomBytes } from '@/core/sharing/code';
import { deriveKeys, makeWriteToken } from '@/core/sharing/keys';
import { FULL_ROOM } from '@/core/sharing/receiptPlan';
import {
  addLeftover,
  copyOf,
  forgetCopy,
  queueRemoval,
  startShare,
  updateShare,
  type RecordChange,
  type Share,
} from '@/core/sharing/record';
import { storageFailure } from '@/core/storageFailure';
import type { PushQueue } from './pushQueue';
import { shareStatusOf, type PushState } from './shareStatus';
import type { SharingStore } from './sharingStore';
import type { Vault } from './vault';

/** None of these rejects. */
export interface SharingActions {
  /** Turns sharing on, or replaces the code and deletes the old one's copy. */
  issueCode(purseId: string): Promise<Result>;
  turnOff(purseId: string): Promise<Result>;
  /** Resolves once the push has gone through or is held up. */
  pushNow(purseId: string): Promise<PushState>;
  /** What a backup holds of the purse's shared copy. */
  deleteAccessOf(purseId: string): Promise<DeleteAccess | null>;
  /** Takes what a backup held, once its purse has been restored. */
  noteRestored(purseId: string, access: DeleteAccess | null): Promise<void>;
  removeLeftover(purseId: string): Promise<Result>;
  /** For when another device goes on sharing the purse. */
  keepLeftover(purseId: string): Promise<Result>;
}

interface Parts {
  store: SharingStore;
  vault: Vault;
  queue: PushQueue | null;
  randomBytes: RandomBytes;
}

export function createSharingActions({ store, vault, queue, randomBytes }: Parts): SharingActions {
  async function commit(change: RecordChange): Promise<Result> {
    const result = await store.commit(change);
    queue?.catchUp();
    return result;
  }

  async function shareUnderNewCode(purseId: string): Promise<Result> {
    const code = makeCode(randomBytes);
    const keys = await deriveKeys(code, (fraction) => store.setEntry('making', purseId, fraction));
    // The secrets go first, so that the record never names a code that the device does not have.
    await vault.saveCredentials({ ...keys, code, writeToken: makeWriteToken(randomBytes) });
    store.setEntry('codes', keys.lookupId, code);
    return commit((record) => startShare(record, { purseId, lookupId: keys.lookupId }));
  }

  /** Marks the whole purse as waiting, and gives skipped receipts another chance. */
  async function pushAfresh(share: Share): Promise<void> {
    await store.note((record) =>
      updateShare(record, share, { sentRevision: null, room: FULL_ROOM }),
    );
    queue?.pushNow(share.purseId);
  }

  const whenSettled = (purseId: string): Promise<PushState> =>
    new Promise((resolve) => {
      const unsubscribe = store.subscribe(check);
      function check(): void {
        const { state } = shareStatusOf(store.getState(), purseId);
        if (state === 'sending') return;
        unsubscribe();
        resolve(state);
      }
      check();
    });

  const deleteAccess = (lookupId: string): Promise<DeleteAccess | null> =>
    vault.deleteAccess(lookupId).catch(() => null);

  return {
    async issueCode(purseId) {
      if (store.getState().making[purseId] !== undefined) return done;
      store.setEntry('making', purseId, 0);
      const result = await shareUnderNewCode(purseId).catch(storageFailure);
      store.setEntry('making', purseId, undefined);
      return result;
    },

    turnOff: (purseId) => commit((record) => queueRemoval(record, copyOf(record.shares, purseId))),

    async pushNow(purseId) {
      const share = copyOf(store.getState().record.shares, purseId);
      if (share) await pushAfresh(share);
      return whenSettled(purseId);
    },

    async deleteAccessOf(purseId) {
      await store.load();
      const { shares, leftovers, removals } = store.getState().record;
      const copy = copyOf([...shares, ...leftovers, ...removals], purseId);
      return copy ? deleteAccess(copy.lookupId) : null;
    },

    async noteRestored(purseId, access) {
      await store.load();
      const share = copyOf(store.getState().record.shares, purseId);
      if (share) await pushAfresh(share);
      if (!access || (share && share.lookupId !== access.lookupId)) return;

      // A file never replaces a token that the device has, but it does bring back a lost one.
      const { lookupId } = access;
      if (!(await deleteAccess(lookupId))) await vault.saveDeleteAccess(access).catch(() => null);
      if (await deleteAccess(lookupId)) {
        await store.note((record) => addLeftover(record, { purseId, lookupId }));
      }
    },

    removeLeftover: (purseId) =>
      commit((record) => queueRemoval(record, copyOf(record.leftovers, purseId))),

    async keepLeftover(purseId) {
      const leftover = copyOf(store.getState().record.leftovers, purseId);
      if (!leftover) return done;
      const result = await commit((record) => forgetCopy(record, leftover));
      if (result.ok) await vault.dropDeleteAccess(leftover.lookupId);
      return result;
    },
  };
}

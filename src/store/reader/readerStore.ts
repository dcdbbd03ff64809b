import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CrewServices } from '@/core/interfaces/services';
import { done, fail, succeed, type Result } from '@/core/result';
import { deriveKeys, type ShareKeys } from '@/core/sharing/keys';
import { openReceipt } from '@/core/sharing/sealing';
import { fetchCopy, openCopy, type Copy, type FetchProblem } from './copies';
import { CopyStorage, NO_MEMORY, type Memory } from './copyStorage';

export type JoinProblem = FetchProblem | 'notKept';
export type RefreshProblem = JoinProblem | 'older';

export interface ReaderState extends Memory {
  /** The last good copy of the purse that this device follows. */
  copy: Copy | null;
  /** A copy is stored, and the secure store no longer has its key. */
  codeLost: boolean;
  load(): Promise<void>;
  /** Finds a code's purse, and changes nothing. */
  lookUp(
    code: string,
    onProgress?: (fraction: number) => void,
  ): Promise<Result<Copy, FetchProblem>>;
  follow(copy: Copy): Promise<Result<void, 'notKept'>>;
  refresh(): Promise<Result<void, RefreshProblem>>;
  choosePerson(personId: string): void;
  /** Null for a receipt that is not shared. Rejects when it cannot be had just now. */
  loadReceipt(receiptId: string): Promise<Uint8Array | null>;
  leave(): Promise<Result<void, 'notWiped'>>;
}

const ignore = (): null => null;

export function createReaderStore(
  services: Pick<CrewServices, 'relay' | 'files' | 'secrets' | 'settings'>,
): StoreApi<ReaderState> {
  const { relay } = services;
  const storage = new CopyStorage(services);
  // Writes take turns, so that an answer that arrives late cannot undo leaving or a new code.
  const inTurn = pLimit(1);

  return createStore<ReaderState>((set, get) => {
    const follows = (keys: ShareKeys): boolean => get().copy?.keys.lookupId === keys.lookupId;

    function remember(changes: Partial<Memory>): void {
      set(changes);
      storage.writeMemory(get()).catch(ignore);
    }

    const isOlder = ({ keys, blob }: Copy): boolean =>
      follows(keys) && blob.version < (get().copy?.blob.version ?? 0);

    async function keep(copy: Copy): Promise<Result<void, 'notKept'>> {
      // A later request may have been answered first.
      if (isOlder(copy)) return done;
      if (copy !== get().copy) {
        try {
          await storage.writeLedger(copy.keys, copy.blob);
          if (!follows(copy.keys)) await storage.writeKeys(copy.keys);
        } catch {
          return fail('notKept');
        }
        const receiptIds = copy.snapshot.receipts.map(({ id }) => id);
        await storage.keepOnly(copy.keys, receiptIds).catch(ignore);
        set({ copy, codeLost: false });
      }
      if (get().gone) remember({ gone: false });
      return done;
    }

    async function restore(): Promise<void> {
      const keys = await storage.readKeys().catch(ignore);
      if (!keys) return set({ codeLost: await storage.holdsLedger() });
      const blob = await storage.readLedger(keys).catch(ignore);
      const stored = blob && (await openCopy(keys, blob));
      if (stored?.ok) return set({ copy: stored.value });
      const fetched = await fetchCopy(relay, keys);
      if (fetched.ok) await keep(fetched.value);
    }

    return {
      ...NO_MEMORY,
      copy: null,
      codeLost: false,

      load: () =>
        inTurn(async () => {
          set(await storage.readMemory().catch(() => NO_MEMORY));
          // Without a readable key, the code is asked for again.
          await restore().catch(ignore);
        }),

      async lookUp(code, onProgress) {
        const keys = await deriveKeys(code, onProgress);
        const { copy, gone } = get();
        // The link in the group chat opens the purse again, with or without a connection.
        return copy && follows(keys) && !gone ? succeed(copy) : fetchCopy(relay, keys);
      },

      follow: (copy) => inTurn(keep, copy),

      async refresh() {
        const held = get().copy;
        if (!held) return done;
        const fetched = await fetchCopy(relay, held.keys, held);
        return inTurn(async () => {
          if (!follows(held.keys)) return done;
          if (!fetched.ok) {
            if (fetched.problem.code === 'notFound') remember({ gone: true });
            return fetched;
          }
          return fetched.value.blob.version < held.blob.version
            ? fail('older')
            : keep(fetched.value);
        });
      },

      choosePerson: (personId) => remember({ personId }),

      async loadReceipt(id) {
        const { copy } = get();
        const named = copy?.snapshot.receipts.some((receipt) => receipt.id === id);
        if (!copy || !named) return null;
        const { keys } = copy;

        const stored = await storage.readReceipt(keys, id).catch(ignore);
        const kept = stored && openReceipt(keys, id, stored);
        if (kept?.ok) return kept.value;
        if (get().gone || copy.skippedReceiptIds.includes(id)) return null;

        const answer = await relay?.getReceipt(keys.lookupId, id);
        if (!answer?.ok) throw new Error('The relay did not hand over the receipt');
        const opened = openReceipt(keys, id, answer.value);
        if (!opened.ok) throw new Error('The receipt does not open');
        await inTurn(async () => {
          if (follows(keys)) await storage.writeReceipt(keys, id, answer.value).catch(ignore);
        });
        return opened.value;
      },

      leave: () =>
        inTurn(async () => {
          await storage.wipe();
          set({ ...NO_MEMORY, copy: null });
          return done;
        }).catch(() => fail('notWiped')),
    };
  });
}

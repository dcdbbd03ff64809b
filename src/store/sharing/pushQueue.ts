import type { QueryClient } from '@tanstack/react-query';
import { copyOf, queueRemoval, type Copy, type Share } from '@/core/sharing/record';
import { attemptPush, attemptRemoval, type QueueParts } from './attempts';
import { createJobs } from './jobs';

/** Lets a run of saves go out as one push. */
const PAUSE_MS = 2000;

export interface PushQueue {
  /** Starts whatever the record and the purses' revisions say is waiting. */
  catchUp(): void;
  pushNow(purseId: string): void;
  wake(): void;
  stop(): void;
}

const pushJob = ({ lookupId }: Copy): string => `push ${lookupId}`;
const removalJob = ({ lookupId }: Copy): string => `remove ${lookupId}`;

export function createPushQueue(parts: QueueParts, queries: QueryClient): PushQueue {
  const { store, purses } = parts;
  const jobs = createJobs(queries, () => store.getState().online);
  const queuedRevisions = new Map<string, number>();
  const shareOf = (purseId: string): Share | undefined =>
    copyOf(store.getState().record.shares, purseId);

  /** Null while the purses are unknown, as in a second browser tab. */
  function revisions(): Map<string, number> | null {
    const { listings } = purses.getState();
    return listings?.ok ? new Map(listings.value.map(({ id, revision }) => [id, revision])) : null;
  }

  function queuePush(share: Share, revision: number, pauseMs: number): void {
    const { lookupId } = share;
    queuedRevisions.set(lookupId, revision);
    store.setEntry('pending', lookupId, store.getState().pending[lookupId] ?? {});
    jobs.run(pushJob(share), (signal) => attemptPush(parts, share, revision, signal), pauseMs);
  }

  function startRemoval(copy: Copy): void {
    jobs.cancel(pushJob(copy));
    let successor = shareOf(copy.purseId);
    jobs.run(removalJob(copy), () =>
      attemptRemoval(parts, copy).finally(() => {
        // The new code's push follows the first try, or its own pause if that ends sooner.
        if (successor) jobs.wake(pushJob(successor));
        successor = undefined;
      }),
    );
  }

  function catchUp(): void {
    const current = revisions();
    if (!current) return;
    const { record, pending } = store.getState();
    record.removals.filter((copy) => !jobs.has(removalJob(copy))).forEach(startRemoval);

    for (const share of record.shares) {
      const { purseId, lookupId } = share;
      const revision = current.get(purseId);
      if (revision === undefined) {
        jobs.cancel(pushJob(share));
        void store.note((latest) => queueRemoval(latest, share)).then(catchUp);
        continue;
      }
      const isNew = revision !== share.sentRevision && revision !== queuedRevisions.get(lookupId);
      // The relay counts refused tokens against the whole marina's address.
      if (!isNew || pending[lookupId]?.holdup === 'codeRefused') continue;
      const justTurnedOn = share.version === 0 && !copyOf(record.removals, purseId);
      queuePush(share, revision, justTurnedOn ? 0 : PAUSE_MS);
    }
  }

  return {
    catchUp,
    pushNow(purseId) {
      const [share, revision] = [shareOf(purseId), revisions()?.get(purseId)];
      if (!share || revision === undefined) return;
      for (const copy of store.getState().record.removals) jobs.wake(removalJob(copy));
      store.setEntry('pending', share.lookupId, {});
      queuePush(share, revision, 0);
    },
    wake: () => jobs.wake(),
    stop() {
      jobs.cancel();
      queuedRevisions.clear();
    },
  };
}

import type { RelayWriter } from '@/core/interfaces/relay';
import type { DeviceServices } from '@/core/interfaces/services';
import { fail, type Result } from '@/core/result';
import { pushPurse, type Push, type PushProblem } from '@/core/sharing/push';
import { forgetCopy, updateShare, type Copy, type Share } from '@/core/sharing/record';
import { readPhoto } from '../photoFiles';
import type { PurseStore } from '../purseStore';
import { TryAgainLater } from './jobs';
import type { Holdup, SharingStore } from './sharingStore';
import type { Vault } from './vault';

export interface QueueParts extends Pick<DeviceServices, 'files' | 'now' | 'randomBytes'> {
  relay: RelayWriter;
  purses: PurseStore;
  store: SharingStore;
  vault: Vault;
}

type Problem = PushProblem | 'keysLost' | 'unreadable';

/** What trying again cannot mend. */
const DEAD_ENDS: Partial<Record<Problem, Holdup>> = {
  forbidden: 'codeRefused',
  gone: 'codeRefused',
  tooLarge: 'tooLarge',
};

async function push(
  { relay, purses, store, vault, files, now, randomBytes }: QueueParts,
  copy: Copy,
  signal: AbortSignal,
): Promise<Result<void, Problem>> {
  const { purseId, lookupId } = copy;
  const share = (): Share | undefined =>
    store.getState().record.shares.find((each) => each.lookupId === lookupId);
  const note: Push['note'] = (progress) =>
    store.note((record) => updateShare(record, copy, progress));

  const access = await vault.credentials(lookupId);
  const snapshot = await purses.getState().readPurse(purseId);
  const room = share()?.room;
  if (!room) return fail('superseded');
  store.setEntry('codes', lookupId, access?.code);
  if (!access) return fail('keysLost');
  if (!snapshot.ok) return fail('unreadable');

  return pushPurse(
    {
      ...{ relay, access, now, randomBytes, note },
      snapshot: snapshot.value,
      readPhoto: (id) => readPhoto(files, purseId, id).catch(() => null),
      async takeVersion(floor) {
        const version = Math.max(floor, share()?.version ?? 0) + 1;
        await note({ version });
        return version;
      },
      recentDeletes: () => share()?.recentDeletes ?? {},
      onReceipts: (receipts) => store.setEntry('pending', lookupId, { receipts }),
      isSuperseded: () => signal.aborted,
    },
    room,
  );
}

/** The purse is read after `revision` was, so what goes out is at least that new. */
export async function attemptPush(
  parts: QueueParts,
  copy: Copy,
  revision: number,
  signal: AbortSignal,
): Promise<void> {
  const { store } = parts;
  const pushed = await push(parts, copy, signal);
  if (signal.aborted) return;
  if (pushed.ok) {
    store.setEntry('pending', copy.lookupId, undefined);
    return store.note((record) => updateShare(record, copy, { sentRevision: revision }));
  }

  const { code } = pushed.problem;
  const isLocal = code === 'unreadable' || code === 'keysLost';
  const holdup = DEAD_ENDS[code] ?? (isLocal ? code : 'waiting');
  store.setEntry('pending', copy.lookupId, { holdup });
  if (!DEAD_ENDS[code]) throw new TryAgainLater(pushed.problem);
}

export async function attemptRemoval(
  { relay, store, vault }: QueueParts,
  copy: Copy,
): Promise<void> {
  await vault.dropCredentials(copy.lookupId);
  const access = await vault.deleteAccess(copy.lookupId);
  const deleted = access && (await relay.deletePurse(access));
  // Without the right token there is nothing left to try, and the copy expires by itself.
  if (deleted && !deleted.ok && deleted.problem.code !== 'forbidden') {
    store.setEntry('pending', copy.lookupId, { holdup: 'waiting' });
    throw new TryAgainLater(deleted.problem);
  }
  await vault.dropDeleteAccess(copy.lookupId);
  await store.note((record) => forgetCopy(record, copy));
}

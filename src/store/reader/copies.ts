import type { RelayReader, SealedLedger } from '@/core/interfaces/relay';
import { fail, succeed, type Result } from '@/core/result';
import type { OpenProblem } from '@/core/sharing/envelope';
import type { ShareKeys } from '@/core/sharing/keys';
import { openLedger, type SharedLedger } from '@/core/sharing/sealing';

/** A ledger that has opened, with the blob and the keys that it came from. */
export interface Copy extends SharedLedger {
  keys: ShareKeys;
  blob: SealedLedger;
}

export type FetchProblem = OpenProblem | 'noRelay' | 'unreachable' | 'notFound';

export async function openCopy(
  keys: ShareKeys,
  blob: SealedLedger,
): Promise<Result<Copy, OpenProblem>> {
  const opened = await openLedger(keys, blob.version, blob.sealed);
  return opened.ok ? succeed({ ...opened.value, keys, blob }) : opened;
}

/** Gives `held` itself, and downloads nothing, when the relay still has that one. */
export async function fetchCopy(
  relay: RelayReader | null,
  keys: ShareKeys,
  held?: Copy,
): Promise<Result<Copy, FetchProblem>> {
  if (!relay) return fail('noRelay');
  const answer = await relay.getLedger(keys.lookupId, held?.blob.etag);
  if (!answer.ok) return fail(answer.problem.code === 'notFound' ? 'notFound' : 'unreachable');
  if (answer.value) return openCopy(keys, answer.value);
  return held ? succeed(held) : fail('unreachable');
}

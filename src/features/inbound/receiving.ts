import type { TFunction } from 'i18next';
import {
  EXCHANGE_PROBLEMS,
  readExpenseFile,
  type ExchangeProblem,
  type Reading,
} from '@/core/exchange/expenseFile';
import { readLinkParams } from '@/core/exchange/expenseLink';
import type { KeeperServices } from '@/core/interfaces/services';
import { fail, succeed, type Problem, type ProblemCode, type Result } from '@/core/result';
import { storageFailure } from '@/core/storageFailure';
import { problemText } from '@/i18n/translator';
import { hold, type Arrival } from '@/store/arrivals';
import { addressOf, type ReceiveParams } from './systemPaths';

export type Refusal = Problem<ProblemCode | ExchangeProblem>;

export function refusalText(t: TFunction, refusal: Refusal): string {
  const code = EXCHANGE_PROBLEMS.find((known) => known === refusal.code);
  if (!code) return problemText(t, refusal as Problem);
  return t(`inbound.refused.${code}`, { replace: refusal.values ?? {} });
}

/** Gives a sent expense its ids here, and its photo the treatment that one taken here gets. */
export async function toArrival(
  { photos, newId, now }: KeeperServices,
  reading: Reading,
): Promise<Result<Arrival, ExchangeProblem>> {
  if (!reading.ok) return reading;
  const { receipt, ...facts } = reading.value;
  const adopted = receipt && (await photos.adopt(receipt));
  if (adopted && !adopted.ok) return fail('badPhoto');
  const photo = adopted && { id: newId(), bytes: adopted.value };
  return succeed({
    item: {
      ...facts,
      id: newId(),
      receivedAt: now().toISOString(),
      status: 'pending' as const,
      photoId: photo?.id ?? null,
      expenseId: null,
    },
    photos: photo ? [photo] : [],
  });
}

async function readIncoming(
  { incomingFiles }: KeeperServices,
  { file, shared, ...link }: ReceiveParams,
): Promise<Reading[]> {
  if (!file && !shared) return [readLinkParams(link)];
  try {
    const files = file ? incomingFiles.openedAt(addressOf(file)) : incomingFiles.shared();
    const readings = await Promise.all(files.map(readExpenseFile));
    incomingFiles.release();
    return readings.length > 0 ? readings : [fail('fileUnreadable')];
  } catch {
    return [fail('fileUnreadable')];
  }
}

/** Holds whatever a link or the system has brought, and returns what had to be refused. */
export async function takeIn(services: KeeperServices, params: ReceiveParams): Promise<Refusal[]> {
  const refusals: Refusal[] = [];
  for (const reading of await readIncoming(services, params)) {
    const arrival = await toArrival(services, reading);
    const failure = arrival.ok
      ? await hold(services.files, arrival.value).catch(storageFailure)
      : arrival;
    if (failure) refusals.push(failure.problem);
  }
  return refusals;
}

import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Purses } from './rules/purses';

const SWEEP_EVERY_MS = 60 * 60 * 1000;

/** Wipes expired purses now and every hour, until the signal aborts. */
export async function keepExpiring(
  purses: Purses,
  log: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const expired = await purses.expireSome().catch((error: unknown) => {
      log.error({ err: error }, 'Expired purses could not be wiped');
      return 0;
    });
    if (expired > 0) log.info({ purses: expired }, 'Wiped expired purses');
    else await sleep(SWEEP_EVERY_MS, undefined, { signal }).catch(() => {});
  }
}

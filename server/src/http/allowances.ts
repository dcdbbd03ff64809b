import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal, type Reason } from '../rules/refusal';
import type { Settings } from '../settings';

const ADDRESSES_TRACKED = 50_000;

/** What one address may do in a period. Both calls reject with a 429 refusal once it is used up. */
interface Allowance {
  spend(request: FastifyRequest): Promise<void>;
  check(request: FastifyRequest): Promise<void>;
}

export type Allowances = Record<'requests' | 'guesses' | 'newPurses', Allowance>;

export async function createAllowances(
  app: FastifyInstance,
  settings: Settings,
): Promise<Allowances> {
  await app.register(rateLimit, { global: false });

  function allowance(max: number, timeWindow: string, reason: Reason): Allowance {
    const options = { max, timeWindow, cache: ADDRESSES_TRACKED };
    const limiter = app.createRateLimit(options);
    const enforce = (increment: boolean) => async (request: FastifyRequest) => {
      const limit = await limiter(request, { increment });
      if (!limit.isAllowed && limit.isExceeded) {
        throw new Refusal(reason, { retryAfterSeconds: limit.ttlInSeconds });
      }
    };
    return { spend: enforce(true), check: enforce(false) };
  }

  return {
    requests: allowance(settings.requestsPerMinute, '1 minute', 'too-many-requests'),
    guesses: allowance(settings.guessesPerHour, '1 hour', 'too-many-guesses'),
    newPurses: allowance(settings.newPursesPerDay, '1 day', 'too-many-purses'),
  };
}

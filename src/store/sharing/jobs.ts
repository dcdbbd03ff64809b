import { MutationObserver, type QueryClient } from '@tanstack/react-query';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Problem } from '@/core/result';

const LONGEST_WAIT_MS = 30_000;
// A phone can be wrong about being offline, so even then there is a try now and again.
const OFFLINE_WAIT_MS = 120_000;

export class TryAgainLater extends Error {
  readonly afterMs: number;

  constructor({ code, values }: Problem<string>) {
    super(code);
    this.afterMs = Number(values?.retryAfterMs ?? 0);
  }
}

/** Rejects in order to be tried again. The signal says that it has been replaced or cancelled. */
export type Attempt = (signal: AbortSignal) => Promise<void>;

export interface Jobs {
  /** Replaces the job of that name. Attempts under one name never overlap. */
  run(name: string, attempt: Attempt, pauseMs?: number): void;
  has(name: string): boolean;
  /** Cuts short the pause or the wait of one job, or of all. */
  wake(name?: string): void;
  cancel(name?: string): void;
}

interface Job {
  attempt: Attempt;
  abort: AbortController;
  pause: ReturnType<typeof setTimeout>;
  inTurn: LimitFunction;
}

/** Named pieces of work that react-query retries until each is done. */
export function createJobs(queries: QueryClient, isOnline: () => boolean): Jobs {
  const jobs = new Map<string, Job>();
  const named = (name?: string): [string, Job][] =>
    [...jobs].filter(([each]) => name === undefined || each === name);

  function retryDelay(failures: number, error: Error): number {
    const backOff = isOnline() ? Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS) : OFFLINE_WAIT_MS;
    return Math.max(backOff, error instanceof TryAgainLater ? error.afterMs : 0);
  }

  const cancel: Jobs['cancel'] = (name) => {
    for (const [each, job] of named(name)) {
      clearTimeout(job.pause);
      job.abort.abort();
      jobs.delete(each);
    }
  };

  const run: Jobs['run'] = (name, attempt, pauseMs = 0) => {
    const inTurn = jobs.get(name)?.inTurn ?? pLimit(1);
    cancel(name);
    const abort = new AbortController();
    const { signal } = abort;
    const mutation = new MutationObserver(queries, {
      mutationFn: () => inTurn(async () => (signal.aborted ? undefined : attempt(signal))),
      onSuccess: () => signal.aborted || jobs.delete(name),
      networkMode: 'always',
      retry: true,
      retryDelay,
    });
    const pause = setTimeout(() => void mutation.mutate().then(() => mutation.reset()), pauseMs);
    jobs.set(name, { attempt, abort, pause, inTurn });
  };

  return {
    run,
    cancel,
    has: (name) => jobs.has(name),
    wake(name) {
      for (const [each, job] of named(name)) {
        if (job.inTurn.activeCount === 0) run(each, job.attempt);
      }
    },
  };
}

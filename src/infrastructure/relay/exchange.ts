import type { RelayProblem, RelayResult } from '@/core/interfaces/relay';
import { fail, succeed, type Failure } from '@/core/result';
import { CAPS } from '@/core/sharing/caps';

export interface RelayRequest {
  method: 'GET' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: Uint8Array;
}

export interface Answer {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

export interface Patience {
  baseMs: number;
  /** A transfer gets as long as it would take at this speed. */
  slowestBytesPerSecond: number;
}

export const BOAT_PATIENCE: Patience = { baseMs: 20_000, slowestBytesPerSecond: 5000 };

const REFUSALS: Record<number, RelayProblem> = {
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  410: 'gone',
};

const LONGEST_RETRY_AFTER_S = 3600;

export const hasType = ({ headers }: Answer, type: string): boolean =>
  headers.get('Content-Type')?.startsWith(type) ?? false;

export function jsonOf(answer: Answer): Record<string, unknown> | null {
  if (!hasType(answer, 'application/json')) return null;
  try {
    return JSON.parse(new TextDecoder().decode(answer.body)) as Record<string, unknown> | null;
  } catch {
    return null;
  }
}

function failureOf(answer: Answer): Failure<RelayProblem> {
  // The relay refuses in JSON. A marina's "403 Forbidden" page says nothing about the purse.
  const json = jsonOf(answer);
  if (answer.status === 413) {
    return fail('tooLarge', { scope: json && json.error !== 'too-large' ? 'purse' : 'request' });
  }
  const refusal = json && json.error !== 'no-such-call' && REFUSALS[answer.status];
  if (refusal && refusal !== 'conflict') return fail(refusal);
  if (refusal && Number.isSafeInteger(json.version)) {
    return fail(refusal, { version: Number(json.version) });
  }

  const seconds = Math.min(Number(answer.headers.get('Retry-After')), LONGEST_RETRY_AFTER_S);
  return fail('unreachable', seconds > 0 ? { retryAfterMs: seconds * 1000 } : undefined);
}

/** One request with its whole answer, or the reason why there is none. */
export async function exchange(
  url: string,
  { method, headers, body }: RelayRequest,
  patience: Patience,
): RelayResult<Answer> {
  const abort = new AbortController();

  function inTime<Value>(transfer: Promise<Value>, bytes: number): Promise<Value> {
    const allowedMs = patience.baseMs + (1000 * bytes) / patience.slowestBytesPerSecond;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(reject, allowedMs);
      void transfer.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }

  try {
    const sending = fetch(url, {
      method,
      headers: { ...headers, ...(body && { 'Content-Type': 'application/octet-stream' }) },
      body: body as BodyInit | undefined,
      signal: abort.signal,
      cache: 'no-store',
      credentials: 'omit',
      redirect: 'error',
    });
    const response = await inTime(sending, body?.length ?? 0);
    const announced = Number(response.headers.get('Content-Length')) || CAPS.ledger;
    const received = await inTime(response.arrayBuffer(), Math.min(announced, CAPS.ledger));
    const { status } = response;
    const answer = { status, headers: response.headers, body: new Uint8Array(received) };
    return status < 400 ? succeed(answer) : failureOf(answer);
  } catch {
    abort.abort();
    return fail('unreachable');
  }
}

import type { FastifyError, FastifyReply } from 'fastify';
import { Refusal, type Reason } from '../rules/refusal';
import { StorageUnavailable } from '../rules/storage';

/** By Fastify's error code, or by status for the file server, whose errors have no code. */
const LIBRARY_REFUSALS: Record<string, Reason> = {
  400: 'bad-url',
  403: 'bad-url',
  412: 'precondition-failed',
  416: 'bad-range',
  FST_ERR_BAD_URL: 'bad-url',
  FST_ERR_CTP_BODY_TOO_LARGE: 'too-large',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'bad-content-type',
};

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof StorageUnavailable)
    return new Refusal('unavailable', { retryAfterSeconds: 5 });
  const { code, statusCode = 500 } = error as Partial<FastifyError>;
  return statusCode < 500
    ? new Refusal(LIBRARY_REFUSALS[code ?? statusCode] ?? 'bad-request')
    : undefined;
}

export function sendError(error: unknown, reply: FastifyReply): FastifyReply {
  const refusal = asRefusal(error);
  if (!refusal || refusal.status >= 500) reply.log.error({ err: error }, 'A request failed');
  reply.header('cache-control', 'no-store');
  if (!refusal) return reply.code(500).send({ error: 'internal', message: 'The relay failed.' });

  const { status, reason, message, details } = refusal;
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(status).send({ error: reason, message, version: details.version });
}

import * as z from 'zod';
import type { Relay, RelayResult, SealedLedger } from '@/core/interfaces/relay';
import { instantSchema } from '@/core/models/primitives';
import { done, fail, succeed, type Result } from '@/core/result';
import {
  BOAT_PATIENCE,
  exchange,
  hasType,
  jsonOf,
  type Answer,
  type Patience,
  type RelayRequest,
} from './exchange';

type Reading<Value> = Result<Value, 'unreachable'>;

/** Only the very answer that the protocol names is success: a login page answers 200 too. */
const notTheRelay = fail('unreachable');

const pushReplySchema = z.object({
  version: z.int(),
  updatedAt: instantSchema,
  receiptIds: z.array(z.string().toLowerCase()),
});

const ledgerHeadersSchema = z.object({
  version: z.string().transform(Number).pipe(z.int().min(0)),
  etag: z.string(),
  updatedAt: z
    .string()
    .pipe(z.coerce.date())
    .transform((date) => date.toISOString()),
});

const readNothing = ({ status }: Answer): Reading<void> => (status === 204 ? done : notTheRelay);

const readBytes = (answer: Answer): Reading<Uint8Array> =>
  answer.status === 200 && hasType(answer, 'application/octet-stream')
    ? succeed(answer.body)
    : notTheRelay;

function readLedger(answer: Answer): Reading<SealedLedger> {
  const bytes = readBytes(answer);
  const about = ledgerHeadersSchema.safeParse({
    version: answer.headers.get('X-Version'),
    etag: answer.headers.get('ETag'),
    updatedAt: answer.headers.get('Last-Modified'),
  }).data;
  return bytes.ok && about ? succeed({ ...about, sealed: bytes.value }) : notTheRelay;
}

const bearer = (token: string): Record<string, string> => ({ Authorization: `Bearer ${token}` });

const receiptPath = (lookupId: string, receiptId: string): string =>
  `${lookupId}/receipts/${receiptId.toLowerCase()}`;

export function createHttpRelay(address: string, patience: Patience = BOAT_PATIENCE): Relay {
  async function call<Value>(
    path: string,
    request: RelayRequest,
    read: (answer: Answer) => Reading<Value>,
  ): RelayResult<Value> {
    const answer = await exchange(`${address}/purses/${path}`, request, patience);
    return answer.ok ? read(answer.value) : answer;
  }

  return {
    putLedger({ lookupId, writeToken }, version, body) {
      const headers = { ...bearer(writeToken), 'X-Version': String(version) };
      return call(lookupId, { method: 'PUT', headers, body }, (answer) => {
        const reply = pushReplySchema.safeParse(jsonOf(answer)).data;
        return reply?.version === version ? succeed(reply) : notTheRelay;
      });
    },
    getLedger: (lookupId, etag) =>
      call(lookupId, { method: 'GET', headers: etag ? { 'If-None-Match': etag } : {} }, (answer) =>
        etag && answer.status === 304 ? succeed(null) : readLedger(answer),
      ),
    deletePurse: ({ lookupId, deleteToken }) =>
      call(lookupId, { method: 'DELETE', headers: bearer(deleteToken) }, readNothing),
    putReceipt: ({ lookupId, writeToken }, receiptId, body) =>
      call(
        receiptPath(lookupId, receiptId),
        { method: 'PUT', headers: bearer(writeToken), body },
        readNothing,
      ),
    getReceipt: (lookupId, receiptId) =>
      call(receiptPath(lookupId, receiptId), { method: 'GET' }, readBytes),
    deleteReceipt: ({ lookupId, writeToken }, receiptId) =>
      call(
        receiptPath(lookupId, receiptId),
        { method: 'DELETE', headers: bearer(writeToken) },
        readNothing,
      ),
  };
}

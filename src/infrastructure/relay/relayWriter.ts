import * as z from 'zod';
import type { PushReply, RelayWriter } from '@/core/interfaces/relay';
import { instantSchema } from '@/core/models/primitives';
import { done, succeed } from '@/core/result';
import { callsTo, notTheRelay, receiptPath, type Reading } from './calls';
import { jsonOf, type Answer, type Patience } from './exchange';

const readNothing = ({ status }: Answer): Reading<void> => (status === 204 ? done : notTheRelay);

function readPushReply(answer: Answer, version: number): Reading<PushReply> {
  // Made here, because this module loads at the start and zod should not.
  const schema = z.object({
    version: z.literal(version),
    updatedAt: instantSchema,
    receiptIds: z.array(z.string().toLowerCase()),
  });
  const reply = schema.safeParse(jsonOf(answer)).data;
  return reply ? succeed(reply) : notTheRelay;
}

const bearer = (token: string): Record<string, string> => ({ Authorization: `Bearer ${token}` });

export function createRelayWriter(address: string, patience?: Patience): RelayWriter {
  const call = callsTo(address, patience);
  return {
    putLedger({ lookupId, writeToken }, version, body) {
      const headers = { ...bearer(writeToken), 'X-Version': String(version) };
      return call(lookupId, { method: 'PUT', headers, body }, (answer) =>
        readPushReply(answer, version),
      );
    },
    deletePurse: ({ lookupId, deleteToken }) =>
      call(lookupId, { method: 'DELETE', headers: bearer(deleteToken) }, readNothing),
    putReceipt: ({ lookupId, writeToken }, receiptId, body) =>
      call(
        receiptPath(lookupId, receiptId),
        { method: 'PUT', headers: bearer(writeToken), body },
        readNothing,
      ),
    deleteReceipt: ({ lookupId, writeToken }, receiptId) =>
      call(
        receiptPath(lookupId, receiptId),
        { method: 'DELETE', headers: bearer(writeToken) },
        readNothing,
      ),
  };
}

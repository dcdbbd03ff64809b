import type { RelayReader, SealedLedger } from '@/core/interfaces/relay';
import { succeed } from '@/core/result';
import { callsTo, notTheRelay, receiptPath, type Reading } from './calls';
import { hasType, type Answer, type Patience } from './exchange';

const readBytes = (answer: Answer): Reading<Uint8Array> =>
  answer.status === 200 && hasType(answer, 'application/octet-stream')
    ? succeed(answer.body)
    : notTheRelay;

function readLedger(answer: Answer): Reading<SealedLedger> {
  const bytes = readBytes(answer);
  const version = answer.headers.get('X-Version') ?? '';
  const etag = answer.headers.get('ETag');
  const modified = Date.parse(answer.headers.get('Last-Modified') ?? '');
  if (!bytes.ok || !/^\d{1,15}$/.test(version) || !etag || isNaN(modified)) return notTheRelay;

  const updatedAt = new Date(modified).toISOString();
  return succeed({ sealed: bytes.value, version: Number(version), etag, updatedAt });
}

export function createRelayReader(address: string, patience?: Patience): RelayReader {
  const call = callsTo(address, patience);
  return {
    getLedger: (lookupId, etag) =>
      call(lookupId, { method: 'GET', headers: etag ? { 'If-None-Match': etag } : {} }, (answer) =>
        etag && answer.status === 304 ? succeed(null) : readLedger(answer),
      ),
    getReceipt: (lookupId, receiptId) =>
      call(receiptPath(lookupId, receiptId), { method: 'GET' }, readBytes),
  };
}

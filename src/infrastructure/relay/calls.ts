import type { RelayResult } from '@/core/interfaces/relay';
import { fail, type Result } from '@/core/result';
import { BOAT_PATIENCE, exchange, type Answer, type Patience, type RelayRequest } from './exchange';

export type Reading<Value> = Result<Value, 'unreachable'>;

/** Only the very answer that the protocol names is success: a login page answers 200 too. */
export const notTheRelay = fail('unreachable');

export const receiptPath = (lookupId: string, receiptId: string): string =>
  `${lookupId}/receipts/${receiptId.toLowerCase()}`;

type Call = <Value>(
  path: string,
  request: RelayRequest,
  read: (answer: Answer) => Reading<Value>,
) => RelayResult<Value>;

export function callsTo(address: string, patience: Patience = BOAT_PATIENCE): Call {
  return async (path, request, read) => {
    const answer = await exchange(`${address}/purses/${path}`, request, patience);
    return answer.ok ? read(answer.value) : answer;
  };
}

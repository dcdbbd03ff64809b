import { fail, succeed } from '@/core/result';
import { memoryStorage } from '../../../../../dev/relay/memoryStorage';
import { createPurses } from '../../../../../server/src/rules/purses';
import { readSettings } from '../../../../../server/src/settings';

function failureOf(error) {
  const failure = {
    'wrong-token': fail('forbidden'),
    'not-found': fail('notFound'),
    'stale-version': fail('conflict', { version: error.details?.version }),
    deleted: fail('gone'),
    'too-large': fail('tooLarge', { scope: 'request' }),
    'purse-full': fail('tooLarge', { scope: 'purse' }),
  }[error.reason];
  if (!failure) throw error;
  return failure;
}

/** The relay's own rules without HTTP, so that they run under fake timers. */
export function directRelay(settings = {}) {
  const storage = memoryStorage();
  const rules = createPurses(storage, { ...readSettings({}), ...settings });
  const answer = (call) => call.then(succeed, failureOf);
  return {
    held: storage.held,
    putLedger: ({ lookupId, writeToken }, version, sealed) =>
      answer(rules.push(lookupId, { writeToken, version, sealed: Buffer.from(sealed) })),
    getLedger: (lookupId) => answer(rules.ledger(lookupId)),
    deletePurse: ({ lookupId, deleteToken }) => answer(rules.delete(lookupId, deleteToken)),
    putReceipt: ({ lookupId, writeToken }, receiptId, sealed) =>
      answer(rules.putReceipt(lookupId, { writeToken, receiptId, sealed: Buffer.from(sealed) })),
    getReceipt: (lookupId, receiptId) => answer(rules.receipt(lookupId, receiptId)),
    deleteReceipt: ({ lookupId, writeToken }, receiptId) =>
      answer(rules.deleteReceipt(lookupId, receiptId, writeToken)),
  };
}

import { randomBytes } from 'node:crypto';
import { makeCode, showCode } from '../../src/core/sharing/code';
import { deleteTokenOf, deriveKeys, makeWriteToken } from '../../src/core/sharing/keys';
import { sealLedger, sealReceipt } from '../../src/core/sharing/sealing';
import { createHttpRelay } from '../../test/httpRelay';
import { unwrap } from '../../test/factories';

/** Shares a purse under a new code without the bookkeeper's app, for tests of the crew's side. */
export async function publish(relay, snapshot, skippedReceiptIds = []) {
  const client = createHttpRelay(relay.url);
  const code = makeCode(randomBytes);
  const keys = await deriveKeys(code);
  const writeToken = makeWriteToken(randomBytes);
  const access = { lookupId: keys.lookupId, writeToken, deleteToken: deleteTokenOf(writeToken) };
  let version = 0;

  const shared = {
    code: showCode(code),
    async push(next, alter = (sealed) => sealed) {
      const ledger = { snapshot: next, skippedReceiptIds };
      const sealed = unwrap(await sealLedger(keys, ++version, ledger, randomBytes));
      unwrap(await client.putLedger(access, version, alter(sealed)));
    },
    async pushReceipt(id, jpeg) {
      unwrap(await client.putReceipt(access, id, sealReceipt(keys, id, jpeg, randomBytes)));
    },
    remove: async () => unwrap(await client.deletePurse(access)),
  };
  await shared.push(snapshot);
  return shared;
}

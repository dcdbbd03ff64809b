import type { FastifyInstance } from 'fastify';
import type { Caps } from '../rules/decisions';
import type { Purses } from '../rules/purses';
import type { Allowances } from './allowances';
import {
  knownVersionOf,
  lookupIdOf,
  receiptIdOf,
  sealedBodyOf,
  tokenOf,
  versionOf,
  type PurseRoute,
} from './inputs';

const PURSE = '/purses/:id';
const RECEIPT = '/purses/:id/receipts/:receiptId';

// Anyone can store bytes on the crew app's origin, so no browser may run them. No cache may keep
// them either, or an old code would outlive its deletion.
const SEALED_HEADERS = {
  'cache-control': 'no-store, no-transform',
  'x-content-type-options': 'nosniff',
};

export function addPurseRoutes(
  app: FastifyInstance,
  purses: Purses,
  { guesses, newPurses }: Allowances,
  caps: Caps,
): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  // An address that has used up its guesses is refused even when it guesses right. Reads check
  // this after the lookup, so that a burst sent at once cannot all pass before any is counted.
  const onRequest = guesses.check;

  app.put<PurseRoute>(PURSE, { onRequest, bodyLimit: caps.maxLedgerBytes }, async (request) =>
    purses.push(
      lookupIdOf(request),
      { writeToken: tokenOf(request), version: versionOf(request), sealed: sealedBodyOf(request) },
      () => newPurses.spend(request),
    ),
  );

  app.get<PurseRoute>(PURSE, async (request, reply) => {
    const ledger = await purses
      .ledger(lookupIdOf(request), knownVersionOf(request))
      .finally(() => guesses.check(request));
    reply.headers(SEALED_HEADERS).headers({
      etag: `"${ledger.version}"`,
      'x-version': ledger.version,
      'last-modified': new Date(ledger.updatedAt).toUTCString(),
    });
    return ledger.sealed ?? reply.code(304).send();
  });

  app.delete<PurseRoute>(PURSE, { onRequest }, async (request, reply) => {
    await purses.delete(lookupIdOf(request), tokenOf(request), () => guesses.spend(request));
    return reply.code(204).send();
  });

  app.put<PurseRoute>(
    RECEIPT,
    { onRequest, bodyLimit: caps.maxReceiptBytes },
    async (request, reply) => {
      await purses.putReceipt(lookupIdOf(request), {
        receiptId: receiptIdOf(request),
        writeToken: tokenOf(request),
        sealed: sealedBodyOf(request),
      });
      return reply.code(204).send();
    },
  );

  app.get<PurseRoute>(RECEIPT, async (request, reply) => {
    const sealed = await purses
      .receipt(lookupIdOf(request), receiptIdOf(request))
      .finally(() => guesses.check(request));
    reply.headers(SEALED_HEADERS);
    return sealed;
  });

  app.delete<PurseRoute>(RECEIPT, { onRequest }, async (request, reply) => {
    await purses.deleteReceipt(lookupIdOf(request), receiptIdOf(request), tokenOf(request));
    return reply.code(204).send();
  });
}

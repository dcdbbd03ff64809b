import { StorageUnavailable, type PurseRecord, type Storage } from '../../server/src/rules/storage';

export interface Faults {
  /** Every call waits this long. */
  delayMs: number;
  /** Every call fails, which the relay answers with 503. */
  fail: boolean;
  /** Ledgers and receipts are not found, which the relay answers with 404. */
  notFound: boolean;
}

export interface HeldPurse {
  record: PurseRecord;
  ledger: Buffer | null;
  receipts: Map<string, Buffer>;
}

export interface MemoryStorage extends Storage {
  readonly held: Map<string, HeldPurse>;
  /** Change these at any time. */
  readonly faults: Faults;
}

/** Stands in for PostgreSQL. It is only a map: the relay's own rules run above it. */
export function memoryStorage(): MemoryStorage {
  const held = new Map<string, HeldPurse>();
  const faults: Faults = { delayMs: 0, fail: false, notFound: false };

  const withFaults =
    <Args extends unknown[], Result>(call: (...args: Args) => Result) =>
    async (...args: Args): Promise<Result> => {
      if (faults.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, faults.delayMs));
      if (faults.fail) throw new StorageUnavailable('The stand-in is set to fail');
      return call(...args);
    };

  function lookUp<Found>(id: string, pick: (purse: HeldPurse) => Found | null) {
    const purse = held.get(id);
    return faults.notFound ? null : purse && pick(purse);
  }

  return {
    held,
    faults,
    record: withFaults((id) => held.get(id)?.record),
    ledger: withFaults((id, knownVersion) =>
      lookUp(
        id,
        ({ ledger, record: { version, updatedAt } }) =>
          ledger && { version, updatedAt, sealed: version === knownVersion ? null : ledger },
      ),
    ),
    receipt: withFaults((id, receiptId) =>
      lookUp(id, ({ receipts }) => receipts.get(receiptId) ?? null),
    ),
    write: withFaults((id, { replaces, record, content }) => {
      const before = held.get(id);
      if (before?.record.revision !== replaces) return false;
      const kept = content.kind === 'wipe' ? undefined : before;
      const purse: HeldPurse = { ledger: null, receipts: new Map(), ...kept, record };
      if (content.kind === 'putLedger') purse.ledger = content.sealed;
      if (content.kind === 'putReceipt') purse.receipts.set(content.receiptId, content.sealed);
      if (content.kind === 'deleteReceipt') purse.receipts.delete(content.receiptId);
      held.set(id, purse);
      return true;
    }),
    pushedBefore: withFaults((time, limit) =>
      [...held]
        .filter(([, { ledger, record }]) => ledger && record.updatedAt < time)
        .slice(0, limit)
        .map(([id]) => id),
    ),
    ping: withFaults(() => {}),
    close: async () => {},
  };
}

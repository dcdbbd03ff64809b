import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Decision, PurseState, Verdict } from './decisions';
import { Refusal } from './refusal';
import type { PurseRecord, Storage } from './storage';

const REMEMBERED_BYTES = 16 * 1024 * 1024;
const roughBytes = (record: PurseRecord): number => 500 + 100 * Object.keys(record.receipts).length;

/** Called before a free id is taken. It refuses by rejecting. */
export type ClaimCheck = () => Promise<void>;

export type Writer = (id: string, decide: Decision, onClaim?: ClaimCheck) => Promise<PurseState>;

/**
 * Carries out decisions by compare-and-swap, which holds across any number of relays on one
 * database. Remembering the record last written saves the read before the next write.
 */
export function createWriter(storage: Storage): Writer {
  const lastWritten = new LRUCache<string, PurseRecord>({
    maxSize: REMEMBERED_BYTES,
    sizeCalculation: roughBytes,
  });
  const turns = new Map<string, Promise<unknown>>();

  async function carryOut(id: string, { state, content }: Verdict, judged?: PurseRecord) {
    if (!content) return true;
    const record = { ...state, revision: randomUUID() };
    const written = await storage.write(id, { replaces: judged?.revision, record, content });
    if (written) lastWritten.set(id, record);
    else lastWritten.delete(id);
    return written;
  }

  const apply: Writer = async (id, decide, onClaim) => {
    // Memory may be stale, so it is trusted only for a write, whose revision the storage checks.
    const remembered = lastWritten.get(id);
    const hope = remembered && decide(remembered);
    if (hope && 'content' in hope && (await carryOut(id, hope, remembered))) return hope.state;

    for (;;) {
      const stored = await storage.record(id);
      const verdict = decide(stored);
      if (verdict instanceof Refusal) throw verdict;
      if (!stored) await onClaim?.();
      if (await carryOut(id, verdict, stored)) return verdict.state;
    }
  };

  // Writes to one purse take turns, or each would make all the others start again.
  return async (id, decide, onClaim) => {
    const run = () => apply(id, decide, onClaim);
    const turn = turns.get(id)?.then(run, run) ?? run();
    turns.set(id, turn);
    try {
      return await turn;
    } finally {
      if (turns.get(id) === turn) turns.delete(id);
    }
  };
}

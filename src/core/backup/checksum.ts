import { encodeJson } from '@/core/encodeJson';
import { sumBy } from '@/core/logic/arithmetic';
import { between, type Steps } from '@/core/steps';

const ADLER_PRIME = 65521;
const OF_NO_BYTES = 1;
// Short enough for both sums to stay exact between reductions.
const RUN_LENGTH = 65536;

/** Finds accidental damage. A cryptographic hash is too slow on a phone's engine for photos. */
export function adler32(bytes: Uint8Array, ofEarlierBytes = OF_NO_BYTES): number {
  let low = ofEarlierBytes % 65536;
  let high = Math.floor(ofEarlierBytes / 65536);
  for (let start = 0; start < bytes.length; start += RUN_LENGTH) {
    const end = Math.min(bytes.length, start + RUN_LENGTH);
    for (let at = start; at < end; at++) {
      low += bytes[at] as number;
      high += low;
    }
    low %= ADLER_PRIME;
    high %= ADLER_PRIME;
  }
  return high * 65536 + low;
}

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const sorted: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) sorted[key] = (value as typeof sorted)[key];
  return sorted;
}

function* checksumOf(data: unknown): Steps<number> {
  const pieces = yield* encodeJson(data ?? null, withSortedKeys);
  return pieces.reduce((sum, piece) => adler32(piece, sum), OF_NO_BYTES);
}

/** By part. The same for any indentation, escaping or order of keys in the file that held them. */
export function* checksumsOf(
  parts: Record<string, unknown>,
  names: string[],
): Steps<Record<string, number>> {
  const sizeOf = (name: string): number => (Array.isArray(parts[name]) ? parts[name].length : 1);
  const total = sumBy(names, sizeOf);
  const sums: [string, number][] = [];
  let reached = 0;
  for (const name of names) {
    const from = reached;
    reached += sizeOf(name) / total;
    sums.push([name, yield* between(from, reached, checksumOf(parts[name]))]);
  }
  return Object.fromEntries(sums);
}

const ADLER_PRIME = 65521;
// Short enough for both sums to stay exact between reductions.
const RUN_LENGTH = 65536;

/** Finds accidental damage. A cryptographic hash is too slow on a phone's engine for photos. */
export function adler32(bytes: Uint8Array): number {
  let low = 1;
  let high = 0;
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

/** The same for any indentation, escaping or order of keys in the file that held the data. */
export const checksumOf = (data: unknown): number =>
  adler32(new TextEncoder().encode(JSON.stringify(data ?? null, withSortedKeys)));

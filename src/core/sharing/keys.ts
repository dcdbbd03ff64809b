import { hkdf } from '@noble/hashes/hkdf.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import type { RandomBytes } from './code';

const SALT = 'kittiwake/share-code/1';
const COST = { N: 2 ** 15, r: 8, p: 1 };

const hexOf = (bytes: number): z.ZodString =>
  z.string().regex(new RegExp(`^[0-9a-f]{${2 * bytes}}$`), `Expected ${2 * bytes} hex digits`);

/** What a code gives, in hex, ready for the secure store. */
export const shareKeysSchema = z.object({ lookupId: hexOf(16), key: hexOf(32) });
export type ShareKeys = z.infer<typeof shareKeysSchema>;

const tokenSchema = hexOf(32);

/** All that the bookkeeper holds for one code. */
export const credentialsSchema = shareKeysSchema.extend({
  code: z.string(),
  writeToken: tokenSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const deleteAccessSchema = z.object({
  lookupId: shareKeysSchema.shape.lookupId,
  deleteToken: tokenSchema,
});

/** Takes seconds on a phone. `onProgress` hears each new hundredth, from 0 to 1. */
export async function deriveKeys(
  code: string,
  onProgress?: (fraction: number) => void,
): Promise<ShareKeys> {
  let reported = -1;
  const stretched = await scryptAsync(code, SALT, {
    ...COST,
    dkLen: 32,
    // A phone takes a whole frame to come back from each pause.
    asyncTick: 50,
    onProgress(fraction) {
      const hundredths = Math.floor(fraction * 100);
      if (hundredths > reported) onProgress?.(hundredths / 100);
      reported = hundredths;
    },
  });
  const expand = (purpose: string, length: number): string =>
    bytesToHex(hkdf(sha256, stretched, undefined, utf8ToBytes(purpose), length));
  return { lookupId: expand('lookup-id', 16), key: expand('sealing-key', 32) };
}

export const makeWriteToken = (randomBytes: RandomBytes): string => bytesToHex(randomBytes(32));

export const deleteTokenOf = (writeToken: string): string =>
  bytesToHex(sha256(hexToBytes(writeToken)));

import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { fail, succeed, type Result } from '@/core/result';
import type { RandomBytes } from './code';
import type { ShareKeys } from './keys';

const MARK = utf8ToBytes('KWK');
const FORMAT = 1;
const NONCE_START = MARK.length + 1;
const NONCE_END = NONCE_START + xchacha20poly1305.nonceLength;

/** How many bytes sealing adds. */
export const ENVELOPE_BYTES = NONCE_END + xchacha20poly1305.tagLength;

export type OpenProblem = 'cannotOpen' | 'newerFormat';

/** `subject` says what the content is, so that the relay cannot pass one blob off as another. */
function cipherFor(
  { key, lookupId }: ShareKeys,
  subject: string,
  nonce: Uint8Array,
): ReturnType<typeof xchacha20poly1305> {
  const associatedData = utf8ToBytes(`kittiwake/${FORMAT}/${lookupId}/${subject}`);
  return xchacha20poly1305(hexToBytes(key), nonce, associatedData);
}

export function sealEnvelope(
  keys: ShareKeys,
  subject: string,
  content: Uint8Array,
  randomBytes: RandomBytes,
): Uint8Array {
  const nonce = randomBytes(xchacha20poly1305.nonceLength);
  const ciphertext = cipherFor(keys, subject, nonce).encrypt(content);
  return concatBytes(MARK, Uint8Array.of(FORMAT), nonce, ciphertext);
}

export function openEnvelope(
  keys: ShareKeys,
  subject: string,
  sealed: Uint8Array,
): Result<Uint8Array, OpenProblem> {
  const format = MARK.every((byte, index) => sealed[index] === byte) && sealed[MARK.length];
  if (!format) return fail('cannotOpen');
  if (format > FORMAT) return fail('newerFormat');
  try {
    const nonce = sealed.slice(NONCE_START, NONCE_END);
    return succeed(cipherFor(keys, subject, nonce).decrypt(sealed.subarray(NONCE_END)));
  } catch {
    return fail('cannotOpen');
  }
}

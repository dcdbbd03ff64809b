import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Inflate } from 'fflate';
import type { Steps } from '@/core/steps';

function* feed(stream: Deflate | Inflate, bytes: Uint8Array, sliceBytes: number): Steps<void> {
  for (let start = 0; start < bytes.length; start += sliceBytes) {
    yield start / bytes.length;
    stream.push(bytes.subarray(start, start + sliceBytes), start + sliceBytes >= bytes.length);
  }
}

export function* deflate(bytes: Uint8Array): Steps<Uint8Array> {
  const pieces: Uint8Array[] = [];
  yield* feed(new Deflate((piece) => pieces.push(piece)), bytes, 65_536);
  return concatBytes(...pieces);
}

/** Throws as soon as the output passes `maxBytes`. One slice can add about 4 MB at most. */
export function* inflate(bytes: Uint8Array, maxBytes: number): Steps<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const stream = new Inflate((piece) => {
    size += piece.length;
    if (size > maxBytes) throw new RangeError(`Inflates to more than ${maxBytes} bytes`);
    pieces.push(piece);
  });
  yield* feed(stream, bytes, 4096);
  return concatBytes(...pieces);
}

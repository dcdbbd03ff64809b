import { asyncLoop, concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Inflate } from 'fflate';

const WORK_BETWEEN_PAUSES_MS = 30;

/** Feeds a stream in slices, with pauses in which a phone can draw and take taps. */
function feed(stream: Deflate | Inflate, bytes: Uint8Array, sliceBytes: number): Promise<void> {
  const slices = Math.ceil(bytes.length / sliceBytes);
  return asyncLoop(slices, WORK_BETWEEN_PAUSES_MS, (index) =>
    stream.push(bytes.subarray(index * sliceBytes, (index + 1) * sliceBytes), index === slices - 1),
  );
}

export async function deflate(bytes: Uint8Array): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  await feed(new Deflate((piece) => pieces.push(piece)), bytes, 65_536);
  return concatBytes(...pieces);
}

/** Rejects as soon as the output passes `maxBytes`. One slice can add about 4 MB at most. */
export async function inflate(bytes: Uint8Array, maxBytes: number): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const stream = new Inflate((piece) => {
    size += piece.length;
    if (size > maxBytes) throw new RangeError(`Inflates to more than ${maxBytes} bytes`);
    pieces.push(piece);
  });
  await feed(stream, bytes, 4096);
  return concatBytes(...pieces);
}

import { concatBytes } from '@noble/hashes/utils.js';
import type { SeekableFile } from '@/core/interfaces/documents';
import { fail, succeed } from '@/core/result';
import type { Progress } from '@/core/steps';
import { BACKUP_LIMITS, MEGABYTE, type BackupResult } from './format';

export const CHUNK_BYTES = 256 * 1024;

const QUOTE = 0x22;
const SPACE = 0x20;
// No text of a user's can look like this, because JSON escapes the quotes within a string.
const PHOTO_OPENING = new TextEncoder().encode('"jpeg":"');
const KEY_LENGTH = '"jpeg"'.length;

/** Where a photo's JSON string lies in the file, with its quotes. */
export interface Span {
  start: number;
  end: number;
}

export interface Outline {
  /** The file's JSON, with each photo's text replaced by its index in `spans`. */
  json: Uint8Array;
  spans: Span[];
}

/** Returns a function that finds where the next photo's text starts, also across two chunks. */
function openingFinder(): (chunk: Uint8Array, from: number) => number {
  let matched = 0;
  return (chunk, from) => {
    for (let at = from; at < chunk.length; at++) {
      const byte = chunk[at] as number;
      if (byte === PHOTO_OPENING[matched]) {
        matched = (matched + 1) % PHOTO_OPENING.length;
        if (matched === 0) return at + 1;
      } else if (matched < KEY_LENGTH || byte > SPACE) {
        matched = byte === QUOTE ? 1 : 0;
      }
    }
    return -1;
  };
}

/** Reads a backup without its photos, which are most of it and stay in the file until needed. */
export async function readOutline(
  file: SeekableFile,
  report: Progress,
): Promise<BackupResult<Outline>> {
  const findOpening = openingFinder();
  const kept: Uint8Array[] = [];
  const spans: Span[] = [];
  let keptBytes = 0;
  let photoStart: number | null = null;

  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const chunk = await file.read(offset, offset + CHUNK_BYTES);
    const pieces: Uint8Array[] = [];
    let at = 0;
    while (at < chunk.length) {
      if (photoStart === null) {
        const opened = findOpening(chunk, at);
        pieces.push(chunk.subarray(at, opened < 0 ? undefined : opened));
        if (opened < 0) break;
        photoStart = offset + opened - 1;
        at = opened;
      } else {
        const closed = chunk.indexOf(QUOTE, at);
        if (closed < 0) break;
        at = closed + 1;
        pieces.push(new TextEncoder().encode(`${spans.length}"`));
        spans.push({ start: photoStart, end: offset + at });
        photoStart = null;
      }
    }

    // A copy, so that the chunk itself can be freed.
    const text = concatBytes(...pieces);
    kept.push(text);
    keptBytes += text.length;
    if (keptBytes > BACKUP_LIMITS.books * MEGABYTE) {
      return fail('booksTooLarge', { max: BACKUP_LIMITS.books });
    }
    await report(offset / file.size);
  }
  return succeed({ json: concatBytes(...kept), spans });
}

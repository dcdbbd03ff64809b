import { LIMITS } from '@/core/models/limits';
import { fail, succeed, type Result } from '@/core/result';

function parseLine(typed: string, max: number): Result<string> {
  const line = typed
    .replace(/[\s\u0000-\u001f\u007f-\u009f\u200b]+/g, ' ')
    .trim()
    .normalize('NFC');
  return line.length > max ? fail('textTooLong', { max }) : succeed(line);
}

export const parseDescription = (typed: string): Result<string> =>
  parseLine(typed, LIMITS.textLength);

export function parseName(typed: string): Result<string> {
  const name = parseLine(typed, LIMITS.nameLength);
  return name.ok && name.value === '' ? fail('required') : name;
}

export function parseReason(typed: string): Result<string> {
  const reason = parseDescription(typed);
  return reason.ok && reason.value === '' ? fail('reasonRequired') : reason;
}

export const isSameName = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

// Unicode does not split these into a letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Text without case or accents, for searching. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036fßæœøđłıς]/g, (letter) => PLAIN_LETTERS[letter] ?? '');
}

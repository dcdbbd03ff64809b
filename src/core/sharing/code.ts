import { fail, succeed, type Result } from '@/core/result';

const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;

export type RandomBytes = (length: number) => Uint8Array;

/** `codeCharacter` carries the `character` that no code has. */
export type CodeProblem = 'required' | 'codeLength' | 'codeCharacter' | 'linkWithoutCode';

/** The alphabet's size divides 256, so every character is equally likely. */
export const makeCode = (randomBytes: RandomBytes): string =>
  Array.from(randomBytes(CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');

export const showCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

/** Browsers send no fragment to a server. */
export const crewLink = (crewUrl: string, code: string): string => `${crewUrl}/#${showCode(code)}`;

const LONGEST_INPUT = 4000;
// An address bar hides the scheme, so a link may also be known by its `/#` alone.
const LINK = /(?::\/\/[^\s#]*|\/(?=#))(?:#(\S*))?/;
const CODE_IN_A_SENTENCE = /(?:^|[^\w-])([A-Z\d]{4}-[A-Z\d]{4})(?![\w-])/;
// Spaces, dashes, quotes and sentence marks, and the invisible marks that chat apps add.
const FILLER = /%20|[\s\-_#.,;:!?'"*()<>«»\u00ad\u200b-\u201f\u202a-\u202e\u2060-\u2069\u2212]/g;

/** Reads a code as it is typed, or from a pasted link or invitation. */
export function readCode(input: string): Result<string, CodeProblem> {
  if (input.length > LONGEST_INPUT) return fail('codeLength');
  const text = input.normalize('NFKC');
  const link = LINK.exec(text);
  const found = link?.[1] || CODE_IN_A_SENTENCE.exec(text)?.[1];
  if (link && !found) return fail('linkWithoutCode');

  const characters = [...(found ?? text).replace(FILLER, '').toUpperCase()];
  if (characters.length === 0) return fail('required');
  if (characters.length !== CODE_LENGTH) return fail('codeLength');
  const character = characters.find((each) => !ALPHABET.includes(each));
  return character ? fail('codeCharacter', { character }) : succeed(characters.join(''));
}

import { LIMITS } from '@/core/models/limits';
import { fail, succeed, type ProblemCode, type Result } from '@/core/result';
import { isSameName, parseName } from './words';

// Room for a full crew with an address and a phone number each.
const LONGEST_LIST = LIMITS.people * 200;

const INVISIBLE_MARKS = /[\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|\ufe0f/g;
const ADDRESS = /[<(]?([^\s<(,;"]{1,64})@[\w-]{1,63}\.[\w.-]{1,190}[>)]?/g;
const PHONE_NUMBER = /\(?\+?\d[\d ()./-]{6,24}\d\)?/g;
const HEADING = /^[^\n:,;]{1,80}:(?= *\n|[^\n:,]*,[^\n:]*$)/;
const COLUMN_TITLE =
  /^((first|last|full) ?)?(names?|vorname|nachname|(pré)?nom|nombre|(cog)?nome|(voor|achter)?naam)(\t|$)/i;
const BEFORE_NAME = /^(?:\[x\]|[^\p{L}])+/iu;
const AFTER_NAME = /[^\p{L}\p{M}\d.)]{1,80}$/u;
// Not the stop after an initial.
const FULL_STOP = /(\p{L}{3})\.$/u;
const AND = / (?:[&+/]|and|und|et) /;
// These also occur inside names ("Ortega y Gasset"), so they only count at the end of a list.
const CLOSING_AND = /(,[^,]*) (?:y|e|en) ([^,]*)$/;

const hasLetters = (text: string): boolean => /\p{L}/u.test(text);
const couldBeSurnameFirst = (items: string[]): boolean =>
  items.length > 1 && items.every((item) => item.split(',').length === 2 && !AND.test(item));

/** Without its bullet, number, tick or quotes. */
const bare = (item: string): string =>
  item.replace(BEFORE_NAME, '').trim().replace(AFTER_NAME, '').replace(FULL_STOP, '$1');

/** An address that stands alone is all there is to call the person by. */
function withoutAddress(text: string): string {
  const rest = text.replace(ADDRESS, '');
  return hasLetters(rest) ? rest : text.replace(ADDRESS, '$1');
}

function withoutContacts(line: string): string {
  const severalPeople = (line.match(ADDRESS)?.length ?? 0) > 1;
  const named = severalPeople ? line.replace(/[^,;]+/g, withoutAddress) : withoutAddress(line);
  return named.replace(PHONE_NUMBER, '');
}

function splitLine(line: string): string[] {
  const parts = line.split(';').filter(hasLetters);
  // Mail programs list people as "Holt, Maren; Ferri, Luca".
  if (couldBeSurnameFirst(parts)) return parts.map((part) => part.split(',').reverse().join(' '));
  return parts
    .flatMap((part) => part.replace(CLOSING_AND, '$1,$2').split(/[,\t•|，、]| [@·]| \d{1,3}[.)] /))
    .flatMap((item) => item.split(AND));
}

function linesOf(pasted: string): string[] {
  const lines = pasted
    .replace(INVISIBLE_MARKS, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n\t]+/g, ' ')
    .trim()
    .replace(HEADING, '')
    .replace(/"(\p{L}[^",\n]{0,80}), ?(\p{L}[^",\n]{0,80})"/gu, '$2 $1')
    .split('\n')
    .map((line) => bare(withoutContacts(line)))
    .filter(hasLetters);
  if (lines.length === 1) return lines;
  // Rows of a spreadsheet hold one person each, over several cells, and may start with their titles.
  return lines
    .filter((line, place) => place > 0 || !COLUMN_TITLE.test(line))
    .map((line) => line.split('\t').filter(hasLetters).join(' '));
}

/** Names as they are typed, or pasted from a chat, a mail's address line or a spreadsheet. */
export function parseNames(
  pasted: string,
  taken: readonly string[] = [],
): Result<string[], ProblemCode | 'unclearCommas'> {
  if (pasted.length > LONGEST_LIST) return fail('textTooLong', { max: LONGEST_LIST });
  const lines = linesOf(pasted);
  if (couldBeSurnameFirst(lines)) return fail('unclearCommas');

  const items = lines.flatMap(splitLine).map(bare).filter(hasLetters);
  if (items.length === 0) return fail('required');
  if (items.length + taken.length > LIMITS.people) {
    return fail('tooManyPeople', { max: LIMITS.people });
  }
  const names: string[] = [];
  for (const item of items) {
    const name = parseNewName(item, [...taken, ...names]);
    if (!name.ok) return name;
    names.push(name.value);
  }
  return succeed(names);
}

export function parseNewName(typed: string, taken: readonly string[]): Result<string> {
  const name = parseName(typed);
  return name.ok && taken.some((other) => isSameName(other, name.value))
    ? fail('duplicateName', { name: name.value })
    : name;
}

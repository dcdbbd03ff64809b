import { randomBytes } from 'node:crypto';
import { problemOf, unwrap } from '@test/factories';
import { readAddress } from '../address';
import { crewLink, makeCode, readCode, showCode } from '../code';

test('codes draw evenly on the 32 characters that cannot be mistaken', () => {
  const everyByte = Array.from({ length: 256 }, (_, byte) => makeCode(() => Uint8Array.of(byte)));
  const characters = [...new Set(everyByte)];
  expect(characters.join('')).toMatch(/^[A-HJ-NP-Z2-9]{32}$/);
  for (const character of characters) {
    expect(everyByte.filter((each) => each === character)).toHaveLength(8);
  }
  expect(showCode(makeCode(randomBytes))).toMatch(/^\w{4}-\w{4}$/);
});

test('the link holds the code only in its fragment', () => {
  const { origin, pathname, search, hash } = new URL(crewLink('https://crew.example', 'ABCDEFGH'));
  expect([origin + pathname + search, hash]).toEqual(['https://crew.example/', '#ABCD-EFGH']);
});

test.each([
  'ABCD-EFG2',
  'abcdefg2',
  ' ab cd  ef g2\n',
  'ABCD–EFG2',
  'abcd — efg2',
  'ＡＢＣＤ－ＥＦＧ２',
  '\u200eABCD\u00a0EFG2\u200b',
  '“ABCD-EFG2”.',
  '#ABCD-EFG2',
  'https://crew.example/#ABCD-EFG2',
  'https://crew.example/#abcd%20efg2',
  'crew.example/#abcd-efg2',
  'kittiwake-crew://#ABCD-EFG2',
  'The code is ABCD-EFG2, see you aboard',
  'Follow the purse for TRIP-2027 #1:\nhttps://crew.example/#ABCD-EFG2\n\nOr enter: ABCD-EFG2',
])('%j reads as the code', (text) => expect(unwrap(readCode(text))).toBe('ABCDEFG2'));

test.each([
  [' - ', 'required'],
  ['ABCD-EFG', 'codeLength'],
  ['ABCD-EFGH-J', 'codeLength'],
  ['ABCD-EFG0', 'codeCharacter'],
  ['DEMO-ONLY', 'codeCharacter'],
  ['https://crew.example/', 'linkWithoutCode'],
  ['A'.repeat(1_000_000), 'codeLength'],
])('case %# is refused with its cause', (text, code) => {
  expect(problemOf(readCode(text))).toBe(code);
});

test.each([
  ['https://relay.example/', 'https://relay.example'],
  [' https://relay.example/kitty// ', 'https://relay.example/kitty'],
  ['http://127.0.0.1:8787', 'http://127.0.0.1:8787'],
  ['http://localhost:8787/', 'http://localhost:8787'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
  ['http://relay.example', null],
  ['http://localhost.example', null],
  ['http://127.0.0.1.example', null],
  ['ftp://relay.example', null],
  ['relay.example', null],
  ['', null],
  [undefined, null],
])('a release reads the address %j as %j', (setting, address) => {
  expect(readAddress(setting, false)).toBe(address);
});

test('development may use plain http on the local network', () => {
  expect(readAddress('http://192.168.1.20:8787', true)).toBe('http://192.168.1.20:8787');
});

import { parseNames } from '@/core/text/names';
import { problemOf, unwrap } from '@test/factories';

const CREW = ['Ana Marić', 'Ben', 'Cleo'];

test.each([
  ['lines', 'Ana Marić\nBen\nCleo'],
  ['Windows lines with a byte-order mark', '\ufeffAna Marić \r\n\r\n Ben\r\nCleo\r\n'],
  ['commas', 'Ana Marić,Ben, Cleo,'],
  ['semicolons', 'Ana Marić; Ben; Cleo'],
  ['lines that end in commas', 'Ana Marić,\nBen,\nCleo'],
  ['a sentence', 'Ana Marić, Ben and Cleo.'],
  ['a sentence with a serial comma', 'Ana Marić, Ben, and Cleo'],
  ['a German sentence', 'Crew: Ana Marić, Ben und Cleo'],
  ['a Spanish sentence', 'Ana Marić, Ben y Cleo'],
  ['a couple on one line', 'Ana Marić & Ben\nCleo'],
  ['a numbered list under a heading', 'Crew 2026:\n1. Ana Marić\n2) Ben\n3 - Cleo'],
  ['a numbered list on one line', '1. Ana Marić 2. Ben 3. Cleo'],
  ['bullets and ticks', '• Ana Marić ✅\n- Ben ✔️\n* Cleo 👍🏽'],
  ['a check list', '- [x] Ana Marić\n- [ ] Ben\n- [X] Cleo'],
  ['chat mentions', '@\u2068Ana\u00a0Marić\u2069 @Ben, ~Cleo'],
  ['an address line', '"Marić, Ana" <ana@example.org>, Ben <b@example.org>, Cleo@example.org'],
  ['phone numbers', 'Ana Marić +385 91 234 5678\nBen: (030) 1234567\nCleo, 0171/2345678'],
  ['phone numbers on one line', 'Ana Marić: 091 234 5678, Ben: 030 1234567, Cleo'],
  ['spreadsheet rows', 'Ana\tMarić\tana@example.org\nBen\t\t\nCleo\t\t'],
  ['spreadsheet rows with figures', 'Ana Marić\t1\t500,00\nBen\t0,5\t250,00\nCleo\t1\t500,00'],
  ['spreadsheet rows under their titles', 'First name\tSurname\nAna\tMarić\nBen\t\nCleo\t'],
  ['one spreadsheet row', 'Ana Marić\tBen\tCleo'],
  ['separate accents', 'Ana Maric\u0301\nBen\nCleo'],
])('reads %s', (_, pasted) => {
  expect(unwrap(parseNames(pasted))).toEqual(CREW);
});

test.each([
  'José Ortega y Gasset',
  'Anne-Marie O’Neill',
  'Tom B.',
  'Guest 2',
  'Pia (7)',
  '李明',
  'सीता',
])('leaves %s whole', (name) => expect(unwrap(parseNames(name))).toEqual([name]));

test('turns round the surname-first names of a mail program', () => {
  const pasted = 'Holt, Maren <m@example.org>; Ferri, Luca <l@example.org>';
  expect(unwrap(parseNames(pasted))).toEqual(['Maren Holt', 'Luca Ferri']);
});

test.each([
  ['required', ' \n- \n'],
  ['unclearCommas', 'Holt, Maren\nFerri, Luca'],
  ['duplicateName', 'Ben\nben'],
  ['duplicateName', 'ANA'],
  ['tooManyPeople', Array.from({ length: 100 }, (_, n) => `Guest ${n}`).join('\n')],
  ['textTooLong', 'x'.repeat(81)],
  ['textTooLong', 'x'.repeat(20_000)],
  ['textTooLong', 'Ben\n'.repeat(100_000)],
])('refuses with %s', (problem, pasted) => {
  expect(problemOf(parseNames(pasted, ['Ana']))).toBe(problem);
});

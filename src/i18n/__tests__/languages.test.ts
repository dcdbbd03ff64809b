import * as z from 'zod';
import { parseWith } from '@/core/models/parse';
import { formatsFor, mixedFormats } from '@/core/text/formats';
import { sampleVoyage } from '@/features/sample/voyage/sampleVoyage';
import { chooseLocale, LANGUAGE_CODES } from '../languages';
import { createTranslator, problemText } from '../translator';

const speaking = (language) =>
  createTranslator(language, jest.requireActual(`../translations/${language}.json`)).t;

test.each([
  [null, ['de-CH', 'en-US'], 'de', 'de-CH', 'de-CH'],
  [null, ['hr-HR'], 'en', 'hr-HR', 'en-GB'],
  [null, ['ca-ES', 'es-ES', 'en-GB'], 'es', 'ca-ES', 'es-ES'],
  [null, ['frr'], 'en', 'frr', 'en-GB'],
  [null, [], 'en', 'en-GB', 'en-GB'],
  ['fr', ['en-CA', 'fr-CA'], 'fr', 'fr-CA', 'fr-CA'],
  ['nl', ['en-US'], 'nl', 'nl-NL', 'nl-NL'],
])('the setting %s on a device in %j', (chosen, device, language, numberLocale, textLocale) => {
  expect(chooseLocale(chosen, device)).toEqual({ language, numberLocale, textLocale });
});

test('Croatian numbers go with English months', () => {
  const formats = mixedFormats('hr-HR', 'en-GB');
  expect(formats.plainAmount(1250, 'EUR')).toBe('12,50');
  expect(formats.dayRange('2027-06-05', '2027-07-01')).toBe('5 Jun – 1 Jul');
});

test.each([
  ['de-DE', 'CHF', 'Schweizer Franken'],
  ['fr-FR', 'GBP', 'Livre sterling'],
  ['en-GB', 'EUR', 'Euro'],
  ['de-DE', 'ZZZ', null],
])('%s names %s', (locale, currency, name) => {
  expect(formatsFor(locale).currencyName(currency)).toBe(name);
});

test.each([
  ['de', 0, '0 Einträge'],
  ['de', 1, '1 Eintrag'],
  ['fr', 0, '0 écriture'],
  ['fr', 2, '2 écritures'],
  ['it', 1_000_000, '1000000 voci'],
])('%s counts %d entries', (language, count, text) => {
  expect(speaking(language)('purses.entries', { count })).toBe(text);
});

test.each([
  [undefined, 'Der Wert fehlt oder hat den falschen Typ'],
  [10, 'Der Wert ist zu groß oder zu lang'],
  [0, 'Der Wert ist zu klein oder leer'],
  [3, 'Der Wert ist dort nicht erlaubt oder überschreitet eine Grenze'],
])('the cause of the invalid value %s is translated', (amount, cause) => {
  const schema = z.object({ amount: z.number().min(1).max(9).multipleOf(2) });
  expect(problemText(speaking('de'), parseWith(schema, { amount }).problem)).toBe(
    `Die Daten sind bei „amount“ ungültig: ${cause}.`,
  );
});

test.each(LANGUAGE_CODES.filter((code) => code !== 'en'))('the sample is in %s', (language) => {
  const t = speaking(language);
  const { purse, people, entries } = sampleVoyage(t);
  expect([purse.name, people[0].household]).toEqual([t('sample.name'), t('sample.household')]);
  const descriptions = entries.map(({ description }) => description);
  expect(descriptions).toContain(t('sample.entries.bakery'));
  expect(descriptions).not.toContain('Bakery');
});

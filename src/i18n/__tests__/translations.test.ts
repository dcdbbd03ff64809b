import { en } from '../en';
import { LANGUAGE_CODES } from '../languages';
import permissionTexts from '../permissionTexts.json';

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const placeholdersByKey = (strings) =>
  Object.fromEntries(
    strings.map(([key, text]) => [
      key,
      [...new Set(text.match(/\$t\(.*?\)|{{.*?}}|[{}]/g))].sort(),
    ]),
  );

const TRANSLATED = LANGUAGE_CODES.filter((language) => language !== 'en');

test.each(LANGUAGE_CODES)('%s has every key, plural form and placeholder', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const wanted = flatten(en).flatMap(([key, text]) => {
    const [, counted] = /^(.*)_(one|other)$/.exec(key) ?? [];
    return counted ? forms.map((form) => [`${counted}_${form}`, text]) : [[key, text]];
  });
  const strings = flatten(
    language === 'en' ? en : jest.requireActual(`../translations/${language}.json`),
  );

  expect(placeholdersByKey(strings)).toEqual(placeholdersByKey(wanted));
  expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('iOS asks for the camera and the photos in every language', () => {
  const ios = {
    NSCameraUsageDescription: expect.stringContaining('Kittiwake'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Kittiwake'),
  };
  expect(permissionTexts).toEqual(Object.fromEntries(TRANSLATED.map((code) => [code, { ios }])));
});

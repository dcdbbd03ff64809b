import fc from 'fast-check';
import { LIMITS } from '@/core/models/limits';
import { formatsFor } from '../formats';
import { parseAmount, parseDecimal } from '../numbers';

const outcome = (result) => (result.ok ? result.value : result.problem.code);

test.each([
  ['15,38', 'EUR', 'en-GB', 1538],
  ['15.38', 'EUR', 'de-DE', 1538],
  ['€ 15.38', 'EUR', 'en-GB', 1538],
  [' 15,38\u00a0eur ', 'EUR', 'de-DE', 1538],
  ['12,50', 'EUR', 'fr-FR', 1250],
  ['15,-', 'EUR', 'de-DE', 1500],
  ['.5', 'EUR', 'en-GB', 50],
  ['5.', 'EUR', 'en-GB', 500],
  ['1,659.84', 'EUR', 'de-DE', 165_984],
  ['1.659,84', 'EUR', 'en-GB', 165_984],
  ['1 659,84', 'EUR', 'en-GB', 165_984],
  ['1\u202f659,84 €', 'EUR', 'fr-FR', 165_984],
  ["1'659.84", 'EUR', 'fr-FR', 165_984],
  ['1,23,456.50', 'INR', 'en-IN', 12_345_650],
  ['١٥٫٣٨', 'EUR', 'en-GB', 1538],
  ['$20', 'USD', 'en-GB', 2000],
  ['kr. 20', 'DKK', 'da-DK', 2000],
  ['1,234', 'EUR', 'en-GB', 123_400],
  ['1.234', 'EUR', 'es-ES', 123_400],
  ['1,234', 'EUR', 'de-DE', 'tooManyDecimals'],
  ['0,234', 'EUR', 'en-GB', 'tooManyDecimals'],
  ['1.234', 'TND', 'en-GB', 1234],
  ['1.234', 'JOD', 'en-US', 1234],
  ['25,000,000', 'IDR', 'de-DE', 2_500_000_000],
  ['1000', 'JPY', 'en-US', 1000],
  ['12.5', 'JPY', 'en-US', 'noDecimals'],
  ['', 'EUR', 'en-GB', 'required'],
  ['0', 'EUR', 'en-GB', 'notPositive'],
  ['-5', 'EUR', 'en-GB', 'negative'],
  ['−€5', 'EUR', 'en-GB', 'negative'],
  ['1e9', 'EUR', 'en-GB', 'notANumber'],
  ['abc', 'EUR', 'en-GB', 'notANumber'],
  ['5k', 'EUR', 'en-GB', 'notANumber'],
  ['(5)', 'EUR', 'en-GB', 'notANumber'],
  ['12+3', 'EUR', 'en-GB', 'notANumber'],
  ['12 50', 'EUR', 'en-GB', 'unclearSeparators'],
  ['1.2.3', 'EUR', 'en-GB', 'unclearSeparators'],
  ['1,234,56', 'EUR', 'en-GB', 'unclearSeparators'],
  ['$15', 'EUR', 'en-GB', 'otherCurrency'],
  ['15 USD', 'EUR', 'en-GB', 'otherCurrency'],
  ['12345678901234567890', 'EUR', 'en-GB', 'tooLarge'],
])('%j in %s, typed in %s, is %s', (typed, currency, locale, expected) => {
  expect(outcome(parseAmount(typed, { currency, locale }))).toBe(expected);
});

test('every amount that the app writes reads back the same', () => {
  const locales = fc.constantFrom(
    'en-GB',
    'en-US',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-ES',
    'it-IT',
    'nl-NL',
  );
  const currencies = fc.constantFrom('EUR', 'USD', 'JPY', 'TND', 'HUF', 'XPF');
  const amounts = fc.integer({ min: -LIMITS.amount, max: LIMITS.amount });
  const readsBack = fc.property(locales, currencies, amounts, (locale, currency, amount) => {
    const { money, plainAmount } = formatsFor(locale);
    const rules = { currency, locale, allowNegative: true, allowZero: true };
    expect(outcome(parseAmount(plainAmount(amount, currency), rules))).toBe(amount);
    expect(outcome(parseAmount(money(amount, currency), rules))).toBe(amount);
  });
  fc.assert(readsBack, { seed: 7, numRuns: 2000 });
});

test.each([
  ['0,5', 0.5],
  ['.29', 0.29],
  ['1', 1],
  ['0', 'outOfRange'],
  ['1.01', 'outOfRange'],
  ['0.333', 'tooManyDecimals'],
  ['half', 'notANumber'],
])('a share of %j is %s', (typed, expected) => {
  expect(outcome(parseDecimal(typed, { locale: 'en-GB', min: 0.01, max: 1 }))).toBe(expected);
});

test.each([
  [1, 'EUR', '€0.01'],
  [-5, 'EUR', '−€0.05'],
  [-0, 'EUR', '€0.00'],
  [1000, 'JPY', '¥1,000'],
  [1234, 'JOD', 'JOD\u00a01.234'],
  [150, 'HUF', 'HUF\u00a01.50'],
  [LIMITS.purseTotal - 1, 'EUR', '€9,999,999,999,999.99'],
])('%d minor units of %s show as %s', (amount, currency, shown) => {
  expect(formatsFor('en-US').money(amount, currency)).toBe(shown);
});

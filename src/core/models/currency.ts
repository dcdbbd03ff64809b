import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  digits: number;
  countries: string[];
}

// The library's copy of ISO 4217 predates the currency of two busy charter bases.
const CARIBBEAN_GUILDER: Currency = {
  code: 'XCG',
  name: 'Caribbean Guilder',
  digits: 2,
  countries: ['Curaçao', 'Sint Maarten'],
};

export const CURRENCIES: ReadonlyMap<string, Currency> = new Map(
  data
    .map(({ code, currency, digits, countries }) => ({ code, name: currency, digits, countries }))
    .concat(CARIBBEAN_GUILDER)
    .map((currency) => [currency.code, currency]),
);

export function currencyDigits(code: string): number {
  const currency = CURRENCIES.get(code);
  if (!currency) throw new RangeError('Not an ISO 4217 currency');
  return currency.digits;
}

import type { TFunction } from 'i18next';

type Translate = (key: string, values?: object) => string;

/** For one pass over a whole ledger, which asks for the same few phrases thousands of times. */
export function remembering(t: TFunction): TFunction {
  const known = new Map<string, string>();
  const translate: Translate = (key, values) => {
    const request = values ? key + JSON.stringify(values) : key;
    let phrase = known.get(request);
    if (phrase === undefined) known.set(request, (phrase = (t as Translate)(key, values)));
    return phrase;
  };
  return translate as TFunction;
}

/** Each language's name for itself, and the region assumed when the device names none for it. */
export const LANGUAGES = {
  de: { name: 'Deutsch', usualLocale: 'de-DE' },
  en: { name: 'English', usualLocale: 'en-GB' },
  es: { name: 'Español', usualLocale: 'es-ES' },
  fr: { name: 'Français', usualLocale: 'fr-FR' },
  it: { name: 'Italiano', usualLocale: 'it-IT' },
  nl: { name: 'Nederlands', usualLocale: 'nl-NL' },
};
export type Language = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export interface LocaleChoice {
  language: Language;
  numberLocale: string;
  /** For what Intl spells out, such as months, which must match the words around it. */
  textLocale: string;
}

const languageOf = (locale: string): Language | undefined =>
  LANGUAGE_CODES.find((code) => code === locale.split('-')[0]);

/** With no language chosen, numbers stay as the device writes them, whatever it speaks. */
export function chooseLocale(chosen: Language | null, deviceLocales: string[]): LocaleChoice {
  const language = chosen ?? deviceLocales.map(languageOf).find(Boolean) ?? 'en';
  const textLocale =
    deviceLocales.find((locale) => languageOf(locale) === language) ??
    LANGUAGES[language].usualLocale;
  const numberLocale = chosen ? textLocale : (deviceLocales[0] ?? textLocale);
  return { language, numberLocale, textLocale };
}

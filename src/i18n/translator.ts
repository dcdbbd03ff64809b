import './pluralRules';
import { createInstance, type i18n, type ResourceKey, type TFunction } from 'i18next';
import type { Problem } from '@/core/result';
import { en } from './en';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** English stands in for any string that the translation lacks. */
export function createTranslator(language: Language, translation: ResourceKey = en): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [language]: { translation } },
    initAsync: false,
    // Screens show text as text, and exports escape for their own format.
    interpolation: { escapeValue: false },
  });
  return translator;
}

// A browser fetches each of these as a file of its own. A phone's bundle holds them all.
const TRANSLATIONS: Record<Language, () => Promise<{ default: ResourceKey }>> = {
  en: async () => ({ default: en }),
  de: () => import('./translations/de.json'),
  es: () => import('./translations/es.json'),
  fr: () => import('./translations/fr.json'),
  it: () => import('./translations/it.json'),
  nl: () => import('./translations/nl.json'),
};

export async function loadTranslator(language: Language): Promise<i18n> {
  return createTranslator(language, (await TRANSLATIONS[language]()).default);
}

export const problemText = (t: TFunction, { code, values }: Problem): string =>
  t(`problems.${code}`, { replace: values ?? {} });

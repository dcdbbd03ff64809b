// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Problem } from '@/core/result';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(language: string): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Screens show text as text, and exports escape for their own format.
    interpolation: { escapeValue: false },
  });
  return translator;
}

export const problemText = (t: TFunction, { code, values }: Problem): string =>
  t(`problems.${code}`, { replace: values ?? {} });

import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';
import type { Language } from './languages';
import { createTranslator, loadTranslator } from './translator';

interface Translating {
  /** The last language stays until the next has arrived, so that no screen is unmounted. */
  translator: i18n | null;
  /** Null unless the language could not be fetched. */
  retry: (() => void) | null;
}

export function useTranslator(language: Language): Translating {
  const [translator, setTranslator] = useState(() =>
    language === 'en' ? createTranslator('en') : null,
  );
  const [failed, setFailed] = useState<Language | null>(null);
  const missing = translator?.language !== language && failed !== language;

  useEffect(() => {
    if (!missing) return undefined;
    let wanted = true;
    loadTranslator(language).then(
      (loaded) => {
        if (!wanted) return;
        setTranslator(loaded);
        setFailed(null);
      },
      () => {
        if (!wanted) return;
        setTranslator((last) => last ?? createTranslator('en'));
        setFailed(language);
      },
    );
    return () => void (wanted = false);
  }, [language, missing]);

  return { translator, retry: failed === language ? () => setFailed(null) : null };
}

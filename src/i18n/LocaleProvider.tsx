import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { formatsFor, mixedFormats, type Formats } from '@/core/text/formats';
import { declareLanguage } from './declareLanguage';
import { chooseLocale, type Language } from './languages';
import { useTranslator } from './useTranslator';

const FormatsContext = createContext<Formats | null>(null);

const RetryContext = createContext<(() => void) | null>(null);

interface Props {
  /** Null follows the device. */
  chosen: Language | null;
  deviceLocales: string[];
  children: ReactNode;
}

export function LocaleProvider({ chosen, deviceLocales, children }: Props): ReactNode {
  const { language, numberLocale, textLocale } = chooseLocale(chosen, deviceLocales);
  const formats = useMemo(() => mixedFormats(numberLocale, textLocale), [numberLocale, textLocale]);
  const { translator, retry } = useTranslator(language);

  useEffect(() => {
    if (translator) declareLanguage(translator.language);
  }, [translator]);

  if (!translator) return null;
  return (
    <I18nextProvider i18n={translator}>
      <FormatsContext value={formats}>
        <RetryContext value={retry}>{children}</RetryContext>
      </FormatsContext>
    </I18nextProvider>
  );
}

/** Null unless the chosen language could not be fetched. */
export function useLanguageRetry(): (() => void) | null {
  return use(RetryContext);
}

export function useFormats(): Formats {
  return use(FormatsContext) ?? formatsFor('en');
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { formatsFor, mixedFormats, type Formats } from '@/core/text/formats';
import { declareLanguage } from './declareLanguage';
import { chooseLocale, type Language } from './languages';
import { createTranslator, loadTranslator } from './translator';

const FormatsContext = createContext<Formats | null>(null);

const english = createTranslator('en');

export function useTranslatorFor(language: Language): UseQueryResult<i18n> {
  return useQuery({
    queryKey: ['translator', language],
    queryFn: () => loadTranslator(language),
    initialData: language === 'en' ? english : undefined,
    staleTime: Infinity,
    gcTime: Infinity,
    retry: false,
    refetchOnReconnect: true,
  });
}

interface Props {
  /** Null follows the device. */
  chosen: Language | null;
  deviceLocales: string[];
  children: ReactNode;
}

export function LocaleProvider({ chosen, deviceLocales, children }: Props): ReactNode {
  const { language, numberLocale, textLocale } = chooseLocale(chosen, deviceLocales);
  const formats = useMemo(() => mixedFormats(numberLocale, textLocale), [numberLocale, textLocale]);
  const { data: loaded, isError } = useTranslatorFor(language);

  // The last language stays until the next has arrived, so that no screen is unmounted.
  const [last, setLast] = useState(loaded);
  const translator = loaded ?? last ?? (isError ? english : undefined);
  if (translator !== last) setLast(translator);

  useEffect(() => translator && declareLanguage(translator.language), [translator]);

  if (!translator) return null;
  return (
    <I18nextProvider i18n={translator}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nextProvider>
  );
}

export function useFormats(): Formats {
  return use(FormatsContext) ?? formatsFor('en');
}

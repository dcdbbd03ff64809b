import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { formatsFor, type Formats } from '@/core/text/formats';
import { createTranslator } from './translator';

const LocaleContext = createContext('en');

interface Props {
  locale: string;
  children: ReactNode;
}

export function LocaleProvider({ locale, children }: Props): ReactNode {
  const translator = useMemo(() => createTranslator(locale), [locale]);
  return (
    <I18nextProvider i18n={translator}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useFormats(): Formats {
  return formatsFor(use(LocaleContext));
}

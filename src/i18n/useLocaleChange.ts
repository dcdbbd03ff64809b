import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormats } from './LocaleProvider';

/** Runs when numbers start to be written another way, for a form that holds them as text. */
export function useLocaleChange(onChange: (previousLocale: string) => void): void {
  const { locale } = useFormats();
  const previous = useRef(locale);
  const notify = useEffectEvent(onChange);
  useEffect(() => {
    if (previous.current !== locale) notify(previous.current);
    previous.current = locale;
  }, [locale]);
}

import { useSyncExternalStore } from 'react';
import type { Theme } from '@/store/preferencesStore';

const DARK = '(prefers-color-scheme: dark)';

function watchScheme(onChange: () => void): () => void {
  const query = matchMedia(DARK);
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

/** react-native-web reads the query that it listens to, and Chromium then skips a pending change. */
export const useSystemIsDark = (): boolean =>
  useSyncExternalStore(watchScheme, () => matchMedia(DARK).matches);

/** Makes what the browser draws, such as scroll bars, match the app. */
export function applyTheme(theme: Theme): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}

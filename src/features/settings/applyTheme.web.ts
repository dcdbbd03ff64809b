import type { Theme } from '@/store/preferencesStore';

/** Makes what the browser draws, such as scroll bars, match the app. */
export function applyTheme(theme: Theme): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}

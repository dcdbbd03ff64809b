import { Appearance, useColorScheme } from 'react-native';
import type { Theme } from '@/store/preferencesStore';

export const useSystemIsDark = (): boolean => useColorScheme() === 'dark';

/** Makes what the system draws, such as pickers and the share sheet, match the app. */
export function applyTheme(theme: Theme): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}

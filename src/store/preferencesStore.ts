import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/core/interfaces/storage';
import { LANGUAGE_CODES, type Language } from '@/i18n/languages';

const KEY = 'preferences';

const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export interface Preferences {
  theme: Theme;
  /** Null follows the device. */
  language: Language | null;
  lastPurseId: string | null;
}

/** By hand, since every start waits for these and would otherwise wait for zod. */
const preferencesIn = (stored: Partial<Record<keyof Preferences, unknown>>): Preferences => ({
  theme: THEMES.find((theme) => theme === stored.theme) ?? 'system',
  language: LANGUAGE_CODES.find((language) => language === stored.language) ?? null,
  lastPurseId: typeof stored.lastPurseId === 'string' ? stored.lastPurseId : null,
});

const DEFAULTS = preferencesIn({});

export interface PreferencesState extends Preferences {
  loaded: boolean;
  update(changes: Partial<Preferences>): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

/** Preferences are conveniences: when storage fails, they last until the app closes. */
export function createPreferencesStore(settings: KeyValueStore): PreferencesStore {
  return createStore<PreferencesState>((set, get) => {
    void settings
      .get(KEY)
      .then((stored) => (stored ? preferencesIn(JSON.parse(stored)) : DEFAULTS))
      .catch(() => DEFAULTS)
      .then((preferences) => set({ ...preferences, loaded: true }));

    return {
      ...DEFAULTS,
      loaded: false,
      update(changes) {
        set(changes);
        settings.set(KEY, JSON.stringify(preferencesIn(get()))).catch(() => undefined);
      },
    };
  });
}

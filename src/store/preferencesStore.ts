import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/core/interfaces/storage';
import { LANGUAGE_CODES } from '@/i18n/languages';

const KEY = 'preferences';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Null follows the device. */
  language: z.enum(LANGUAGE_CODES).nullable().catch(null),
  lastPurseId: z.string().nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type Theme = Preferences['theme'];

const DEFAULTS: Preferences = { theme: 'system', language: null, lastPurseId: null };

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
      .then((stored) => (stored ? preferencesSchema.parse(JSON.parse(stored)) : DEFAULTS))
      .catch(() => DEFAULTS)
      .then((preferences) => set({ ...preferences, loaded: true }));

    return {
      ...DEFAULTS,
      loaded: false,
      update(changes) {
        set(changes);
        settings.set(KEY, JSON.stringify(preferencesSchema.parse(get()))).catch(() => undefined);
      },
    };
  });
}

import { createStore, del, get, set } from 'idb-keyval';
import type { KeyValueStore } from '@/core/interfaces/storage';

// A browser has no secure store, so secrets stay in this origin's own storage.
const store = createStore('kittiwake-secrets', 'secrets');

export const secrets: KeyValueStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
};

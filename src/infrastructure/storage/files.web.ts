import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { FileStore } from '@/core/interfaces/storage';

const store = createStore('kittiwake-files', 'files');

// Keys are [folder, name], and an array sorts after every name.
const within = (folder: string): IDBKeyRange => IDBKeyRange.bound([folder], [folder, []]);

export const files: FileStore = {
  read: async (folder, name) => (await get<Uint8Array>([folder, name], store)) ?? null,
  write: (folder, name, bytes) => set([folder, name], bytes, store),
  async list(folder) {
    const keys = await store('readonly', (all) => promisifyRequest(all.getAllKeys(within(folder))));
    return (keys as [string, string][]).map(([, name]) => name);
  },
  remove: (folder, name) => del([folder, name], store),
  removeFolder: (folder) =>
    store('readwrite', (all) => {
      all.delete(within(folder));
      return promisifyRequest(all.transaction);
    }),
};

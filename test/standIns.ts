import { randomBytes, randomUUID } from 'node:crypto';
import { connectDatabase } from '@/infrastructure/database/connection';
import { createSqlitePurses } from '@/infrastructure/database/sqlitePurses';
import { openNodeSql } from '../dev/nodeSql';
import { stamp } from './factories';

function memoryKeyValues() {
  const values = new Map();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

export function memoryFiles() {
  const contents = new Map();
  const list = async (folder) =>
    [...contents.keys()]
      .filter((path) => path.startsWith(`${folder}/`))
      .map((path) => path.slice(folder.length + 1));
  const remove = async (folder, name) => void contents.delete(`${folder}/${name}`);
  return {
    contents,
    list,
    remove,
    read: async (folder, name) => contents.get(`${folder}/${name}`) ?? null,
    write: async (folder, name, bytes) => void contents.set(`${folder}/${name}`, bytes),
    async removeFolder(folder) {
      for (const name of await list(folder)) await remove(folder, name);
    },
  };
}

/** Hand in `watchConnection`, then switch the network with `setOnline`. */
export function switchableConnection(online = true) {
  const listeners = new Set();
  return {
    isOnline: () => online,
    setOnline(value) {
      online = value;
      for (const listener of listeners) listener(online);
    },
    watchConnection(listener) {
      listeners.add(listener);
      listener(online);
      return () => void listeners.delete(listener);
    },
  };
}

export const deviceStandIns = () => ({
  appVersion: '1.0.0',
  locales: ['en-GB'],
  localCurrency: 'EUR',
  now: () => new Date(stamp.now),
  newId: () => randomUUID(),
  randomBytes: (length) => new Uint8Array(randomBytes(length)),
  confirmByTouch: jest.fn(),
  settings: memoryKeyValues(),
  secrets: memoryKeyValues(),
  files: memoryFiles(),
  shareSheet: {
    shareFile: jest.fn(async () => undefined),
    sharePdf: jest.fn(async () => undefined),
    shareText: jest.fn(async () => 'shared'),
    copyText: jest.fn(async () => undefined),
  },
  crashReports: { report: jest.fn() },
  relay: null,
  watchConnection: switchableConnection().watchConnection,
});

/** The real repository on real SQLite, with the rest of the device in memory. */
export function keeperStandIns({ sql = openNodeSql(), ...overrides } = {}) {
  return {
    ...deviceStandIns(),
    purses: createSqlitePurses(connectDatabase(async () => sql)),
    photos: {
      take: jest.fn(async () => ({ ok: true, value: null })),
      recover: jest.fn(async () => null),
      adopt: jest.fn(async (value) => ({ ok: true, value })),
      openSettings: jest.fn(async () => undefined),
    },
    filePicker: { pick: jest.fn(async () => null) },
    incomingFiles: { shared: jest.fn(() => []), openedAt: jest.fn(() => []), release: jest.fn() },
    crewUrl: 'https://crew.example',
    readAsset: async () => new Uint8Array([0xff, 0xd8, 0xff, 0xd9]),
    ...overrides,
  };
}

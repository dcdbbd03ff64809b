import { openDatabaseAsync } from 'expo-sqlite';
import type { KeeperServices } from '@/core/interfaces/services';
import { done } from '@/core/result';
import { connectDatabase } from './database/connection';
import { createSqlitePurses } from './database/sqlitePurses';
import { createDeviceServices } from './deviceServices';
import { filePicker } from './documents/filePicker';
import { incomingFiles } from './incoming/incomingFiles';
import { photos } from './photos/photos';
import { crewUrl, relayUrl } from './relay/addresses';
import { createRelayWriter } from './relay/relayWriter';
import { readAsset } from './storage/readAsset';

export function createKeeperServices(): KeeperServices {
  const database = connectDatabase(() => openDatabaseAsync('kittiwake.db'));
  // A first use opens SQLite, which then starts on its own thread while the first screen is built.
  void database.read(async () => done);
  return {
    ...createDeviceServices(),
    relay: relayUrl ? createRelayWriter(relayUrl) : null,
    purses: createSqlitePurses(database),
    photos,
    filePicker,
    incomingFiles,
    crewUrl,
    readAsset,
  };
}

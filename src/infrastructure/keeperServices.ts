import { openDatabaseAsync } from 'expo-sqlite';
import type { KeeperServices } from '@/core/interfaces/services';
import { connectDatabase } from './database/connection';
import { createSqlitePurses } from './database/sqlitePurses';
import { createDeviceServices } from './deviceServices';
import { filePicker } from './documents/filePicker';
import { incomingFiles } from './incoming/incomingFiles';
import { photos } from './photos/photos';
import { crewUrl } from './relay/addresses';
import { readAsset } from './storage/readAsset';

export function createKeeperServices(): KeeperServices {
  const database = connectDatabase(() => openDatabaseAsync('kittiwake.db'));
  return {
    ...createDeviceServices(),
    purses: createSqlitePurses(database),
    photos,
    filePicker,
    incomingFiles,
    crewUrl,
    readAsset,
  };
}

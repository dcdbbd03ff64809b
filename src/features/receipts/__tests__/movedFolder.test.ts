import { Paths } from 'expo-file-system';
import { withPhoto } from '@/core/actions/expenses';
import { files } from '@/infrastructure/storage/files';
import { readPhoto } from '@/store/photoFiles';
import { createPurseStore } from '@/store/purseStore';
import { anExpense, aPerson, aSnapshot, newId, unwrap } from '@test/factories';
import { keeperStandIns } from '@test/standIns';

const mockDisk = new Map();

// The phones' real file store, over a disk that knows files only by their absolute address.
jest.mock('expo-file-system', () => {
  class Place {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.exists = mockDisk.has(this.uri);
    }
    create = () => mockDisk.set(this.uri, new Uint8Array());
    open = () => ({ writeBytes: (bytes) => mockDisk.set(this.uri, bytes), close: () => undefined });
    bytes = async () => mockDisk.get(this.uri);
    moveSync = ({ uri }) => mockDisk.set(uri, mockDisk.get(this.uri)).delete(this.uri);
  }
  return {
    File: Place,
    Directory: Place,
    FileMode: {},
    Paths: { document: 'file:///before/Documents' },
  };
});

test('receipts still open after the documents folder has moved', async () => {
  const ice = anExpense(500);
  const snapshot = aSnapshot({ people: [aPerson('Ana')], entries: [ice] });
  const photo = { id: newId(), bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9) };
  const services = keeperStandIns({ files });
  const { putPurse, perform } = createPurseStore(services).getState();
  unwrap(await putPurse(snapshot));
  unwrap(await perform(snapshot.purse.id, withPhoto(ice.id, photo), [photo]));

  for (const [address, bytes] of [...mockDisk]) {
    mockDisk.set(address.replace('/before/', '/after/'), bytes).delete(address);
  }
  Paths.document = 'file:///after/Documents';

  const [receipt] = unwrap(await services.purses.load(snapshot.purse.id)).receipts;
  expect(await readPhoto(files, snapshot.purse.id, receipt.id)).toEqual(photo.bytes);
});

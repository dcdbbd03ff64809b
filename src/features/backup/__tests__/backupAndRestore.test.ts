import { fileOf, fullPurse, joined, written } from '@test/backups';
import { aPurse, aSnapshot, problemOf, stamp, unwrap } from '@test/factories';
import { keeperStandIns } from '@test/standIns';
import { readLastBackup } from '@/core/backup/lastBackup';
import { readBackup } from '@/core/backup/readBackup';
import { photoIds } from '@/core/models/snapshot';
import { readPhoto } from '@/store/photoFiles';
import { createPurseStore } from '@/store/purseStore';
import { shareBackup } from '../shareBackup';

function aPhone() {
  const services = keeperStandIns();
  const store = createPurseStore(services).getState();
  const shared = [];
  services.shareSheet.shareFile.mockImplementation(async ({ name, content }) => {
    shared.push({ name, bytes: await joined(content) });
  });

  async function contents(purseId) {
    const snapshot = unwrap(await services.purses.load(purseId));
    const photos = {};
    for (const id of photoIds(snapshot)) {
      photos[id] = Buffer.from(await readPhoto(services.files, purseId, id));
    }
    return { snapshot, photos };
  }
  async function restore(bytes) {
    const backup = unwrap(await readBackup(fileOf(bytes)));
    return store.putPurse(backup.snapshot, backup.photos());
  }
  const backUp = async (purseId) =>
    shareBackup(services, {
      snapshot: unwrap(await services.purses.load(purseId)),
      sharing: null,
      loadPhoto: (id) => readPhoto(services.files, purseId, id),
    });
  return { services, store, shared, contents, restore, backUp };
}

async function aPhoneWith({ snapshot, photos = {} }) {
  const phone = aPhone();
  const files = Object.entries(photos).map(([id, bytes]) => ({ id, bytes }));
  unwrap(await phone.store.putPurse(snapshot, files));
  return { ...phone, purseId: snapshot.purse.id };
}

test('backup, wipe and restore give an identical purse, here and on another phone', async () => {
  for (let seed = 1; seed <= 20; seed++) {
    const purse = fullPurse(seed, { entries: 5 * seed });
    const { purseId, ...phone } = await aPhoneWith(purse);
    unwrap(await phone.backUp(purseId));
    unwrap(await phone.store.deletePurse(purseId));
    expect(phone.services.files.contents.size).toBe(0);

    for (const target of [phone, aPhone()]) {
      unwrap(await target.restore(phone.shared[0].bytes));
      expect(await target.contents(purseId)).toEqual(purse);
    }
  }
});

test('a restore that runs out of space leaves the purse and its photos as they were', async () => {
  const current = fullPurse(1);
  const { services, purseId, restore, contents } = await aPhoneWith(current);
  const withOtherPhotos = fullPurse(1);
  const { write } = services.files;
  services.files.write = jest
    .fn(() => Promise.reject(new Error('ENOSPC')))
    .mockImplementationOnce(write);

  expect(withOtherPhotos.snapshot.purse.id).toBe(purseId);
  expect(problemOf(await restore(await written(withOtherPhotos)))).toBe('storageFull');
  expect(await contents(purseId)).toEqual(current);
  expect(services.files.contents.size).toBe(Object.keys(current.photos).length);
});

test('a purse named Törn 5/2027 exports with a valid file name', async () => {
  const phone = await aPhoneWith({
    snapshot: aSnapshot({ purse: aPurse({ name: 'Törn 5/2027' }) }),
  });
  unwrap(await phone.backUp(phone.purseId));
  expect(phone.shared[0].name).toMatch(/^Törn 5-2027 2026-06-0\d\.backup\.json$/);
});

test('lost photos are counted, and do not stop a backup or its restore', async () => {
  const phone = await aPhoneWith(fullPurse(1));
  phone.services.files.contents.clear();
  expect(unwrap(await phone.backUp(phone.purseId))).toEqual({ lostPhotoCount: 5 });

  const backup = unwrap(await readBackup(fileOf(phone.shared[0].bytes)));
  expect(backup).toMatchObject({ photoCount: 0, lostPhotoCount: 5 });
});

test('only a backup that was handed over counts as the last one', async () => {
  const { services, purseId, backUp } = await aPhoneWith(fullPurse(1));
  services.shareSheet.shareFile.mockRejectedValueOnce(new Error('No activity'));
  expect(problemOf(await backUp(purseId))).toBe('notHandedOver');
  expect(await readLastBackup(services.settings, purseId)).toBeNull();

  unwrap(await backUp(purseId));
  expect(await readLastBackup(services.settings, purseId)).toEqual({
    at: stamp.now,
    entryCount: 30,
  });
});

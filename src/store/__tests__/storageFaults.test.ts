import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { together } from '@/core/actions/action';
import { saveBudget } from '@/core/actions/budget';
import { recordEntries } from '@/core/actions/entries';
import { correctEntry, strikeEntry } from '@/core/actions/mistakes';
import { removePerson, savePeople } from '@/core/actions/people';
import { editPurse } from '@/core/actions/purse';
import { attachReceipt } from '@/core/actions/receipts';
import { photoIds } from '@/core/models/snapshot';
import * as make from '@test/factories';
import { keeperStandIns, memoryFiles } from '@test/standIns';
import { seededDice } from '../../../dev/dice';
import { openNodeSql } from '../../../dev/nodeSql';
import { readPhoto } from '../photoFiles';
import { createPurseStore } from '../purseStore';

const aPhoto = (byte) => ({ id: make.newId(), bytes: new Uint8Array([byte]) });
const [ana, ben] = [make.aPerson('Ana'), make.aPerson('Ben')];
const shop = make.anExpense(900, make.paidBy(ana, 'cash'));
const fuel = make.anExpense(700);
const [oldPhoto, newPhoto] = [aPhoto(1), aPhoto(2)];
const receiptOn = (expense, photo) =>
  attachReceipt({ id: photo.id, expenseId: expense.id, size: 1 });
const voyage = make.after(
  make.aSnapshot({ people: [ana, ben], entries: [shop, make.aReimbursement(shop, 100)] }),
  receiptOn(shop, oldPhoto),
);
const purseId = voyage.purse.id;
const mistake = { entryId: shop.id, reason: 'Wrong amount' };
const budget = { lines: [{ category: 'fees', rate: 600 }] };
const withFuel = together(recordEntries([fuel]), receiptOn(fuel, newPhoto));

const doing = (action, photos) => (state) => state.perform(purseId, action, photos);
const recording = (...entries) => doing(recordEntries(entries));

const ACTIONS = {
  'an expense with a photo': doing(withFuel, [newPhoto]),
  'a replaced photo': doing(receiptOn(shop, newPhoto), [newPhoto]),
  'a batch of payments': recording(make.aPayment(ana, 5), make.aPayment(ben, 5)),
  'a reimbursement': recording(make.aReimbursement(shop, 5)),
  'money back': recording(make.someMoneyBack(shop, 5)),
  'a transfer': recording(make.aTransfer(5)),
  'a cash count': recording(make.aCashCount(5, 4)),
  'a settlement': recording(make.aSettlement(ben, 'toPurse', 450)),
  'a strike': doing(strikeEntry({ ...mistake, keepReimbursements: false })),
  'a correction': doing(correctEntry(mistake, make.anExpense(950, make.paidBy(ana, 'cash')))),
  'a budget with its round': doing(together(saveBudget(budget), recordEntries([make.aRound(300)]))),
  'a changed share': doing(savePeople([{ ...ana, share: 0.5 }])),
  'a removed person': doing(removePerson(ben.id)),
  'moved dates': doing(editPurse({ ...voyage.purse, startDate: '2026-06-01' })),
  'a restore': (state) => state.putPurse(make.after(voyage, withFuel), [oldPhoto, newPhoto]),
  'deleting the purse': (state) => state.deletePurse(purseId),
};

const scratch = mkdtempSync(join(tmpdir(), 'kittiwake-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** A device with its database in a real file. `beforeWrite` runs ahead of every write. */
function openDevice(disk, beforeWrite = () => undefined) {
  const watched = (target, methods) => {
    const watch =
      (name) =>
      async (...args) => {
        beforeWrite();
        return target[name](...args);
      };
    return { ...target, ...Object.fromEntries(methods.map((name) => [name, watch(name)])) };
  };
  const sql = openNodeSql(join(disk.folder, 'purses.db'));
  const services = keeperStandIns({
    sql: watched(sql, ['execAsync', 'runAsync']),
    files: watched(disk.files, ['write', 'remove', 'removeFolder']),
    newId: seededDice(1).id,
  });
  return { state: createPurseStore(services).getState(), close: sql.close };
}

/** What is on the disk at this instant, as a killed app would leave it. */
function copyOf(disk) {
  const copy = { folder: mkdtempSync(join(scratch, 'disk-')), files: memoryFiles() };
  if (!disk) return copy;
  cpSync(disk.folder, copy.folder, { recursive: true, filter: (path) => !path.endsWith('.lock') });
  disk.files.contents.forEach((bytes, path) => copy.files.contents.set(path, bytes));
  return copy;
}

async function purseAfterRestart(disk) {
  const { state, close } = openDevice(disk);
  const loaded = await state.readPurse(purseId);
  close();
  if (!loaded.ok) return loaded.problem.code;
  const photos = [...photoIds(loaded.value)].map((id) => readPhoto(disk.files, purseId, id));
  return { snapshot: loaded.value, photos: await Promise.all(photos) };
}

const start = copyOf();
beforeAll(async () => {
  const { state, close } = openDevice(start);
  make.unwrap(await state.putPurse(voyage, [oldPhoto]));
  close();
});

async function run(act, onWrite) {
  const disk = copyOf(start);
  let writes = null;
  const { state, close } = openDevice(disk, () => writes !== null && onWrite(writes++, disk));
  await state.openPurse(purseId);
  writes = 0;
  const result = await act(state);
  const shown = await state.readPurse(purseId);
  close();
  return { result, shown: shown.value, stored: await purseAfterRestart(disk) };
}

describe.each(Object.entries(ACTIONS))('%s', (_, act) => {
  test('is all there or not at all, whichever write is killed or finds the disk full', async () => {
    const before = await purseAfterRestart(copyOf(start));
    const killed = [];
    const { stored: after } = await run(act, (_write, disk) => killed.push(copyOf(disk)));
    expect(after).not.toEqual(before);
    expect(killed.length).toBeGreaterThanOrEqual(3);

    for (const [failing, disk] of killed.entries()) {
      expect([before, after]).toContainEqual(await purseAfterRestart(disk));

      const { result, shown, stored } = await run(act, (write) => {
        if (write === failing) throw new Error('database or disk is full');
      });
      expect(['none', 'storageFull']).toContain(make.problemOf(result));
      expect(stored).toEqual(result.ok ? after : before);
      expect(shown).toEqual(stored.snapshot);
    }
  });
});

test('a database that really runs out of room says so, and saves once there is room', async () => {
  const sql = openNodeSql();
  const state = createPurseStore(keeperStandIns({ sql })).getState();
  make.unwrap(await state.putPurse(voyage));
  const many = recording(...Array.from({ length: 500 }, () => make.aPayment(ana, 1)));

  await sql.execAsync('PRAGMA max_page_count = 1');
  expect(make.problemOf(await many(state))).toBe('storageFull');
  expect(make.unwrap(await state.readPurse(purseId))).toEqual(voyage);

  await sql.execAsync('PRAGMA max_page_count = 100000');
  make.unwrap(await many(state));
  expect(make.unwrap(await state.readPurse(purseId)).entries).toHaveLength(502);
});

test('actions started together are all saved, in order', async () => {
  const state = createPurseStore(keeperStandIns()).getState();
  make.unwrap(await state.putPurse(voyage));
  await Promise.all([1, 2, 3].map((amount) => recording(make.aTransfer(amount))(state)));
  const { entries } = make.unwrap(await state.readPurse(purseId));
  expect(entries.slice(2).map(({ amount }) => amount)).toEqual([1, 2, 3]);
});

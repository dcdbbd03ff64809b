import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { anExpense, aPerson, aPurse, aSnapshot, newId, stamp, unwrap } from '@test/factories';
import { renderKeeper, tap, type } from '@test/renderKeeper';
import { deviceStandIns, keeperStandIns } from '@test/standIns';
import { CrewProviders } from '@/features/reader/components/CrewProviders';
import { openNodeSql } from '../../../../dev/nodeSql';

let mockPurseCrashes = false;
jest.mock('@/features/expenses/components/ResumeUnsavedWork', () => ({
  ResumeUnsavedWork() {
    if (mockPurseCrashes) throw new Error('Around every screen of the purse');
    return null;
  },
}));

const isOn = (name) => screen.findByRole('heading', { name });
const aVoyage = (name, parts) =>
  aSnapshot({ purse: aPurse({ name }), people: [aPerson('Ana')], ...parts });
const lastPurseOf = ({ settings }) => JSON.parse(settings.values.get('preferences')).lastPurseId;

async function lastUsed(snapshot, services = keeperStandIns()) {
  unwrap(await services.purses.put(snapshot));
  await services.settings.set('preferences', JSON.stringify({ lastPurseId: snapshot.purse.id }));
  return services;
}

afterEach(() => (mockPurseCrashes = false));

test('a purse that crashes as it reopens is reported, can be left, and is not reopened again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  mockPurseCrashes = true;
  const { services } = await renderKeeper({ services: await lastUsed(aVoyage('Dalmatia')) });
  await isOn('This screen stopped working');
  expect(services.crashReports.report.mock.calls).toEqual([[expect.any(Error)]]);
  expect(lastPurseOf(services)).toBeNull();

  await tap('All purses');
  expect(await isOn('Purses')).toBeOnTheScreen();
  logged.mockRestore();
});

test('a purse that ends the app while it opens is not reopened by the next launch', async () => {
  const services = await lastUsed(aVoyage('Dalmatia'));
  jest.spyOn(services.purses, 'load').mockReturnValue(new Promise(() => undefined));
  await renderKeeper({ services });
  await isOn('Purse');
  expect(lastPurseOf(services)).toBeNull();
});

test('a damaged purse says so, and another still opens and saves', async () => {
  const sql = openNodeSql();
  const [damaged, sound] = [aVoyage('Dalmatia'), aVoyage('Cyclades')];
  const services = await lastUsed(damaged, keeperStandIns({ sql }));
  await sql.execAsync(`UPDATE purses SET created_at = 'never'`);
  unwrap(await services.purses.put(sound));

  await renderKeeper({ services });
  expect(await screen.findByText(/stored data is damaged \(purse.createdAt\)/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Restore a backup/ })).toBeOnTheScreen();
  await tap('All purses');
  fireEvent.press(await screen.findByText('Cyclades'));
  await tap('Add expense');
  await type('Amount', '12');
  await tap('Save');
  await isOn('Cyclades');
  expect(unwrap(await services.purses.load(sound.purse.id)).entries).toHaveLength(1);
  expect(lastPurseOf(services)).toBe(sound.purse.id);
});

test('a receipt whose file is gone says so, and can be replaced', async () => {
  const expense = anExpense(1200);
  const receipts = [{ id: newId(), expenseId: expense.id, size: 4, addedAt: stamp.now }];
  const snapshot = aVoyage('Dalmatia', { entries: [expense], receipts });
  await renderKeeper({ snapshot, at: `/entry/${expense.id}` });
  expect(await screen.findByText('This photo is not on this device.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replace photo' })).toBeEnabled();
});

test('a crew phone that has a copy and has lost its key says why it asks for the code', async () => {
  const services = deviceStandIns();
  await services.files.write('followed', `${'a'.repeat(32)}.ledger`, new Uint8Array(64));
  renderRouter('app/crew', {
    wrapper: ({ children }) => <CrewProviders services={services}>{children}</CrewProviders>,
  });
  expect(await screen.findByText(/has lost the code/)).toBeOnTheScreen();
});

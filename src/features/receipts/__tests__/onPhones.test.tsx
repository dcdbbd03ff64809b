import { screen, waitFor } from 'expo-router/testing-library';
import { writeExpense } from '@/core/exchange/expenseFile';
import { redirectSystemPath } from '@/features/inbound/systemPaths';
import { readPhoto } from '@/store/photoFiles';
import { anExpense, aPerson, aSnapshot, START } from '@test/factories';
import { renderKeeper, tap, type } from '@test/renderKeeper';
import { keeperStandIns } from '@test/standIns';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const ice = anExpense(500, { description: 'Ice' });
const snapshot = aSnapshot({ people: [aPerson('Ana')], entries: [ice] });

/** Opens the camera, ends the app under it, and starts again with the photo that was taken. */
async function endAppUnderCamera(services) {
  services.photos.take.mockReturnValue(new Promise(() => undefined));
  await tap('Add photo');
  await waitFor(() => expect(services.photos.take).toHaveBeenCalledWith('camera'));
  screen.unmount();
  services.photos.recover.mockResolvedValueOnce(JPEG);
  await renderKeeper({ services });
}

test('acceptance 10: a denied camera is explained, with a settings button, and the expense saves', async () => {
  const { services, stored } = await renderKeeper({ snapshot, at: '/expense' });
  services.photos.take.mockResolvedValue({ ok: false, problem: { code: 'accessDenied' } });
  await type('Amount', '12');
  await tap('Add photo');
  expect(await screen.findByText('Kittiwake may not use the camera')).toBeOnTheScreen();
  await tap('Open settings');
  expect(services.photos.openSettings).toHaveBeenCalledTimes(1);

  await tap('Save');
  await screen.findByTestId('cash');
  expect(await stored()).toMatchObject({ entries: [{}, { amount: 1200 }], receipts: [] });
});

test('the draft and its photo come back when Android ends the app under the camera', async () => {
  const { services, stored } = await renderKeeper({ snapshot, at: '/expense' });
  await type('Amount', '12,50');
  await endAppUnderCamera(services);
  expect(await screen.findByDisplayValue('12,50')).toBeOnTheScreen();

  await tap('Save');
  await screen.findByTestId('cash');
  const { entries, receipts } = await stored();
  expect(entries[1]).toMatchObject({ id: receipts[0].expenseId, amount: 1250 });
  expect(await readPhoto(services.files, snapshot.purse.id, receipts[0].id)).toEqual(JPEG);
});

test('a photo for a saved expense also survives the app being ended', async () => {
  const { services, stored } = await renderKeeper({ snapshot, at: `/entry/${ice.id}` });
  await endAppUnderCamera(services);
  expect(await screen.findByRole('button', { name: 'View receipt' })).toBeOnTheScreen();
  expect((await stored()).receipts).toMatchObject([{ expenseId: ice.id }]);
});

test.each([
  ['shared to', 'kittiwake://expo-sharing', 'shared', []],
  [
    'opened with',
    'content://files/primary%3AA%20%26%20B',
    'openedAt',
    ['content://files/primary%3AA%20%26%20B'],
  ],
])('a file %s the app waits in Inbound, from a cold start', async (_, path, source, asked) => {
  const services = keeperStandIns();
  const sent = { sourceId: 'log-1', date: START, amount: 700, currency: 'EUR', receipt: null };
  const file = { name: 'a.kittiwake', size: 200, bytes: async () => writeExpense(sent) };
  services.incomingFiles[source].mockReturnValue([file]);
  await services.purses.put(snapshot);
  await renderKeeper({ services, at: redirectSystemPath({ path }) });

  expect(await screen.findByTestId('pending-item')).toHaveTextContent(/€7\.00/);
  expect(services.incomingFiles[source]).toHaveBeenCalledWith(...asked);
  expect(services.incomingFiles.release).toHaveBeenCalledTimes(1);
});

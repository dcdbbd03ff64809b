import { screen } from 'expo-router/testing-library';
import { anExpense, aPerson, aSnapshot } from '@test/factories';
import { renderKeeper, tap, type } from '@test/renderKeeper';

test('a strike that fails to save keeps its reason, and the retry strikes once', async () => {
  const buoy = anExpense(4000, { description: 'Buoy' });
  const snapshot = aSnapshot({ people: [aPerson('Ana')], entries: [buoy] });
  const { services, stored } = await renderKeeper({ snapshot, at: '/ledger' });
  jest
    .spyOn(services.purses, 'update')
    .mockResolvedValueOnce({ ok: false, problem: { code: 'storageFull' } });

  await tap(/^Buoy/);
  await tap('Strike');
  await type('Reason', 'Never moored');
  await tap('Strike entry');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect((await stored()).strikes).toEqual([]);

  await tap('Strike entry');
  expect(await screen.findByText(/^Left out of every total/)).toBeOnTheScreen();
  expect((await stored()).strikes).toMatchObject([{ entryId: buoy.id, reason: 'Never moored' }]);
});

import { screen } from 'expo-router/testing-library';
import { aPayment, aPerson, aSnapshot } from '@test/factories';
import { renderKeeper, tap, type } from '@test/renderKeeper';

test('a failed save keeps what was typed, and the retry saves once', async () => {
  const ana = aPerson('Ana');
  const snapshot = aSnapshot({
    people: [ana],
    entries: [aPayment(ana, 50_000, { method: 'app' })],
  });
  const { services, stored } = await renderKeeper({ snapshot, at: '/move-money' });
  jest
    .spyOn(services.purses, 'update')
    .mockResolvedValueOnce({ ok: false, problem: { code: 'storageFull' } });

  await type('Amount', '120,50');
  await tap('Save');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('120,50');
  expect(services.confirmByTouch).not.toHaveBeenCalled();

  await tap('Save');
  expect(await screen.findByTestId('cash')).toHaveTextContent('€120.50');
  expect((await stored()).entries).toHaveLength(2);
  expect(services.confirmByTouch).toHaveBeenCalledTimes(1);
});

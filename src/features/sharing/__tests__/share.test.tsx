import { screen } from 'expo-router/testing-library';
import { NOTHING_SHARED, startShare } from '@/core/sharing/record';
import { aSnapshot } from '@test/factories';
import { renderKeeper, tap } from '@test/renderKeeper';
import { keeperStandIns } from '@test/standIns';

test('a build without a relay says that sharing is not set up', async () => {
  await renderKeeper({ snapshot: aSnapshot(), at: '/share' });
  expect(await screen.findByText('Sharing is not set up')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a lost secure store is explained, with what a new code cannot undo', async () => {
  const snapshot = aSnapshot();
  const services = keeperStandIns({ relay: { putLedger: jest.fn() } });
  const copy = { purseId: snapshot.purse.id, lookupId: 'a'.repeat(32) };
  await services.settings.set('sharing', JSON.stringify(startShare(NOTHING_SHARED, copy)));

  await renderKeeper({ snapshot, services, at: '/share' });
  expect(await screen.findByText('This device has lost the code')).toBeOnTheScreen();
  await tap('New code');
  expect(await screen.findByText(/unable to remove the old copy/)).toBeOnTheScreen();
  expect(services.relay.putLedger).not.toHaveBeenCalled();
});

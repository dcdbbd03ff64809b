import { randomBytes } from 'node:crypto';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { aPayment, stamp, unwrap } from '@test/factories';
import { tap } from '@test/renderKeeper';
import { sharedVoyage } from '@test/sharedVoyage';
import { deviceStandIns } from '@test/standIns';
import { succeed } from '@/core/result';
import { deriveKeys } from '@/core/sharing/keys';
import { sealLedger } from '@/core/sharing/sealing';
import { CrewProviders } from '../components/CrewProviders';
import { redirectSystemPath } from '../crewPaths';

test('on a phone, a kittiwake-crew:// link opens the purse and a pull refreshes it', async () => {
  const keys = await deriveKeys('ABCDEFGH');
  const voyage = sharedVoyage();
  const paidUp = { ...voyage, entries: [...voyage.entries, aPayment(voyage.people[1], 30_000)] };
  const [first, second] = await Promise.all(
    [voyage, paidUp].map(async (snapshot, version) => {
      const ledger = { snapshot, skippedReceiptIds: [] };
      const sealed = unwrap(await sealLedger(keys, version, ledger, randomBytes));
      return succeed({ sealed, version, etag: `"${version}"`, updatedAt: stamp.now });
    }),
  );
  const services = { ...deviceStandIns(), relay: { getLedger: jest.fn(async () => first) } };

  renderRouter('app/crew', {
    initialUrl: redirectSystemPath({ path: 'kittiwake-crew://#ABCD-EFGH' }),
    wrapper: ({ children }) => <CrewProviders services={services}>{children}</CrewProviders>,
  });
  await screen.findByText('Who are you?', {}, { timeout: 60_000 });
  await tap(/Bartholomew/);
  expect(await screen.findByTestId('settled-now')).toHaveTextContent(/€73\.27/);

  services.relay.getLedger.mockResolvedValue(second);
  await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByText('Up to date');
  expect(screen.getByTestId('settled-now')).toHaveTextContent(/€373\.27/);
});

import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { KeeperProviders } from '@/features/shell/components/KeeperProviders';
import { unwrap } from './factories';
import { keeperStandIns } from './standIns';

configure({ asyncUtilTimeout: 10_000 });

/**
 * Runs the bookkeeper's real routes, store and SQL. With a `snapshot`, that purse is stored first
 * and `at` is an address below it.
 */
export async function renderKeeper({ snapshot, at = '', services = keeperStandIns() } = {}) {
  if (snapshot) unwrap(await services.purses.put(snapshot));
  renderRouter('app/keeper', {
    initialUrl: snapshot ? `/purse/${snapshot.purse.id}${at}` : at || '/',
    wrapper: ({ children }) => <KeeperProviders services={services}>{children}</KeeperProviders>,
  });
  const stored = async () => unwrap(await services.purses.load(snapshot.purse.id));
  return { services, stored };
}

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

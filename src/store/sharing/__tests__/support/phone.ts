import { QueryClient } from '@tanstack/react-query';
import { together } from '@/core/actions/action';
import { attachReceipt } from '@/core/actions/receipts';
import { entrySchema } from '@/core/models/entry';
import { fail, succeed } from '@/core/result';
import { deriveKeys } from '@/core/sharing/keys';
import { openLedger, openReceipt } from '@/core/sharing/sealing';
import { createPurseStore } from '@/store/purseStore';
import { anExpense, aPerson, aSnapshot, unwrap } from '@test/factories';
import { keeperStandIns, switchableConnection } from '@test/standIns';
import { openNodeSql } from '../../../../../dev/nodeSql';
import { createSharing } from '../../createSharing';
import { shareStatusOf } from '../../shareStatus';

const never = () => new Promise(() => {});

const wrapMethods = (service, wrap) =>
  Object.fromEntries(
    Object.keys(service).map((name) => [
      name,
      (...args) => wrap(() => service[name](...args), name, args),
    ]),
  );

/** One run of the app. Once killed, it neither calls a service nor hears from one. */
async function launch(services) {
  let alive = true;
  const mortal = ['purses', 'settings', 'secrets', 'files', 'relay'].map((name) => [
    name,
    wrapMethods(services[name], (call) =>
      alive ? call().finally(() => alive || never()) : never(),
    ),
  ]);
  const own = { ...services, ...Object.fromEntries(mortal) };
  const purses = createPurseStore(own);
  const queries = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const sharing = createSharing(own, purses, queries);
  const stop = sharing.start();
  await purses.getState().loadListings();
  await sharing.store.load();
  const kill = () => {
    alive = false;
    stop();
  };
  return { ...sharing, purses: purses.getState(), kill };
}

/**
 * A bookkeeper's phone with one purse, on the real stores and SQL. `network(send, call, args)`
 * decides what becomes of each request, and `requests` lists those that left the phone.
 */
export async function aPhone(relay, snapshot = aSnapshot({ people: [aPerson('Ana')] })) {
  const purseId = snapshot.purse.id;
  const { watchConnection, setOnline, isOnline } = switchableConnection();
  const sql = openNodeSql();
  const services = keeperStandIns({
    sql,
    watchConnection,
    relay: wrapMethods(relay, async (send, call, args) => {
      if (!isOnline()) return fail('unreachable');
      phone.requests.push({ call, args });
      return phone.network(send, call, args);
    }),
  });
  unwrap(await services.purses.put(snapshot));

  async function saveWithPhoto(action, expenseId, size) {
    const photos = size ? [{ id: services.newId(), bytes: services.randomBytes(size) }] : [];
    const attachments = photos.map(({ id }) => attachReceipt({ id, expenseId, size }));
    unwrap(await phone.app.purses.perform(purseId, together(action, ...attachments), photos));
    return { expenseId, ...photos[0] };
  }

  const phone = {
    ...{ purseId, services, setOnline },
    requests: [],
    network: (send) => send(),
    act: (name, ...args) => phone.app.actions[name](purseId, ...args),
    status: () => shareStatusOf(phone.app.store.getState(), purseId),
    stored: async () => unwrap(await services.purses.load(purseId)),
    addExpense({ photoBytes = 0, amount = 1250, ...details } = {}) {
      const entry = entrySchema.parse(anExpense(amount, { id: services.newId(), ...details }));
      const add = (before) => succeed({ ...before, entries: [...before.entries, entry] });
      return saveWithPhoto(add, entry.id, photoBytes);
    },
    setPhoto: (expenseId, photoBytes) => saveWithPhoto(succeed, expenseId, photoBytes),
    discard() {
      phone.app.kill();
      sql.close();
    },
    async restart() {
      phone.app.kill();
      phone.app = await launch(services);
    },
  };
  phone.app = await launch(services);
  return phone;
}

/** What someone with the code gets: the ledger and its photos by id, or the reason why not. */
export async function crewView(relay, code) {
  const keys = await deriveKeys(code);
  const fetched = await relay.getLedger(keys.lookupId);
  if (!fetched.ok) return fetched.problem.code;
  const ledger = unwrap(await openLedger(keys, fetched.value.version, fetched.value.sealed));
  const photos = {};
  for (const { id } of ledger.snapshot.receipts) {
    const photo = await relay.getReceipt(keys.lookupId, id);
    if (photo.ok) photos[id] = unwrap(openReceipt(keys, id, photo.value));
  }
  return { ...ledger, photos };
}

import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnRelay, UNLIMITED } from '../../dev/relay/relayProcess';
import { outcome, overHttp, purseOn } from './support/client';
import { temporaryCluster } from './support/cluster';

const WRITERS = 8;
const MAX_PURSES = 5000;
const WRITES_BETWEEN_FAULTS = 60;
const DEADLINE_MS = 100_000;
const RECEIPT_ID = randomUUID();

let cluster, relay;
const send = (...request) => overHttp(relay.url)(...request);
const startRelay = async () =>
  (relay = await spawnRelay({ ...UNLIMITED, DATABASE_URL: cluster.url }));

beforeAll(async () => {
  cluster = await temporaryCluster();
  await startRelay();
});
afterAll(async () => {
  await relay?.stop('SIGKILL');
  await cluster?.remove();
});

/** Keeps writing. A purse is left alone after a few writes or one failure, so no retry hides a loss. */
function startLoad() {
  const purses = [];
  const statuses = new Set();
  const progress = new EventEmitter();
  const deadline = AbortSignal.timeout(DEADLINE_MS);
  let stopped = false;

  async function acknowledged(pending) {
    const status = await pending.then(
      (answer) => answer.status,
      () => 'no answer',
    );
    statuses.add(status);
    if (status < 300) progress.emit('acknowledged');
    else await sleep(100);
    return status < 300;
  }

  async function sharePurse() {
    const purse = { ...purseOn(send), sent: {}, acknowledgedVersion: 0 };
    purses.push(purse);
    for (const version of [1, 2, 3]) {
      purse.sent[version] = randomBytes(15_000);
      if (!(await acknowledged(purse.push(version, purse.sent[version])))) return;
      purse.acknowledgedVersion = version;
    }
    const receipt = randomBytes(15_000);
    if (await acknowledged(purse.putReceipt(RECEIPT_ID, receipt)))
      purse.acknowledgedReceipt = receipt;
  }

  const writers = Array.from({ length: WRITERS }, async () => {
    while (!stopped && !deadline.aborted && purses.length < MAX_PURSES) await sharePurse();
  });

  return {
    purses,
    statuses,
    async flows() {
      for (let writes = 0; writes < WRITES_BETWEEN_FAULTS; writes += 1) {
        await once(progress, 'acknowledged', { signal: deadline });
      }
    },
    async stop() {
      stopped = true;
      await Promise.all(writers);
    },
  };
}

async function killRelay() {
  await relay.stop('SIGKILL');
  await startRelay();
}

const restartDatabase = (mode) => async () => {
  await cluster.stop(mode);
  expect(await outcome(send('GET', '/health'))).toBe('503 unavailable');
  expect(await outcome(purseOn(send).get())).toBe('503 unavailable');
  await cluster.start();
};

async function crashBoth() {
  await Promise.all([cluster.stop('immediate'), relay.stop('SIGKILL')]);
  await cluster.start();
  await startRelay();
}

test('no acknowledged write is lost when the relay is killed and PostgreSQL restarts under load', async () => {
  const load = startLoad();
  try {
    await load.flows();
    for (const fault of [
      restartDatabase('immediate'),
      killRelay,
      restartDatabase('fast'),
      crashBoth,
    ]) {
      await fault();
      await load.flows();
    }
  } finally {
    await load.stop();
  }

  expect(load.statuses).toEqual(new Set([200, 204, 503, 'no answer']));
  expect(await outcome(send('GET', '/health'))).toBe('200');
  for (const purse of load.purses.filter(({ acknowledgedVersion }) => acknowledgedVersion > 0)) {
    const { headers, body } = await purse.get();
    const version = Number(headers['x-version']);
    // A push can be stored without its answer getting out.
    expect(version).toBeGreaterThanOrEqual(purse.acknowledgedVersion);
    expect(body.equals(purse.sent[version])).toBe(true);
    if (purse.acknowledgedReceipt) {
      expect((await purse.getReceipt(RECEIPT_ID)).body.equals(purse.acknowledgedReceipt)).toBe(
        true,
      );
    }
  }
});

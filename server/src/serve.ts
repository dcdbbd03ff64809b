import { keepExpiring } from './expiry';
import { buildRelay } from './http/app';
import type { Storage } from './rules/storage';
import type { Settings } from './settings';

/** Under the ten seconds that Docker waits before it kills a process. */
const SHUTDOWN_GRACE_MS = 8000;

/** Listens until SIGINT or SIGTERM, then finishes the requests under way. Gives its address. */
export async function serve(storage: Storage, settings: Settings): Promise<string> {
  const { app, purses } = await buildRelay(storage, settings);
  const address = await app.listen({ host: settings.host, port: settings.port });
  const stopping = new AbortController();
  const expiring = keepExpiring(purses, app.log, stopping.signal);

  stopping.signal.addEventListener('abort', async () => {
    app.log.info('Stopping');
    // A connection that was busy would otherwise be kept alive after its answer.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await Promise.all([app.close(), expiring]);
    await storage.close();
  });
  // Not `once`: on Ctrl-C both the terminal and npm send the signal.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());
  return address;
}

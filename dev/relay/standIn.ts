import type { FastifyInstance, InjectOptions } from 'fastify';
import { buildRelay, type Relay } from '../../server/src/http/app';
import { readSettings, type Settings } from '../../server/src/settings';
import { memoryStorage, type MemoryStorage } from './memoryStorage';

export interface StandInRelay extends Relay {
  storage: MemoryStorage;
  /** Reaches this relay without a socket, whatever host the address names. */
  fetch: typeof fetch;
}

function fetchFrom(app: FastifyInstance): typeof fetch {
  return async (input, init) => {
    const request = new Request(input, init);
    const answer = await app.inject({
      method: request.method as InjectOptions['method'],
      url: new URL(request.url).pathname,
      headers: Object.fromEntries(request.headers),
      payload: request.body ? Buffer.from(await request.arrayBuffer()) : undefined,
    });
    request.signal.throwIfAborted();
    return new Response(answer.rawPayload.length > 0 ? new Uint8Array(answer.rawPayload) : null, {
      status: answer.statusCode,
      headers: answer.headers as Record<string, string>,
    });
  };
}

/** The real routes and rules over a map, inside the calling process. */
export async function standInRelay(
  settings: Partial<Settings> = {},
  now?: () => number,
): Promise<StandInRelay> {
  const storage = memoryStorage();
  const relay = await buildRelay(
    storage,
    { ...readSettings({ LOG_LEVEL: 'silent' }), ...settings },
    now,
  );
  return { ...relay, storage, fetch: fetchFrom(relay.app) };
}

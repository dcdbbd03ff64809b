import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { withHostAt } from '../../dev/chromium';
import { TEST_SENTRY_DSN } from '../../dev/expoEnv';
import { test as base } from './reader';

/** Adds `collector`, which takes the place of Sentry and keeps every request as it arrived. */
export const test = base.extend({
  collectorServer: [
    async ({}, provide) => {
      const server = createServer().listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(server);
      server.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions, collectorServer }, provide) => {
      const url = `http://127.0.0.1:${collectorServer.address().port}`;
      return provide(withHostAt(launchOptions, TEST_SENTRY_DSN, url));
    },
    { scope: 'worker' },
  ],
  collector: async ({ collectorServer }, provide) => {
    const collector = { requests: [], isDown: false };
    collectorServer.on('request', async (request, response) => {
      collector.requests.push({
        url: request.url,
        headers: request.headers,
        body: await text(request),
      });
      if (collector.isDown) request.socket.destroy();
      else response.setHeader('access-control-allow-origin', '*').end('{}');
    });
    await provide(collector);
    collectorServer.removeAllListeners('request');
  },
});

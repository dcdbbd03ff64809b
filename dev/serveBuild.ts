import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface Served {
  url: string;
  close(): void;
}

/** Serves an exported web build on a free loopback port, leaving / and /purses to any `relay`. */
export async function serveBuild(folder: string, relay?: RequestListener): Promise<Served> {
  const files = sirv(folder, { single: true, dotfiles: true });
  const server = createServer((request, response) =>
    (relay && /^\/(purses\/|$)/.test(request.url ?? '') ? relay : files)(request, response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

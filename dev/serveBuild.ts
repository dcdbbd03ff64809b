import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface Served {
  url: string;
  close(): void;
}

/** Serves an exported web build on a free loopback port. */
export async function serveBuild(folder: string): Promise<Served> {
  const server = createServer(sirv(folder, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

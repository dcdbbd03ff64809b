import { once } from 'node:events';
import { createServer } from 'node:net';
import concurrently from 'concurrently';
import { BUILDS, expoEnv } from './expoEnv';

const SERVERS = {
  keeper: { title: 'Kittiwake', setting: 'KEEPER_PORT', port: process.env.KEEPER_PORT || '8081' },
  crew: { title: 'Kittiwake Crew', setting: 'CREW_PORT', port: process.env.CREW_PORT || '8082' },
  relay: { title: 'The relay', setting: 'RELAY_PORT', port: process.env.RELAY_PORT || '8787' },
};

const addressOf = (name: keyof typeof SERVERS): string => `http://localhost:${SERVERS[name].port}`;

/** Why nothing can listen on the port, or null when something can. */
async function obstacleAt(port: string): Promise<string | null> {
  try {
    // localhost may be the IPv6 address.
    for (const host of ['127.0.0.1', 'localhost']) {
      const probe = createServer().listen(Number(port), host);
      await once(probe, 'listening');
      await once(probe.close(), 'close');
    }
    return null;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EADDRINUSE' ? 'is taken' : 'cannot be used';
  }
}

async function start(): Promise<void> {
  for (const { title, setting, port } of Object.values(SERVERS)) {
    const obstacle = await obstacleAt(port);
    if (obstacle) {
      console.error(`${title} needs port ${port}, which ${obstacle}. Set ${setting} to another.`);
      process.exit(1);
    }
  }

  for (const build of BUILDS) console.log(`${SERVERS[build].title}: ${addressOf(build)}`);
  const apps = BUILDS.map((build) => ({
    name: build,
    command: `expo start --localhost --port ${SERVERS[build].port}`,
    env: {
      ...expoEnv(build),
      EXPO_PUBLIC_RELAY_URL: process.env.EXPO_PUBLIC_RELAY_URL || addressOf('relay'),
      EXPO_PUBLIC_CREW_URL: process.env.EXPO_PUBLIC_CREW_URL || addressOf('crew'),
    },
  }));
  const relay = {
    name: 'relay',
    command: 'tsx dev/relay/start.ts',
    env: { PORT: SERVERS.relay.port },
  };
  await concurrently([...apps, relay], { killOthersOn: ['failure', 'success'] }).result;
}

start().catch(() => (process.exitCode = 1));

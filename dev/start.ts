import concurrently from 'concurrently';
import { expoEnv } from './expoEnv';

const KEEPER_PORT = 8081;

console.log(`Kittiwake: http://localhost:${KEEPER_PORT}`);

concurrently(
  [
    {
      name: 'keeper',
      command: `expo start --localhost --port ${KEEPER_PORT}`,
      env: expoEnv('keeper'),
    },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => (process.exitCode = 1));

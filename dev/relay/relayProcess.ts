import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const SERVER_DIR = path.resolve(__dirname, '../../server');

/** Rate limits that a test or a benchmark, which has only one address, cannot reach. */
export const UNLIMITED = {
  REQUESTS_PER_MINUTE: '1000000000',
  GUESSES_PER_HOUR: '1000000000',
  NEW_PURSES_PER_DAY: '1000000000',
};

export interface RelayProcess {
  url: string;
  pid: number;
  /** Everything that it has printed so far. */
  log(): string;
  /** Gives the exit code, which is null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the relay as it is deployed, on a free loopback port, and waits until it listens. */
export async function spawnRelay(env: Record<string, string>): Promise<RelayProcess> {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', 'src/main.ts'], {
    cwd: SERVER_DIR,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close').then(() => child.exitCode);
  let log = '';
  for (const output of [child.stdout, child.stderr]) output.on('data', (text) => (log += text));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /listening at (http:[^"]+)"/.exec(log)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    closed.then((code) => reject(new Error(`Exit ${code}: ${log}`)), reject);
  });

  return {
    url,
    pid: Number(child.pid),
    log: () => log,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return closed;
    },
  };
}

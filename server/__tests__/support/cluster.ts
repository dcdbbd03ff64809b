import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { postgresTool } from '../../../dev/relay/postgresTools';

const run = promisify(execFile);

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid() !== 0) return undefined;
  const idOf = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A PostgreSQL that a test may crash. It listens on a socket file, which no other process can take. */
export async function temporaryCluster() {
  const [initdb, pgCtl] = ['initdb', 'pg_ctl'].map(postgresTool);
  const folder = await mkdtemp(path.join(tmpdir(), 'kittiwake-'));
  const owner = await clusterOwner();
  if (owner) await chown(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder, env: { PGDATA: 'data', LC_ALL: 'C' } };

  const start = () => run(pgCtl, ['start', '-l', 'log', '-o', `-h '' -k '${folder}'`], options);
  /** "immediate" stops without a checkpoint, so the next start is a crash recovery. */
  const stop = (mode) => run(pgCtl, ['stop', '--mode', mode], options);

  await run(initdb, ['--no-sync', '--auth', 'trust', '--username', 'relay'], options);
  await start();
  return {
    url: `postgres://relay@localhost:5432/postgres?host=${encodeURIComponent(folder)}`,
    start,
    stop,
    async remove() {
      // A failed test may have left it stopped.
      await stop('immediate').catch(() => {});
      await rm(folder, { recursive: true });
    },
  };
}

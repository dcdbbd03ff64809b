import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** The path of one of PostgreSQL's programs, most of which are not on the PATH. */
export function postgresTool(name: string): string {
  const advice = `Set PG_BINDIR to the folder that holds PostgreSQL's ${name}.`;
  let folder = process.env.PG_BINDIR;
  try {
    folder ||= execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error(`pg_config did not run. ${advice}`);
  }
  const tool = path.join(folder, name);
  if (!existsSync(tool)) throw new Error(`${tool} is missing. ${advice}`);
  return tool;
}

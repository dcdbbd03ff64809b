import { existsSync, readFileSync, statSync } from 'node:fs';
import { sumBy } from '@/core/logic/arithmetic';
import { faultsOf, sizeFaultsOf } from './build/bundleRules';
import { filesIn } from './build/filesIn';
import { mapsFolderOf, modulesOf } from './build/sourceMaps';
import { BUILDS } from './expoEnv';

const DSN = /https?:\/\/\w+@[\w.:-]+(\/[\w-]+)*\/\d/;

// Read from the bundles, since an export does not record its settings.
const hasDsn = (folder: string): boolean =>
  filesIn(folder, /\.(js|hbc)$/).some((file) => DSN.test(readFileSync(file, 'latin1')));

/** Metro's names for the scripts that a page loads up front. A phone's export has none. */
const firstScriptBytes = (folder: string): number =>
  sumBy(filesIn(folder, /\b(index|__common)-\w+\.js\.gz$/), (file) => statSync(file).size);

const named = process.argv.slice(2);

for (const target of named.length > 0 ? named : ['web', 'phones']) {
  for (const build of BUILDS) {
    const folder = `dist/${target}/${build}`;
    const faults = existsSync(mapsFolderOf(folder))
      ? [
          ...faultsOf(build, modulesOf(folder), hasDsn(folder)),
          ...sizeFaultsOf(build, firstScriptBytes(folder)),
        ]
      : [`is missing: export it first`];
    for (const fault of faults) console.error(`${folder} ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
    else console.log(`${folder} holds only its own code`);
  }
}

import { existsSync } from 'node:fs';
import { faultsOf } from './build/bundleRules';
import { mapsFolderOf, modulesOf } from './build/sourceMaps';
import { BUILDS } from './expoEnv';

const named = process.argv.slice(2);

for (const target of named.length > 0 ? named : ['web', 'phones']) {
  for (const build of BUILDS) {
    const folder = `dist/${target}/${build}`;
    const faults = existsSync(mapsFolderOf(folder))
      ? faultsOf(build, modulesOf(folder))
      : [`is missing: run npm run build:${target}`];
    for (const fault of faults) console.error(`${folder} ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
    else console.log(`${folder} holds only its own code`);
  }
}

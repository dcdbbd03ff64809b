import { execFileSync } from 'node:child_process';
import { BUILDS, expoEnv } from './expoEnv';

const [target = 'web', only] = process.argv.slice(2);
const platforms = target === 'phones' ? ['ios', 'android'] : ['web'];
// Hermes publishes no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

for (const build of BUILDS.filter((name) => !only || name === only)) {
  const options = [...platforms.flatMap((platform) => ['--platform', platform]), ...bytecode];
  execFileSync('npx', ['expo', 'export', '--output-dir', `dist/${target}/${build}`, ...options], {
    env: { ...process.env, ...expoEnv(build) },
    stdio: 'inherit',
  });
}

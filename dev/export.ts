import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { readAddress } from '@/core/sharing/address';
import { makeInstallable } from './build/installable';
import { preloadFonts } from './build/pageHead';
import { precompress } from './build/precompress';
import { setSourceMapsAside } from './build/sourceMaps';
import { BUILDS, expoEnv, TEST_RELAY_URL, TEST_SENTRY_DSN, type Build } from './expoEnv';

const { values, positionals } = parseArgs({
  options: { 'for-tests': { type: 'boolean' } },
  allowPositionals: true,
});
const [target = 'web', only] = positionals;
const platforms = target === 'phones' ? ['ios', 'android'] : ['web'];
// Hermes publishes no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function addressesFor(build: Build): Record<string, string> {
  const forTests = values['for-tests'] && {
    EXPO_PUBLIC_RELAY_URL: TEST_RELAY_URL,
    EXPO_PUBLIC_CREW_URL: TEST_RELAY_URL,
    EXPO_PUBLIC_SENTRY_DSN: TEST_SENTRY_DSN,
  };
  // The crew's page calls the relay that serves it, and its content security policy allows no other.
  const servedByRelay = build === 'crew' && target === 'web';
  return { ...forTests, ...(servedByRelay && { EXPO_PUBLIC_RELAY_URL: '' }) };
}

async function exportBuild(build: Build): Promise<void> {
  const env = { ...process.env, ...expoEnv(build), ...addressesFor(build) } as NodeJS.ProcessEnv;
  for (const name of ['EXPO_PUBLIC_RELAY_URL', 'EXPO_PUBLIC_CREW_URL']) {
    if (env[name] && !readAddress(env[name], false)) {
      throw new Error(`${name} must be an https address in a release, not "${env[name]}".`);
    }
  }

  const folder = `dist/${values['for-tests'] ? 'test' : target}/${build}`;
  const options = [...platforms.flatMap((platform) => ['--platform', platform]), ...bytecode];
  const command = ['expo', 'export', '--output-dir', folder, '--source-maps', 'external'];
  const { status } = spawnSync('npx', [...command, ...options], { env, stdio: 'inherit' });
  if (status !== 0) throw new Error(`Expo could not export ${folder}.`);

  setSourceMapsAside(folder);
  if (target === 'web') {
    preloadFonts(folder);
    await makeInstallable(folder, build);
    await precompress(folder);
  }
}

async function exportBuilds(): Promise<void> {
  const builds = BUILDS.filter((name) => !only || name === only);
  if (builds.length === 0)
    throw new Error(`The builds are ${BUILDS.join(' and ')}, not "${only}".`);
  for (const build of builds) await exportBuild(build);
}

exportBuilds().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import type { Build } from '../expoEnv';

const NEVER_SHIPPED = {
  'a stand-in or a test': /^(dev|test|e2e|bench)\/|\/__(tests|mocks)__\//,
  'a test library': /node_modules\/(jest|@jest|@testing-library|fast-check|node-sqlite3-wasm)\//,
  'the relay': /^server\//,
};

const FORBIDDEN: Record<Build, Record<string, RegExp>> = {
  keeper: {
    ...NEVER_SHIPPED,
    'the crew app': /^(app\/crew|src\/(features|store)\/reader)\//,
  },
  crew: {
    ...NEVER_SHIPPED,
    'a route of the bookkeeper': /^app\/keeper\//,
    'editing code':
      /^src\/(components\/form\/|core\/actions\/|store\/(keeperContext|purseStore))|\/react-hook-form\//,
    'calls that write to the relay': /^src\/infrastructure\/relay\/relayWriter\./,
    'the database': /^src\/infrastructure\/database\/|\/expo-sqlite\//,
    'a picker': /\/expo-(image-picker|image-manipulator|document-picker)\//,
  },
};

const WITHOUT_DSN = { 'the Sentry SDK, without a DSN': /node_modules\/@sentry\// };

const CREW_FIRST_SCRIPT_BYTES = 400_000;

/** One stray import on the crew's code screen would bring the whole app into its first script. */
export const sizeFaultsOf = (build: Build, gzippedBytes: number): string[] =>
  build === 'crew' && gzippedBytes > CREW_FIRST_SCRIPT_BYTES
    ? [`starts with ${gzippedBytes} bytes of gzipped script, over ${CREW_FIRST_SCRIPT_BYTES}`]
    : [];

/** One line for each thing that is wrong with a build's list of modules. */
export function faultsOf(build: Build, modules: string[], hasDsn = false): string[] {
  const root = `src/builds/${build}.tsx`;
  const forbidden = { ...FORBIDDEN[build], ...(!hasDsn && WITHOUT_DSN) };
  const intruders = Object.entries(forbidden).flatMap(([what, pattern]) =>
    modules.filter((path) => pattern.test(path)).map((path) => `holds ${what}: ${path}`),
  );
  return modules.includes(root) ? intruders : [`lacks ${root}`, ...intruders];
}

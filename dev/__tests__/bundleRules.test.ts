import { faultsOf, sizeFaultsOf } from '../build/bundleRules';

test.each([
  ['keeper', 'dev/relay/memoryStorage.ts'],
  ['keeper', 'src/core/__tests__/figures.test.ts'],
  ['keeper', 'app/crew/code.tsx'],
  ['keeper', 'node_modules/@sentry/core/build/esm/index.js'],
  ['crew', 'test/standIns.ts'],
  ['crew', 'app/keeper/new-purse.tsx'],
  ['crew', 'src/components/form/PurseForm.tsx'],
  ['crew', 'src/core/actions/entries.ts'],
  ['crew', 'src/infrastructure/relay/relayWriter.ts'],
  ['crew', 'node_modules/expo-sqlite/build/index.js'],
  ['crew', 'node_modules/expo-image-picker/src/ImagePicker.ts'],
])('the %s bundle may not hold %s', (build, path) => {
  const modules = [`src/builds/${build}.tsx`, 'src/core/logic/figures.ts', path];
  expect(faultsOf(build, modules)).toEqual([expect.stringContaining(path)]);
});

test('only the crew’s first script has a limit', () => {
  expect(sizeFaultsOf('crew', 400_000)).toEqual([]);
  expect(sizeFaultsOf('crew', 400_001)).toEqual([expect.stringContaining('400001')]);
  expect(sizeFaultsOf('keeper', 800_000)).toEqual([]);
});

test('an empty list of modules does not pass', () => {
  expect(faultsOf('crew', [])).toEqual(['lacks src/builds/crew.tsx']);
});

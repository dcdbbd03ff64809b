const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite for the browser, and the sample's receipts.
config.resolver.assetExts.push('wasm', 'receipt');

// A module runs when it is first used, not when the app starts. Each use of an import then costs a
// call to require, which the inner loops of these files cannot afford.
const logic = join(__dirname, 'src/core/logic');
const withInnerLoops = [
  require.resolve('@noble/ciphers/chacha.js'),
  require.resolve('@noble/hashes/scrypt.js'),
  ...readdirSync(logic).map((file) => join(logic, file)),
];
const blockList = Object.fromEntries(withInnerLoops.map((file) => [file, true]));
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  // For the web Babel converts imports, because its lazy ones also cover a library's index file.
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: { blockList } },
});

// Public settings are inlined when a file is transformed, so each set of them needs its own cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_') && name !== 'EXPO_PUBLIC_PROJECT_ROOT')
    .sort(),
);

module.exports = config;

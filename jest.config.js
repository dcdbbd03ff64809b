const { transform, transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const ES_MODULES_ONLY = '@noble|@scure|cookie|p-limit|yocto-queue';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Plain Node, because jest-expo replaces fetch and the random source with stubs.
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,server}/**/__tests__/*.test.ts'],
      moduleNameMapper,
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES_ONLY})/)`],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/src/**/__tests__/*.test.tsx'],
      moduleNameMapper,
      transform: { ...transform, '\\.receipt$': 'jest-expo/src/preset/assetFileTransformer.js' },
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULES_ONLY}|`),
      ),
    },
  ],
};

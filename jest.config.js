const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const ES_MODULES_ONLY = '@noble|@scure|cookie|p-limit|yocto-queue';

function screensOn(platform, files) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/src/**/__tests__/${files}`],
    setupFiles: [`<rootDir>/test/androidDialogs.ts`],
    moduleNameMapper,
    transform: { ...transform, '\\.receipt$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES_ONLY}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  // By default Jest leaves a core free, which on two cores doubles the time.
  maxWorkers: '100%',
  projects: [
    {
      // Plain Node, because jest-expo replaces fetch and the random source with stubs.
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,server}/**/__tests__/*.test.ts'],
      moduleNameMapper,
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES_ONLY})/)`],
    },
    screensOn('ios', '*.test.tsx'),
    screensOn('android', 'onPhones.test.tsx'),
  ],
};

// These set things up as they load, which must happen before anything relies on it.
const WITH_SIDE_EFFECTS = ['expo', 'expo-asset'];

module.exports = {
  presets: [
    ['babel-preset-expo', { web: { lazyImports: (name) => !WITH_SIDE_EFFECTS.includes(name) } }],
  ],
  // Jest cannot run import() by itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};

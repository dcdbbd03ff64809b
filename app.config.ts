import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Kittiwake',
  slug: 'kittiwake',
  scheme: 'kittiwake',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.kittiwake.keeper', supportsTablet: true },
  android: { package: 'app.kittiwake.keeper', allowBackup: false },
  web: { output: 'single' },
  plugins: [['expo-router', { root: 'app/keeper', sitemap: false }], 'expo-sqlite'],
};

export default config;

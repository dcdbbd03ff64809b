export const BUILDS = ['keeper', 'crew'] as const;
export type Build = (typeof BUILDS)[number];

/** The browser tests map this name to the port of the relay that they start. */
export const TEST_RELAY_URL = 'http://relay.localhost';
/** Likewise for the collector of crash reports. */
export const TEST_SENTRY_DSN = 'http://test@collector.localhost/1';

/** Settings for Expo's command line. With these it asks the internet for nothing. */
export const expoEnv = (build: Build): Record<string, string> => ({
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_APP: build,
});

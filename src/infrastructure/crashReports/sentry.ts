import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { allowedEvent } from './allowedEvent';

const isPhone = Platform.OS !== 'web';
const { slug, version, ios } = Constants.expoConfig ?? {};
const system = { name: Platform.OS, ...(isPhone && { version: String(Platform.Version) }) };

Sentry.init({
  dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  release: `${slug}@${version}`,
  dist: isPhone ? ios?.buildNumber : undefined,
  // The native SDKs write events, breadcrumbs and sessions of their own, which skip beforeSend.
  enableNative: false,
  enableNativeNagger: false,
  defaultIntegrations: false,
  integrations: [
    Sentry.dedupeIntegration(),
    ...(isPhone ? [Sentry.reactNativeErrorHandlersIntegration({ patchGlobalPromise: false })] : []),
  ],
  sendClientReports: false,
  transportOptions: { fetchOptions: { credentials: 'omit', referrerPolicy: 'no-referrer' } },
  beforeSend: (event) => allowedEvent(event, system),
});

export function send(error: unknown, handled: boolean): void {
  Sentry.captureException(error, { mechanism: { handled } });
}

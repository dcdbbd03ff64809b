import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import type { DeviceServices } from '@/core/interfaces/services';
import { startCrashReports } from './crashReports/startCrashReports';
import { shareSheet } from './documents/shareSheet';
import { relayUrl } from './relay/addresses';
import { watchConnection } from './relay/connection';
import { createHttpRelay } from './relay/httpRelay';
import { files } from './storage/files';
import { secrets } from './storage/secrets';
import { settings } from './storage/settings';

export function createDeviceServices(): DeviceServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    locales: getLocales().map((locale) => locale.languageTag),
    localCurrency: getLocales()[0].currencyCode,
    now: () => new Date(),
    newId: randomUUID,
    // Unlike getRandomBytes, this never falls back to Math.random.
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    // A device without a vibration motor has nothing to report.
    confirmByTouch: () =>
      void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
    settings,
    secrets,
    files,
    shareSheet,
    crashReports: startCrashReports(),
    relay: relayUrl ? createHttpRelay(relayUrl) : null,
    watchConnection,
  };
}

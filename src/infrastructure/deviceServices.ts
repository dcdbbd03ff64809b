import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import type { DeviceServices } from '@/core/interfaces/services';
import { startCrashReports } from './crashReports/startCrashReports';
import { shareSheet } from './documents/shareSheet';
import { watchConnection } from './relay/connection';
import { files } from './storage/files';
import { secrets } from './storage/secrets';
import { settings } from './storage/settings';

export function createDeviceServices(): DeviceServices {
  const locales = getLocales();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    locales: locales.map((locale) => locale.languageTag),
    localCurrency: locales[0].currencyCode,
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
    watchConnection,
  };
}

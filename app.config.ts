import type { ExpoConfig } from 'expo/config';
import { withPodfile, withSettingsGradle } from 'expo/config-plugins';
import { version } from './package.json';
import permissionTexts from './src/i18n/permissionTexts.json';

const PAGE = { light: '#f5f6fb', dark: '#16162a' };

// Libraries and Expo's template ask for these, and neither app uses them.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const EXPENSE_TYPE = 'application/vnd.kittiwake.expense+json';
const EXPENSE_UTI = 'app.kittiwake.expense';
// Chat apps and Bluetooth relabel a file whose type they do not know.
const INCOMING_TYPES = [EXPENSE_TYPE, 'application/json', 'application/octet-stream'];

type Abilities = Pick<ExpoConfig, 'ios' | 'android' | 'plugins'>;

const RECEIVES_EXPENSES: Abilities = {
  ios: {
    infoPlist: {
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Kittiwake expense',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [EXPENSE_UTI],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: EXPENSE_UTI,
          UTTypeDescription: 'Kittiwake expense',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['kittiwake'],
            'public.mime-type': [EXPENSE_TYPE],
          },
        },
      ],
    },
  },
  android: {
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: INCOMING_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    [
      'expo-sharing',
      {
        ios: { enabled: true, activationRule: { supportsFileWithMaxCount: 20 } },
        android: {
          enabled: true,
          singleShareMimeTypes: INCOMING_TYPES,
          multipleShareMimeTypes: INCOMING_TYPES,
        },
      },
    ],
  ],
};

interface Identity extends Abilities {
  name: string;
  slug: string;
  description: string;
  iconGround: string;
  blockedPermissions: string[];
  /** Native modules that only the other app uses. */
  unlinked?: string[];
  locales?: ExpoConfig['locales'];
  /** iOS shows these when it asks for access. */
  photoAccess: { cameraPermission: string | false; photosPermission: string | false };
}

const APPS: Record<string, Identity> = {
  keeper: {
    ...RECEIVES_EXPENSES,
    name: 'Kittiwake',
    slug: 'kittiwake',
    description: 'The ledger for a charter crew’s shared purse.',
    iconGround: '#1a2546',
    // Up to Android 9 the camera also needs WRITE_EXTERNAL_STORAGE.
    blockedPermissions: UNUSED_PERMISSIONS,
    locales: permissionTexts,
    photoAccess: {
      cameraPermission: 'Kittiwake uses the camera to photograph the receipt for an expense.',
      photosPermission: 'Kittiwake attaches the receipt photo that you choose to an expense.',
    },
  },
  crew: {
    name: 'Kittiwake Crew',
    slug: 'kittiwake-crew',
    description: 'Follow your crew’s shared purse: your due, your balance and every receipt.',
    iconGround: '#2bc493',
    blockedPermissions: [...UNUSED_PERMISSIONS, 'CAMERA', 'WRITE_EXTERNAL_STORAGE'],
    unlinked: [
      'expo-document-picker',
      'expo-image-manipulator',
      'expo-image-picker',
      'expo-sqlite',
    ],
    photoAccess: { cameraPermission: false, photosPermission: false },
  },
};

/** The App Store refuses an app that links camera code and gives no reason for using the camera. */
function withoutModules(config: ExpoConfig, modules: string[]): ExpoConfig {
  const list = JSON.stringify(modules);
  const forIos = withPodfile(config, (mod) => {
    const file = mod.modResults;
    file.contents = file.contents.replace(/use_expo_modules!$/m, `$&(exclude: ${list})`);
    return mod;
  });
  return withSettingsGradle(forIos, (mod) => {
    const file = mod.modResults;
    file.contents = file.contents.replace(
      'expoAutolinking.useExpoModules()',
      `expoAutolinking.exclude = ${list}\n$&`,
    );
    return mod;
  });
}

export function configFor(build: string): ExpoConfig {
  const app = APPS[build];
  if (!app) throw new Error(`EXPO_PUBLIC_APP must be keeper or crew, not "${build}".`);
  const picture = (name: string): string => `./assets/${build}/${name}.png`;
  const id = `app.kittiwake.${build}`;

  const config: ExpoConfig = {
    name: app.name,
    slug: app.slug,
    scheme: app.slug,
    description: app.description,
    version,
    locales: app.locales,
    icon: picture('icon'),
    backgroundColor: PAGE.dark,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    ios: {
      ...app.ios,
      bundleIdentifier: id,
      buildNumber: process.env.BUILD_NUMBER ?? '1',
      supportsTablet: true,
    },
    android: {
      ...app.android,
      package: id,
      versionCode: Number(process.env.BUILD_NUMBER ?? 1),
      allowBackup: false,
      blockedPermissions: app.blockedPermissions.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        foregroundImage: picture('adaptive'),
        monochromeImage: picture('monochrome'),
        backgroundColor: app.iconGround,
      },
    },
    web: { output: 'single', favicon: picture('mark') },
    plugins: [
      ['expo-router', { root: `app/${build}`, sitemap: false }],
      // Unless it is listed, Expo applies this one with the camera and the microphone on.
      ['expo-image-picker', { ...app.photoAccess, microphonePermission: false }],
      ...(app.plugins ?? []),
      ['expo-localization', { supportedLocales: ['en', ...Object.keys(permissionTexts)] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: picture('mark'),
          imageWidth: 160,
          backgroundColor: PAGE.light,
          dark: { backgroundColor: PAGE.dark },
        },
      ],
    ],
  };
  return app.unlinked ? withoutModules(config, app.unlinked) : config;
}

export default (): ExpoConfig => configFor(process.env.EXPO_PUBLIC_APP || 'keeper');

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { dark, light } from './components/theme/colours.json';

/** A phone build reads these settings; docs/phones.md explains them. The web build needs none. */
const backendUrl = process.env.BACKEND_URL ? new URL(process.env.BACKEND_URL) : undefined;
const appId = process.env.APP_ID ?? 'kz.boxing.tournament';
const linkHost = backendUrl?.protocol === 'https:' ? backendUrl.hostname : undefined;

const config: ExpoConfig = {
  name: 'Ринг',
  slug: 'boxing-tournament',
  version: '0.1.0',
  scheme: 'boxing-tournament',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    // The cache holds children's names, and a coach's holds their birth dates.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: light.brand,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/b/' }],
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'ru' },
  locales: {
    ru: { ios: { NSPhotoLibraryUsageDescription: 'Чтобы добавить фото боксёра из галереи.' } },
    kk: { ios: { NSPhotoLibraryUsageDescription: 'Боксшының суретін галереядан қосу үшін.' } },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['ru', 'kk'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.brand }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { backendUrl: backendUrl?.origin },
};

/** expo-notifications asks for remote push, which the app does not use and a free Apple account cannot sign. */
export default withEntitlementsPlist(config, (ios) => {
  delete ios.modResults['aps-environment'];
  return ios;
});

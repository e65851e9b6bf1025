import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';
import blockedPermissions from './plugins/blockedPermissions.json';
import permissionTexts from './plugins/permissionTexts.json';

const APP_ID = process.env.VAULT_APP_ID ?? 'app.documentexpiryvault';
const ACCENT = '#2450C8';
const CANVAS = { light: '#F6F5F1', dark: '#101216' };
const SHARED_IN_TYPES = ['application/pdf', 'image/*'];
const SHARED_IN_COUNT = 20;

const config: ExpoConfig = {
  name: 'Expiry Vault',
  slug: 'document-expiry-vault',
  description,
  version,
  scheme: 'expiryvault',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: CANVAS.light,
  locales: permissionTexts,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      ...permissionTexts.en.ios,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: ACCENT,
    },
    allowBackup: false,
    blockedPermissions: Object.values(blockedPermissions).flat(),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // First in the list runs last, after expo-notifications has added its entitlement.
    './plugins/withoutPush',
    './plugins/withoutAndroidBackup',
    './plugins/withAds',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: CANVAS.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: CANVAS.dark },
      },
    ],
    // A mirrored layout would draw covers and crop handles on the wrong side of a page.
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    'expo-local-authentication',
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          activationRule: {
            supportsImageWithMaxCount: SHARED_IN_COUNT,
            supportsFileWithMaxCount: SHARED_IN_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: SHARED_IN_TYPES,
          multipleShareMimeTypes: SHARED_IN_TYPES,
        },
      },
    ],
    'react-native-quick-crypto',
  ],
};

export default config;

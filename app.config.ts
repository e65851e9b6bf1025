import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';

const APP_ID = process.env.VAULT_APP_ID ?? 'app.documentexpiryvault';

const config: ExpoConfig = {
  name: 'Expiry Vault',
  slug: 'document-expiry-vault',
  description,
  version,
  scheme: 'expiryvault',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true }, sitemap: false }]],
};

export default config;

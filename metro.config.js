const { readdirSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { adProvider } = require('./plugins/adProvider');

const config = getDefaultConfig(__dirname);

// For the browser: expo-sqlite's engine, and the font.
config.resolver.assetExts.push('wasm', 'woff2');

// Metro's cache is shared by every checkout, and blind to local Babel plugins and inlined settings.
// A phone bundle depends on the full path of each DOM component, so only the browser's build may
// reuse another checkout's work.
const babelPlugins = join(__dirname, 'plugins', 'babel');
config.cacheVersion = [
  process.env.VAULT_BUILD === 'web' ? 'web' : __dirname,
  ...readdirSync(babelPlugins).map((name) => readFileSync(join(babelPlugins, name))),
  ...Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_AD_')),
].join();

// The provider is chosen here, and not by an inlined setting, since resolution is never cached.
const adsFolder = join(__dirname, 'src', 'device', 'ads');
const AD_MODULES = {
  yandex: './provider',
  none: './none',
  'stand-in': '../../../dev/adStandIn',
};
config.resolver.resolveRequest = (context, name, platform) => {
  if (name !== './provider' || dirname(context.originModulePath) !== adsFolder) {
    return context.resolveRequest(context, name, platform);
  }
  const provider = adProvider(platform);
  if (provider === 'stand-in' && platform !== 'web' && !context.dev) {
    throw new Error(
      'VAULT_ADS=stand-in is for development, and may not enter a release for phones.',
    );
  }
  return context.resolveRequest(context, AD_MODULES[provider], platform);
};

module.exports = config;

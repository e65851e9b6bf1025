const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// For the browser: expo-sqlite's engine, and the font.
config.resolver.assetExts.push('wasm', 'woff2');

// Metro's cache is shared by every checkout and blind to local Babel plugins. A phone bundle holds
// the full path of each DOM component, so only the browser's build may reuse another checkout's work.
const babelPlugins = join(__dirname, 'plugins', 'babel');
config.cacheVersion = [
  process.env.VAULT_BUILD === 'web' ? 'web' : __dirname,
  ...readdirSync(babelPlugins).map((name) => readFileSync(join(babelPlugins, name))),
].join();

module.exports = config;

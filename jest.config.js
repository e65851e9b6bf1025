// Packages that ship only ES modules, beside those that jest-expo already compiles.
const ES_MODULES = [
  '@zip.js',
  'p-limit',
  'yocto-queue',
  'mrz',
  'image-dimensions',
  'yandex-mobile-ads',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/useStandIns.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };

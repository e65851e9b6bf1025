// Packages that ship only ES modules, beside those that jest-expo already compiles.
const ES_MODULES = [
  '@exodus',
  '@zip.js',
  'saxen',
  'p-limit',
  'yocto-queue',
  'mrz',
  'image-dimensions',
  'yandex-mobile-ads',
];
const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, babelOptions] = preset.transform[SCRIPTS];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['likeHermes', 'useStandIns'].map(
      (name) => `<rootDir>/test/phone/support/${name}.ts`,
    ),
    transform: {
      ...preset.transform,
      // Metro gives `import()` its meaning in the app, and jest has none for it.
      [SCRIPTS]: [babel, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
      ),
      // Hundreds of files that are compiled already.
      '/node_modules/expo-router/build/',
    ],
    moduleNameMapper: {
      // These two are exported to `import` alone, and jest asks with `require`.
      '^@zip.js/zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };

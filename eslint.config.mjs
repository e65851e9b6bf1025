import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Imports point down this list. */
const LAYERS = ['app', 'screens', 'ui', 'language', 'vault', 'reading', 'formats', 'model'];
const PORTABLE = ['vault', 'reading', 'formats', 'model'];

const DEVELOPMENT_ONLY = {
  regex: '^(\\.\\./)+(test|dev|bench|cli)/',
  message: 'The app works without tests, benchmarks and stand-ins.',
};
const PLATFORMS = {
  regex: '^(node:|react($|[-/])|@react-native|@?expo($|[-/])|zustand$)',
  message: 'This layer runs on every device, so it imports no React, Expo or Node.',
};
const HERMES_GAPS = [
  { property: 'toSorted' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((gap) => ({ ...gap, message: 'Hermes lacks it.' }));

function layer(name, forbidden, more = []) {
  const upward = {
    regex: `^(@/|(\\.\\./)+)(${forbidden.join('|')})($|/)`,
    message: `${name}/ may not import this layer: see docs/architecture.md.`,
  };
  return {
    files: [`src/${name}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [upward, DEVELOPMENT_ONLY, ...more] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['dist', '.cache', '.expo', 'android', 'ios', 'public/engine', 'test-results']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // TypeScript checks all of these, and far faster.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['*.js', 'plugins/**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['{src,cli}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // Metro knows an asset by its `require`.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.woff2$'] }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.{web,node}.*', 'src/device/engine/**'],
    rules: {
      'no-restricted-properties': ['error', ...HERMES_GAPS],
    },
  },
  LAYERS.map((name, index) =>
    layer(name, [...LAYERS.slice(0, index), 'device'], PORTABLE.includes(name) ? [PLATFORMS] : []),
  ),
  layer('device', LAYERS.slice(0, -1)),
  { files: ['src/app/_layout.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: PORTABLE.map((name) => `src/${name}/**`),
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'window',
        'document',
        'navigator',
        'process',
        'Buffer',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Time comes from the device's clock.",
        },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, even where there are none.
  { files: ['test/browser/**'], rules: { 'no-empty-pattern': 'off' } },
);

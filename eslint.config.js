const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Layers of src/, outermost first. A layer imports only the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'services'];
const PURE_DIRECTORIES = ['game', 'reference', 'transfer'];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/scripts/**'],
  message: 'src/ must not import development or test code.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ...patterns] }] },
  };
}

function getLayerPatterns(layers) {
  return layers.flatMap((layer) => [`@/${layer}/**`, `../**/${layer}/**`]);
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-empty': 'error' },
  },
  {
    // Metro resolves optional assets only through `require`.
    files: ['src/services/device/deviceReferenceLoader.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.dat$'] }] },
  },
  {
    // The dataset is generated, so a fresh clone lacks it.
    files: ['scripts/benchmark/reference.hermes.ts'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['\\.dat$'] }] },
  },
  restrictImports(['src/**', 'index.ts']),
  ...LAYERS.slice(1).map((layer, index) =>
    restrictImports([`src/${layer}/**`], {
      group: getLayerPatterns(LAYERS.slice(0, index + 1)),
      message: `Imports go one way: ${LAYERS.join(' > ')}.`,
    }),
  ),
  restrictImports(
    PURE_DIRECTORIES.map((directory) => `src/${directory}/**`),
    {
      group: [
        ...['react', 'react-*', 'expo', 'expo-*', 'zustand'],
        ...getLayerPatterns([...LAYERS, 'navigation', 'theme']),
      ],
      message: 'Pure directories must not import React, zustand, services or UI code.',
    },
  ),
]);

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');

/** A layer may import only the layers after it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['hooks'],
  ['services'],
  ['store', 'device'],
  ['theme', 'i18n', 'utils'],
];
const SHARED_FEATURES = ['auth', 'clock'];
const COMPOSING_FEATURES = ['home', 'approvals'];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((higherDirectory) => ({
      target: layer.map((directory) => `src/${directory}`),
      from: `src/${higherDirectory}`,
      except: ['./generated/types.gen.ts'],
    })),
);

const featureZones = readdirSync(`${__dirname}/src/features`)
  .filter((feature) => !COMPOSING_FEATURES.includes(feature))
  .map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [...new Set([feature, ...SHARED_FEATURES])].map((name) => `./${name}`),
  }));

module.exports = defineConfig([
  globalIgnores(['server', '.data', '**/.expo', 'src/services/generated', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // A Playwright fixture must destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // TypeScript reports these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['src', 'index.tsx'], from: ['dev', 'testing', 'e2e'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
]);

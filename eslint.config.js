const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer imports only from the layers after it.
const LAYERS = [
  ['dev'],
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['config', 'constants', 'locales', 'types', 'utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  // Every layer may use the API's types.
  except: ['./api/generated'],
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'services/api/generated/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  // eslint-config-expo does not cover the .mts extension.
  expoConfig.filter(({ files }) => files?.includes('**/*.ts')).map((config) => ({ ...config, files: ['**/*.mts'] })),
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, { target: 'index.tsx', from: 'dev' }] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      // These rules parse every imported package, and report what tsc already does.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['tests/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // Playwright requires an object pattern as a fixture's first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

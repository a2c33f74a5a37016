const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only the layers after it.
const layers = ['screens', 'components', 'hooks', 'services', 'store', 'domain'].map((name) => `./src/${name}`);
const layerZones = layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, { target: './src', from: './dev' }] }],
      'no-nested-ternary': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-*'] }] },
  },
  // The peers' packages are installed only to run their benchmarks.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
]);

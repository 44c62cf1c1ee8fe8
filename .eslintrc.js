/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'navigation', 'screens', 'features', 'stores', 'core', 'ui'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/server', '/android', '/ios', '/build', '/test-results', 'generated'],
  settings: { 'import/ignore': ['node_modules'] },
  overrides: [
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [...layerZones, { target: '.', from: ['./dev', './test', './e2e', './server'] }],
          },
        ],
        'no-restricted-globals': [
          'error',
          ...['crypto', 'TextDecoder', 'structuredClone'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['RelativeTimeFormat', 'ListFormat', 'PluralRules'].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
          { property: 'toSorted', message: HERMES_MESSAGE },
        ],
      },
    },
  ],
};

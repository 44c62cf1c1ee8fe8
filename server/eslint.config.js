import eslint from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEV_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'src/ must not import development code.',
};
const ROUTES = {
  group: ['**/*.routes.js', '**/*.module.js'],
  message: 'Only a module file imports routes.',
};
const SERVICES = {
  group: ['**/*.service.js'],
  message: 'Repositories, rules and providers must not import services.',
};
const REPOSITORIES = {
  group: ['**/*.repository.js'],
  allowTypeImports: true,
  message: 'Routes and rules must not import repositories.',
};
const QUERY_BUILDER = {
  group: ['drizzle-orm'],
  allowTypeImports: true,
  message: 'Queries belong in a repository.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }],
    },
  };
}

export default defineConfig(
  { ignores: ['dist', '.data'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ['{src,dev,bench,scripts}/**/*.ts'],
    ignores: ['**/__tests__/**'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createNodeResolver({ extensionAlias: { '.js': ['.ts', '.js'] } })],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  restrictImports(['src/**/*.ts'], []),
  restrictImports(['src/**/*.routes.ts'], [REPOSITORIES, QUERY_BUILDER]),
  restrictImports(['src/**/*.service.ts'], [ROUTES, QUERY_BUILDER]),
  restrictImports(['src/**/*.repository.ts', 'src/providers/**/*.ts'], [ROUTES, SERVICES]),
  restrictImports(['src/**/*.rules.ts'], [ROUTES, SERVICES, REPOSITORIES, QUERY_BUILDER]),
);

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'test/**'];
const PRODUCTION_FILES = ['{core,catalog,server,backoffice,mobile}/**'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/']),
  expoConfig,
  {
    // TypeScript and dependency-cruiser already check imports, and much faster.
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
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from an entry point in dev/ instead.' },
      ],
    },
  },
  {
    // Playwright's fixtures receive a function named `use`, which is not a React hook.
    files: ['test/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
);

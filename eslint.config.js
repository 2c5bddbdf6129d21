import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^@inventory/(fakes|dev-server|preview|tools)|(^|/)(dev|tools|test)(/|$)',
  message: 'Production code must not import from dev, tools or test directories.',
};
const SERVER_IMPORTS = {
  regex: '^(@inventory/server|node:|kysely$)',
  message: 'Only the server may import server or Node modules.',
};
const MOBILE_IMPORTS = {
  regex: '^(@inventory/mobile|react|expo)',
  message: 'Only the app may import app, React or Expo modules.',
};
const EXTRACTION_IMPORTS = {
  regex: '^@inventory/extraction',
  message: 'Only the server may import packages/extraction.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'apps/mobile/{android,ios}']),
  eslint.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', '**/test/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
  },
  {
    files: ['{apps/mobile,dev/preview}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  // Imports point one way: dev, tools and tests -> apps -> packages/extraction -> packages/core.
  restrictImports('apps/server', [MOBILE_IMPORTS]),
  restrictImports('apps/mobile', [SERVER_IMPORTS, EXTRACTION_IMPORTS]),
  restrictImports('packages/extraction', [SERVER_IMPORTS, MOBILE_IMPORTS]),
  restrictImports('packages/core', [SERVER_IMPORTS, MOBILE_IMPORTS, EXTRACTION_IMPORTS]),
);

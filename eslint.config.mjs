import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'playwright.config.ts'];

/** The app's layers, highest first. A layer imports only the layers below it. */
const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|e2e)/',
  message: 'Production code must not import dev/, test/ or e2e/.',
};
const NATIVE_IMPORTS = {
  regex: '^(\\.\\./)+(shared/)?native/',
  message: 'Only index.js imports native adapters; use useServices().',
};

function createLayerConfig(layer, index) {
  const higherLayerImports = LAYERS.slice(0, index).map(higherLayer => ({
    regex: `^(\\.\\./)+${higherLayer}/`,
    message: `${layer} must not import ${higherLayer}: imports point down only.`,
  }));
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TOOLING_IMPORTS, NATIVE_IMPORTS, ...higherLayerImports] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'server',
    'android',
    'ios',
    '.expo',
    'screenshots',
    'test-results',
    '**/dist',
    '**/generated',
  ]),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro loads assets through require(), and the tools' configuration files are CommonJS.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: ['./tsconfig.json', './web/tsconfig.json'] } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  LAYERS.map(createLayerConfig),
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        module: 'writable',
        process: 'readonly',
        require: 'readonly',
      },
    },
  },
  // Playwright reads a fixture's dependencies from its destructured parameter, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);

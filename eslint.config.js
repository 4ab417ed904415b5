import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

const DEV_IMPORTS = { regex: '^(@latvus/dev|(\\.\\.?/)+dev/)', message: 'Only tests and benchmarks import dev/.' };
const BACKEND_IMPORTS = { regex: '^(@latvus/backend|(\\.\\.?/)+backend/)', message: 'Share code through domain/.' };
const APP_IMPORTS = { regex: '^(\\.\\./)+(src/|App)', message: 'Share code through domain/.' };
const IO_IMPORTS = { regex: '^(node:|react|expo|axios)', message: 'domain/ is pure and performs no I/O.' };
const NATIVE_IMPORTS = {
  regex: '^(expo-(?!status-bar)|@maplibre/maplibre-react-native|@react-native-(async-storage|community|firebase)/)',
  message: 'Only src/services/native/ imports native modules; use DeviceServices.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'android',
    'ios',
    'backend/build',
    'dev/public/maplibre-gl*',
    'test-results',
  ]),
  expoConfig,
  {
    // TypeScript reports these errors, and the rules would parse every imported package to find them.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    name: 'typed-source',
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'backend/assembly/**'],
    languageOptions: {
      parserOptions: { project: ['tsconfig.node.json', 'tsconfig.json'], tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 300],
    },
  },
  { files: ['**/locales/**'], rules: { 'max-lines': 'off' } },
  restrictImports(['index.ts', 'App.tsx', 'src/**'], [DEV_IMPORTS, BACKEND_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(['src/services/native/**'], [DEV_IMPORTS, BACKEND_IMPORTS]),
  restrictImports(['backend/**'], [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports(['domain/**'], [DEV_IMPORTS, BACKEND_IMPORTS, APP_IMPORTS, IO_IMPORTS]),
);

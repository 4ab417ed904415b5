import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

import { createImportRules } from './eslint.imports.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

const DEVICE_TIME = {
  selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'Use the corrected clock: clock.now(), useClock or selectCurrentTime.',
};
const DIRECT_SAVE = { selector: 'ImportSpecifier[imported.name="saveRecords"]', message: 'Dispatch a feature thunk.' };

const DIRECT_REQUEST = {
  selector: 'CallExpression[callee.name="fetch"], NewExpression[callee.name="XMLHttpRequest"]',
  message: 'Use the clients of src/services/api.',
};
const STAND_IN_MESSAGE = 'Pass a stand-in through DeviceServices from dev/index.ts.';
const STAND_IN_BRANCH = {
  selector: `Identifier[name='__DEV__'], Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']`,
  message: STAND_IN_MESSAGE,
};
const DYNAMIC_IMPORT = {
  selector: 'ImportExpression[source.value=/^([.][.]|@latvus)/]',
  message: 'Use a static import, which the layer rules check.',
};
const LITERAL_SENTENCE = {
  selector: `:matches(Literal[value=/^[A-Z][a-z]+ [a-z]/], TemplateElement[value.raw=/(^|>)\\s*[A-Z][a-z]+( [a-z]|\\s*<)/]):not(NewExpression[callee.name=/^(?!Api|Geometry|Rule|Storage).*Error$/] *)`,
  message: 'Put the text in a catalogue, and use t() or createMessage().',
};
const MODULE_TRANSLATION = {
  selector: "CallExpression:matches([callee.name='t'], [callee.property.name='t']):not(:function *)",
  message: 'Call t() inside a function: a module is loaded before the language is set.',
};
const APP_SYNTAX = [DEVICE_TIME, DIRECT_REQUEST, STAND_IN_BRANCH, DYNAMIC_IMPORT, MODULE_TRANSLATION];

const TEXT_NAME = '/(^|[a-z-])([lL]abel|[tT]itle|[mM]essage|[hH]int|[cC]aption|[pP]laceholder|[dD]etail)$/';
const TEXT_PARENT = `:matches(JSXAttribute[name.name=${TEXT_NAME}], Property[key.name=${TEXT_NAME}], JSXElement, JSXFragment, CallExpression[callee.name='showMessage'])`;
const SENTENCE = '/[a-zA-Z]{2} [a-z]{2}/';
const LITERAL_TEXT = {
  selector: `:matches(${[
    'JSXText[value=/[a-zA-Z]{2}/]',
    `${TEXT_PARENT} > Literal[value=/^[A-Z][a-z]/]`,
    `${TEXT_PARENT} > JSXExpressionContainer > Literal[value=/^[A-Z][a-z]/]`,
    ':matches(ConditionalExpression, LogicalExpression, AssignmentPattern) > Literal[value=/^[A-Z][a-z]+$/]',
    `Literal[value=${SENTENCE}]`,
    `TemplateElement[value.raw=${SENTENCE}]`,
    'TemplateElement[value.raw=/[a-z]{4} $|^ [a-z]{4}/]',
  ].join(
    ', ',
  )}):not(NewExpression[callee.name='Error'] *, TSLiteralType *, JSXAttribute[name.name=/^(testID|recordLabel)$/] *)`,
  message: 'Put the text in src/i18n/locales and use t().',
};

function restrictSyntax(files, restrictions) {
  return {
    files,
    ignores: [...TEST_FILES, '**/locales/**'],
    rules: { 'no-restricted-syntax': ['error', ...restrictions] },
  };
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
  restrictSyntax(['backend/src/**'], [DYNAMIC_IMPORT]),
  restrictSyntax(['index.ts', 'App.tsx', 'src/**', 'domain/**'], [...APP_SYNTAX, LITERAL_SENTENCE]),
  restrictSyntax(['src/{navigation,screens,components,hooks}/**'], [...APP_SYNTAX, DIRECT_SAVE, LITERAL_TEXT]),
  restrictSyntax(['**/*.{web,native,ios,android}.{ts,tsx}'], [{ selector: 'Program', message: STAND_IN_MESSAGE }]),
  {
    files: ['App.tsx', 'src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it: sort a copy.' }],
    },
  },
  createImportRules(TEST_FILES),
);

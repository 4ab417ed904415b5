import { ESLint } from 'eslint';
import { resolve } from 'node:path';
import typescriptEslint from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  cwd: resolve(import.meta.dirname, '..'),
  overrideConfig: typescriptEslint.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

test.each([
  ['src/store/a/a.ts', "import '../../screens/a.tsx';"],
  ['src/types/a.ts', "import '../store/a.ts';"],
  ['src/hooks/a.ts', "import '@latvus/backend/a.ts';"],
  ['src/hooks/a.ts', "import '../../dev/a.ts';"],
  ['src/hooks/a.ts', "import('../../dev/a.ts');"],
  ['backend/src/a.ts', "import('../../dev/a.ts');"],
  ['backend/src/processing/a/a.ts', "import '../../services/a.ts';"],
  ['backend/src/processing/a/a.ts', "import '@latvus/backend/services/a.ts';"],
  ['domain/src/a.ts', "import 'node:fs';"],
  ['domain/src/a.ts', "import 'fs/promises';"],
  ['domain/src/a.ts', 'fetch(url);'],
  ['domain/src/a.ts', 'new Date();'],
  ['src/screens/a.tsx', "import 'expo-location';"],
  ['src/screens/a.tsx', "import { Share } from 'react-native';"],
  ['src/screens/a.tsx', "import { Switch } from 'react-native';"],
  ['src/screens/a.tsx', "import { saveRecords } from '../store/a.ts';"],
  ['src/screens/a.tsx', '<AppText>Save</AppText>;'],
  ['src/screens/a.tsx', "const TITLE = t('common:save');"],
  ['src/services/documents/a.ts', 'html`<p>Total value</p>`;'],
  ['src/store/a/a.ts', "throw new RuleError('empty', 'The draft is empty.');"],
  ['src/store/a/a.ts', 'fetch(url);'],
  ['src/store/a/a.ts', "import axios from 'axios';"],
  ['src/store/a/a.ts', 'new Date();'],
  ['src/utils/a.ts', "import { format } from 'date-fns';"],
  ['src/hooks/a.web.ts', 'export {};'],
  ['src/hooks/a.ts', "if (Platform.OS === 'web') run();"],
  ['App.tsx', 'if (__DEV__) run();'],
])('in %s, ESLint refuses %s', async (filePath, source) => {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  expect(messages).toContainEqual(expect.objectContaining({ ruleId: expect.stringMatching(/^no-restricted-/) }));
});

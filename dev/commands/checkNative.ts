import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkPhoneBundles } from './checkPhoneBundles.ts';
import { checkPrebuild } from './checkPrebuild.ts';

const temporaryDirectory = await mkdtemp(join(tmpdir(), 'latvus-native-'));
try {
  await checkPrebuild(join(temporaryDirectory, 'default'), false);
  await checkPrebuild(join(temporaryDirectory, 'crashlytics'), true);
  console.log('Prebuild: permissions, storage size and the Crashlytics switch are as expected.');
  await checkPhoneBundles(join(temporaryDirectory, 'export'));
  console.log('Export: the Android and iOS bundles compile and hold nothing from dev/.');
} finally {
  await rm(temporaryDirectory, { recursive: true });
}

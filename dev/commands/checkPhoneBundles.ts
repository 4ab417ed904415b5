import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { TEST_LOGINS } from '../demoForest/testLogins.ts';
import { runExpo } from './expoCli.ts';

const PLATFORMS = ['android', 'ios'] as const;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|backend|e2e|bench)\/|\/node_modules\/(maplibre-gl|idb-keyval|react-native-web)\//;

export async function checkPhoneBundles(outputDirectory: string): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    ['export', ...platformArguments, ...bytecodeArguments, '--source-maps', '--output-dir', outputDirectory],
    { EXPO_PUBLIC_API_URL: 'https://latvus.example.com' },
  );

  const { fileMetadata } = JSON.parse(await readFile(join(outputDirectory, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
    const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    assert.ok(
      sources.includes('/src/services/native/nativeServices.ts'),
      `${platform} bundle lacks the native adapters`,
    );
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );

    const bundle = await readFile(bundlePath);
    for (const secret of TEST_LOGINS.flatMap(({ email, password }) => [email, password])) {
      assert.ok(!bundle.includes(secret), `${platform} bundle contains the test login value ${secret}`);
    }
  }
}

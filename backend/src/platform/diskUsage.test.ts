import { statSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';

import { createTestDirectory } from '../../../dev/test/scratchDirectories.ts';
import { writeRequestFile } from './diskUsage.ts';

test('checks the quota once the whole file is on disk', async () => {
  const path = join(createTestDirectory(), 'upload');
  let checkedBytes = 0;
  await writeRequestFile(path, Readable.from(Array(10).fill(Buffer.alloc(50_000))), async () => {
    checkedBytes = statSync(path).size;
  });
  expect(checkedBytes).toBe(500_000);
});

import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createTestDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { createSurvey } from '../photos/survey.ts';
import { createPhoto, createTexture } from '../test/testPhotos.ts';
import { matchSurvey } from './matchSurvey.ts';
import { getOrthophotoPool } from './pipelineContext.ts';

test('leaves no task running when the last extraction fails, and resumes from the cache', async () => {
  const [photoDirectory, cacheDirectory] = [createTestDirectory(), createTestDirectory()];
  const photos = Array.from({ length: 8 }, (_, index) =>
    createPhoto(index, { filePath: join(photoDirectory, `${index}.jpg`) }),
  );
  const writePhoto = (index: number) => createTexture(index).toFile(photos[index].filePath);
  for (let index = 0; index < 7; index++) await writePhoto(index);
  const runTask = vi.spyOn(getOrthophotoPool(), 'runTask');
  onTestFinished(() => runTask.mockRestore());

  await expect(matchSurvey({ cacheDirectory }, createSurvey(photos))).rejects.toThrow('missing');
  expect(runTask.mock.settledResults.map(({ type }) => type)).not.toContain('incomplete');

  runTask.mockClear();
  await writePhoto(7);
  const pairs = await matchSurvey({ cacheDirectory }, createSurvey(photos));
  expect(runTask.mock.calls.filter(([name]) => name === 'cacheFeatures')).toHaveLength(1);
  expect((await readdir(cacheDirectory)).filter((name) => name.endsWith('.matches'))).toHaveLength(pairs.length);
});

import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { expect, it } from 'vitest';

import { createTestDirectory } from '../../../../dev/test/scratchDirectories.ts';
import { runGisTask } from './gisProcessPool.ts';

it('skips a cancelled task, ends one at its timeout, then runs concurrent tasks in new processes', async () => {
  const directory = createTestDirectory();

  async function previewNumber(number, options?) {
    const [sourcePath, outputPath] = [join(directory, number), join(directory, `${number}.json`)];
    writeFileSync(sourcePath, `number,age\n${number},5`);
    const task = { type: 'preview', sourcePath, outputPath, fileName: 'a.csv', options: {} };
    await runGisTask(`team ${number}`, task, pino({ enabled: false }), options);
    return JSON.parse(readFileSync(outputPath, 'utf8')).features[0].properties.number;
  }

  await expect(previewNumber('0', { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
  await expect(previewNumber('0', { timeoutMs: 1 })).rejects.toMatchObject({ status: 422, code: 'fileTooComplex' });
  const numbers = ['1', '2', '3', '4', '5'];
  expect(await Promise.all(numbers.map((number) => previewNumber(number)))).toEqual(numbers);
});

import { expect, test } from 'vitest';

import { createTestServices } from '../../store/test/createTestServices.ts';
import { createMemoryKeyValueStore } from '../../store/test/memoryKeyValueStore.ts';
import { createJsonStore } from './jsonStore.ts';

function openStore(rows, beforeWrite) {
  const services = {
    ...createTestServices({ apiUrl: '' }),
    keyValueStore: createMemoryKeyValueStore(rows, beforeWrite),
  };
  return { ...createJsonStore(services, 'account/'), recordedErrors: services.crashReporter.recordedErrors };
}

test('no row exceeds 1.5 MB, and none holds half of a surrogate pair', async () => {
  const rows = new Map();
  const value = '木'.repeat(600_000) + '🌲'.repeat(600_000);
  await openStore(rows).writeValues([['large', value]]);
  for (const row of rows.values()) {
    expect(Buffer.byteLength(row)).toBeLessThan(1.5e6);
    expect(row.isWellFormed()).toBe(true);
  }
  expect((await openStore(rows).readAll([...rows.keys()]))[0][1] === value).toBe(true);
});

test('an interrupted write of a large value leaves the old or the new value, and no orphaned part', async () => {
  const [oldValue, newValue] = ['a', 'b'].map((letter) => letter.repeat(1_000_000));
  const firstLetters = [];
  for (let allowedWriteCount = 0; allowedWriteCount <= 7; allowedWriteCount++) {
    const rows = new Map();
    await openStore(rows).writeValues([['large', oldValue]]);
    let writeCount = 0;
    const store = openStore(rows, () => {
      if (writeCount++ >= allowedWriteCount) throw new Error('Interrupted');
    });
    await store.readAll([...rows.keys()]);
    await store.writeValues([['large', newValue]]).catch(() => undefined);

    const [[, value]] = await openStore(rows).readAll([...rows.keys()]);
    expect([oldValue, newValue].includes(value)).toBe(true);
    expect(rows.size).toBe(4);
    firstLetters.push(value[0]);
  }
  expect(firstLetters.join('')).toBe('aaaabbbb');
});

test('an unreadable value is reported and kept, and hides no other', async () => {
  const rows = new Map([
    ['account/drafts/1', '{"trunc'],
    ['account/drafts/2', '2'],
    ['other/drafts/3', '3'],
  ]);
  const store = openStore(rows);
  expect(await store.readAll([...rows.keys()])).toEqual([['drafts/2', 2]]);
  expect(store.recordedErrors).toHaveLength(1);
  expect(rows.size).toBe(3);
});

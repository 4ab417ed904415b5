import { expect, test } from 'vitest';

import { layerFieldsSchema } from './layerImport.ts';

const parseScanDate = (acquiredAt: string) =>
  layerFieldsSchema.safeParse({ kind: 'treeHeight', name: 'Scan', acquiredAt });

test.each(['2024-06-05', ' 2024-6-5 ', '5.6.2024', '2024-06-05T03:00:00+03:00'])('reads the date "%s"', (text) => {
  expect(parseScanDate(text).data?.acquiredAt).toBe('2024-06-05T00:00:00.000Z');
});

test.each([
  ['05/06/2024', '15.6.2024'],
  ['2024-02-30', 'year-month-day'],
  ['2999-01-01', 'future'],
  ['', 'date of its scan'],
])('refuses the date "%s"', (text, message) => {
  expect(parseScanDate(text).error?.issues[0]).toMatchObject({
    path: ['acquiredAt'],
    message: expect.stringContaining(message),
  });
});

test('needs no date for a basemap', () => {
  expect(layerFieldsSchema.parse({ kind: 'basemap', name: ' Topo ' })).toEqual({
    kind: 'basemap',
    name: 'Topo',
    attribution: '',
    acquiredAt: null,
  });
});

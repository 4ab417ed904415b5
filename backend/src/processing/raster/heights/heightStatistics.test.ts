import { expect, test } from 'vitest';

import { assertCanopyHeights, removeImplausibleHeights, sampleHeights } from './heightStatistics.ts';

const createSlope = (minM: number, maxM: number) =>
  Array.from({ length: 500 }, (_, index) => minM + ((maxM - minM) * index) / 500);
const createCanopy = (minM: number, maxM: number) =>
  Array.from({ length: 500 }, (_, index) => minM + (maxM - minM) * Math.abs(Math.sin(index ** 2)));

function checkHeights(values: number[], evidence = {}) {
  try {
    assertCanopyHeights(sampleHeights(new Float32Array(values), 1), {
      isUnitKnown: false,
      isCanopyConfirmed: false,
      ...evidence,
    });
    return 'accepted';
  } catch ({ cause: { question } }) {
    return question ? `asks ${question.field}: ${question.suggestion}` : 'refused';
  }
}

test('treats an undeclared nodata value and spikes as no data', () => {
  const heightsM = new Float32Array([-0.5, 21, -9999, 255, 180]);
  removeImplausibleHeights(heightsM);
  expect([...heightsM]).toEqual([-0.5, 21, NaN, NaN, NaN]);
});

test.each([
  ['a canopy', createCanopy(0, 32), 'accepted'],
  ['a closed canopy', createCanopy(18, 28), 'accepted'],
  ['an undeclared nodata value', [-0.5, 21, -9999, 255, 255], 'accepted'],
  ['rare spikes', [180, 400, ...Array(98).fill(20)], 'accepted'],
  ['lowland terrain', createSlope(75, 90), 'refused'],
  ['hills', createSlope(110, 640), 'refused'],
  ['a surface model', createCanopy(80, 112), 'refused'],
  ['a coastal plain', createSlope(12, 30), 'asks surface: null'],
  ['coastal hills', createSlope(0, 55), 'asks surface: null'],
  ['feet', createCanopy(0, 95), 'asks heightUnit: ft'],
  ['decimetres', [0, 85, 190, 243], 'asks heightUnit: dm'],
  [
    'decimetres with an undeclared nodata value',
    [...createCanopy(0, 280), ...Array(100).fill(32_767)],
    'asks heightUnit: dm',
  ],
  ['centimetres', createCanopy(0, 2800), 'asks heightUnit: cm'],
])('classifies %s', (_name, values, expected) => {
  expect(checkHeights(values)).toBe(expected);
});

test('follows an answer, unless no tree is that tall', () => {
  expect(checkHeights(createSlope(12, 30), { isCanopyConfirmed: true })).toBe('accepted');
  expect(checkHeights(createCanopy(0, 95), { isUnitKnown: true })).toBe('accepted');
  expect(checkHeights(createCanopy(0, 280), { isUnitKnown: true })).toBe('asks heightUnit: null');
});

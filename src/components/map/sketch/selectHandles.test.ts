import { expect, test } from 'vitest';

import { createPolygon, createPosition, createRectangle, parsePath } from '@latvus/domain/geometry/test/shapes.ts';

import { findNearestHandle, rankHandles, selectHandles } from './selectHandles.ts';

function selectAtZoom({ coordinates }, zoom, center = createPosition(50, 50)) {
  return selectHandles(rankHandles(coordinates), { center, zoom, width: 390, height: 700 });
}

test('a square has a handle at each corner, and at each midpoint when there is room', () => {
  const square = createRectangle(0, 0, 100, 100);
  const handles = selectAtZoom(square, 16);
  expect(handles.map(({ index }) => index).sort()).toEqual([0, 0, 1, 1, 2, 2, 3, 3]);
  expect(findNearestHandle(handles, createPosition(90, 45))).toMatchObject({ index: 1, isMidpoint: true });
  expect(selectAtZoom(square, 14).map(({ isMidpoint }) => isMidpoint)).toEqual([false, false, false, false]);
});

test('a 900-vertex boundary shows its corners among few handles, and zooming in reveals more', () => {
  const denseSide = Array.from({ length: 897 }, (_, index) => createPosition(index / 9, (index % 2) / 10));
  const polygon = createPolygon([...denseSide, ...parsePath('100,0 100,100 0,100')]);
  const positions = selectAtZoom(polygon, 16).map(({ position }) => position);
  expect(positions).toEqual(expect.arrayContaining(parsePath('0,0 100,0 100,100 0,100')));
  expect(positions.length).toBeLessThan(13);
  expect(selectAtZoom(polygon, 21, createPosition(50, 0)).length).toBeGreaterThan(6);
});

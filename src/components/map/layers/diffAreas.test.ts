import { expect, test } from 'vitest';

import { createRectangle } from '@latvus/domain/geometry/test/shapes.ts';

import { diffAreas } from './diffAreas.ts';

function createArea(id: string, widthM = 100, color = 'green') {
  return { id, color, geometry: createRectangle(0, 0, widthM, 100) };
}

test('reports reshaped, recoloured, added and removed areas, but not an equal copy', () => {
  const baseAreas = ['copied', 'reshaped', 'recoloured', 'removed'].map((id) => createArea(id));
  const patchAreas = [createArea('reshaped', 101), createArea('recoloured', 100, 'red'), createArea('added')];
  expect(diffAreas(baseAreas, [createArea('copied'), ...patchAreas])).toEqual({
    staleIds: ['reshaped', 'recoloured', 'removed'],
    patchAreas,
  });
});

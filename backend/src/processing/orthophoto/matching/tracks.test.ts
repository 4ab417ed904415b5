import { expect, test } from 'vitest';

import { buildTracks } from './tracks.ts';

test('joins matches transitively, keeps two-view tracks and omits unmatched features', () => {
  const featurePoints = [0, 10, 20].map((x) => Float32Array.of(x, 0, x + 1, 0, x + 2, 0));
  const similarity = { a: 1, b: 0, offsetX: 0, offsetY: 0 };
  const tracks = buildTracks(featurePoints, [
    { firstIndex: 0, secondIndex: 1, featureIndices: Uint16Array.of(0, 1), similarity },
    { firstIndex: 1, secondIndex: 2, featureIndices: Uint16Array.of(1, 2, 0, 0), similarity },
  ]);
  expect(tracks).toEqual({
    offsets: Int32Array.of(0, 3, 5),
    cameraIndices: Uint16Array.of(0, 1, 2, 1, 2),
    imagePoints: Float32Array.of(0, 0, 11, 0, 22, 0, 10, 0, 20, 0),
  });
});

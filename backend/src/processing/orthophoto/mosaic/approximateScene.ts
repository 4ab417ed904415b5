import { calculatePointBounds } from '../math/convexPolygon.ts';
import { createGrid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import type { Survey } from '../photos/survey.ts';
import type { Camera } from '../cameras/camera.ts';
import { calculateFootprint, type Scene, type View } from './scene.ts';

/** Places every photo on level ground, centred on its GPS position. `cameras` look straight down. */
export function createApproximateScene({ frame, photos }: Survey, cameras: Camera[], flightHeightM: number): Scene {
  const views = photos.map((photo, index): View => {
    const [x, y] = cameras[index].center;
    const camera: Camera = { ...cameras[index], center: [x, y, -flightHeightM] };
    return {
      photo,
      photoIndex: index,
      camera,
      footprint: calculateFootprint(camera, [flightHeightM]),
      zRange: [0, 0],
      gains: null,
    };
  });
  const extent = calculatePointBounds(
    views.flatMap(({ footprint: [minX, minY, maxX, maxY] }): Point[] => [
      [minX, minY],
      [maxX, maxY],
    ]),
  );
  return { frame, views, flightHeightM, extent, surface: createGrid([0, 0, 1, 1], 1), boundary: [] };
}

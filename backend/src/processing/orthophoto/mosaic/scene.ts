import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { calculatePointBounds, type ConvexPolygon } from '../math/convexPolygon.ts';
import { type Grid, sampleGrid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import type { LocalFrame } from '../photos/localFrame.ts';
import type { Photo } from '../photos/photoMetadata.ts';
import { type Camera, intersectGround } from '../cameras/camera.ts';

/** An exposure gain multiplies value / (WHITE_LEVEL − value), which follows the shoulder of a camera's tone curve. */
export const WHITE_LEVEL = 270;

export interface View {
  photo: Photo;
  /** In the survey. */
  photoIndex: number;
  camera: Camera;
  /** Encloses the ground that the photo shows, in the local frame. */
  footprint: Bounds;
  /** The z of the highest and of the lowest surface that the photo shows. */
  zRange: number[];
  /** Red, green and blue exposure gains over the image in feature pixels; null leaves the photo unchanged. */
  gains: Grid[] | null;
}

/** What dense matching adds to a scene. */
interface SurfaceDetail {
  /** The dense surface's share in the scene's. */
  weights: Grid;
  /** z of the ground under the crowns. */
  ground: Grid;
  /** In the gaps between crowns, the `photoIndex` of the view that shows `ground`; NaN elsewhere. */
  gapPhotoIndices: Grid;
}

/** Everything that rendering needs. */
export interface Scene {
  frame: LocalFrame;
  views: View[];
  /** z of the visible surface. */
  surface: Grid;
  detail?: SurfaceDetail;
  /** The mosaic is cropped to `boundary`, and lies within `extent`. */
  boundary: ConvexPolygon;
  extent: Bounds;
  /** Typical height of the cameras above the surface. */
  flightHeightM: number;
}

export function listNadirs({ views }: Scene): Point[] {
  return views.map(({ camera: { center } }) => [center[0], center[1]]);
}

/** Bounds of what `camera` sees of any surface between the smallest and the largest of `heightsM` below it. */
export function calculateFootprint(camera: Camera, heightsM: number[]): Bounds {
  const corners = [-0.5, 0.5].flatMap((x) => [-0.5, 0.5].map((y) => [x * camera.widthPx, y * camera.heightPx]));
  const points = heightsM.flatMap((heightM) => corners.map(([x, y]) => intersectGround(camera, x, y, heightM)));
  return calculatePointBounds(points.map(([x, y]): Point => [x, y]));
}

/** Ground size of a pixel of the full-size photo. */
export function calculatePhotoResolutionM({ photo, camera }: View, flightHeightM: number): number {
  return (flightHeightM / camera.focalPx) * (camera.widthPx / photo.widthPx);
}

export function hasDenseSurface({ detail }: Scene, x: number, y: number): boolean {
  return detail !== undefined && sampleGrid(detail.weights, x, y) > 0.2;
}

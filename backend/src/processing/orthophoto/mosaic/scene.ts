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
  camera: Camera;
  /** Encloses the ground that the photo shows, in the local frame. */
  footprint: Bounds;
  /** The z of the highest and of the lowest surface that the photo shows. */
  zRange: number[];
  /** Red, green and blue exposure gains over the image in feature pixels; null leaves the photo unchanged. */
  gains: Grid[] | null;
}

/** Everything that rendering needs. */
export interface Scene {
  frame: LocalFrame;
  views: View[];
  /** z of the visible surface. */
  surface: Grid;
  /** Positive where `surface` has the steep detail of dense matching. */
  denseWeights?: Grid;
  /** The mosaic is cropped to `boundary`, and lies within `extent`. */
  boundary: ConvexPolygon;
  extent: Bounds;
  /** Typical height of the cameras above the surface. */
  flightHeightM: number;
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

export function hasDenseSurface({ denseWeights }: Scene, x: number, y: number): boolean {
  return denseWeights !== undefined && sampleGrid(denseWeights, x, y) > 0.2;
}

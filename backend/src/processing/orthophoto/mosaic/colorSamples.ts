import { createGrid, type Grid, sampleGrid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import { calculateMedian } from '../math/statistics.ts';
import type { RgbImage } from '../photos/decodePhoto.ts';
import { calculateEdgeDistance, type Camera, projectPoint } from '../cameras/camera.ts';
import { type Scene, WHITE_LEVEL } from './scene.ts';

/** A thumbnail pixel averages about 5 m of ground, which hides parallax within a tree crown. */
export const THUMBNAIL_SIDE_PX = 32;
/** Added before the logarithm, which is undefined for black. */
const BLACK_LEVEL = 1;
const LATTICE_ROW_STRIDE = 2 ** 20;

/** One photo's colours at the nodes of a ground lattice that all photos share. */
export interface ColorSamples {
  nodeIndices: Int32Array;
  /** (x, y) in feature pixels. */
  imagePoints: Float32Array;
  /** 1 at the image centre, falling to 0 at its edges. */
  weights: Float32Array;
  /** Red, green and blue on a scale where a gain adds its logarithm. */
  channels: Float32Array[];
}

function createChannelGrid({ widthPx, heightPx, pixels }: RgbImage, channel: number): Grid {
  const grid = createGrid([0.5, 0.5, widthPx - 0.5, heightPx - 0.5], 1);
  const values = grid.values.map((_, index) => pixels[3 * index + channel]);
  return { ...grid, values: values.map((value) => Math.log((value + BLACK_LEVEL) / (WHITE_LEVEL - value))) };
}

function readSamples(camera: Camera, thumbnail: RgbImage, nodeIndices: number[], points: Point[]): ColorSamples {
  const mapPoints = (getValue: (x: number, y: number) => number): Float32Array =>
    new Float32Array(
      points.map((point) => getValue(point[0] / camera.widthPx + 0.5, point[1] / camera.heightPx + 0.5)),
    );
  return {
    nodeIndices: new Int32Array(nodeIndices),
    imagePoints: new Float32Array(2 * points.length).map((_, index) => points[index >> 1][index & 1]),
    weights: mapPoints((x, y) => (16 * x * (1 - x) * y * (1 - y)) ** 2),
    channels: [0, 1, 2].map((channel) => {
      const grid = createChannelGrid(thumbnail, channel);
      return mapPoints((x, y) => sampleGrid(grid, x * thumbnail.widthPx, y * thumbnail.heightPx));
    }),
  };
}

/** `thumbnails` are in the order of the views. Node indices are below `nodeCount`. */
export function sampleColors(
  { views, surface, flightHeightM }: Scene,
  thumbnails: RgbImage[],
): { samples: ColorSamples[]; nodeCount: number } {
  const fieldsOfView = views.map(({ camera }) => Math.max(camera.widthPx, camera.heightPx) / camera.focalPx);
  const spacingM = (flightHeightM * calculateMedian(fieldsOfView)) / THUMBNAIL_SIDE_PX;
  const indicesByKey = new Map<number, number>();
  const samples = views.map(({ camera, footprint }, viewIndex) => {
    const [minColumn, minRow, maxColumn, maxRow] = footprint.map((coordinate) => Math.round(coordinate / spacingM));
    const nodeIndices: number[] = [];
    const points: Point[] = [];
    for (let row = minRow; row <= maxRow; row++) {
      for (let column = minColumn; column <= maxColumn; column++) {
        const point: Point = [NaN, NaN];
        projectPoint(
          camera,
          column * spacingM,
          row * spacingM,
          sampleGrid(surface, column * spacingM, row * spacingM),
          point,
        );
        if (calculateEdgeDistance(camera, point) < 1) continue;
        const key = row * LATTICE_ROW_STRIDE + column;
        const nodeIndex = indicesByKey.get(key) ?? indicesByKey.size;
        indicesByKey.set(key, nodeIndex);
        nodeIndices.push(nodeIndex);
        points.push(point);
      }
    }
    return readSamples(camera, thumbnails[viewIndex], nodeIndices, points);
  });
  return { samples, nodeCount: indicesByKey.size };
}

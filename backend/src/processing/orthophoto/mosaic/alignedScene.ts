import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import type { Bundle } from '../adjustment/schurComplement.ts';
import { calculateConvexHull, calculatePointBounds, expandPoints } from '../math/convexPolygon.ts';
import { sampleGrid, smoothGrid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import { calculateMedian, calculateQuantile } from '../math/statistics.ts';
import type { Survey } from '../photos/survey.ts';
import { removeImplausibleHeights, sampleHeightsByCamera } from '../surface/heightFilter.ts';
import { limitSlopes } from '../surface/limitSlopes.ts';
import { buildSurfaceModel } from '../surface/surfaceModel.ts';
import { calculateFootprint, type Scene, type View } from './scene.ts';

// These lengths are shares of the flight height.
const SURFACE_CELL_SIZE = 0.008;
const SURFACE_MARGIN = 1.2;
const CROP_MARGIN = 0.05;
const DEPTH_MARGIN = 0.04;
const RELIEF = 0.5;
const MAX_SEARCHED_RELIEF = 0.4;
/** Lone trees on open ground have too few tie points to show in a quantile, so this height is always searched. */
const LONE_TREE_HEIGHT_M = 24;

function measureFlightHeightM({ cameras, tracks, positions }: Bundle): number {
  const heightsM = new Float32Array(positions.length / 3);
  return calculateMedian(
    heightsM.map(
      (_, index) => positions[3 * index + 2] - cameras[tracks.cameraIndices[tracks.offsets[index]]].center[2],
    ),
  );
}

function calculateZRange(zSamples: number[], flightHeightM: number): number[] {
  const [topZ, bottomZ] = [0.005, 0.995].map((fraction) => calculateQuantile(zSamples, fraction));
  const marginM = DEPTH_MARGIN * flightHeightM;
  const reliefM = Math.min(LONE_TREE_HEIGHT_M, MAX_SEARCHED_RELIEF * flightHeightM);
  return [Math.min(topZ, bottomZ - reliefM) - marginM, bottomZ + marginM];
}

/** The scene is cropped to the tie points and the ground below the cameras: further out, heights are unknown. */
export function createAlignedScene({ frame, photos }: Survey, bundle: Bundle, registeredIndices: number[]): Scene {
  const flightHeightM = measureFlightHeightM(bundle);
  const nadirs = registeredIndices.map((index): Point => [
    bundle.cameras[index].center[0],
    bundle.cameras[index].center[1],
  ]);
  const surfaceBounds = calculatePointBounds(expandPoints(nadirs, SURFACE_MARGIN * flightHeightM));
  const tiePoints = removeImplausibleHeights(bundle, bundle.cameras.length);
  const { surface, hull } = buildSurfaceModel(tiePoints, surfaceBounds, SURFACE_CELL_SIZE * flightHeightM);
  limitSlopes(surface, nadirs, flightHeightM);
  smoothGrid(surface);

  const zSamples = sampleHeightsByCamera(tiePoints, bundle.cameras.length);
  const views = registeredIndices.map((index): View => {
    const camera = bundle.cameras[index];
    const [x, y, z] = camera.center;
    const heightM = clampValue(sampleGrid(surface, x, y) - z, flightHeightM / 3, 3 * flightHeightM);
    const footprint = calculateFootprint(camera, [heightM - RELIEF * flightHeightM, heightM + RELIEF * flightHeightM]);
    const zRange = calculateZRange(zSamples[index], flightHeightM);
    return { photo: photos[index], photoIndex: index, camera, footprint, zRange, gains: null };
  });
  const outline = expandPoints([...hull, ...nadirs], CROP_MARGIN * flightHeightM);
  return {
    frame,
    views,
    surface,
    flightHeightM,
    boundary: calculateConvexHull(outline),
    extent: calculatePointBounds(outline),
  };
}

import { fromArrayBuffer } from 'geotiff';
import proj4 from 'proj4';

import { sampleGrid } from '../../../../../dev/demoForest/scene/grid.ts';
import { findStand } from '../../../../../dev/demoForest/scene/stands.ts';
import { getTerrain } from '../../../../../dev/demoForest/scene/terrain.ts';
import { calculateMean, calculateMedian } from '../math/statistics.ts';

/** The surface GeoTIFF's signed error at each of `points`, after removing the median error; -Infinity where it has no data. */
export async function measureSurfaceErrorsM(geoTiffBytes: Uint8Array, points) {
  const image = await (await fromArrayBuffer(Uint8Array.from(geoTiffBytes).buffer)).getImage();
  const [elevationsM] = await image.readRasters();
  const errorsM = points.map(({ longitude, latitude, elevationM }) => {
    const [column, row] = proj4('EPSG:3857', [longitude, latitude]).map((value, axis) =>
      Math.floor((value - image.getOrigin()[axis]) / image.getResolution()[axis]),
    );
    const measuredM = elevationsM[row * image.getWidth() + column];
    return measuredM === image.getGDALNoData() ? -Infinity : measuredM - elevationM;
  });
  const offsetM = calculateMedian(errorsM);
  return errorsM.map((errorM) => errorM - offsetM);
}

/** The absolute mean of the finite `errorsM` in each generated stand that contains some of `points`. */
export function calculateStandErrors(errorsM: number[], points) {
  const { layoutU, layoutV } = getTerrain();
  const standIndices = points.map(({ x, y }) => findStand(sampleGrid(layoutU, x, y), sampleGrid(layoutV, x, y)).index);
  return [...new Set(standIndices)].map((standIndex) => {
    const standErrorsM = errorsM.filter(
      (errorM, index) => standIndices[index] === standIndex && Number.isFinite(errorM),
    );
    return { errorM: Math.abs(calculateMean(standErrorsM)), pointCount: standErrorsM.length };
  });
}

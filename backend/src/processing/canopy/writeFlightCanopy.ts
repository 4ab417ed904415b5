import { fromFile } from 'geotiff';

import { calculateWorldWidthM, EQUATOR_LENGTH_M, unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';

import { writeHeightGeoTiff, HEIGHT_NO_DATA_VALUE } from '../raster/geoTiff/writeHeightGeoTiff.ts';
import { areHeightsRegistered } from './findLostCells.ts';
import { calculateElapsedYears, createSourceReader, type HeightSource } from './heightSource.ts';
import type { HeightWindow } from './heightWindow.ts';
import { registerFlight } from './registerHeights.ts';

/** A quarter of a hectare. */
const MIN_SHARED_CELL_COUNT = 2500;

export interface FlightCanopyRequest {
  surfacePath: string;
  flownAt: string;
  /** Both lists are newest first, and not empty. */
  terrains: HeightSource[];
  scans: HeightSource[];
  outputPath: string;
}

/** Each cell's highest elevation, which is also how a scan's cells are made. */
async function readSurface(path: string): Promise<{ window: HeightWindow; elevationsM: Float32Array }> {
  const tiff = await fromFile(path);
  const image = await tiff.getImage();
  const [[pixels], [originX, originY], [pixelSizeM]] = [
    await image.readRasters(),
    image.getOrigin(),
    image.getResolution(),
  ];
  await tiff.close();
  const [x, y] = [0.5 + originX / EQUATOR_LENGTH_M, 0.5 - originY / EQUATOR_LENGTH_M];
  const pixelSize = pixelSizeM / EQUATOR_LENGTH_M;
  const cellSize = Math.max(pixelSize, 1 / calculateWorldWidthM(unprojectFromWorld(x, y)[1]));
  const [widthPx, scale] = [image.getWidth(), pixelSize / cellSize];
  const [width, height] = [Math.ceil(widthPx * scale), Math.ceil(image.getHeight() * scale)];
  const elevationsM = new Float32Array(width * height).fill(NaN);
  pixels.forEach((elevationM, index) => {
    const cell =
      Math.floor((Math.floor(index / widthPx) + 0.5) * scale) * width + Math.floor(((index % widthPx) + 0.5) * scale);
    if (elevationM !== HEIGHT_NO_DATA_VALUE && !(elevationsM[cell] > elevationM)) elevationsM[cell] = elevationM;
  });
  return { window: { cellSize, left: x / cellSize, top: y / cellSize, width, height }, elevationsM };
}

/** Writes a flight's tree heights as a GeoTIFF. Returns false, and writes nothing, when it does not fit the scans. */
export async function writeFlightCanopy({
  surfacePath,
  flownAt,
  terrains,
  scans,
  outputPath,
}: FlightCanopyRequest): Promise<boolean> {
  const { window, elevationsM } = await readSurface(surfacePath);
  const { cellSize, left, top, width, height } = window;
  const readSource = createSourceReader();
  const [groundM, earlier] = [terrains, scans].map((sources) =>
    sources
      .map((source) => readSource(source, window))
      .reduce((newer, older) => newer.map((valueM, index) => (Number.isNaN(valueM) ? older[index] : valueM))),
  );
  const later = elevationsM.map((elevationM, index) => elevationM - groundM[index]);
  if (later.filter((heightM, index) => !Number.isNaN(heightM + earlier[index])).length < MIN_SHARED_CELL_COUNT)
    return false;
  const isOlderThanScan = flownAt <= scans[0].acquiredAt;
  const heightsM = registerFlight({ earlier, later, width }, isOlderThanScan);
  if (!heightsM) return false;
  const [first, second] = isOlderThanScan ? [heightsM, earlier] : [earlier, heightsM];
  if (!areHeightsRegistered(first, second, width, calculateElapsedYears(scans[0].acquiredAt, flownAt))) return false;
  const placement = {
    left: left * cellSize,
    top: top * cellSize,
    pixelSize: cellSize,
    widthPx: width,
    heightPx: height,
  };
  await writeHeightGeoTiff(outputPath, placement, (column, row) => heightsM[row * width + column]);
  return true;
}

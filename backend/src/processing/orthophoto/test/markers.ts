import { mkdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import sharp from 'sharp';

import { calculateWorldWidthM, projectToWorld, TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';

export interface Checkpoint {
  longitude: number;
  latitude: number;
  projections: { image: string; x: number; y: number }[];
}

/** Resolves with an empty buffer where there is no tile. */
type TileReader = (zoom: number, x: number, y: number) => Promise<Buffer>;

const MARKER_RADIUS_PX = 6;
const MARKER_ZOOM = 19;
const SEARCH_RADIUS_M = 8;

/** Copies the photos to `outputDirectory` with a magenta disc at each checkpoint, and returns the new paths. */
export async function paintMarkers(photoPaths: string[], checkpoints: Checkpoint[], outputDirectory: string) {
  await mkdir(outputDirectory, { recursive: true });
  const projections = checkpoints.flatMap((checkpoint) => checkpoint.projections);
  return Promise.all(
    photoPaths.map(async (photoPath) => {
      const { width, height } = await sharp(photoPath).metadata();
      const discs = projections
        .filter(({ image }) => image === basename(photoPath))
        .map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${MARKER_RADIUS_PX}" fill="#f0f"/>`);
      const input = Buffer.from(`<svg width="${width}" height="${height}">${discs.join('')}</svg>`);
      const outputPath = join(outputDirectory, basename(photoPath));
      await sharp(photoPath).composite([{ input }]).keepExif().jpeg({ quality: 90 }).toFile(outputPath);
      return outputPath;
    }),
  );
}

async function measureMarkerErrorM(readTile: TileReader, { longitude, latitude }: Checkpoint) {
  const worldSizePx = TILE_SIZE_PX * 2 ** MARKER_ZOOM;
  const pixelSizeM = calculateWorldWidthM(latitude) / worldSizePx;
  const radiusPx = SEARCH_RADIUS_M / pixelSizeM;
  const center = projectToWorld([longitude, latitude]).map((coordinate) => coordinate * worldSizePx);
  const [columns, rows] = center.map(
    (value) => new Set([-radiusPx, radiusPx].map((offset) => Math.floor((value + offset) / TILE_SIZE_PX))),
  );
  let [sumX, sumY, pixelCount] = [0, 0, 0];
  for (const column of columns) {
    for (const row of rows) {
      const bytes = await readTile(MARKER_ZOOM, column, row);
      if (bytes.length === 0) continue;
      const pixels = await sharp(bytes).removeAlpha().raw().toBuffer();
      for (let index = 0; index < TILE_SIZE_PX ** 2; index++) {
        if (Math.min(pixels[3 * index], pixels[3 * index + 2]) - pixels[3 * index + 1] < 80) continue;
        const x = column * TILE_SIZE_PX + (index % TILE_SIZE_PX) + 0.5 - center[0];
        const y = row * TILE_SIZE_PX + Math.floor(index / TILE_SIZE_PX) + 0.5 - center[1];
        if (Math.hypot(x, y) < radiusPx) [sumX, sumY, pixelCount] = [sumX + x, sumY + y, pixelCount + 1];
      }
    }
  }
  return pixelCount === 0 ? Infinity : (pixelSizeM * Math.hypot(sumX, sumY)) / pixelCount;
}

/** Distance from each checkpoint to the centroid of its disc in the zoom 19 tiles; Infinity if the disc is missing. */
export async function measureMarkerErrorsM(readTile: TileReader, checkpoints: Checkpoint[]) {
  const errorsM = [];
  for (const checkpoint of checkpoints) errorsM.push(await measureMarkerErrorM(readTile, checkpoint));
  return errorsM;
}

import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { writeFile } from 'node:fs/promises';

import type { GeoTiffLayout } from '@latvus/backend/processing/raster/geoTiff/geoTiffFields.ts';
import type { LayerImportStatus } from '@latvus/domain/layers/layerImport.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { writeGeoTiff } from '../support/writeGeoTiff.ts';
import type { ApiClient } from './apiClient.ts';
import { encodeVectorBasemap } from '../support/encodePmtiles.ts';

/** 1.2 × 0.8 km in ETRS-TM35FIN, around the first rectangles of createRectangle. */
const DEFAULT_LAYOUT = {
  widthPx: 600,
  heightPx: 400,
  epsgCode: 3067,
  originX: 332_200,
  originY: 6_655_600,
  pixelSize: 2,
};
const POLL_INTERVAL_MS = 100;

/** Writes a GeoTIFF of heights when `getPixel` returns numbers, or of colours when it returns RGBA. Returns its path. */
export async function writeRaster(
  directory: string,
  getPixel: (column: number, row: number) => number | number[],
  layoutFields: Partial<GeoTiffLayout> = {},
): Promise<string> {
  const layout = { ...DEFAULT_LAYOUT, ...layoutFields };
  const samples = Array.from({ length: layout.widthPx * layout.heightPx }, (_, index) =>
    getPixel(index % layout.widthPx, Math.floor(index / layout.widthPx)),
  ).flat();
  const path = join(directory, `${randomUUID()}.tif`);
  if (Array.isArray(getPixel(0, 0)))
    await writeGeoTiff(path, { ...layout, pixelFormat: 'rgba' }, new Uint8Array(samples));
  else await writeGeoTiff(path, { ...layout, pixelFormat: 'float32' }, new Float32Array(samples));
  return path;
}

/** Writes a forest around the first rectangles of createRectangle, with a lake and a track north of them. */
export async function writeVectorBasemap(directory: string): Promise<string> {
  const bounds: Bounds = [23.95, 59.98, 24.05, 60.02];
  const createArea = (kind: string, [west, south, east, north]: Bounds) => ({
    properties: { kind },
    geometry: {
      type: 'Polygon' as const,
      coordinates: [
        [
          [west, south],
          [east, south],
          [east, north],
          [west, north],
          [west, south],
        ],
      ],
    },
  });
  const bytes = encodeVectorBasemap(bounds, {
    earth: [createArea('earth', bounds)],
    landuse: [createArea('forest', bounds)],
    water: [createArea('water', [23.999, 60.0014, 24.003, 60.0025])],
    roads: [
      {
        properties: { kind: 'path', kind_detail: 'track' },
        geometry: {
          type: 'LineString',
          coordinates: [
            [23.99, 60.001],
            [24.01, 60.0013],
          ],
        },
      },
    ],
    places: [
      {
        properties: { kind: 'locality', name: 'Ylä-Šuoʹjj' },
        geometry: { type: 'Point', coordinates: [24.001, 59.9995] },
      },
    ],
  });
  const path = join(directory, `${randomUUID()}.pmtiles`);
  await writeFile(path, bytes);
  return path;
}

export function uploadLayer(admin: ApiClient, path: string, fields: Record<string, string | undefined> = {}) {
  return admin.upload(
    '/layers',
    { kind: 'treeHeight', name: 'Laser scan', acquiredAt: '2020-06-15', ...fields },
    { path },
  );
}

/** Uploads a layer and waits until its import is ready or has failed. */
export async function importLayer(
  admin: ApiClient,
  path: string,
  fields?: Record<string, string>,
): Promise<LayerImportStatus> {
  const { status, body } = await uploadLayer(admin, path, fields);
  if (status !== 202) throw new Error(`POST /layers returned ${status}: ${body?.message}`);
  return waitForImport(admin, body.layerId);
}

export async function waitForImport(admin: ApiClient, layerId: string): Promise<LayerImportStatus> {
  for (;;) {
    const layerImport = await admin.requestBody('GET', `/layers/${layerId}`);
    if (layerImport.state !== 'processing') return layerImport;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

import type { Polygon } from 'geojson';

import type { Bounds } from '../geometrySchemas.ts';

export function createBoundsPolygon([west, south, east, north]: Bounds): Polygon {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

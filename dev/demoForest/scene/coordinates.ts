import type { Polygon, Position } from 'geojson';
import proj4 from 'proj4';

/** Metres east and north of the scene's origin. */
export type ScenePoint = [number, number];

/** A rectangle in scene metres. */
export interface Extent {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The scene reaches this far from its origin in each direction. */
export const SCENE_RADIUS_M = 2048;

/** Scene metres are offsets from this point of UTM zone 35N: 61.2°N on the central meridian, where grid north is true. */
export const SCENE_ORIGIN = { epsgCode: 32635, easting: 500_000, northing: 6_785_000 };

const projection = proj4(`EPSG:${SCENE_ORIGIN.epsgCode}`);

export function convertToPosition([x, y]: ScenePoint): Position {
  return projection.inverse([SCENE_ORIGIN.easting + x, SCENE_ORIGIN.northing + y]);
}

export function expandExtent({ west, south, east, north }: Extent, marginM: number): Extent {
  return { west: west - marginM, south: south - marginM, east: east + marginM, north: north + marginM };
}

export function convertToPolygon({ west, south, east, north }: Extent): Polygon {
  const ring: ScenePoint[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring.map(convertToPosition)] };
}

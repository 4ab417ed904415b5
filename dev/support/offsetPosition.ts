import geographiclib from 'geographiclib-geodesic';
import type { Position } from 'geojson';

/** `azimuthDeg` is clockwise from north. */
export function offsetPosition(position: Position, azimuthDeg: number, distanceM: number): Position {
  const { lon2, lat2 } = geographiclib.Geodesic.WGS84.Direct(position[1], position[0], azimuthDeg, distanceM);
  return [lon2 as number, lat2 as number];
}

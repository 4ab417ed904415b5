import geographiclib from 'geographiclib-geodesic';
import type { Position } from 'geojson';

const { WGS84, DISTANCE } = geographiclib.Geodesic;

export function calculateDistanceM(from: Position, to: Position): number {
  return WGS84.Inverse(from[1], from[0], to[1], to[0], DISTANCE).s12 as number;
}

export function calculateLengthM(positions: readonly Position[]): number {
  let lengthM = 0;
  for (let index = 1; index < positions.length; index++) {
    lengthM += calculateDistanceM(positions[index - 1], positions[index]);
  }
  return lengthM;
}

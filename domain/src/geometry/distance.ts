import geographiclib from 'geographiclib-geodesic';
import type { Position } from 'geojson';

const { WGS84, AZIMUTH, DISTANCE } = geographiclib.Geodesic;

export function calculateDistanceM(from: Position, to: Position): number {
  return WGS84.Inverse(from[1], from[0], to[1], to[0], DISTANCE).s12 as number;
}

/** Clockwise from true north, in [0, 360). */
export function calculateAzimuthDeg(from: Position, to: Position): number {
  return ((WGS84.Inverse(from[1], from[0], to[1], to[0], AZIMUTH).azi1 as number) + 360) % 360;
}

export function calculateLengthM(positions: readonly Position[]): number {
  let lengthM = 0;
  for (let index = 1; index < positions.length; index++) {
    lengthM += calculateDistanceM(positions[index - 1], positions[index]);
  }
  return lengthM;
}

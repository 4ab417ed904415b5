import type { LineString, MultiLineString } from 'geojson';

/** Separates a planned path into the legs on which the camera runs and those that connect them. */
export function splitFlightLegs({ coordinates }: LineString): {
  photoLegs: MultiLineString;
  transitLegs: MultiLineString;
} {
  const legs = coordinates.slice(1).map((end, index) => [coordinates[index], end]);
  return {
    photoLegs: { type: 'MultiLineString', coordinates: legs.filter((_, index) => index % 2 === 0) },
    transitLegs: { type: 'MultiLineString', coordinates: legs.filter((_, index) => index % 2 === 1) },
  };
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

export const SEMI_MAJOR_AXIS_M = 6_378_137;
const FLATTENING = 1 / 298.257223563;
export const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);

/** Metres per degree of longitude (`x`) and of latitude (`y`). */
export interface LocalScale {
  x: number;
  y: number;
}

export function calculateLocalScale(latitude: number): LocalScale {
  const latitudeRad = latitude * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(latitudeRad) ** 2;
  const normalRadiusM = SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  return {
    x: normalRadiusM * Math.cos(latitudeRad) * RADIANS_PER_DEGREE,
    y: ((normalRadiusM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm) * RADIANS_PER_DEGREE,
  };
}

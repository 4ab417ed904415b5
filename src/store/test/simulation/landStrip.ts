import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import { createBoundsPolygon } from '@latvus/domain/geometry/test/createBoundsPolygon.ts';

/** The simulated property is a strip from west to east. Every edge between compartments lies on one of its steps. */
export const STEP_COUNT = 400_000;
const STEP_DEGREES = 1e-7;
const [WEST, SOUTH, NORTH] = [24, 60, 60.001];

export function getLongitude(step) {
  return WEST + step * STEP_DEGREES;
}

export function createStripPolygon(west, east) {
  return createBoundsPolygon([west, SOUTH, east, NORTH]);
}

export function createSplitLine(longitude) {
  return [SOUTH - 0.001, NORTH + 0.001].map((latitude) => [longitude, latitude]);
}

/** The steps of a compartment's west and east edges. */
export function getStepRange({ geometry }) {
  const [west, , east] = calculateBounds(geometry);
  return [west, east].map((longitude) => Math.round((longitude - WEST) / STEP_DEGREES));
}

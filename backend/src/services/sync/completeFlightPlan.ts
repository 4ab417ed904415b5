import { isDeepStrictEqual } from 'node:util';

import { planFlight } from '@latvus/domain/flights/planFlight.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

const INPUT_FIELDS = ['area', 'altitudeM', 'frontOverlapPct', 'sideOverlapPct'] as const;
const PLANNED_FIELDS = ['path', 'photoCount'] as const;

/** Computes path and photoCount when the client sent neither, or changed the inputs of `stored` without them. */
export function completeFlightPlan(mission: FlightMission, stored: FlightMission | undefined): FlightMission {
  const isChanged = (field: keyof FlightMission): boolean => !isDeepStrictEqual(mission[field], stored?.[field]);
  const isMissing = mission.path === null && mission.photoCount === 0;
  const isOutdated = INPUT_FIELDS.some(isChanged) && !PLANNED_FIELDS.some(isChanged);
  if (!isMissing && !isOutdated) return mission;
  const { path, photoCount } = planFlight(mission.area, mission);
  return { ...mission, path, photoCount };
}

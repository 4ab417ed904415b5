import { MIN_CLEARANCE_M } from '@latvus/domain/flights/assessFlight.ts';
import { MAX_HEIGHT_ABOVE_GROUND_M } from '@latvus/domain/flights/terrain/followTerrain.ts';
import type { TerrainFlight } from '@latvus/domain/flights/terrain/planTerrainFlight.ts';

import { useUnits } from '../../../hooks/useUnits.ts';
import { t } from '../../../i18n/i18n.ts';

/** Above the take-off point. It is the usual setting of DJI's controllers, and fixed in drones of class C0. */
const ALTITUDE_LIMIT_M = 120;

/** The message of each hazard that applies, from the gravest. */
type RouteHazards = Partial<Record<'tooLow' | 'tooHigh' | 'altitudeLimit' | 'gaps', string>>;

export function useRouteHazards(flight: TerrainFlight | undefined, followsTerrain: boolean): RouteHazards {
  const { formatQuantity } = useUnits();
  if (!flight) return {};
  const { minClearanceM, maxHeightAboveGroundM, maxRouteHeightM, hasGaps } = flight.profile;
  const requiredLimitM = Math.ceil(Math.max(maxRouteHeightM, flight.returnHeightM));
  return {
    ...(minClearanceM < MIN_CLEARANCE_M && {
      tooLow: t(`flights:terrain.tooLow.${followsTerrain ? 'following' : 'level'}`),
    }),
    ...(maxHeightAboveGroundM > MAX_HEIGHT_ABOVE_GROUND_M && {
      tooHigh: t('flights:terrain.tooHigh', { height: formatQuantity(MAX_HEIGHT_ABOVE_GROUND_M, 'length') }),
    }),
    ...(requiredLimitM > ALTITUDE_LIMIT_M && {
      altitudeLimit: t('flights:terrain.altitudeLimit', { height: formatQuantity(requiredLimitM, 'length') }),
    }),
    ...(hasGaps && { gaps: t('flights:terrain.gaps') }),
  };
}

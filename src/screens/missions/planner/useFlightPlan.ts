import { useMemo } from 'react';

import { type FlightPlan, planFlight } from '@latvus/domain/flights/planFlight.ts';
import type { FlightSettings } from '@latvus/domain/records/flightMission.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { evaluateRule, type RuleResult } from './evaluateRule.ts';

export function useFlightPlan(
  area: AreaGeometry | undefined,
  settings: FlightSettings | undefined,
): RuleResult<FlightPlan> {
  const { altitudeM, frontOverlapPct, sideOverlapPct } = settings ?? {};
  return useMemo(() => {
    if (!area || !altitudeM || !frontOverlapPct || !sideOverlapPct) return {};
    return evaluateRule(() => planFlight(area, { altitudeM, frontOverlapPct, sideOverlapPct }));
  }, [area, altitudeM, frontOverlapPct, sideOverlapPct]);
}

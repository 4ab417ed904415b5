import type { FlightPlan } from '@latvus/domain/flights/planFlight.ts';
import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { t } from '../../i18n/i18n.ts';
import type { Units } from '../../hooks/useUnits.ts';

export function formatFlightArea(area: AreaGeometry, { formatQuantity }: Pick<Units, 'formatQuantity'>): string {
  return formatQuantity(calculateAreaHa(area), 'area');
}

export function describeMission(
  { area, altitudeM, frontOverlapPct, sideOverlapPct }: FlightMission,
  units: Units,
): string {
  const altitude = units.formatQuantity(altitudeM, 'length');
  return t('missions:summary', { area: formatFlightArea(area, units), altitude, frontOverlapPct, sideOverlapPct });
}

export function describePlan({ photoCount, durationS }: FlightPlan): string {
  return `${t('common:photoCount', { count: photoCount })} · ${formatFlightTime(durationS)}`;
}

/** Rounds up to whole minutes. */
export function formatFlightTime(durationS: number): string {
  const minuteCount = Math.ceil(durationS / 60);
  return minuteCount < 60 ? `${minuteCount} min` : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

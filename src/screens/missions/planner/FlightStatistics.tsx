import type { ReactElement } from 'react';

import { assessFlight, estimateTreeHeightM } from '@latvus/domain/flights/assessFlight.ts';
import { BATTERY_DURATION_S, FLIGHT_SPEED_M_PER_S, type FlightPlan } from '@latvus/domain/flights/planFlight.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';

import { FigureGrid, FigureTile } from '../../../components/FigureTile.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { useUnits } from '../../../hooks/useUnits.ts';
import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../../store/records/recordSelectors.ts';
import type { Tone } from '../../../theme/theme.ts';
import { formatFlightArea, formatFlightTime } from '../../../components/missions/missionLabels.ts';
import { t } from '../../../i18n/i18n.ts';

interface FlightStatisticsProps {
  propertyId: string;
  area: AreaGeometry;
  plan: FlightPlan;
}

export function FlightStatistics({ propertyId, area, plan }: FlightStatisticsProps): ReactElement {
  const { formatQuantity } = useUnits();
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId));
  const { treeHeightM, clearanceM, treetopFrontOverlapPct, treetopSideOverlapPct, warnings } = assessFlight(
    plan,
    estimateTreeHeightM(area, compartments),
  );
  const collisionWarning = warnings.find(({ code }) => code === 'lowClearance');
  const getTone = (...codes: (typeof warnings)[number]['code'][]): Tone =>
    warnings.some(({ code }) => codes.includes(code)) ? 'warning' : 'green';
  const formatLength = (lengthM: number): string => formatQuantity(lengthM, 'length');

  return (
    <>
      {collisionWarning && <InlineMessage tone="error" message={translateMessage(collisionWarning.message)} />}
      <FigureGrid>
        <FigureTile
          caption={t('flights:plan.photos')}
          value={formatNumber(plan.photoCount)}
          detail={t('flights:plan.photoInterval', { length: formatLength(plan.photoIntervalM) })}
          tone={getTone('tooFewPhotos', 'tooManyPhotos', 'cameraTooSlow')}
        />
        <FigureTile
          caption={t('flights:plan.flightTime')}
          value={formatFlightTime(plan.durationS)}
          detail={t('flights:plan.speed', { length: formatLength(FLIGHT_SPEED_M_PER_S) })}
        />
        <FigureTile
          caption={t('common:area')}
          value={formatFlightArea(area, { formatQuantity })}
          detail={t('flights:plan.lineSpacing', { length: formatLength(plan.lineSpacingM) })}
        />
        <FigureTile
          caption={t('flights:plan.batteries')}
          value={formatNumber(plan.batteryCount)}
          detail={t('flights:plan.batteryDuration', { duration: formatFlightTime(BATTERY_DURATION_S) })}
        />
        <FigureTile
          caption={t('flights:plan.treetopOverlap')}
          value={`${formatNumber(treetopFrontOverlapPct)}/${t('common:percentage', { value: Math.round(treetopSideOverlapPct) })}`}
          detail={t('flights:plan.frontAndSide')}
          tone={getTone('lowTreetopOverlap')}
        />
        <FigureTile
          caption={t('flights:plan.clearance')}
          value={formatLength(clearanceM)}
          detail={t('flights:plan.overTrees', { height: formatLength(treeHeightM) })}
          tone={collisionWarning ? 'error' : 'green'}
        />
      </FigureGrid>
      {warnings.map(
        (warning) =>
          warning !== collisionWarning && (
            <InlineMessage key={warning.code} tone="warning" message={translateMessage(warning.message)} />
          ),
      )}
    </>
  );
}

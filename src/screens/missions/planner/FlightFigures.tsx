import type { ReactElement } from 'react';

import { assessFlight, estimateTreeHeightM } from '@latvus/domain/flights/assessFlight.ts';
import { BATTERY_DURATION_S, FLIGHT_SPEED_M_PER_S, type FlightPlan } from '@latvus/domain/flights/planFlight.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import { FigureGrid, FigureTile } from '../../../components/FigureTile.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { useUnits } from '../../../hooks/useUnits.ts';
import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../../store/records/recordSelectors.ts';
import type { Tone } from '../../../theme/theme.ts';
import { formatFlightArea, formatFlightTime } from '../../../components/missions/missionLabels.ts';

interface FlightFiguresProps {
  propertyId: string;
  area: AreaGeometry;
  plan: FlightPlan;
}

export function FlightFigures({ propertyId, area, plan }: FlightFiguresProps): ReactElement {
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
      {collisionWarning && <InlineMessage tone="error" message={collisionWarning.message} />}
      <FigureGrid>
        <FigureTile
          caption="Photos"
          value={formatNumber(plan.photoCount)}
          detail={`One every ${formatLength(plan.photoIntervalM)}`}
          tone={getTone('tooFewPhotos', 'tooManyPhotos', 'cameraTooSlow')}
        />
        <FigureTile
          caption="Flight time"
          value={formatFlightTime(plan.durationS)}
          detail={`At ${formatLength(FLIGHT_SPEED_M_PER_S)}/s`}
        />
        <FigureTile
          caption="Area"
          value={formatFlightArea(area, { formatQuantity })}
          detail={`Lines ${formatLength(plan.lineSpacingM)} apart`}
        />
        <FigureTile
          caption="Batteries"
          value={formatNumber(plan.batteryCount)}
          detail={`${formatFlightTime(BATTERY_DURATION_S)} each`}
        />
        <FigureTile
          caption="Treetop overlap"
          value={`${formatNumber(treetopFrontOverlapPct)}/${formatNumber(treetopSideOverlapPct)}%`}
          detail="Front and side"
          tone={getTone('lowTreetopOverlap')}
        />
        <FigureTile
          caption="Clearance"
          value={formatLength(clearanceM)}
          detail={`Over ${formatLength(treeHeightM)} trees`}
          tone={collisionWarning ? 'error' : 'green'}
        />
      </FigureGrid>
      {warnings.map(
        (warning) =>
          warning !== collisionWarning && <InlineMessage key={warning.code} tone="warning" message={warning.message} />,
      )}
    </>
  );
}

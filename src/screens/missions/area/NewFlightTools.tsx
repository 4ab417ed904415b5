import type { ReactElement } from 'react';

import { DEFAULT_FLIGHT_SETTINGS } from '@latvus/domain/records/flightMission.ts';

import { FilterChips } from '../../../components/FilterChips.tsx';
import { MapResultCard } from '../../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../../components/map/controls/ToolButton.tsx';
import { SketchCard } from '../../../components/map/sketch/SketchCard.tsx';
import { SketchLayer } from '../../../components/map/sketch/SketchLayer.tsx';
import { SketchToolbar } from '../../../components/map/sketch/SketchToolbar.tsx';
import { useSketch } from '../../../components/map/sketch/useSketch.ts';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import type { MapModeProps } from '../../../types/mapModeProps.ts';
import { describePlan, formatFlightArea } from '../../../components/missions/missionLabels.ts';
import { useFlightPlan } from '../planner/useFlightPlan.ts';
import { FlightAreaLayer } from './FlightAreaLayer.tsx';
import { FlightPathLayer } from './FlightPathLayer.tsx';
import { useFlightArea } from './useFlightArea.ts';
import { t } from '../../../i18n/i18n.ts';

export function NewFlightTools({ propertyId, recordId, onExit }: MapModeProps): ReactElement {
  const navigation = useAppNavigation();
  const units = useUnits();
  const draftKey = `flightArea/${propertyId}`;
  const title = t('flights:area.title');
  const sketch = useSketch({ propertyId, shape: 'area', draft: { key: draftKey, title } });
  const {
    source,
    sourceOptions,
    setSource,
    area: { value: area, errorMessage },
  } = useFlightArea(propertyId, recordId, sketch.area);
  const plan = useFlightPlan(area, DEFAULT_FLIGHT_SETTINGS).value;

  function openPlanner(): void {
    const sketchDraftKey = source === 'sketch' ? draftKey : undefined;
    if (area) navigation.navigate('FlightPlanner', { propertyId, area, sketchDraftKey });
    else if (sketch.validateArea() && errorMessage) sketch.setProblem({ message: errorMessage, positions: [] });
  }

  const message = errorMessage ?? (plan && describePlan(plan));
  const sourceChips = sourceOptions.length > 1 && (
    <FilterChips
      isWrapped
      label={t('flights:area.source')}
      options={sourceOptions}
      value={source}
      onChange={setSource}
    />
  );
  const nextButton = (
    <ToolButton
      isPrimary
      icon="arrow-right"
      label={t('flights:area.next')}
      isDisabled={source !== 'sketch' && !area}
      onPress={openPlanner}
    />
  );
  return (
    <>
      {plan && <FlightPathLayer path={plan.path} />}
      {source === 'sketch' ? (
        <>
          <SketchLayer sketch={sketch} />
          <SketchCard sketch={sketch} title={title} message={message} onExit={onExit}>
            {sourceChips}
          </SketchCard>
          <SketchToolbar sketch={sketch}>{nextButton}</SketchToolbar>
        </>
      ) : (
        <>
          {area && <FlightAreaLayer area={area} />}
          <MapResultCard
            title={area ? `${title} · ${formatFlightArea(area, units)}` : title}
            message={message ?? t('flights:area.tapCompartments')}
            tone={errorMessage ? 'error' : 'amber'}
            onClose={onExit}
          >
            {sourceChips}
          </MapResultCard>
          <MapToolbar>{nextButton}</MapToolbar>
        </>
      )}
    </>
  );
}

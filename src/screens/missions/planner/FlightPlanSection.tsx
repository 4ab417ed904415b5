import type { ReactElement } from 'react';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import { isAwaitingPhotos } from '@latvus/domain/records/flightMission.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { SectionTitle } from '../../../components/SectionTitle.tsx';
import { useAppNavigation, useOpenMap } from '../../../hooks/useAppNavigation.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { FlightFigures } from './FlightFigures.tsx';
import { FlightPreview } from './FlightPreview.tsx';
import { useFlightPlan } from './useFlightPlan.ts';

export function FlightPlanSection({ mission }: MissionProps): ReactElement {
  const { id: missionId, propertyId, area } = mission;
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const plan = useFlightPlan(area, mission).value;
  const isEditable = isAwaitingPhotos(mission);

  function showPath(): void {
    openMap({ propertyId, mode: 'planFlight', recordId: missionId, focusBounds: [...calculateBounds(area)] });
  }

  return (
    <>
      {!isEditable && <SectionTitle>Flight plan</SectionTitle>}
      <FlightPreview area={area} path={plan?.path} />
      <ButtonRow>
        <AppButton label="Path on map" icon="map-marker-path" variant="secondary" onPress={showPath} />
        {isEditable ? (
          <AppButton
            label="Edit plan"
            icon="pencil-outline"
            variant="secondary"
            onPress={() => navigation.navigate('FlightPlanner', { propertyId, missionId, area })}
          />
        ) : (
          <AppButton
            label="Fly again"
            icon="quadcopter"
            variant="secondary"
            onPress={() => navigation.navigate('FlightPlanner', { propertyId, area })}
          />
        )}
      </ButtonRow>
      {isEditable && plan && <FlightFigures propertyId={propertyId} area={area} plan={plan} />}
    </>
  );
}

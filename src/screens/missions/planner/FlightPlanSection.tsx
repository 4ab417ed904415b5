import type { ReactElement } from 'react';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import { isAwaitingPhotos } from '@latvus/domain/records/flightMission.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { SectionTitle } from '../../../components/SectionTitle.tsx';
import { useAppNavigation, useOpenMap } from '../../../hooks/useAppNavigation.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { FlightStatistics } from './FlightStatistics.tsx';
import { FlightPreview } from './FlightPreview.tsx';
import { useFlightPlan } from './useFlightPlan.ts';
import { t } from '../../../i18n/i18n.ts';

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
      {!isEditable && <SectionTitle>{t('flights:plan.title')}</SectionTitle>}
      <FlightPreview area={area} path={plan?.path} />
      <ButtonRow>
        <AppButton label={t('flights:plan.showPath')} icon="map-marker-path" variant="secondary" onPress={showPath} />
        {isEditable ? (
          <AppButton
            label={t('flights:plan.edit')}
            icon="pencil-outline"
            variant="secondary"
            onPress={() => navigation.navigate('FlightPlanner', { propertyId, missionId, area })}
          />
        ) : (
          <AppButton
            label={t('flights:plan.flyAgain')}
            icon="quadcopter"
            variant="secondary"
            onPress={() => navigation.navigate('FlightPlanner', { propertyId, area, sourceMissionId: missionId })}
          />
        )}
      </ButtonRow>
      {isEditable && plan && <FlightStatistics propertyId={propertyId} area={area} plan={plan} />}
    </>
  );
}

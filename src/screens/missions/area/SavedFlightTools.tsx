import type { ReactElement } from 'react';

import { getMissionName } from '@latvus/domain/records/flightMission.ts';

import { MapResultCard } from '../../../components/map/controls/MapResultCard.tsx';
import { MapToolbar } from '../../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../../components/map/controls/ToolButton.tsx';
import { useAppNavigation, useOpenMap } from '../../../hooks/useAppNavigation.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';
import { describePlan } from '../../../components/missions/missionLabels.ts';
import { useMissionStatus } from '../../../components/missions/useMissionStatus.ts';
import { useFlightPlan } from '../planner/useFlightPlan.ts';
import { FlightAreaLayer } from './FlightAreaLayer.tsx';
import { FlightPathLayer } from './FlightPathLayer.tsx';
import { t } from '../../../i18n/i18n.ts';

export function SavedFlightTools({ mission, onExit }: MissionProps & { onExit: () => void }): ReactElement {
  const { id: missionId, propertyId, area } = mission;
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const plan = useFlightPlan(area, mission).value;
  const { label, tone } = useMissionStatus(mission);
  return (
    <>
      <FlightAreaLayer area={area} />
      {plan && <FlightPathLayer path={plan.path} takeOffPoint={mission.takeOffPoint} />}
      <MapResultCard
        title={getMissionName(mission)}
        message={plan ? `${label} · ${describePlan(plan)}` : label}
        tone={tone}
        onClose={onExit}
      />
      <MapToolbar>
        <ToolButton
          icon="plus"
          label={t('flights:area.newFlight')}
          onPress={() => openMap({ propertyId, mode: 'planFlight' })}
        />
        <ToolButton
          isPrimary
          icon="quadcopter"
          label={t('flights:area.openFlight')}
          onPress={() => navigation.navigate('Mission', { propertyId, missionId })}
        />
      </MapToolbar>
    </>
  );
}

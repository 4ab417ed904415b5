import type { ComponentType, ReactElement } from 'react';

import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import { MissingRecord } from '../../components/MissingRecord.tsx';
import { useAppSelector } from '../../store/hooks.ts';
import { selectRecord } from '../../store/recordSelectors.ts';

export interface MissionProps {
  mission: FlightMission;
}

interface MissionRouteProps {
  route: { params: { missionId: string } };
}

/** Creates a route component that passes the route's mission to `Content`, or says that it is gone. */
export function createMissionScreen(Content: ComponentType<MissionProps>): (props: MissionRouteProps) => ReactElement {
  return function MissionRoute({ route }) {
    const mission = useAppSelector((state) => selectRecord(state, 'flightMission', route.params.missionId));
    return mission ? <Content key={mission.id} mission={mission} /> : <MissingRecord recordLabel="flight" />;
  };
}

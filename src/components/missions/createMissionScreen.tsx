import type { ComponentType, ReactElement } from 'react';

import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import { MissingRecord } from '../MissingRecord.tsx';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';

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
    return mission ? <Content key={mission.id} mission={mission} /> : <MissingRecord entity="flightMission" />;
  };
}

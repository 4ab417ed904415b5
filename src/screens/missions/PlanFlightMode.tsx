import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { NewFlightTools } from './area/NewFlightTools.tsx';
import { SavedFlightTools } from './area/SavedFlightTools.tsx';

/** Shows the path of the flight `recordId`, or lets the user choose the area of a new flight. */
export function PlanFlightMode(props: MapModeProps): ReactElement {
  const mission = useAppSelector((state) => selectRecord(state, 'flightMission', props.recordId ?? ''));
  return mission ? <SavedFlightTools mission={mission} onExit={props.onExit} /> : <NewFlightTools {...props} />;
}

import { createMissionScreen } from '../../components/missions/createMissionScreen.tsx';
import { MissionListScreen } from '../../screens/missions/MissionListScreen.tsx';
import { MissionScreen } from '../../screens/missions/MissionScreen.tsx';
import { MissionImportScreen } from '../../screens/missions/photos/MissionImportScreen.tsx';
import { MissionPhotosScreen } from '../../screens/missions/photos/MissionPhotosScreen.tsx';
import { FlightExportScreen } from '../../screens/missions/export/FlightExportScreen.tsx';
import { TakeOffScreen } from '../../screens/missions/export/TakeOffScreen.tsx';
import { FlightPlannerScreen } from '../../screens/missions/planner/FlightPlannerScreen.tsx';
import type { RouteTable } from '../types.ts';

export const missionRoutes: RouteTable = {
  MissionList: { component: MissionListScreen },
  Mission: { component: createMissionScreen(MissionScreen) },
  FlightPlanner: { component: FlightPlannerScreen },
  FlightExport: { component: createMissionScreen(FlightExportScreen) },
  MissionPhotos: { component: createMissionScreen(MissionPhotosScreen) },
  TakeOffPoint: { component: createMissionScreen(TakeOffScreen) },
  MissionImport: { component: createMissionScreen(MissionImportScreen) },
};

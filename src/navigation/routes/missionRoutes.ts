import { createMissionScreen } from '../../components/missions/createMissionScreen.tsx';
import { MissionListScreen } from '../../screens/missions/MissionListScreen.tsx';
import { MissionScreen } from '../../screens/missions/MissionScreen.tsx';
import { MissionImportScreen } from '../../screens/missions/photos/MissionImportScreen.tsx';
import { FlightExportScreen } from '../../screens/missions/planner/FlightExportScreen.tsx';
import { FlightPlannerScreen } from '../../screens/missions/planner/FlightPlannerScreen.tsx';
import type { RouteTable } from '../types.ts';

export const missionRoutes: RouteTable = {
  MissionList: { component: MissionListScreen, title: 'Flights' },
  Mission: { component: createMissionScreen(MissionScreen), title: 'Flight' },
  FlightPlanner: { component: FlightPlannerScreen, title: 'Flight planner' },
  FlightExport: { component: createMissionScreen(FlightExportScreen), title: 'Export waypoints' },
  MissionImport: { component: createMissionScreen(MissionImportScreen), title: 'Import photos' },
};

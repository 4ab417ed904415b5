import { DamageEditorScreen } from '../../screens/damage/DamageEditorScreen.tsx';
import { DamageListScreen } from '../../screens/damage/DamageListScreen.tsx';
import { PhotoScreen } from '../../screens/photos/PhotoScreen.tsx';
import { MapScreen } from '../../screens/map/MapScreen.tsx';
import { MarkerEditorScreen } from '../../screens/markers/MarkerEditorScreen.tsx';
import { PlotEditorScreen } from '../../screens/plots/PlotEditorScreen.tsx';
import { PropertyEditorScreen } from '../../screens/properties/PropertyEditorScreen.tsx';
import { PropertyOverviewScreen } from '../../screens/properties/PropertyOverviewScreen.tsx';
import { WorkOrderScreen } from '../../screens/workOrders/WorkOrderScreen.tsx';
import type { RouteTable } from '../types.ts';

export const propertyRoutes: RouteTable = {
  // The iOS back swipe would take over a pan that starts at the map's left edge.
  Map: { component: MapScreen, headerShown: false, gestureEnabled: false },
  PropertyEditor: { component: PropertyEditorScreen },
  PropertyOverview: { component: PropertyOverviewScreen },
  DamageList: { component: DamageListScreen },
  DamageEditor: { component: DamageEditorScreen },
  MarkerEditor: { component: MarkerEditorScreen },
  PlotEditor: { component: PlotEditorScreen },
  WorkOrder: { component: WorkOrderScreen },
  Photo: { component: PhotoScreen },
};

import { MapScreen } from '../../screens/map/MapScreen.tsx';
import { PropertyEditorScreen } from '../../screens/properties/PropertyEditorScreen.tsx';
import { PropertyOverviewScreen } from '../../screens/properties/PropertyOverviewScreen.tsx';
import type { RouteTable } from '../types.ts';

export const propertyRoutes: RouteTable = {
  // The iOS back swipe would take over a pan that starts at the map's left edge.
  Map: { component: MapScreen, headerShown: false, gestureEnabled: false },
  PropertyEditor: { component: PropertyEditorScreen },
  PropertyOverview: { component: PropertyOverviewScreen, title: 'Overview' },
};

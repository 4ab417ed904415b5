import { DamageEditorScreen } from '../../screens/damage/DamageEditorScreen.tsx';
import { DamageListScreen } from '../../screens/damage/DamageListScreen.tsx';
import { DamagePhotoScreen } from '../../screens/damage/DamagePhotoScreen.tsx';
import { MapScreen } from '../../screens/map/MapScreen.tsx';
import { PropertyEditorScreen } from '../../screens/properties/PropertyEditorScreen.tsx';
import { PropertyOverviewScreen } from '../../screens/properties/PropertyOverviewScreen.tsx';
import type { RouteTable } from '../types.ts';

export const propertyRoutes: RouteTable = {
  // The iOS back swipe would take over a pan that starts at the map's left edge.
  Map: { component: MapScreen, headerShown: false, gestureEnabled: false },
  PropertyEditor: { component: PropertyEditorScreen },
  PropertyOverview: { component: PropertyOverviewScreen },
  DamageList: { component: DamageListScreen },
  DamageEditor: { component: DamageEditorScreen },
  DamagePhoto: { component: DamagePhotoScreen },
};

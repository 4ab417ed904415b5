import { LayerEditorScreen } from '../../screens/layers/LayerEditorScreen.tsx';
import { MapLayersScreen } from '../../screens/layers/MapLayersScreen.tsx';
import { OfflineMapScreen } from '../../screens/layers/OfflineMapScreen.tsx';
import { OfflineMapsScreen } from '../../screens/layers/OfflineMapsScreen.tsx';
import type { RouteTable } from '../types.ts';
import { LayerDetailsScreen } from '../../screens/layers/LayerDetailsScreen.tsx';

export const layerRoutes: RouteTable = {
  MapLayers: { component: MapLayersScreen },
  LayerEditor: { component: LayerEditorScreen },
  LayerDetails: { component: LayerDetailsScreen },
  OfflineMaps: { component: OfflineMapsScreen },
  OfflineMap: { component: OfflineMapScreen },
};

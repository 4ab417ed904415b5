import { LayerEditorScreen } from '../../screens/layers/LayerEditorScreen.tsx';
import { MapLayersScreen } from '../../screens/layers/MapLayersScreen.tsx';
import { OfflineMapScreen } from '../../screens/layers/OfflineMapScreen.tsx';
import { OfflineMapsScreen } from '../../screens/layers/OfflineMapsScreen.tsx';
import type { RouteTable } from '../types.ts';

export const layerRoutes: RouteTable = {
  MapLayers: { component: MapLayersScreen, title: 'Map layers' },
  LayerEditor: { component: LayerEditorScreen, title: 'Add layer' },
  OfflineMaps: { component: OfflineMapsScreen, title: 'Offline maps' },
  OfflineMap: { component: OfflineMapScreen, title: 'Offline map' },
};

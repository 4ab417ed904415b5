import type { ImportedLayerKind } from '@latvus/domain/layers/layerKinds.ts';

export type LayerParams = {
  MapLayers: undefined;
  LayerEditor: { replaced?: { id: string; kind: ImportedLayerKind; name: string } };
  LayerDetails: { layerId: string; kind: ImportedLayerKind };
  OfflineMaps: undefined;
  OfflineMap: { propertyId: string };
};

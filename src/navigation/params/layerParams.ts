import type { ImportedLayerKind } from '@latvus/domain/layers/layerImport.ts';

export type LayerParams = {
  MapLayers: undefined;
  LayerEditor: { replaced?: { id: string; kind: ImportedLayerKind; name: string } };
  OfflineMaps: undefined;
  OfflineMap: { propertyId: string };
};

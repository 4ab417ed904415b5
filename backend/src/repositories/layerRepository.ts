import type { LayerImportStatus } from '@latvus/domain/layers/layerImport.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

export type LayerRecord = Omit<MapLayer, 'updatedAt' | 'serverUpdatedAt'>;

export interface LayerUpload {
  teamId: string;
  layerId: string;
  uploadId: string;
}

/** The latest upload of a team's layer. */
export type LayerImport = LayerUpload & LayerImportStatus;

export interface LayerRepository {
  findImport: (teamId: string, layerId: string) => Promise<LayerImport | undefined>;
  listImports: (teamId: string) => Promise<LayerImport[]>;
  upsertImport: (layerImport: LayerImport) => Promise<void>;
  /** Has no effect unless `upload` is its layer's latest and is still processing. */
  updateImport: (
    upload: LayerUpload,
    fields: Partial<Pick<LayerImport, 'state' | 'progressPct' | 'errorMessage' | 'errorDetail' | 'question'>>,
  ) => Promise<void>;
  deleteImport: (teamId: string, layerId: string) => Promise<void>;
  /** In a transaction, blocks changes to shared layers until it ends. */
  listShared: () => Promise<LayerRecord[]>;
  /** Stores `layer`, or removes it when it is marked deleted. Requires a transaction. */
  saveShared: (layer: LayerRecord) => Promise<void>;
}

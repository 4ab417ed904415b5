import type { JSONColumnType } from 'kysely';

import type { LayerImport, LayerRecord } from '../../repositories/layerRepository.ts';

export interface LayerTables {
  layerImports: LayerImport;
  sharedLayers: { id: string; record: JSONColumnType<LayerRecord> };
}

import type { LayerFields } from '@latvus/domain/layers/layerImport.ts';

import type { LayerRecord } from '../../repositories/layerRepository.ts';
import { type LayerVersion, removeLayerVersion } from './layerFiles.ts';
import { createLayerRecord } from './publishLayer.ts';
import { tileLayerFile, type LayerFile } from '../../processing/layers/tileLayerFile.ts';
import type { TilingControl } from '../../processing/raster/tiles/tileSet.ts';

/** Writes the files of `version` from `file`, and returns its unpublished record. A failure leaves none. */
export async function buildLayerVersion(
  version: LayerVersion,
  { fields, ...file }: LayerFile & { fields: LayerFields },
  control: TilingControl,
): Promise<LayerRecord> {
  try {
    const tileSet = await tileLayerFile({ ...file, kind: fields.kind }, version.directory, control);
    const attribution = fields.attribution || tileSet.attribution || '';
    return createLayerRecord(version, { ...tileSet, ...fields, attribution, propertyId: null });
  } catch (error) {
    await removeLayerVersion(version);
    throw error;
  }
}

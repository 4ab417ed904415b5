import type { LayerFields, LayerImportStatus } from '@latvus/domain/layers/layerImport.ts';

import type { UploadOptions } from '../../services/api/fileTransfers.ts';
import type { PickedFile } from '../../types/fileServices.ts';
import type { AppThunk } from '../core/storeTypes.ts';

export function fetchLayerImports(signal: AbortSignal): AppThunk<Promise<LayerImportStatus[]>> {
  return async (_dispatch, _getState, { apiClient }) =>
    (await apiClient.get<{ imports: LayerImportStatus[] }>('/layers', { signal })).data.imports;
}

/** An empty `replacedLayerId` creates a layer. */
export function uploadLayerFile(
  file: PickedFile,
  fields: LayerFields,
  replacedLayerId: string,
  options: Pick<UploadOptions, 'onProgress' | 'signal'>,
): AppThunk {
  return async (_dispatch, _getState, { transferClient }) => {
    await transferClient.uploadFile({
      ...options,
      url: '/layers',
      source: file,
      mimeType: 'application/octet-stream',
      fields: { ...fields, acquiredAt: fields.acquiredAt ?? '', layerId: replacedLayerId },
    });
  };
}

export function deleteLayer(layerId: string): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    await apiClient.delete(`/layers/${layerId}`);
  };
}

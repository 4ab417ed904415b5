import type { LayerFields, LayerImportStatus } from '@latvus/domain/layers/layerImport.ts';
import type { LayerAnswers } from '@latvus/domain/layers/layerQuestions.ts';
import { readSidecars } from '@latvus/domain/layers/sidecarFiles.ts';

import type { UploadOptions } from '../../services/api/fileTransfers.ts';
import type { PickedFile } from '../../types/fileServices.ts';
import type { AppThunk } from '../core/storeTypes.ts';

export function fetchLayerImports(signal: AbortSignal): AppThunk<Promise<LayerImportStatus[]>> {
  return async (_dispatch, _getState, { apiClient }) =>
    (await apiClient.get<{ imports: LayerImportStatus[] }>('/layers', { signal })).data.imports;
}

type TransferOptions = Pick<UploadOptions, 'onProgress' | 'signal'>;

const MIME_TYPE = 'application/octet-stream';

/** Sends one of a laser scan's files ahead of its last one. Resolves to the part's id. */
export function uploadLayerPart(file: PickedFile, options: TransferOptions): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { transferClient }) => {
    const request = { ...options, url: '/layers/parts', source: file, mimeType: MIME_TYPE, fields: {} };
    return (await transferClient.uploadFile<{ partId: string }>(request)).partId;
  };
}

/** Sends `file` with those of `sidecarFiles` that belong to it. An empty `replacedLayerId` creates a layer. */
export function uploadLayerFile(
  file: PickedFile,
  sidecarFiles: readonly PickedFile[],
  fields: LayerFields,
  { replacedLayerId, partIds, ...options }: TransferOptions & { replacedLayerId: string; partIds: string[] },
): AppThunk {
  return async (_dispatch, _getState, { transferClient, services }) => {
    const sidecars = await readSidecars(file.name, sidecarFiles, services.files.readHead);
    await transferClient.uploadFile({
      ...options,
      url: '/layers',
      source: file,
      mimeType: MIME_TYPE,
      fields: {
        ...fields,
        ...sidecars,
        acquiredAt: fields.acquiredAt ?? '',
        layerId: replacedLayerId,
        partIds: partIds.join(),
      },
    });
  };
}

export function answerLayerQuestion(layerIds: readonly string[], answers: LayerAnswers): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    for (const layerId of layerIds) await apiClient.post(`/layers/${layerId}/answers`, answers);
  };
}

export function editLayer(layerId: string, fields: LayerFields): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    await apiClient.patch(`/layers/${layerId}`, fields);
  };
}

export function deleteLayer(layerId: string): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    await apiClient.delete(`/layers/${layerId}`);
  };
}

import { EXPORT_FORMATS, type ExportFormat, TEXT_SERIALIZERS } from '@latvus/domain/exports/exportFormats.ts';
import {
  createExportTable,
  type ExportContent,
  type ExportRecords,
  type ExportTable,
} from '@latvus/domain/exports/exportTables.ts';
import { getDefinition, PROPERTY_ENTITIES } from '@latvus/domain/records/entityAccess.ts';

import { getExportDirectory } from '../../services/storage/storagePaths.ts';
import { createFileName } from '../../utils/fileName.ts';
import { selectPropertyRecords, selectRecord } from '../records/recordSelectors.ts';
import { selectAccountDirectory } from '../core/sessionSelectors.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';

/** Covers sending a large property's boundaries over a slow mobile connection. */
const EXPORT_TIMEOUT_MS = 180_000;

export function selectExportRecords(state: RootState, propertyId: string): ExportRecords {
  const entries = PROPERTY_ENTITIES.flatMap((entity) => {
    const { exportContent } = getDefinition(entity);
    return exportContent ? [[exportContent, selectPropertyRecords(state, entity, propertyId)]] : [];
  });
  return Object.fromEntries(entries) as ExportRecords;
}

function serializeTable(table: ExportTable, format: ExportFormat): AppThunk<Promise<Uint8Array>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const serializeText = TEXT_SERIALIZERS[format];
    if (serializeText) return new TextEncoder().encode(serializeText(table));
    const { data } = await apiClient.post<ArrayBuffer>('/exports', table, {
      params: { format },
      timeout: EXPORT_TIMEOUT_MS,
      responseType: 'arraybuffer',
    });
    return new Uint8Array(data);
  };
}

/** `title` is the file's name without its extension. */
export function shareTable(table: ExportTable, format: ExportFormat, title: string): AppThunk {
  return async (dispatch, getState, { services: { files, documents } }) => {
    const directory = getExportDirectory(selectAccountDirectory(getState()));
    const bytes = await dispatch(serializeTable(table, format));
    const { extension, mimeType } = EXPORT_FORMATS[format];
    const path = `${directory}/${createFileName(title, extension)}`;
    // The receiving app may read a file after the share sheet has closed, so it is kept until the next export.
    await files.deletePath(directory);
    await files.writeBytes(path, bytes);
    await documents.shareFile(path, mimeType);
  };
}

/** Exports the records as this phone has them, including changes that are not yet synced. */
export function shareExport(propertyId: string, content: ExportContent, format: ExportFormat): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const table = createExportTable(content, selectExportRecords(getState(), propertyId), clock.now());
    const propertyName = selectRecord(getState(), 'property', propertyId)?.name ?? '';
    await dispatch(shareTable(table, format, `${propertyName} ${content}`));
  };
}

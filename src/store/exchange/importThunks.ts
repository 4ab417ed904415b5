import { IMPORT_SIZE_MESSAGE, type ImportPreview, type PreviewOptions } from '@latvus/domain/imports/importPreview.ts';
import { readBoundary } from '@latvus/domain/imports/readBoundary.ts';
import { MAX_IMPORT_BYTES } from '@latvus/domain/limits.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import type { PickedFile } from '../../types/fileServices.ts';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop.ts';
import type { AppThunk } from '../core/storeTypes.ts';

export interface PreviewProgress {
  phase: 'uploading' | 'reading' | 'checking';
  fraction: number;
}

export interface PreviewRequest {
  file: PickedFile;
  options: PreviewOptions;
}

const VALIDATION_BATCH_SIZE = 100;
const UPLOAD_FRACTION = 0.6;

/** Has the server read the file, then validates its boundaries in batches so that the screen stays responsive. */
export function loadImportPreview(
  { file, options }: PreviewRequest,
  signal: AbortSignal,
  onProgress: (progress: PreviewProgress) => void,
): AppThunk<Promise<ImportPreview>> {
  return async (_dispatch, _getState, { transferClient }) => {
    if (file.sizeBytes > MAX_IMPORT_BYTES) throw new RuleError('fileTooLarge', IMPORT_SIZE_MESSAGE);
    const preview = await transferClient.uploadFile<ImportPreview>({
      url: '/imports/preview',
      source: file,
      mimeType: file.mimeType,
      // A phone uploads the picker's cached copy, whose name can be generated.
      fields: { ...options, fileName: file.name },
      signal,
      onProgress: (sentBytes, totalBytes) =>
        onProgress({
          phase: sentBytes < totalBytes ? 'uploading' : 'reading',
          fraction: (UPLOAD_FRACTION * sentBytes) / Math.max(1, totalBytes),
        }),
    });
    const batches = splitIntoBatches(preview.features, VALIDATION_BATCH_SIZE);
    for (const [batchIndex, features] of batches.entries()) {
      if (signal.aborted) break;
      onProgress({
        phase: 'checking',
        fraction: UPLOAD_FRACTION + ((1 - UPLOAD_FRACTION) * batchIndex) / batches.length,
      });
      await yieldToEventLoop();
      features.forEach(readBoundary);
    }
    return preview;
  };
}

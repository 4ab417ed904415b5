import { findOverlappingPairs } from '@latvus/domain/compartments/overlap.ts';
import { IMPORT_SIZE_MESSAGE, type ImportPreview, type PreviewOptions } from '@latvus/domain/imports/importPreview.ts';
import { listSourceAreas } from '@latvus/domain/imports/rows/standSelection.ts';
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
const PASS_COUNT = 2;

/** Has the server read the file, then fills the caches of boundary checks and overlaps in batches that keep the screen responsive. */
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
    async function checkInBatches<Item>(
      items: readonly Item[],
      passIndex: number,
      checkBatch: (batch: Item[]) => unknown,
    ): Promise<void> {
      const batches = splitIntoBatches(items, VALIDATION_BATCH_SIZE);
      for (const [batchIndex, batch] of batches.entries()) {
        if (signal.aborted) return;
        const checkedFraction = (passIndex + batchIndex / batches.length) / PASS_COUNT;
        onProgress({ phase: 'checking', fraction: UPLOAD_FRACTION + (1 - UPLOAD_FRACTION) * checkedFraction });
        await yieldToEventLoop();
        checkBatch(batch);
      }
    }

    await checkInBatches(preview.features, 0, listSourceAreas);
    const areas = signal.aborted ? [] : listSourceAreas(preview.features);
    await checkInBatches(areas, 1, (batch) => findOverlappingPairs(areas, batch));
    return preview;
  };
}

import { useEffect, useRef, useState } from 'react';

import {
  LAYER_FILE_TOO_LARGE_MESSAGE,
  type LayerFields,
  MAX_LAYER_FILE_BYTES,
} from '@latvus/domain/layers/layerImport.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { useAppDispatch } from '../../store/core/hooks.ts';
import { uploadLayerFile } from '../../store/layers/layerThunks.ts';
import type { PickedFile } from '../../types/fileServices.ts';

interface LayerUpload {
  /** Null while no upload runs. */
  progressPct: number | null;
  /** Resolves to false when the upload is cancelled, which unmounting also does. */
  uploadLayer: (file: PickedFile, fields: LayerFields, replacedLayerId?: string) => Promise<boolean>;
  cancelUpload: () => void;
}

export function useLayerUpload(): LayerUpload {
  const dispatch = useAppDispatch();
  const [progressPct, setProgressPct] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function uploadLayer(file: PickedFile, fields: LayerFields, replacedLayerId = ''): Promise<boolean> {
    if (file.sizeBytes > MAX_LAYER_FILE_BYTES) throw new RuleError('fileTooLarge', LAYER_FILE_TOO_LARGE_MESSAGE);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgressPct(0);
    try {
      await dispatch(
        uploadLayerFile(file, fields, replacedLayerId, {
          onProgress: (sentBytes, totalBytes) =>
            setProgressPct(Math.floor((100 * sentBytes) / Math.max(1, totalBytes))),
          signal,
        }),
      );
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgressPct(null);
    }
    return !signal.aborted;
  }

  return { progressPct, uploadLayer, cancelUpload: () => controllerRef.current?.abort() };
}

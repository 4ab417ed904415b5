import { useEffect, useRef, useState } from 'react';

import {
  LAYER_FILE_TOO_LARGE_MESSAGE,
  type LayerFields,
  MAX_LAYER_FILE_BYTES,
} from '@latvus/domain/layers/layerImport.ts';
import { isSidecarName, removeExtension } from '@latvus/domain/layers/sidecarFiles.ts';
import { MAX_NAME_LENGTH } from '@latvus/domain/limits.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { useAppDispatch } from '../../store/core/hooks.ts';
import { uploadLayerFile } from '../../store/layers/layerThunks.ts';
import type { PickedFile } from '../../types/fileServices.ts';
import { t } from '../../i18n/i18n.ts';

interface LayerUpload {
  /** The chosen files that become layers. A file that has been sent leaves the list, so a retry does not repeat it. */
  files: PickedFile[];
  totalBytes: number;
  /** Several files were chosen, and each layer takes its file's name. */
  isBatch: boolean;
  setPickedFiles: (files: PickedFile[]) => void;
  /** Null while no upload runs. */
  progressPct: number | null;
  /** Resolves to false when the upload is cancelled, which unmounting also does. */
  uploadFiles: (fields: LayerFields, replacedLayerId?: string) => Promise<boolean>;
  cancelUpload: () => void;
}

export function useLayerUpload(): LayerUpload {
  const dispatch = useAppDispatch();
  const [pickedFiles, setPickedFiles] = useState<PickedFile[]>([]);
  const [sentFiles, setSentFiles] = useState<PickedFile[]>([]);
  const [progressPct, setProgressPct] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const layerFiles = pickedFiles.filter(({ name }) => !isSidecarName(name));
  const files = layerFiles.filter((file) => !sentFiles.includes(file));
  const totalBytes = files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const isBatch = layerFiles.length > 1;

  async function uploadFiles(fields: LayerFields, replacedLayerId = ''): Promise<boolean> {
    if (files.length === 0) throw new RuleError('missingFile', t('layers:editor.missingFile'));
    if (isBatch && replacedLayerId) throw new RuleError('tooManyFiles', t('layers:editor.oneReplacement'));
    if (files.some(({ sizeBytes }) => sizeBytes > MAX_LAYER_FILE_BYTES))
      throw new RuleError('fileTooLarge', LAYER_FILE_TOO_LARGE_MESSAGE);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let finishedBytes = 0;
    const onProgress = (sentBytes: number): void =>
      setProgressPct(Math.min(100, Math.floor((100 * (finishedBytes + sentBytes)) / Math.max(1, totalBytes))));
    try {
      for (const file of files) {
        onProgress(0);
        const name = isBatch ? removeExtension(file.name).slice(0, MAX_NAME_LENGTH) : fields.name;
        await dispatch(
          uploadLayerFile(file, pickedFiles, { ...fields, name }, replacedLayerId, { onProgress, signal }),
        );
        finishedBytes += file.sizeBytes;
        setSentFiles((previousFiles) => [...previousFiles, file]);
      }
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgressPct(null);
    }
    return !signal.aborted;
  }

  return {
    files,
    totalBytes,
    isBatch,
    setPickedFiles,
    progressPct,
    uploadFiles,
    cancelUpload: () => controllerRef.current?.abort(),
  };
}

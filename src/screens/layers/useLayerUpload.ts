import { useEffect, useRef, useState } from 'react';

import {
  LAYER_FILE_TOO_LARGE_MESSAGE,
  type LayerFields,
  MAX_LAYER_FILE_BYTES,
  MAX_SCAN_FILE_COUNT,
} from '@latvus/domain/layers/layerImport.ts';
import { LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';
import { groupLayerFiles, isLaserFileName, removeExtension } from '@latvus/domain/layers/sidecarFiles.ts';
import { MAX_NAME_LENGTH } from '@latvus/domain/limits.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { hasStatus } from '../../services/api/ApiError.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { uploadLayerFile, uploadLayerPart } from '../../store/layers/layerThunks.ts';
import type { PickedFile } from '../../types/fileServices.ts';
import { t } from '../../i18n/i18n.ts';

interface LayerUpload {
  /** The chosen files that become layers. A file that has been sent leaves the list, so a retry does not repeat it. */
  files: PickedFile[];
  totalBytes: number;
  /** The files make several layers, and each takes its file's name. */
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
  // A retry after a lost connection does not repeat the files of a scan that have arrived.
  const partIdByFileRef = useRef(new Map<PickedFile, string>());
  const allGroups = groupLayerFiles(pickedFiles);
  const groups = allGroups.filter(([file]) => !sentFiles.includes(file));
  const files = groups.flat();
  const totalBytes = files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const isBatch = allGroups.length > 1;

  async function uploadFiles(fields: LayerFields, replacedLayerId = ''): Promise<boolean> {
    if (files.length === 0) throw new RuleError('missingFile', t('layers:editor.missingFile'));
    if (isBatch && replacedLayerId) throw new RuleError('tooManyFiles', t('layers:editor.oneReplacement'));
    if (files.some(({ sizeBytes }) => sizeBytes > MAX_LAYER_FILE_BYTES))
      throw new RuleError('fileTooLarge', LAYER_FILE_TOO_LARGE_MESSAGE);
    if (files.some(({ name }) => isLaserFileName(name)) && !LAYER_KINDS[fields.kind].hasHeights)
      throw new RuleError('scanKind', t('layerRules:file.scanKind'));
    if (groups.some(({ length }) => length > MAX_SCAN_FILE_COUNT))
      throw new RuleError('tooManyFiles', t('layers:editor.tooManyScanFiles', { maxCount: MAX_SCAN_FILE_COUNT }));
    const partIdByFile = partIdByFileRef.current;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let finishedBytes = 0;
    const onProgress = (sentBytes: number): void =>
      setProgressPct(Math.min(100, Math.floor((100 * (finishedBytes + sentBytes)) / Math.max(1, totalBytes))));
    try {
      for (const [file, ...parts] of groups) {
        onProgress(0);
        const partIds = [];
        for (const part of parts) {
          const partId = partIdByFile.get(part) ?? (await dispatch(uploadLayerPart(part, { onProgress, signal })));
          partIdByFile.set(part, partId);
          partIds.push(partId);
          finishedBytes += part.sizeBytes;
        }
        const name = isBatch ? removeExtension(file.name).slice(0, MAX_NAME_LENGTH) : fields.name;
        await dispatch(
          uploadLayerFile(file, pickedFiles, { ...fields, name }, { replacedLayerId, partIds, onProgress, signal }),
        );
        finishedBytes += file.sizeBytes;
        setSentFiles((previousFiles) => [...previousFiles, file]);
      }
    } catch (error) {
      if (hasStatus(error, 410)) partIdByFile.clear();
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

import { useEffect, useRef, useState } from 'react';

import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';

import { useAppDispatch } from '../../store/core/hooks.ts';
import { loadImportPreview, type PreviewProgress, type PreviewRequest } from '../../store/exchange/importThunks.ts';

type PreviewOutcome = { progress: PreviewProgress } | { error: unknown } | { preview: ImportPreview };

interface PreviewLoader {
  /** Null until a file is chosen. */
  state: (PreviewRequest & PreviewOutcome) | null;
  loadPreview: (request: PreviewRequest) => void;
  clearPreview: () => void;
}

export function useImportPreview(): PreviewLoader {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<PreviewLoader['state']>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function clearPreview(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  function loadPreview(request: PreviewRequest): void {
    clearPreview();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function setOutcome(outcome: PreviewOutcome): void {
      if (!signal.aborted) setState({ ...request, ...outcome });
    }
    setOutcome({ progress: { phase: 'uploading', fraction: 0 } });
    dispatch(loadImportPreview(request, signal, (progress) => setOutcome({ progress }))).then(
      (preview) => setOutcome({ preview }),
      (error: unknown) => setOutcome({ error }),
    );
  }

  return { state, loadPreview, clearPreview };
}

import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import { calculateBackoffMs } from '../../services/api/retryPolicy.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { loadPhotoPath } from '../../store/media/photoThunks.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';

/** A record reaches colleagues before its photos do, so a failed download is retried while the photo is on screen. */
export function usePhotoUri(photoKey: string): { uri: string | null; statusText: string } {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [uri, setUri] = useState<string | null>(null);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (uri || (failureCount > 0 && !isOnline)) return undefined;
    const loadUri = (): void =>
      void dispatch(loadPhotoPath(photoKey))
        .then(files.getImageUri)
        .then(setUri, () => setFailureCount(failureCount + 1));
    const timer = setTimeout(loadUri, failureCount > 0 ? calculateBackoffMs(failureCount) : 0);
    return () => clearTimeout(timer);
  }, [dispatch, files, photoKey, uri, failureCount, isOnline]);

  return {
    uri,
    statusText:
      failureCount === 0
        ? t('common:photos.loading')
        : isOnline
          ? t('common:photos.notUploaded')
          : t('common:photos.needsConnection'),
  };
}

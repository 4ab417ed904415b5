import type { ReactElement } from 'react';

import { estimateDownloadBytes } from '@latvus/domain/layers/offlineRegion.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useLoadedProperties } from '../../hooks/useLoadedProperties.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { defineMapDownload, selectMissingRegions } from '../../store/layers/offlineMapSelectors.ts';
import { downloadOfflineMap } from '../../store/layers/offlineMapThunks.ts';
import { selectStoredValue } from '../../store/core/storedValues.ts';
import { formatBytes } from '../../utils/formatBytes.ts';
import { t } from '../../i18n/i18n.ts';

/** Shows the size of the property's missing tiles, and downloads them. Renders nothing when none are missing. */
export function MapDownloadButton({ propertyId, name }: { propertyId: string; name: string }): ReactElement | null {
  const store = useAppStore();
  const { showMessage } = useFeedback();
  const { isLoaded } = useLoadedProperties([propertyId]);
  const missingRegions = useAppSelector((state) => (isLoaded ? selectMissingRegions(state, propertyId) : undefined));
  if (!missingRegions?.length) return null;
  const sizeText = formatBytes(estimateDownloadBytes(missingRegions));

  async function downloadMap(): Promise<void> {
    await store.dispatch(downloadOfflineMap(propertyId));
    const download = selectStoredValue(store.getState(), defineMapDownload(propertyId));
    if (!download.isRunning && download.errorMessage) showMessage(`${name}: ${download.errorMessage}`);
  }

  return (
    <AppButton
      label={sizeText}
      accessibilityLabel={t('layers:offline.downloadNamed', { size: sizeText, name })}
      icon="download"
      variant="text"
      onPress={downloadMap}
    />
  );
}

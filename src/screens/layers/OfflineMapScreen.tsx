import type { ReactElement } from 'react';

import { estimateDownloadBytes, OFFLINE_MARGIN_M } from '@latvus/domain/layers/offlineRegion.ts';
import { formatCount, formatNumber } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { ProgressRow } from '../../components/ProgressRow.tsx';
import { Screen } from '../../components/Screen.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useByteCount } from '../../hooks/useByteCount.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import {
  defineMapDownload,
  type OfflineMapStatus,
  offlinePropertyIdsValue,
  selectMissingRegions,
  selectOfflineMapStatus,
  selectPlannedRegions,
  selectTileDirectory,
} from '../../store/layers/offlineMapSelectors.ts';
import { cancelMapDownload, deleteOfflineMap, downloadOfflineMap } from '../../store/layers/offlineMapThunks.ts';
import { selectContentBounds } from '../../store/compartments/propertySelectors.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';
import { formatBytes } from '../../utils/formatBytes.ts';
import { formatMeasuredBytes, OFFLINE_STATUS_PILLS } from './layerText.ts';
import { OfflineRegionList } from './OfflineRegionList.tsx';

const DOWNLOAD_LABELS: Partial<Record<OfflineMapStatus, string>> = {
  none: 'Download map for this property',
  paused: 'Resume download',
  outdated: 'Update map',
};

export function OfflineMapScreen({ route, navigation }: ScreenProps<'OfflineMap'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const { formatQuantity } = useUnits();
  const name = useAppSelector((state) => selectRecord(state, 'property', propertyId)?.name ?? 'Deleted property');
  const hasArea = useAppSelector((state) => selectContentBounds(state, propertyId) !== null);
  const status = useAppSelector((state) => selectOfflineMapStatus(state, propertyId));
  const plannedRegions = useAppSelector((state) => selectPlannedRegions(state, propertyId));
  const missingRegions = useAppSelector((state) => selectMissingRegions(state, propertyId));
  const isOnline = useAppSelector(selectIsOnline);
  const directory = useAppSelector((state) => selectTileDirectory(state, propertyId));
  const [download] = useStoredValue(defineMapDownload(propertyId));
  const isStored = useStoredValue(offlinePropertyIdsValue)[0].includes(propertyId);
  const storedBytes = useByteCount(directory, `${status} ${isStored} ${missingRegions.length}`);
  const downloadLabel = missingRegions.length > 0 && DOWNLOAD_LABELS[status];

  async function confirmDeletion(): Promise<void> {
    const message = 'Only the map tiles leave this phone. Compartments and other records stay.';
    if (
      await requestConfirmation({
        title: 'Delete the offline map?',
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      await dispatch(deleteOfflineMap(propertyId));
    }
  }

  const footer = download.isRunning ? (
    <>
      <ProgressRow
        label={`${formatNumber(download.finishedCount)} of ${formatCount(download.totalCount, 'tile')}. Keep the app open.`}
        fraction={download.finishedCount / Math.max(1, download.totalCount)}
      />
      <AppButton label="Cancel download" variant="secondary" onPress={() => dispatch(cancelMapDownload(propertyId))} />
    </>
  ) : (
    downloadLabel && (
      <>
        {!isOnline && <InlineMessage tone="warning" message="You are offline. Connect to download the map." />}
        {isOnline && download.errorMessage !== null && <InlineMessage tone="error" message={download.errorMessage} />}
        <AppButton
          label={downloadLabel}
          icon="download"
          isDisabled={!isOnline}
          onPress={() => void dispatch(downloadOfflineMap(propertyId))}
        />
      </>
    )
  );

  return (
    <Screen footer={footer}>
      <ListCard
        title={name}
        subtitle={`Covers the property and ${formatQuantity(OFFLINE_MARGIN_M, 'length')} around it. Records always work offline.`}
        tone={OFFLINE_STATUS_PILLS[status].tone}
        pills={<StatusPill {...OFFLINE_STATUS_PILLS[status]} />}
      />
      <FigureGrid>
        {missingRegions.length > 0 && (
          <FigureTile
            caption="Download size"
            tone="information"
            value={formatBytes(estimateDownloadBytes(missingRegions))}
          />
        )}
        <FigureTile caption="Storage used" value={formatMeasuredBytes(storedBytes)} />
      </FigureGrid>
      <OfflineRegionList plannedRegions={plannedRegions} missingRegions={missingRegions} />
      {plannedRegions.length === 0 && (
        <EmptyState
          icon="layers-off-outline"
          title="Nothing to download yet"
          message={
            hasArea
              ? 'No map layer covers this property. A team admin can add one.'
              : 'Draw or import compartments first, so that the property has an area.'
          }
        >
          {hasArea && (
            <AppButton label="Map layers" variant="secondary" onPress={() => navigation.navigate('MapLayers')} />
          )}
        </EmptyState>
      )}
      {isStored && (
        <AppButton label="Delete offline map" variant="destructive" icon="delete-outline" onPress={confirmDeletion} />
      )}
    </Screen>
  );
}

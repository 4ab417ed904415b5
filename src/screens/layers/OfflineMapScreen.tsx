import type { ReactElement } from 'react';

import { estimateDownloadBytes, OFFLINE_MARGIN_M } from '@latvus/domain/layers/offlineRegion.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { HeaderAction } from '../../components/HeaderAction.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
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
import { formatMeasuredBytes, getOfflineStatusPill } from './layerText.ts';
import { OfflineRegionList } from './OfflineRegionList.tsx';
import { t } from '../../i18n/i18n.ts';
import { TransferProgress } from './TransferProgress.tsx';

export function OfflineMapScreen({ route, navigation }: ScreenProps<'OfflineMap'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const { formatQuantity } = useUnits();
  const name = useAppSelector(
    (state) => selectRecord(state, 'property', propertyId)?.name ?? t('layers:offline.deletedProperty'),
  );
  const hasArea = useAppSelector((state) => selectContentBounds(state, propertyId) !== null);
  const status = useAppSelector((state) => selectOfflineMapStatus(state, propertyId));
  const plannedRegions = useAppSelector((state) => selectPlannedRegions(state, propertyId));
  const missingRegions = useAppSelector((state) => selectMissingRegions(state, propertyId));
  const isOnline = useAppSelector(selectIsOnline);
  const directory = useAppSelector((state) => selectTileDirectory(state, propertyId));
  const [download] = useStoredValue(defineMapDownload(propertyId));
  const isStored = useStoredValue(offlinePropertyIdsValue)[0].includes(propertyId);
  const storedBytes = useByteCount(directory, `${status} ${isStored} ${missingRegions.length}`);
  const downloadLabel =
    missingRegions.length > 0 &&
    status !== 'ready' &&
    status !== 'downloading' &&
    t(`layers:offline.actions.${status}`);

  async function confirmDeletion(): Promise<void> {
    const message = t('layers:offline.deletionEffect');
    if (
      await requestConfirmation({
        title: t('layers:offline.deletionTitle'),
        message,
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      await dispatch(deleteOfflineMap(propertyId));
    }
  }

  const footer = download.isRunning ? (
    <TransferProgress
      label={t('layers:offline.progress', { finishedCount: download.finishedCount, count: download.totalCount })}
      fraction={download.finishedCount / Math.max(1, download.totalCount)}
      cancelLabel={t('layers:offline.cancel')}
      onCancel={() => dispatch(cancelMapDownload(propertyId))}
    />
  ) : (
    downloadLabel && (
      <>
        {!isOnline && <InlineMessage tone="warning" message={t('layers:offline.needsConnection')} />}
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
        subtitle={t('layers:offline.coverage', { margin: formatQuantity(OFFLINE_MARGIN_M, 'length') })}
        tone={getOfflineStatusPill(status).tone}
        pills={<StatusPill {...getOfflineStatusPill(status)} />}
      />
      <FigureGrid>
        {missingRegions.length > 0 && (
          <FigureTile
            caption={t('layers:offline.downloadSize')}
            tone="information"
            value={formatBytes(estimateDownloadBytes(missingRegions))}
          />
        )}
        <FigureTile caption={t('layers:storage.used')} value={formatMeasuredBytes(storedBytes)} />
      </FigureGrid>
      <OfflineRegionList plannedRegions={plannedRegions} missingRegions={missingRegions} />
      {plannedRegions.length === 0 && (
        <EmptyState
          icon="layers-off-outline"
          title={t('layers:offline.emptyTitle')}
          message={hasArea ? t('layers:offline.noLayer') : t('layers:offline.noArea')}
        >
          {hasArea && (
            <AppButton
              label={t('layers:mapLayers')}
              variant="secondary"
              onPress={() => navigation.navigate('MapLayers')}
            />
          )}
        </EmptyState>
      )}
      {isStored && <HeaderAction label={t('layers:offline.delete')} onPress={confirmDeletion} />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCoveredRanges } from '@latvus/domain/layers/tileCoverage.ts';

import { AppText } from '../../components/AppText.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useLayersInView } from '../../hooks/map/useLayersInView.ts';
import { useDebouncedViewport } from '../../hooks/map/useMap.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyLayers } from '../../store/layers/layerSettings.ts';
import { selectOfflineMap } from '../../store/layers/offlineMapSelectors.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';
import { colors, radii, spacing } from '../../theme/theme.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { calculateVisibleBounds } from '../../utils/map/mapProjection.ts';
import { t } from '../../i18n/i18n.ts';

/** Says where the visible tiles come from, or that there are none offline. */
export function MapCoverageNotice({ propertyId }: { propertyId: string }): ReactElement {
  const viewport = useDebouncedViewport();
  const layersInView = useLayersInView(propertyId, viewport);
  const layers = useAppSelector((state) => selectPropertyLayers(state, propertyId));
  const missions = useAppSelector((state) => selectPropertyRecords(state, 'flightMission', propertyId));
  const { regions } = useAppSelector((state) => selectOfflineMap(state, propertyId));
  const isOnline = useAppSelector(selectIsOnline);

  const visibleBounds = calculateVisibleBounds(viewport);
  const hasDownloadedTiles = regions.some(
    ({ layer, coverage }) =>
      layers.some(({ id }) => id === layer.id) && listCoveredRanges(coverage, visibleBounds, coverage.zoom).length > 0,
  );
  const hasApproximateLayer = layersInView.some(({ id }) =>
    missions.some(
      ({ orthophotoKey, processingReport }) => orthophotoKey === id && processingReport?.quality === 'approximate',
    ),
  );
  const attribution = joinDetails(...new Set(layersInView.map((layer) => layer.attribution)));

  return (
    <View style={styles.column}>
      {!isOnline && !hasDownloadedTiles && (
        <StatusPill label={t('layers:notice.notAvailableOffline')} tone="warning" icon="map-marker-off-outline" />
      )}
      {hasApproximateLayer && (
        <StatusPill label={t('flightRules:layerName.approximate')} tone="amber" icon="alert-outline" />
      )}
      {attribution !== '' && (
        <AppText variant="secondary" numberOfLines={2} style={styles.attribution}>
          {attribution}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%', alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'none' },
  attribution: { paddingHorizontal: spacing.sm, borderRadius: radii.xs, backgroundColor: colors.card },
});

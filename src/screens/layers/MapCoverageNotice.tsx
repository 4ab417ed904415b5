import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getResultQuality } from '@latvus/domain/flights/resultQuality.ts';
import { listCoveredRanges } from '@latvus/domain/layers/tileCoverage.ts';
import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';

import { AppText } from '../../components/AppText.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useLayersInView } from '../../hooks/map/useLayersInView.ts';
import { useDebouncedViewport } from '../../hooks/map/useMap.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectEnabledLayers, selectPropertyLayers } from '../../store/layers/layerSettings.ts';
import { selectOfflineMap } from '../../store/layers/offlineMapSelectors.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';
import { colors, radii, spacing } from '../../theme/theme.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { calculateVisibleBounds } from '../../utils/map/mapProjection.ts';
import { t } from '../../i18n/i18n.ts';
import { selectIsAdmin } from '../../store/core/sessionSelectors.ts';

/** Says where the visible tiles come from, or why there are none and what to do. */
export function MapCoverageNotice({ propertyId }: { propertyId: string }): ReactElement {
  const viewport = useDebouncedViewport();
  const layersInView = useLayersInView(propertyId, viewport);
  const layers = useAppSelector((state) => selectPropertyLayers(state, propertyId));
  const missions = useAppSelector((state) => selectPropertyRecords(state, 'flightMission', propertyId));
  const { regions } = useAppSelector((state) => selectOfflineMap(state, propertyId));
  const enabledLayers = useAppSelector((state) => selectEnabledLayers(state, propertyId));
  const isAdmin = useAppSelector(selectIsAdmin);
  const isOnline = useAppSelector(selectIsOnline);

  const visibleBounds = calculateVisibleBounds(viewport);
  const downloadedIds = regions
    .filter(({ coverage }) => listCoveredRanges(coverage, visibleBounds, coverage.zoom).length > 0)
    .map(({ layer }) => layer.id);
  const availableLayers = layers.filter(({ id, bounds }) =>
    isOnline ? doBoundsIntersect(bounds, visibleBounds) : downloadedIds.includes(id),
  );
  const isSwitchedOff = availableLayers.length > 0 && !availableLayers.some((layer) => enabledLayers.includes(layer));
  const qualities = missions.flatMap(({ orthophotoKey, processingReport }) =>
    processingReport && layersInView.some(({ id }) => id === orthophotoKey) ? getResultQuality(processingReport) : [],
  );
  const attribution = joinDetails(...new Set(layersInView.map((layer) => layer.attribution)));

  return (
    <View style={styles.column}>
      {isSwitchedOff && (
        <StatusPill
          label={t('layers:notice.switchedOff', { kind: t(`layers:kinds.${availableLayers[0].kind}`) })}
          tone="information"
          icon="layers-off-outline"
        />
      )}
      {isOnline && availableLayers.length === 0 && (
        <StatusPill
          label={t(isAdmin ? 'layers:notice.noMapForAdmin' : 'layers:notice.noMapForMember')}
          tone="information"
          icon="layers-outline"
        />
      )}
      {!isOnline && availableLayers.length === 0 && (
        <StatusPill label={t('layers:notice.notAvailableOffline')} tone="warning" icon="map-marker-off-outline" />
      )}
      {[...new Set(qualities)].map(
        (quality) =>
          quality !== 'aligned' && (
            <StatusPill key={quality} label={t(`missions:results.${quality}`)} tone="amber" icon="alert-outline" />
          ),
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

import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { getPropertyId, getRecordGeometry } from '@latvus/domain/records/entityAccess.ts';

import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { MapCanvas } from '../../components/map/MapCanvas.tsx';
import { RasterLayers } from '../../components/map/layers/RasterLayers.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { t } from '../../i18n/i18n.ts';
import { radii, spacing, tones } from '../../theme/theme.ts';
import { createFeatureCollection } from '../../utils/map/geoJson.ts';

interface VersionMapProps {
  ownVersions: readonly RecordEdit[];
  currentVersions: readonly RecordEdit[];
}

function listGeometries(versions: readonly RecordEdit[]): { geometry: DamageGeometry }[] {
  return versions
    .filter(({ record }) => !record.deleted)
    .flatMap((version) => getRecordGeometry(version) ?? [])
    .map((geometry) => ({ geometry }));
}

/** Renders nothing unless the versions differ in geometry. */
export function VersionMap({ ownVersions, currentVersions }: VersionMapProps): ReactElement | null {
  const own = useMemo(() => createFeatureCollection(listGeometries(ownVersions)), [ownVersions]);
  const current = useMemo(() => createFeatureCollection(listGeometries(currentVersions)), [currentVersions]);
  const bounds = mergeBounds(
    listGeometries([...ownVersions, ...currentVersions]).map(({ geometry }) => calculateBounds(geometry)),
  );
  if (!bounds || JSON.stringify(own) === JSON.stringify(current)) return null;
  return (
    <>
      <MapCanvas initialView={bounds} style={styles.map}>
        <RasterLayers propertyId={getPropertyId(ownVersions[0]) ?? ''} />
        <GeometryLayer id="current-version" data={current} color={tones.information.edge} pointRadiusDp={12} />
        <GeometryLayer id="own-version" data={own} color={tones.warning.edge} pointRadiusDp={6} isDashed />
      </MapCanvas>
      <View style={styles.legend}>
        <StatusPill tone="warning" icon="dots-horizontal" label={t('sync:comparison.ownVersion')} />
        <StatusPill tone="information" icon="minus-thick" label={t('sync:comparison.currentVersion')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: radii.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import type { TableFeature } from '@latvus/domain/imports/importPreview.ts';
import { readBoundary } from '@latvus/domain/imports/readBoundary.ts';

import { AppText } from '../../components/AppText.tsx';
import { CompartmentLayer } from '../../components/map/layers/CompartmentLayer.tsx';
import { MapCanvas } from '../../components/map/MapCanvas.tsx';
import { GeoJsonOverlay } from '../../components/map/layers/MapOverlay.tsx';
import { RasterLayers } from '../../components/map/layers/RasterLayers.tsx';
import { t } from '../../i18n/i18n.ts';
import { mapColors, radii, spacing, tones } from '../../theme/theme.ts';
import type { OverlayLayer } from '../../types/mapView.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { createFeatureCollection } from '../../utils/map/geoJson.ts';

// Thin lines keep a few thousand stands apart in a small map.
const PREVIEW_LAYERS: OverlayLayer[] = [
  { id: 'import-fill', type: 'fill', paint: { 'fill-color': mapColors.selection, 'fill-opacity': 0.5 } },
  {
    id: 'import-line',
    type: 'line',
    paint: { 'line-color': tones.amber.text, 'line-width': ['interpolate', ['linear'], ['zoom'], 10, 0.3, 16, 2] },
  },
];
const PADDING = { top: spacing.sm, right: spacing.sm, bottom: spacing.sm, left: spacing.sm };

interface ImportMapProps {
  propertyId: string;
  features: readonly TableFeature[];
}

/** The file's valid boundaries above the property's compartments. */
export const ImportMap = memo(function ImportMap({ propertyId, features }: ImportMapProps): ReactElement | null {
  const { data, bounds } = useMemo(() => {
    const boundaries = features.map(readBoundary).filter((result) => 'geometry' in result);
    const boundsList = boundaries.map(({ geometry }) => calculateBounds(geometry));
    return { data: createFeatureCollection(boundaries), bounds: mergeBounds(boundsList) };
  }, [features]);
  if (!bounds) return null;

  const center = [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
  return (
    <View style={styles.container}>
      <MapCanvas initialView={bounds} padding={PADDING} style={styles.map}>
        <RasterLayers propertyId={propertyId} />
        <CompartmentLayer propertyId={propertyId} />
        <GeoJsonOverlay id="import" slot="selection" data={data} layers={PREVIEW_LAYERS} />
      </MapCanvas>
      <AppText variant="secondary">{t('exchange:review.center', { position: formatPosition(center) })}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  map: { height: 250, borderRadius: radii.md },
});

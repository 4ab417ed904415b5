import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  calculateAreaBounds,
  filterSelected,
  type SourceArea,
  type StandSelection,
} from '@latvus/domain/imports/rows/standSelection.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { MapCanvas } from '../../components/map/MapCanvas.tsx';
import { t } from '../../i18n/i18n.ts';
import { radii, spacing } from '../../theme/theme.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { SourceLayers } from './SourceLayers.tsx';

const PADDING = { top: spacing.sm, right: spacing.sm, bottom: spacing.sm, left: spacing.sm };

interface ImportMapProps {
  property: Property;
  areas: readonly SourceArea[];
  selection: StandSelection;
  onOpenPicker: () => void;
}

export function ImportMap({ property, areas, selection, onOpenPicker }: ImportMapProps): ReactElement | null {
  const selectedAreas = useMemo(() => filterSelected(areas, selection), [areas, selection]);
  const bounds = useMemo(() => calculateAreaBounds(selectedAreas), [selectedAreas]);
  if (!bounds) return null;

  const center = [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
  return (
    <View style={styles.container}>
      <MapCanvas initialView={bounds} padding={PADDING} style={styles.map}>
        <SourceLayers property={property} areas={areas} selectedAreas={selectedAreas} />
      </MapCanvas>
      <AppText variant="secondary">{t('exchange:review.center', { position: formatPosition(center) })}</AppText>
      {areas.length > 1 && (
        <AppButton
          label={t('exchange:picker.open', { selected: selectedAreas.length, total: areas.length })}
          icon="selection-drag"
          variant="secondary"
          onPress={onOpenPicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  map: { height: 220, borderRadius: radii.md },
});

import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCompartmentAt } from '@latvus/domain/compartments/findCompartmentAt.ts';
import { findAreasInside, type SourceArea } from '@latvus/domain/imports/rows/standSelection.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { ZoomControls } from '../../components/map/controls/ZoomControls.tsx';
import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { useMapPress } from '../../hooks/map/useMap.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { colors, spacing } from '../../theme/theme.ts';
import { createFeatureCollection } from '../../utils/map/geoJson.ts';
import { SourceLayers } from './SourceLayers.tsx';
import type { StandSelectionEditor } from './useStandSelection.ts';

interface StandPickerMapProps {
  property: Property;
  areas: readonly SourceArea[];
  editor: StandSelectionEditor;
  /** A tap adds a vertex to the outline, instead of toggling the stand under it. */
  isDrawing: boolean;
}

export function StandPickerMap({ property, areas, editor, isDrawing }: StandPickerMapProps): ReactElement {
  const { selectedAreas, outline, replaceAreas } = editor;
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', property.id));
  const outlineData = useMemo(
    () =>
      createFeatureCollection([
        ...outline.map((coordinates) => ({ geometry: { type: 'Point' as const, coordinates } })),
        ...(outline.length > 1
          ? [{ geometry: { type: 'LineString' as const, coordinates: [...outline, outline[0]] } }]
          : []),
      ]),
    [outline],
  );
  useMapPress((position) => {
    if (isDrawing) return editor.addVertex(position);
    const area = findCompartmentAt(areas, position);
    if (area) editor.toggleAreas([area]);
  });

  function selectPropertyAreas(): void {
    replaceAreas(
      findAreasInside(areas, property.boundary ? [property.boundary] : compartments.map(({ geometry }) => geometry)),
    );
  }

  return (
    <>
      <SourceLayers property={property} areas={areas} selectedAreas={selectedAreas} />
      <GeometryLayer
        id="outline"
        slot="sketch"
        data={outlineData}
        color={colors.green}
        fillOpacity={0}
        pointRadiusDp={5}
      />
      <View style={styles.zoom}>
        <ZoomControls />
      </View>
      <MapToolbar>
        <ToolButton icon="undo" label={t('common:undo')} isDisabled={!editor.canUndo} onPress={editor.undoStep} />
        <ToolButton
          icon="vector-square"
          label={t('exchange:picker.inProperty')}
          isDisabled={!property.boundary && compartments.length === 0}
          onPress={selectPropertyAreas}
        />
        <ToolButton icon="select-all" label={t('common:all')} onPress={() => replaceAreas(areas)} />
        <ToolButton icon="eraser" label={t('exchange:picker.clear')} onPress={() => replaceAreas([])} />
      </MapToolbar>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

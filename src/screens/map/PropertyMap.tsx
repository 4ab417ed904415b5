import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { MessageSlot } from '../../components/MessageSlot.tsx';
import { MapCanvas } from '../../components/map/MapCanvas.tsx';
import { MapFontScale } from '../../components/map/MapFontScale.tsx';
import { useMaxSheetHeight } from '../../components/Sheet.tsx';
import type { MapMode } from '../../navigation/params/propertyParams.ts';
import { useHardwareBack } from '../../hooks/useHardwareBack.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { lastCameraPreference } from '../../store/core/preferences.ts';
import { selectContentBounds } from '../../store/compartments/propertySelectors.ts';
import { selectStoredValue } from '../../store/core/storedValues.ts';
import { spacing, zIndices } from '../../theme/theme.ts';
import { DRAWING_ZOOM } from '../../utils/map/mapProjection.ts';
import { BeforeAfterControl } from '../layers/BeforeAfterControl.tsx';
import { LayerPanel } from '../layers/LayerPanel.tsx';
import { MapCoverageNotice } from '../layers/MapCoverageNotice.tsx';
import { BrowseMode } from './BrowseMode.tsx';
import { CameraTracker } from './CameraTracker.tsx';
import { CoordinatesCard } from './CoordinatesCard.tsx';
import { MapControls } from './MapControls.tsx';
import { MAP_MODES } from './mapModes.ts';
import { getSheetPadding, MAP_PADDING } from './mapPadding.ts';
import { PropertyLayers } from './PropertyLayers.tsx';
import { SyncBanner } from './SyncBanner.tsx';
import { useSheetRecord } from './useSheetRecord.ts';

/** Central Finland, until there is a GPS position or an earlier view. */
const DEFAULT_CENTER = [25, 62];

interface PropertyMapProps {
  property: Property;
  mode: MapMode | undefined;
  recordId: string | undefined;
  focusBounds: Bounds | undefined;
  onChangeMode: (mode?: MapMode, recordId?: string) => void;
}

export function PropertyMap({ property, mode, recordId, focusBounds, onChangeMode }: PropertyMapProps): ReactElement {
  const store = useAppStore();
  const [isLayerPanelOpen, setIsLayerPanelOpen] = useState(false);
  const contentBounds = useAppSelector((state) => selectContentBounds(state, property.id), shallowEqual);
  const lastCenter = selectStoredValue(store.getState(), lastCameraPreference)?.center ?? DEFAULT_CENTER;
  const isSheetOpen = useSheetRecord(recordId) !== undefined && !mode;
  const maxSheetHeight = useMaxSheetHeight();
  const selectFeature = (selectedRecordId?: string): void => onChangeMode(undefined, selectedRecordId);
  const closeLayerPanel = (): void => setIsLayerPanelOpen(false);
  const ActiveMode = mode && MAP_MODES[mode].Component;
  useHardwareBack(isLayerPanelOpen ? closeLayerPanel : mode || recordId ? selectFeature : null);

  return (
    <MapCanvas
      initialView={focusBounds ?? contentBounds ?? { center: lastCenter, zoom: DRAWING_ZOOM }}
      padding={MAP_PADDING}
      initialPadding={isSheetOpen && focusBounds ? getSheetPadding(maxSheetHeight) : MAP_PADDING}
    >
      <PropertyLayers property={property} />
      <CameraTracker contentBounds={contentBounds} focusBounds={focusBounds} />
      <View style={styles.statusColumn}>
        {/* A short screen has little map left above a sheet. */}
        {!(isSheetOpen && maxSheetHeight > 0) && <CoordinatesCard />}
        <BeforeAfterControl propertyId={property.id} />
        <MapFontScale>
          <MessageSlot style={styles.message} />
          <SyncBanner propertyId={property.id} />
          <MapCoverageNotice propertyId={property.id} />
        </MapFontScale>
      </View>
      <MapControls
        onOpenLayers={() => setIsLayerPanelOpen(!isLayerPanelOpen)}
        onStartMode={mode ? undefined : onChangeMode}
      />
      {ActiveMode ? (
        <ActiveMode key={recordId} propertyId={property.id} recordId={recordId} onExit={selectFeature} />
      ) : (
        <BrowseMode propertyId={property.id} selectedRecordId={recordId} onSelect={selectFeature} />
      )}
      {isLayerPanelOpen && <LayerPanel propertyId={property.id} onClose={closeLayerPanel} />}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  statusColumn: {
    position: 'absolute',
    zIndex: zIndices.mapControl,
    top: spacing.sm,
    left: spacing.sm,
    right: MAP_PADDING.right,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  message: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapControlButton, MapControlGroup } from '../../components/map/controls/MapControlGroup.tsx';
import { ZoomControls } from '../../components/map/controls/ZoomControls.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useMap } from '../../hooks/map/useMap.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import type { MapMode } from '../../navigation/params/propertyParams.ts';
import { spacing, zIndices } from '../../theme/theme.ts';
import { DRAWING_ZOOM } from '../../utils/map/mapProjection.ts';
import { listModes } from './mapModes.ts';

function LocateButton(): ReactElement {
  const map = useMap();
  const { permission, fix } = usePosition();
  const { appLifecycle } = useServices();
  const { showMessage } = useFeedback();

  function showPosition(): void {
    if (fix) map.moveCamera({ center: fix.position, zoom: Math.max(map.viewport.getValue().zoom, DRAWING_ZOOM) });
    else if (permission === 'granted') showMessage(t('map:gps.waitingHint'));
    else
      showMessage(t('map:gps.denied'), {
        label: t('map:gps.openSettings'),
        onPress: appLifecycle.openSystemSettings,
      });
  }

  return (
    <MapControlButton
      icon={fix ? 'crosshairs-gps' : 'crosshairs-question'}
      label={t('map:controls.showPosition')}
      onPress={showPosition}
    />
  );
}

function ToolMenuButton({ onStartMode }: { onStartMode: (mode: MapMode) => void }): ReactElement {
  const { requestChoice } = useFeedback();

  async function chooseTool(): Promise<void> {
    const choices = listModes('control').map(({ mode, icon, label }) => ({ value: mode, icon, label }));
    const mode = await requestChoice({ title: t('map:controls.tools'), choices });
    if (mode) onStartMode(mode);
  }

  return <MapControlButton icon="pencil-ruler" label={t('map:controls.tools')} onPress={chooseTool} />;
}

interface MapControlsProps {
  onOpenLayers: () => void;
  /** Undefined while a mode is active. */
  onStartMode?: (mode: MapMode) => void;
}

export function MapControls({ onOpenLayers, onStartMode }: MapControlsProps): ReactElement {
  return (
    <View style={styles.column}>
      <MapControlGroup>
        <MapControlButton icon="layers-outline" label={t('map:controls.layers')} onPress={onOpenLayers} />
        <LocateButton />
      </MapControlGroup>
      <ZoomControls />
      {onStartMode && (
        <MapControlGroup>
          <ToolMenuButton onStartMode={onStartMode} />
        </MapControlGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    zIndex: zIndices.mapControl,
    top: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});

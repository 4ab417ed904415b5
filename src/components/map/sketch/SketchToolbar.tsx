import type { ReactElement, ReactNode } from 'react';

import { isAccuracyPoor } from '@latvus/domain/tracks/locationFix.ts';

import { useFeedback } from '../../../hooks/useFeedback.ts';
import { useMap } from '../../../hooks/map/useMap.ts';
import { usePosition } from '../../../hooks/usePosition.ts';
import { useStoredValue } from '../../../hooks/useStoredValue.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import { t } from '../../../i18n/i18n.ts';
import { MapToolbar } from '../controls/MapToolbar.tsx';
import { ToolButton } from '../controls/ToolButton.tsx';
import { revealPositions } from './revealPositions.ts';
import { snappingPreference, type VertexEditor } from './useVertexEditor.ts';

function GpsPointButton<Value>({ editor }: { editor: VertexEditor<Value> }): ReactElement {
  const map = useMap();
  const { fix } = usePosition();
  const { showMessage } = useFeedback();
  const { formatAccuracy } = useUnits();

  function applyFix(): void {
    if (!fix) return;
    editor.applyGpsPosition(fix.position);
    revealPositions(map, [fix.position]);
    if (isAccuracyPoor(fix.accuracyM)) {
      showMessage(t('map:gps.poorAccuracy', { accuracy: formatAccuracy(fix.accuracyM) }));
    }
  }

  return (
    <ToolButton
      icon="crosshairs-gps"
      label={editor.selectedHandle ? t('map:sketch.moveToPosition') : t('map:sketch.addAtPosition')}
      isDisabled={!fix}
      onPress={applyFix}
    />
  );
}

/** The five drawing tools, then `children`: the mode's own ToolButton. */
export function SketchToolbar<Value>({
  sketch,
  children,
}: {
  sketch: VertexEditor<Value>;
  children: ReactNode;
}): ReactElement {
  const map = useMap();
  const { showMessage } = useFeedback();
  const [isSnapping, setIsSnapping] = useStoredValue(snappingPreference);

  function toggleSnapping(): void {
    setIsSnapping(!isSnapping);
    showMessage(isSnapping ? t('map:sketch.snapOffMessage') : t('map:sketch.snapOnMessage'));
  }

  return (
    <MapToolbar>
      <ToolButton icon="undo" label={t('common:undo')} isDisabled={!sketch.canUndo} onPress={sketch.undo} />
      <ToolButton icon="redo" label={t('map:sketch.redo')} isDisabled={!sketch.canRedo} onPress={sketch.redo} />
      <ToolButton
        icon={isSnapping ? 'magnet-on' : 'magnet'}
        label={isSnapping ? t('map:sketch.snapOn') : t('map:sketch.snapOff')}
        onPress={toggleSnapping}
      />
      {sketch.selectedHandle ? (
        <ToolButton
          icon="vector-point-minus"
          label={t('map:sketch.deletePoint')}
          onPress={sketch.removeSelectedPoint}
        />
      ) : (
        <ToolButton
          icon="vector-point-plus"
          label={t('map:sketch.addPoint')}
          onPress={() => sketch.addPoint(map.viewport.getValue().center)}
        />
      )}
      <GpsPointButton editor={sketch} />
      {children}
    </MapToolbar>
  );
}

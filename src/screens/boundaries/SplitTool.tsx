import type { Position } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { splitCompartment } from '@latvus/domain/compartments/splitCompartment.ts';
import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';
import { catchGeometryError } from '@latvus/domain/geometry/GeometryError.ts';
import { splitGeometry } from '@latvus/domain/geometry/split.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { SketchLayer } from '../../components/map/sketch/SketchLayer.tsx';
import { SketchToolbar } from '../../components/map/sketch/SketchToolbar.tsx';
import { useDiscardConfirmation } from '../../components/map/sketch/useDiscardConfirmation.ts';
import { useSketch } from '../../components/map/sketch/useSketch.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useServices } from '../../hooks/useServices.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { saveSplitEdits, selectRelinkableRecords } from '../../store/compartments/boundaryThunks.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { mapColors } from '../../theme/theme.ts';
import { BoundaryToolCard } from './BoundaryToolCard.tsx';
import type { BoundaryToolProps } from './boundaryToolProps.ts';
import { getSplitDraftKey } from '../../store/compartments/draftKeys.ts';
import { useClock } from '../../hooks/useClock.ts';

/** Empty while `line` does not yet cross `geometry`. */
function previewPartAreasHa(geometry: AreaGeometry, line: Position[]): number[] {
  return catchGeometryError(() => splitGeometry(geometry, line))?.map(calculateAreaHa) ?? [];
}

export function SplitTool({ compartment, onChangeTool, onExit }: BoundaryToolProps): ReactElement {
  const getDisplayNumber = useDisplayNumber();
  const store = useAppStore();
  const clock = useClock();
  const { createId } = useServices();
  const { showMessage } = useFeedback();
  const { formatQuantity } = useUnits();
  const { id, propertyId, geometry } = compartment;
  const number = getDisplayNumber(compartment);
  const sketch = useSketch({
    propertyId,
    shape: 'line',
    draft: { key: getSplitDraftKey(id), title: t('map:split.draftTitle', { number }) },
  });
  const confirmDiscard = useDiscardConfirmation(sketch.canUndo, sketch.clearSketch);
  const line = sketch.geometry.coordinates as Position[];
  const partAreasHa = useMemo(() => previewPartAreasHa(geometry, line), [geometry, line]);

  async function saveSplit(): Promise<void> {
    const records = selectRelinkableRecords(store.getState(), propertyId);
    const edits = sketch.catchProblem(() => splitCompartment(compartment, line, records, createId, clock.now()));
    if (!edits) return;
    const numbers = await store.dispatch(saveSplitEdits(edits));
    await sketch.clearSketch();
    showMessage(t('map:split.saved', { numbers: numbers.join(', ') }));
    onExit(id);
  }

  return (
    <>
      <GeometryLayer
        id="split-compartment"
        data={geometry}
        color={mapColors.selection}
        casingColor={mapColors.darkCasing}
      />
      <SketchLayer sketch={sketch} color={mapColors.action} />
      <BoundaryToolCard
        compartmentId={id}
        tool="split"
        title={t('map:split.title', { number })}
        message={partAreasHa.map((areaHa) => formatQuantity(areaHa, 'area')).join(' + ') || t('map:split.hint')}
        problem={sketch.problem}
        onChangeTool={(tool) => confirmDiscard(() => onChangeTool(tool))}
        onClose={() => confirmDiscard(onExit)}
      />
      <SketchToolbar sketch={sketch}>
        <ToolButton isPrimary icon="check" label={t('map:tools.split')} onPress={saveSplit} />
      </SketchToolbar>
    </>
  );
}

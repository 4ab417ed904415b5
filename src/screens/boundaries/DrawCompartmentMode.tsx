import type { ReactElement } from 'react';

import { findBoundaryProblem } from '@latvus/domain/compartments/boundaryProblem.ts';
import { trimToNeighbours } from '@latvus/domain/compartments/trimToNeighbours.ts';
import { createFeatureSearch } from '@latvus/domain/geometry/features.ts';

import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { SketchCard } from '../../components/map/sketch/SketchCard.tsx';
import { SketchLayer } from '../../components/map/sketch/SketchLayer.tsx';
import { SketchToolbar } from '../../components/map/sketch/SketchToolbar.tsx';
import { useSketch } from '../../components/map/sketch/useSketch.ts';
import { t } from '../../i18n/i18n.ts';
import { saveNewCompartment } from '../../store/compartments/boundaryThunks.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { TrimButton } from './TrimButton.tsx';

const UNSAVED_ID = 'unsaved';

export function DrawCompartmentMode({ propertyId, onExit }: MapModeProps): ReactElement {
  const dispatch = useAppDispatch();
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId));
  const sketch = useSketch({
    propertyId,
    shape: 'area',
    draft: { key: `compartmentDrawing/${propertyId}`, title: t('map:newCompartment') },
  });
  const { area } = sketch;

  async function saveDrawing(): Promise<void> {
    const geometry = sketch.validateArea();
    if (!geometry) return;
    const problem = findBoundaryProblem(compartments, [{ id: UNSAVED_ID, geometry }]);
    if (problem) return sketch.setProblem(problem);
    const compartmentId = await dispatch(saveNewCompartment(propertyId, geometry));
    await sketch.clearSketch();
    onExit(compartmentId);
  }

  return (
    <>
      <SketchLayer sketch={sketch} />
      <SketchCard sketch={sketch} title={t('map:newCompartment')} onExit={onExit}>
        {area && (
          <TrimButton
            editor={sketch}
            trimValue={() => trimToNeighbours({ id: UNSAVED_ID, geometry: area }, createFeatureSearch(compartments))}
          />
        )}
      </SketchCard>
      <SketchToolbar sketch={sketch}>
        <ToolButton isPrimary icon="check" label={t('common:save')} onPress={saveDrawing} />
      </SketchToolbar>
    </>
  );
}

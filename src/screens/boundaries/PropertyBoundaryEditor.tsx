import type { ReactElement } from 'react';

import { createBoundaryBase, resolveBaseChangeId } from '@latvus/domain/compartments/boundaryChanges.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { SketchCard } from '../../components/map/sketch/SketchCard.tsx';
import { SketchLayer } from '../../components/map/sketch/SketchLayer.tsx';
import { SketchToolbar } from '../../components/map/sketch/SketchToolbar.tsx';
import { useSketch } from '../../components/map/sketch/useSketch.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { saveProperty } from '../../store/compartments/propertyThunks.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { useFitOnOpen } from './useFitOnOpen.ts';

export function PropertyBoundaryEditor({ property, onExit }: { property: Property; onExit: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const currentBase = createBoundaryBase(property.changeId, property.boundary);
  const sketch = useSketch({
    propertyId: property.id,
    shape: 'area',
    draft: { key: `propertyBoundary/${property.id}`, title: t('map:propertyBoundary.title') },
    initialArea: property.boundary,
    record: { id: property.id, base: currentBase },
  });
  useEditingHint('property', property.id);
  useFitOnOpen(sketch.area);

  async function saveBoundary(boundary: AreaGeometry | null): Promise<void> {
    const changeId = resolveBaseChangeId(sketch.base ?? currentBase, currentBase);
    await dispatch(saveProperty({ ...property, boundary, changeId }));
    await sketch.clearSketch();
    onExit();
  }

  async function saveDrawing(): Promise<void> {
    const boundary = sketch.validateArea();
    if (boundary) await saveBoundary(boundary);
  }

  async function removeBoundary(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('map:propertyBoundary.removeTitle'),
      message: t('map:propertyBoundary.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await saveBoundary(null);
  }

  return (
    <>
      <SketchLayer sketch={sketch} />
      <SketchCard sketch={sketch} title={t('map:propertyBoundary.title')} onExit={onExit}>
        <EditingHint recordId={property.id} />
      </SketchCard>
      <SketchToolbar sketch={sketch}>
        {property.boundary && !sketch.canUndo ? (
          <ToolButton icon="delete-outline" label={t('map:propertyBoundary.remove')} onPress={removeBoundary} />
        ) : (
          <ToolButton isPrimary icon="check" label={t('common:save')} onPress={saveDrawing} />
        )}
      </SketchToolbar>
    </>
  );
}

import type { ReactElement } from 'react';

import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { SketchCard } from '../../components/map/sketch/SketchCard.tsx';
import { SketchLayer } from '../../components/map/sketch/SketchLayer.tsx';
import { SketchToolbar } from '../../components/map/sketch/SketchToolbar.tsx';
import { useSketch } from '../../components/map/sketch/useSketch.ts';
import { t } from '../../i18n/i18n.ts';
import type { PlacedEntity } from '../../types/placement.ts';
import { type DrawnShape, getSketchDraftKey, PLACEMENT_TARGETS } from './placementTargets.ts';
import { useOpenPlacedForm } from './useOpenPlacedForm.ts';

interface ShapeToolsProps {
  entity: PlacedEntity;
  propertyId: string;
  shape: DrawnShape;
  onExit: () => void;
}

export function ShapeTools({ entity, propertyId, shape, onExit }: ShapeToolsProps): ReactElement {
  const { color, drawnShapes, getSketchTitle } = PLACEMENT_TARGETS[entity];
  const openForm = useOpenPlacedForm(entity, propertyId);
  const title = getSketchTitle();
  const sketch = useSketch({ propertyId, shape, draft: { key: getSketchDraftKey(entity, propertyId, shape), title } });

  async function finishShape(): Promise<void> {
    const geometry = shape === 'area' ? sketch.validateArea() : sketch.geometry;
    if (!geometry) return;
    await openForm(geometry, null, sketch.clearSketch);
    // The next record may need another shape.
    if (drawnShapes.length > 1) onExit();
  }

  return (
    <>
      <SketchLayer sketch={sketch} color={color} />
      <SketchCard sketch={sketch} title={title} onExit={onExit} />
      <SketchToolbar sketch={sketch}>
        <ToolButton
          isPrimary
          icon="arrow-right"
          label={t('common:next')}
          isDisabled={shape === 'line' && sketch.geometry.coordinates.length < 2}
          onPress={finishShape}
        />
      </SketchToolbar>
    </>
  );
}

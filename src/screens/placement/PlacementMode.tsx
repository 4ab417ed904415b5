import { type ReactElement, useState } from 'react';

import { useAppStore } from '../../store/core/hooks.ts';
import { selectDraft } from '../../store/records/drafts.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import type { PlacedEntity } from '../../types/placement.ts';
import { getSketchDraftKey, PLACEMENT_TARGETS } from './placementTargets.ts';
import { PointTools } from './PointTools.tsx';
import { ShapeTools } from './ShapeTools.tsx';

function PlacementMode({ entity, propertyId, onExit }: MapModeProps & { entity: PlacedEntity }): ReactElement {
  const store = useAppStore();
  const [shape, setShape] = useState(() =>
    PLACEMENT_TARGETS[entity].drawnShapes.find((drawnShape) =>
      selectDraft(store.getState(), getSketchDraftKey(entity, propertyId, drawnShape)),
    ),
  );
  if (shape)
    return <ShapeTools entity={entity} propertyId={propertyId} shape={shape} onExit={() => setShape(undefined)} />;
  return <PointTools entity={entity} propertyId={propertyId} onDraw={setShape} onExit={() => onExit()} />;
}

export function MarkDamageMode(props: MapModeProps): ReactElement {
  return <PlacementMode {...props} entity="damageRecord" />;
}

export function MarkSiteMode(props: MapModeProps): ReactElement {
  return <PlacementMode {...props} entity="siteMarker" />;
}

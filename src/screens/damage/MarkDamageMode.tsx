import { type ReactElement, useState } from 'react';

import { selectDraft } from '../../store/records/drafts.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import type { MapModeProps } from '../../types/mapModeProps.ts';
import { DamageAreaTools, getAreaDraftKey } from './DamageAreaTools.tsx';
import { DamagePointTools } from './DamagePointTools.tsx';

export function MarkDamageMode({ propertyId, onExit }: MapModeProps): ReactElement {
  const store = useAppStore();
  const [isDrawingArea, setIsDrawingArea] = useState(
    () => selectDraft(store.getState(), getAreaDraftKey(propertyId)) !== undefined,
  );
  if (isDrawingArea) return <DamageAreaTools propertyId={propertyId} onExit={() => setIsDrawingArea(false)} />;
  return <DamagePointTools propertyId={propertyId} onDrawArea={() => setIsDrawingArea(true)} onExit={() => onExit()} />;
}

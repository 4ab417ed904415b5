import { useMemo } from 'react';

import { EDITABLE_ENTITIES, type EditableEntity } from '@latvus/domain/records/entities.ts';

import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { featureVisibilityPreference } from '../../store/core/preferences.ts';
import { getEntityView } from './entityViews.tsx';

/** The entities whose map layer is switched on. */
export function useVisibleEntities(): readonly EditableEntity[] {
  const [visibility] = useStoredValue(featureVisibilityPreference);
  return useMemo(
    () =>
      EDITABLE_ENTITIES.filter((entity) => {
        const { layer } = getEntityView(entity);
        return layer !== null && visibility[layer.visibilityKey] !== false;
      }),
    [visibility],
  );
}

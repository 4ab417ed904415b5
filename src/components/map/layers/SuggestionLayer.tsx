import { type ReactElement, useMemo } from 'react';

import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectOpenSuggestions } from '../../../store/damage/suggestionThunks.ts';
import { mapColors } from '../../../theme/theme.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { GeometryLayer } from './GeometryLayer.tsx';

export function SuggestionLayer({ propertyId }: { propertyId: string }): ReactElement | null {
  const suggestions = useAppSelector((state) => selectOpenSuggestions(state, propertyId));
  const shapes = useMemo(
    () => createFeatureCollection(suggestions.map(({ id, geometry }) => ({ id, geometry }))),
    [suggestions],
  );
  if (suggestions.length === 0) return null;
  return (
    <GeometryLayer
      isDashed
      id="suggestions"
      slot="damage"
      data={shapes}
      color={mapColors.suggestion}
      fillOpacity={0.35}
    />
  );
}

import type { ReactElement } from 'react';

import { CompartmentLayer } from '../../components/map/layers/CompartmentLayer.tsx';
import { OverlapLayer } from '../../components/map/layers/OverlapLayer.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { compartmentColoringPreference } from '../../store/core/preferences.ts';

export function CompartmentLayers({ propertyId }: { propertyId: string }): ReactElement {
  const [coloring] = useStoredValue(compartmentColoringPreference);
  return (
    <>
      <CompartmentLayer propertyId={propertyId} coloring={coloring} />
      <OverlapLayer propertyId={propertyId} />
    </>
  );
}

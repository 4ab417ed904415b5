import { type ComponentProps, type ReactElement, useMemo } from 'react';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { GeometryLayer } from './GeometryLayer.tsx';

interface CompartmentHighlightProps extends Omit<ComponentProps<typeof GeometryLayer>, 'data'> {
  /** Compared by identity. */
  compartments: readonly Compartment[];
}

export function CompartmentHighlight({ compartments, ...layerProps }: CompartmentHighlightProps): ReactElement {
  const data = useMemo(
    () => createFeatureCollection(compartments.map(({ geometry }) => ({ geometry }))),
    [compartments],
  );
  return <GeometryLayer {...layerProps} data={data} />;
}

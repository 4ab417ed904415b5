import type { ComponentProps, ReactElement } from 'react';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { GeometryLayer } from './GeometryLayer.tsx';
import { useGeometryFeatures } from './useGeometryFeatures.ts';

interface CompartmentHighlightProps extends Omit<ComponentProps<typeof GeometryLayer>, 'data'> {
  compartments: readonly Compartment[];
}

export function CompartmentHighlight({ compartments, ...layerProps }: CompartmentHighlightProps): ReactElement {
  const data = useGeometryFeatures(compartments.map(({ geometry }) => geometry));
  return <GeometryLayer {...layerProps} data={data} />;
}

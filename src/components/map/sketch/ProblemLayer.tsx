import { type ReactElement, useEffect, useMemo } from 'react';

import type { BoundaryProblem } from '@latvus/domain/compartments/boundaryProblem.ts';
import { findOverlapGeometry } from '@latvus/domain/compartments/overlapGeometry.ts';
import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { useMap } from '../../../hooks/map/useMap.ts';
import { colors } from '../../../theme/theme.ts';
import type { OverlayLayer } from '../../../types/mapView.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { createFillLayer, createLineLayers, POINT_FILTER } from '../layers/layerStyles.ts';
import { GeoJsonOverlay } from '../layers/MapOverlay.tsx';
import { revealPositions } from './revealPositions.ts';

const MAX_MARKED_OVERLAP_COUNT = 20;

const LAYERS: OverlayLayer[] = [
  createFillLayer('problem', colors.error, 0.5),
  ...createLineLayers('problem', colors.error),
  {
    id: 'problem-point',
    type: 'circle',
    filter: POINT_FILTER,
    paint: {
      'circle-radius': 18,
      'circle-color': colors.error,
      'circle-opacity': 0.3,
      'circle-stroke-color': colors.error,
      'circle-stroke-width': 3,
    },
  },
];

/** Marks what blocks a save, and pans to it when no mark is in view. */
export function ProblemLayer({ problem }: { problem: BoundaryProblem }): ReactElement {
  const map = useMap();
  const geometries = useMemo(
    (): DamageGeometry[] => [
      ...problem.positions.map((coordinates) => ({ type: 'Point' as const, coordinates })),
      ...(problem.overlaps ?? []).slice(0, MAX_MARKED_OVERLAP_COUNT).map(findOverlapGeometry),
    ],
    [problem],
  );
  const marks = useMemo(() => createFeatureCollection(geometries.map((geometry) => ({ geometry }))), [geometries]);

  useEffect(() => revealPositions(map, geometries.map(findMarkerPosition)), [map, geometries]);
  return <GeoJsonOverlay id="problem" slot="sketch" data={marks} layers={LAYERS} />;
}

import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { findOverlappingPairs } from '@latvus/domain/compartments/overlap.ts';
import { findOverlapGeometry } from '@latvus/domain/compartments/overlapGeometry.ts';
import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { t } from '../../../i18n/i18n.ts';
import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../../store/records/recordSelectors.ts';
import { colors, tones } from '../../../theme/theme.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { createFillLayer, createLabelLayer, createLineLayers } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';
import { useGeometryFeatures } from './useGeometryFeatures.ts';

/** The search starts after the map has drawn, and yields often enough for touches to be handled. */
const START_DELAY_MS = 300;
const TIME_SLICE_MS = 8;

const AREA_LAYERS = [
  createFillLayer('overlaps', colors.warning, 0.5),
  ...createLineLayers('overlaps', tones.warning.text, { widthDp: 1.5, isDashed: true }),
];
const LABEL_LAYERS = [createLabelLayer('overlaps')];

function* searchOverlaps(compartments: readonly Compartment[]): Generator<void, AreaGeometry[]> {
  const geometries = [];
  for (const compartment of compartments) {
    for (const pair of findOverlappingPairs(compartments, [compartment])) {
      if (pair.first.id < pair.second.id) geometries.push(findOverlapGeometry(pair));
    }
    yield;
  }
  return geometries;
}

function useOverlapGeometries(propertyId: string): AreaGeometry[] {
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId));
  const [geometries, setGeometries] = useState<AreaGeometry[]>([]);
  useEffect(() => {
    const search = searchOverlaps(compartments);
    let timer = setTimeout(function runSlice() {
      const deadlineMs = Date.now() + TIME_SLICE_MS;
      let step = search.next();
      while (!step.done && Date.now() < deadlineMs) step = search.next();
      const { done, value } = step;
      if (done) setGeometries((previous) => (shallowEqual(previous, value) ? previous : value));
      else timer = setTimeout(runSlice);
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [compartments]);
  return geometries;
}

/** Flags overlaps beyond 1%, which arrive by import or from two offline edits. */
export function OverlapLayer({ propertyId }: { propertyId: string }): ReactElement {
  const geometries = useOverlapGeometries(propertyId);
  const areas = useGeometryFeatures(geometries);
  const labels = useMemo(
    () =>
      createFeatureCollection(
        geometries.map((geometry) => ({
          geometry: { type: 'Point', coordinates: findLabelPosition(geometry) },
          label: t('map:overlap'),
        })),
      ),
    [geometries],
  );
  return (
    <>
      <GeoJsonOverlay id="overlaps" slot="highlight" data={areas} layers={AREA_LAYERS} />
      <GeoJsonOverlay id="overlap-labels" slot="labels" data={labels} layers={LABEL_LAYERS} />
    </>
  );
}

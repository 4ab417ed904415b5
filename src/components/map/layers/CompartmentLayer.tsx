import type { FeatureCollection } from 'geojson';
import { memo, type ReactElement, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { getDisplayNumber } from '@latvus/domain/compartments/numbering.ts';
import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { replaceMissingGlyphs } from '../../../services/map/glyphs.ts';
import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../../store/records/recordSelectors.ts';
import { colors } from '../../../theme/theme.ts';
import { type CompartmentColoring, getCompartmentColor } from '../../../utils/map/compartmentColors.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { CompartmentAreas } from './CompartmentAreas.tsx';
import { createLabelLayer } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';
import { useTimberLookup } from '../../../hooks/useTimberLookup.ts';
import { ProtectedLayer } from './ProtectedLayer.tsx';

// A number moves aside when a damage marker takes its position.
const LABEL_LAYERS = [
  createLabelLayer('compartments', {
    'text-variable-anchor': [
      'center',
      'top',
      'bottom',
      'left',
      'right',
      'top-left',
      'top-right',
      'bottom-left',
      'bottom-right',
    ],
    'text-radial-offset': 1.2,
    'text-padding': 1,
  }),
];

/** Keeps its identity until one of the values changes, so that an edit of another field sends nothing to the map. */
function useCompartmentValues<Value>(
  propertyId: string,
  getValue: (compartment: Compartment, index: number, compartments: readonly Compartment[]) => Value,
): Value[] {
  return useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId).map(getValue), shallowEqual);
}

interface CompartmentLayerProps {
  propertyId: string;
  coloring?: CompartmentColoring;
}

export const CompartmentLayer = memo(function CompartmentLayer({
  propertyId,
  coloring = 'none',
}: CompartmentLayerProps): ReactElement {
  const getTimber = useTimberLookup(propertyId);
  const ids = useCompartmentValues(propertyId, ({ id }) => id);
  const geometries = useCompartmentValues(propertyId, ({ geometry }) => geometry);
  const numbers = useCompartmentValues(propertyId, (compartment, _index, compartments) =>
    getDisplayNumber(compartment, compartments),
  );
  const fillColors = useCompartmentValues(propertyId, (compartment) =>
    coloring === 'none' ? colors.greenLight : getCompartmentColor(getTimber(compartment), coloring),
  );
  const opacity = coloring === 'none' ? 0.08 : 0.65;

  const areas = useMemo(
    () => geometries.map((geometry, index) => ({ id: ids[index], geometry, color: fillColors[index] })),
    [ids, geometries, fillColors],
  );
  const labels = useMemo(
    (): FeatureCollection =>
      createFeatureCollection(
        geometries.map((geometry, index) => ({
          geometry: { type: 'Point', coordinates: findLabelPosition(geometry) },
          label: replaceMissingGlyphs(numbers[index]),
        })),
      ),
    [geometries, numbers],
  );

  return (
    <>
      <CompartmentAreas areas={areas} opacity={opacity} />
      <ProtectedLayer propertyId={propertyId} />
      <GeoJsonOverlay id="compartment-labels" slot="labels" data={labels} layers={LABEL_LAYERS} />
    </>
  );
});

import type { Position } from 'geojson';
import { useMemo, useState } from 'react';

import { createFlightArea } from '@latvus/domain/flights/flightArea.ts';
import { containsPosition } from '@latvus/domain/geometry/containment.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { ChipOption } from '../../../components/FilterChips.tsx';
import { useMapPress } from '../../../hooks/map/useMap.ts';
import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectPropertyRecords, selectRecord } from '../../../store/records/recordSelectors.ts';
import { toggleItem } from '../../../utils/toggleItem.ts';
import { evaluateRule, type RuleResult } from '../planner/evaluateRule.ts';
import { t } from '../../../i18n/i18n.ts';

type AreaSource = 'sketch' | 'compartments' | 'property';

interface FlightAreaChoice {
  source: AreaSource;
  sourceOptions: ChipOption<AreaSource>[];
  setSource: (source: AreaSource) => void;
  area: RuleResult<AreaGeometry>;
}

/** The area of the chosen source. While that is `compartments`, a tap on the map adds or removes one. */
export function useFlightArea(
  propertyId: string,
  initialRecordId: string | undefined,
  sketchArea: AreaGeometry | null,
): FlightAreaChoice {
  const boundary = useAppSelector((state) => selectRecord(state, 'property', propertyId)?.boundary);
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId));
  const [selectedIds, setSelectedIds] = useState(() =>
    compartments.flatMap(({ id }) => (id === initialRecordId ? id : [])),
  );
  const [source, setSource] = useState<AreaSource>(selectedIds.length > 0 ? 'compartments' : 'sketch');

  function toggleCompartment(position: Position): void {
    const tappedId = compartments.find(({ geometry }) => containsPosition(geometry, position))?.id;
    if (tappedId) setSelectedIds((ids) => toggleItem(ids, tappedId));
  }
  useMapPress(source === 'compartments' ? toggleCompartment : null);

  const area = useMemo(() => {
    const wholeArea = { sketch: sketchArea, property: boundary, compartments: null }[source];
    const parts = compartments.filter(
      ({ id }) => source === 'property' || (source === 'compartments' && selectedIds.includes(id)),
    );
    const geometries = wholeArea ? [wholeArea] : parts.map(({ geometry }) => geometry);
    return geometries.length > 0 ? evaluateRule(() => createFlightArea(geometries)) : {};
  }, [source, sketchArea, boundary, compartments, selectedIds]);

  const sourceOptions: ChipOption<AreaSource>[] = [
    { value: 'sketch', label: t('flights:area.draw') },
    { value: 'compartments', label: t('flights:area.compartments'), isDisabled: compartments.length === 0 },
    { value: 'property', label: t('flights:area.property'), isDisabled: compartments.length === 0 && !boundary },
  ];
  return { source, sourceOptions: sourceOptions.filter(({ isDisabled }) => !isDisabled), setSource, area };
}

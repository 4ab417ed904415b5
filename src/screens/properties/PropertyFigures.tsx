import { type ReactElement, useMemo } from 'react';

import { SQUARE_METRES_PER_HECTARE } from '@latvus/domain/geometry/area.ts';
import { findHarvestCandidates } from '@latvus/domain/harvest/harvestCandidates.ts';
import type { Property } from '@latvus/domain/records/property.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { selectPropertyAreaHa } from '../../store/propertySelectors.ts';
import { selectPropertyRecords } from '../../store/recordSelectors.ts';

export function PropertyFigures({ property }: { property: Property }): ReactElement {
  const { formatQuantity } = useUnits();
  const areaHa = useAppSelector((state) => selectPropertyAreaHa(state, property));
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', property.id));
  const actions = useAppSelector((state) => selectPropertyRecords(state, 'action', property.id));
  const standingVolumeM3 = compartments.reduce(
    (totalM3, { areaM2, volumeM3Ha }) => totalM3 + (areaM2 / SQUARE_METRES_PER_HECTARE) * (volumeM3Ha ?? 0),
    0,
  );
  const readyVolumeM3 = useMemo(
    () =>
      findHarvestCandidates(compartments, actions, new Date().getFullYear())
        .filter(({ availability }) => availability === 'ready')
        .reduce((totalM3, { totalVolumeM3 }) => totalM3 + totalVolumeM3, 0),
    [compartments, actions],
  );
  return (
    <FigureGrid>
      <FigureTile caption="Area" value={formatQuantity(areaHa, 'area')} />
      <FigureTile caption="Compartments" value={formatNumber(compartments.length)} />
      <FigureTile
        caption="Standing volume"
        value={formatQuantity(Math.round(standingVolumeM3), 'volume')}
        tone="information"
      />
      <FigureTile caption="Ready to harvest" value={formatQuantity(Math.round(readyVolumeM3), 'volume')} tone="amber" />
    </FigureGrid>
  );
}

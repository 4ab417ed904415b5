import type { ReactElement } from 'react';

import { listReadyCompartments } from '@latvus/domain/harvest/harvestCandidates.ts';
import { calculateStandingVolumeM3 } from '@latvus/domain/compartments/compartmentAttributes.ts';
import type { Property } from '@latvus/domain/records/property.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectHarvestCandidates } from '../../store/planning/planSelectors.ts';
import { selectPropertyAreaHa } from '../../store/compartments/propertySelectors.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';

export function PropertyFigures({ property }: { property: Property }): ReactElement {
  const { formatQuantity } = useUnits();
  const areaHa = useAppSelector((state) => selectPropertyAreaHa(state, property));
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', property.id));
  const candidates = useAppSelector((state) => selectHarvestCandidates(state, property.id));
  const standingVolumeM3 = calculateStandingVolumeM3(compartments);
  const readyVolumeM3 = calculateStandingVolumeM3(listReadyCompartments(candidates));
  return (
    <FigureGrid>
      <FigureTile caption={t('common:area')} value={formatQuantity(areaHa, 'area')} />
      <FigureTile caption={t('navigation:titles.CompartmentList')} value={formatNumber(compartments.length)} />
      <FigureTile
        caption={t('properties:overview.standingVolume')}
        value={formatQuantity(Math.round(standingVolumeM3), 'volume')}
        tone="information"
      />
      <FigureTile
        caption={t('properties:overview.readyVolume')}
        value={formatQuantity(Math.round(readyVolumeM3), 'volume')}
        tone="amber"
      />
    </FigureGrid>
  );
}

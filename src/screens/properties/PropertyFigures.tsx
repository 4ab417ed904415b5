import type { ReactElement } from 'react';

import { listReadyTimber } from '@latvus/domain/harvest/harvestCandidates.ts';
import type { Property } from '@latvus/domain/records/property.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';
import { sumRoundedVolumeM3, sumStandingVolumeM3 } from '@latvus/domain/timber/standingTimber.ts';

import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectHarvestCandidates } from '../../store/planning/timberSelectors.ts';
import { selectPropertyAreaHa } from '../../store/compartments/propertySelectors.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { useTimberLookup } from '../../hooks/useTimberLookup.ts';

export function PropertyFigures({ property }: { property: Property }): ReactElement {
  const { formatQuantity } = useUnits();
  const areaHa = useAppSelector((state) => selectPropertyAreaHa(state, property));
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', property.id));
  const candidates = useAppSelector((state) => selectHarvestCandidates(state, property.id));
  const standingVolumeM3 = sumStandingVolumeM3(compartments, useTimberLookup(property.id));
  const readyVolumeM3 = sumRoundedVolumeM3(listReadyTimber(candidates));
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
        value={formatQuantity(readyVolumeM3, 'volume')}
        tone="amber"
      />
    </FigureGrid>
  );
}

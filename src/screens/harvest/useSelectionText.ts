import { useMemo } from 'react';

import { estimateHarvestVolumeM3 } from '@latvus/domain/actions/volumeEstimate.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';
import { type StandingTimber, sumRoundedVolumeM3 } from '@latvus/domain/timber/standingTimber.ts';

import { useClock } from '../../hooks/useClock.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPlannedCuttings } from '../../store/planning/planSelectors.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';
import { formatCompartmentTotals } from './harvestText.ts';

/** The area and volume of `selectedTimber`, and the volume of its proposal where that is less. */
export function useSelectionText(propertyId: string | undefined, selectedTimber: readonly StandingTimber[]): string {
  const units = useUnits();
  const clock = useClock();
  const records = useAppSelector((state) => selectPlanRecords(state, propertyId));
  const plannedCuttings = useAppSelector((state) => selectPlannedCuttings(state, propertyId));
  const cutVolumeM3 = useMemo(() => {
    const planned = new Set(selectedTimber.flatMap(({ compartment }) => plannedCuttings.get(compartment.id) ?? []));
    const unplanned = selectedTimber.filter(({ compartment }) => !plannedCuttings.has(compartment.id));
    return sumVolumeM3([...planned]) + estimateHarvestVolumeM3(unplanned, records, clock.now());
  }, [selectedTimber, plannedCuttings, records, clock]);
  const totals = formatCompartmentTotals(selectedTimber, units);
  if (cutVolumeM3 === sumRoundedVolumeM3(selectedTimber)) return totals;
  return t('compartments:harvest.totalsWithCut', { totals, volume: units.formatQuantity(cutVolumeM3, 'volume') });
}

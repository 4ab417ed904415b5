import { useMemo } from 'react';

import { estimateHarvestVolumeM3 } from '@latvus/domain/actions/volumeEstimate.ts';
import { type StandingTimber, sumRoundedVolumeM3 } from '@latvus/domain/timber/standingTimber.ts';

import { useClock } from '../../hooks/useClock.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';
import { formatCompartmentTotals } from './harvestText.ts';

/** The area and volume of `selectedTimber`, and the volume of its proposal where that is less. */
export function useSelectionText(propertyId: string | undefined, selectedTimber: readonly StandingTimber[]): string {
  const units = useUnits();
  const clock = useClock();
  const records = useAppSelector((state) => selectPlanRecords(state, propertyId));
  const cutVolumeM3 = useMemo(
    () => estimateHarvestVolumeM3(selectedTimber, records, clock.now()),
    [selectedTimber, records, clock],
  );
  const totals = formatCompartmentTotals(selectedTimber, units);
  if (cutVolumeM3 === sumRoundedVolumeM3(selectedTimber)) return totals;
  return t('compartments:harvest.totalsWithCut', { totals, volume: units.formatQuantity(cutVolumeM3, 'volume') });
}

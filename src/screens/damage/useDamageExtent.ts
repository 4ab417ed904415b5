import { useMemo } from 'react';

import { divideDamage, listPartCompartments } from '@latvus/domain/damage/damageTotals.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { describeExtent } from '../placement/placementText.ts';

/** For example "Area of 0.42 ha · Compartment 7". */
export function useDamageExtent(damage: DamageRecord): string {
  const getDisplayNumber = useDisplayNumber();
  const plan = useAppSelector((state) => selectPlanRecords(state, damage.propertyId));
  const compartments = useMemo(() => listPartCompartments(divideDamage([damage], plan)), [damage, plan]);
  return joinDetails(
    describeExtent(damage.geometry, 'track', useUnits()),
    compartments.length > 0
      ? t('damage:extent.compartments', {
          count: compartments.length,
          numbers: compartments.map(getDisplayNumber).join(', '),
        })
      : t('damage:extent.noCompartment'),
  );
}

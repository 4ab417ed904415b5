import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { describeExtent } from '../placement/placementText.ts';

/** For example "Area of 0.42 ha · Compartment 7". */
export function useDamageExtent({ geometry, compartmentId }: DamageRecord): string {
  const getDisplayNumber = useDisplayNumber();
  const compartment = useAppSelector((state) => selectRecord(state, 'compartment', compartmentId ?? ''));
  return joinDetails(
    describeExtent(geometry, 'track', useUnits()),
    compartment ? t('compartments:title', { number: getDisplayNumber(compartment) }) : t('damage:extent.noCompartment'),
  );
}

import { useMemo } from 'react';

import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { describeExtent } from './damageLabels.ts';

/** For example "Area of 0.42 ha · Compartment 7" and "60.28661° N, 24.58706° E · GPS ±4 m". */
export function useDamageLocation({ geometry, compartmentId, accuracyM }: DamageRecord): {
  extentText: string;
  positionText: string;
} {
  const units = useUnits();
  const number = useAppSelector((state) => selectRecord(state, 'compartment', compartmentId ?? '')?.number);
  return useMemo(() => {
    const accuracyText = accuracyM === null ? '' : ` · GPS ${units.formatAccuracy(accuracyM)}`;
    return {
      extentText: `${describeExtent(geometry, units)} · ${number ? t('damage:extent.compartment', { number }) : t('damage:extent.noCompartment')}`,
      positionText: `${formatPosition(findMarkerPosition(geometry))}${accuracyText}`,
    };
  }, [geometry, number, accuracyM, units]);
}

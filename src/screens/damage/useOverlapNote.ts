import { useMemo } from 'react';

import { findOverlappingRecords } from '@latvus/domain/damage/damageOverlap.ts';
import type { DamageRecord, DamageType } from '@latvus/domain/records/damageRecord.ts';

import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectDamageNumbers, selectUnsalvagedDamage } from '../../store/damage/damageSelectors.ts';
import { formatDamageNumbers } from '../../utils/damageTexts.ts';

/** Names the other records of `type` on the ground of `damage`; null when there are none. */
export function useOverlapNote(damage: DamageRecord, type: DamageType): string | null {
  const records = useAppSelector((state) => selectUnsalvagedDamage(state, damage.propertyId));
  const numbers = useAppSelector((state) => selectDamageNumbers(state, damage.propertyId));
  const overlapping = useMemo(() => findOverlappingRecords({ ...damage, type }, records), [damage, type, records]);
  return overlapping.length > 0
    ? t('damage:alreadyRecorded', { numbers: formatDamageNumbers(overlapping, numbers) })
    : null;
}

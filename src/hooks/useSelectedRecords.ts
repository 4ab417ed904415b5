import { useMemo } from 'react';

import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateTotals } from '@latvus/domain/proposals/totals.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { t } from '../i18n/i18n.ts';
import type { BulkEntity } from '../store/bulk/bulkThunks.ts';
import { useAppSelector } from '../store/core/hooks.ts';
import { selectActions, selectCompartments } from '../store/planning/planSelectors.ts';
import { joinDetails } from '../utils/joinDetails.ts';
import { useUnits } from './useUnits.ts';

interface SelectedRecords {
  /** Without the records that have been deleted. */
  ids: string[];
  /** The selected compartments, or those of the selected actions. */
  compartmentIds: string[];
  /** "20 selected · 1,250 m³". */
  summary: string;
}

export function useSelectedRecords(
  entity: BulkEntity,
  propertyId: string | undefined,
  selectedIds: ReadonlySet<string> | null,
): SelectedRecords {
  const { formatQuantity } = useUnits();
  const records: readonly (Action | Compartment)[] = useAppSelector((state) =>
    (entity === 'action' ? selectActions : selectCompartments)(state, propertyId),
  );
  return useMemo(() => {
    const selected = selectedIds ? records.filter(({ id }) => selectedIds.has(id)) : [];
    const areaHa = roundAreaHa(sumAreaM2(selected.filter((record) => 'number' in record)));
    const actions = selected.filter((record) => 'status' in record);
    const { totalVolumeM3 } = calculateTotals(actions.filter(({ status }) => status !== 'cancelled'));
    return {
      ids: selected.map(({ id }) => id),
      compartmentIds: [
        ...new Set(selected.flatMap((record) => ('status' in record ? record.compartmentIds : record.id))),
      ],
      summary: joinDetails(
        t('common:selectedCount', { count: selected.length }),
        areaHa > 0 && formatQuantity(areaHa, 'area'),
        totalVolumeM3 > 0 && formatQuantity(totalVolumeM3, 'volume'),
      ),
    };
  }, [records, selectedIds, formatQuantity]);
}

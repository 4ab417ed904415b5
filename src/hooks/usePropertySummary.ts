import type { Property } from '@latvus/domain/records/property.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { useAppSelector } from '../store/core/hooks.ts';
import { selectPropertyAreaHa } from '../store/compartments/propertySelectors.ts';
import { selectPropertyRecords } from '../store/records/recordSelectors.ts';
import { useUnits } from './useUnits.ts';

/** For example "120 compartments · 97.08 ha". */
export function usePropertySummary(property: Property): string {
  const { formatQuantity } = useUnits();
  const compartmentCount = useAppSelector((state) => selectPropertyRecords(state, 'compartment', property.id).length);
  const areaHa = useAppSelector((state) => selectPropertyAreaHa(state, property));
  return `${formatCount(compartmentCount, 'compartment')} · ${formatQuantity(areaHa, 'area')}`;
}

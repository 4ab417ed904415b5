import type { Property } from '@latvus/domain/records/property.ts';

import { t } from '../i18n/i18n.ts';
import { useAppSelector } from '../store/core/hooks.ts';
import { selectCompartmentTotals, selectPropertyAreaHa } from '../store/compartments/propertySelectors.ts';
import { useUnits } from './useUnits.ts';

/** For example "120 compartments · 97.08 ha". */
export function usePropertySummary(property: Property): string {
  const { formatQuantity } = useUnits();
  const compartmentCount = useAppSelector((state) => selectCompartmentTotals(state, property.id).compartmentCount);
  const areaHa = useAppSelector((state) => selectPropertyAreaHa(state, property));
  return `${t('common:compartmentCount', { count: compartmentCount })} · ${formatQuantity(areaHa, 'area')}`;
}

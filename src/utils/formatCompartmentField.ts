import { type CompartmentField, getFieldDefinition } from '@latvus/domain/compartments/compartmentFields.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { formatQuantity, formatNumber } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../i18n/i18n.ts';
import { formatActionName } from './formatActionSummary.ts';
import { formatDate } from './formatDate.ts';

/** Null when the value is unknown or empty. */
export function formatCompartmentField<Field extends CompartmentField>(
  compartment: Pick<Compartment, Field>,
  field: Field,
  unitSystem: UnitSystem,
): string | null {
  const value: Compartment[CompartmentField] = compartment[field];
  if (value === null || value === '') return null;
  if (Array.isArray(value)) return value.length > 0 ? formatNumber(value.length) : null;
  const definition = getFieldDefinition(field);
  switch (definition.kind) {
    case 'date':
      return formatDate(String(value));
    case 'metric':
      return `${formatNumber(Number(value), definition.fractionDigits)} ${definition.unit}`;
    case 'list':
    case 'text':
    case 'year':
      return String(value);
    case 'age':
      return t('compartments:yearCount', { count: Number(value) });
    case 'quantity':
      return formatQuantity(Number(value), definition.quantity, unitSystem);
    case 'choice':
      return translateMessage(definition.options.find((option) => option.value === value)?.label ?? String(value));
    case 'boolean':
      return t(value ? 'compartments:yes' : 'compartments:no');
  }
}

/** "First thinning 2028". */
export function formatRecommendation(recommendation: Compartment['recommendations'][number]): string {
  const name = formatActionName({ type: recommendation.type, recommendation });
  return recommendation.year === null ? name : `${name} ${recommendation.year}`;
}

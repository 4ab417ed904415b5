import { type CompartmentField, getFieldDefinition } from '@latvus/domain/compartments/compartmentFields.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { formatQuantity } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../i18n/i18n.ts';

/** Null when the value is unknown or empty. */
export function formatCompartmentField(
  compartment: Compartment,
  field: CompartmentField,
  unitSystem: UnitSystem,
): string | null {
  const value = compartment[field];
  if (value === null || value === '') return null;
  const definition = getFieldDefinition(field);
  switch (definition.kind) {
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

import { formatQuantityValue } from '@latvus/domain/units/format.ts';
import { getUnitLabel, type Quantity, type UnitSystem } from '@latvus/domain/units/units.ts';

import type { TableColumn } from './documentLayout.ts';

/** A column of metric values with their sum. A row's 0 is printed as a dash. */
export function createQuantityColumn<Row>(
  quantity: Extract<Quantity, 'area' | 'volume'>,
  unitSystem: UnitSystem,
  getValue: (row: Row) => number,
): TableColumn<Row> {
  return {
    heading: `${quantity === 'area' ? 'Area' : 'Volume'}, ${getUnitLabel(quantity, unitSystem)}`,
    kind: 'number',
    formatCell: (row) => (getValue(row) === 0 ? '–' : formatQuantityValue(getValue(row), quantity, unitSystem)),
    formatTotal: (rows) =>
      formatQuantityValue(
        rows.reduce((sum, row) => sum + getValue(row), 0),
        quantity,
        unitSystem,
      ),
  };
}

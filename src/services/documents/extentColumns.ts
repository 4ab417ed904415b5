import { SQUARE_METRES_PER_HECTARE } from '@latvus/domain/geometry/area.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';
import { convertToDisplay, getUnitLabel, type UnitSystem } from '@latvus/domain/units/units.ts';

import type { TableColumn } from './documentLayout.ts';

/** A column of metric `values`, one for each row, with their sum. All cells have the same number of decimals. */
function createQuantityColumn(
  quantity: 'area' | 'volume',
  values: readonly number[],
  unitSystem: UnitSystem,
): TableColumn<unknown> {
  const displayValues = values.map((value) => convertToDisplay(value, quantity, unitSystem));
  const digitCount = quantity === 'volume' && displayValues.every((value) => value.toFixed(2).endsWith('.00')) ? 0 : 2;
  const formatValue = (value: number): string => (value === 0 ? '–' : formatNumber(value, digitCount, digitCount));
  return {
    heading: `${quantity === 'area' ? 'Area' : 'Volume'}, ${getUnitLabel(quantity, unitSystem)}`,
    kind: 'number',
    formatCell: (_row, rowIndex) => formatValue(displayValues[rowIndex]),
    total: formatValue(displayValues.reduce((sum, value) => sum + value, 0)),
  };
}

/** The area and volume columns of `rows`. */
export function createExtentColumns(
  rows: readonly { areaM2: number; volumeM3: number }[],
  unitSystem: UnitSystem,
): TableColumn<unknown>[] {
  const areasHa = rows.map(({ areaM2 }) => areaM2 / SQUARE_METRES_PER_HECTARE);
  const volumesM3 = rows.map(({ volumeM3 }) => volumeM3);
  return [createQuantityColumn('area', areasHa, unitSystem), createQuantityColumn('volume', volumesM3, unitSystem)];
}

import { SQUARE_METRES_PER_HECTARE } from '@latvus/domain/geometry/area.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';
import { convertToDisplay, getUnitLabel, type UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import type { TableColumn } from './documentLayout.ts';

export interface Extent {
  areaM2: number;
  volumeM3: number;
}

/** The area and volume columns, with the same number of decimals in every cell. Rows that overlap need a `total`. */
export function createExtentColumns(
  rows: readonly Extent[],
  unitSystem: UnitSystem,
  total?: Extent,
): TableColumn<Extent>[] {
  return (['area', 'volume'] as const).map((quantity) => {
    const isArea = quantity === 'area';
    const getValue = (row: Extent): number =>
      convertToDisplay(isArea ? row.areaM2 / SQUARE_METRES_PER_HECTARE : row.volumeM3, quantity, unitSystem);
    const digitCount = !isArea && rows.every((row) => getValue(row).toFixed(2).endsWith('.00')) ? 0 : 2;
    const formatValue = (value: number): string => (value === 0 ? '–' : formatNumber(value, digitCount, digitCount));
    return {
      heading: t(`documents:headings.${quantity}`, { unit: getUnitLabel(quantity, unitSystem) }),
      kind: 'number',
      formatCell: (row) => formatValue(getValue(row)),
      total: formatValue(total ? getValue(total) : rows.reduce((sum, row) => sum + getValue(row), 0)),
    };
  });
}

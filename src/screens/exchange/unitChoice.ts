import { type ColumnUnit, NUMERIC_FIELDS } from '@latvus/domain/imports/columnUnits.ts';
import type { ImportField } from '@latvus/domain/imports/importPreview.ts';
import type { ImportSettings, ImportTable } from '@latvus/domain/imports/rows/importRows.ts';

import { t } from '../../i18n/i18n.ts';
import type { OptionListProps } from './OptionList.tsx';

export interface MappingProps {
  table: ImportTable;
  settings: ImportSettings;
  onChange: (changes: Partial<ImportSettings>) => void;
}

/** The properties of a control that selects the unit of the column that is mapped to `field`. */
export function createUnitChoice(
  field: ImportField,
  { table, settings, onChange }: MappingProps,
): OptionListProps<ColumnUnit | undefined> {
  return {
    label: t('exchange:columns.unitQuestion', { column: settings.columnMapping[field] ?? '' }),
    options: (NUMERIC_FIELDS[field]?.units ?? []).map((value) => ({ value, label: t(`exchange:units.${value}`) })),
    value: settings.columnUnits?.[field] ?? table.units[field]?.unit,
    onChange: (unit) => onChange({ columnUnits: { ...settings.columnUnits, [field]: unit } }),
  };
}

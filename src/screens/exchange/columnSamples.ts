import { getCellText } from '@latvus/domain/imports/cellValues.ts';
import type { ImportField, ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import type { ImportTable } from '@latvus/domain/imports/rows/importRows.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { formatCompartmentField } from '../../utils/formatCompartmentField.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import type { ListOption } from './OptionList.tsx';

const SAMPLE_COUNT = 3;
const SAMPLED_ROW_COUNT = 200;
const MAX_SAMPLE_LENGTH = 24;

function formatSamples<Row>(rows: readonly Row[], formatRow: (row: Row) => string | null): string {
  const samples = new Set<string>();
  for (const row of rows.slice(0, SAMPLED_ROW_COUNT)) {
    const text = formatRow(row)?.replace(/\n/g, ' ');
    if (text) samples.add(text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text);
    if (samples.size === SAMPLE_COUNT) break;
  }
  return joinDetails(...samples);
}

/** Each column with a few of its cells, after an option for no column. */
export function listColumnOptions(
  { columns, features }: ImportPreview,
  noneLabel: string,
): ListOption<string | undefined>[] {
  const options = columns.map((column) => ({
    value: column,
    label: column,
    detail: formatSamples(features, (feature) => getCellText(feature, column)),
  }));
  return [{ value: undefined, label: noneLabel }, ...options];
}

/** A few of the values that `field` gets, as the app will show them. */
export function formatResultSamples({ rows }: ImportTable, field: ImportField, unitSystem: UnitSystem): string {
  return formatSamples(rows, ({ values }) =>
    field in values ? formatCompartmentField(values as Compartment, field, unitSystem) : null,
  );
}

import { type Compartment, compartmentSchema } from '../records/compartment.ts';
import { CELL_PARSERS, type CellParserOptions } from './cellParsers.ts';
import { getCellText, getCellValue } from './cellValues.ts';
import {
  type CellValue,
  type ColumnMapping,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
  type TableFeature,
} from './importPreview.ts';

type AttributeField = Exclude<ImportField, 'note'>;

export interface RowAttributes {
  /** Holds only the fields that have a valid value in the row. */
  values: Partial<Pick<Compartment, AttributeField>>;
  /** The row's note, then each value that fits no field. */
  noteParts: string[];
  warnings: string[];
}

const MAX_QUOTED_LENGTH = 60;

function parseCell(
  feature: TableFeature,
  field: AttributeField,
  column: string,
  options: CellParserOptions,
): { value: CellValue } | { error: string } {
  if (field === 'number' || field === 'sourceId') return { value: getCellText(feature, column) || null };
  const value = getCellValue(feature, column);
  return value === null ? { value } : CELL_PARSERS[field](value, options);
}

export function readAttributes(
  feature: TableFeature,
  mapping: ColumnMapping,
  options: CellParserOptions,
): RowAttributes {
  const attributes: RowAttributes = { values: {}, noteParts: [getCellText(feature, mapping.note)], warnings: [] };

  function appendToNote(field: AttributeField, reason: string): void {
    const text = getCellText(feature, mapping[field]);
    attributes.noteParts.push(`${IMPORT_FIELD_LABELS[field]} in the imported file: ${text}`);
    attributes.warnings.push(`${reason} “${text.slice(0, MAX_QUOTED_LENGTH)}” is kept in the note.`);
  }

  for (const field of IMPORT_FIELDS) {
    const column = mapping[field];
    if (field === 'note' || column === undefined) continue;
    const parsed = parseCell(feature, field, column, options);
    if ('error' in parsed) {
      appendToNote(field, `${IMPORT_FIELD_LABELS[field]} ${parsed.error}`);
    } else if (parsed.value !== null) {
      const result = compartmentSchema.shape[field].safeParse(parsed.value);
      if (result.success) Object.assign(attributes.values, { [field]: result.data });
      else appendToNote(field, result.error.issues[0].message);
    }
  }
  return attributes;
}

import { getFieldLabel } from '../compartments/compartmentFields.ts';
import { createMessage, type Message, translateMessage } from '../i18n/messages.ts';
import { type Compartment, compartmentSchema } from '../records/compartment.ts';
import { CELL_PARSERS, type CellParserOptions } from './cellParsers.ts';
import { getCellText, getCellValue } from './cellValues.ts';
import {
  type CellValue,
  type ColumnMapping,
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
  warnings: Message[];
}

const MAX_QUOTED_LENGTH = 60;

function parseCell(
  feature: TableFeature,
  field: AttributeField,
  column: string,
  options: CellParserOptions,
): { value: CellValue } | { error: Message } {
  if (field === 'number' || field === 'sourceId') return { value: getCellText(feature, column) || null };
  const value = getCellValue(feature, column);
  return value === null ? { value } : CELL_PARSERS[field](value, { ...options, label: getFieldLabel(field) });
}

export function readAttributes(
  feature: TableFeature,
  mapping: ColumnMapping,
  options: CellParserOptions,
): RowAttributes {
  const attributes: RowAttributes = { values: {}, noteParts: [getCellText(feature, mapping.note)], warnings: [] };

  function appendToNote(field: AttributeField, reason: Message | string): void {
    const text = getCellText(feature, mapping[field]);
    attributes.noteParts.push(
      translateMessage(createMessage('imports:values.noteLine', { label: getFieldLabel(field), text })),
    );
    attributes.warnings.push(
      createMessage('imports:values.keptInNote', { reason, text: text.slice(0, MAX_QUOTED_LENGTH) }),
    );
  }

  for (const field of IMPORT_FIELDS) {
    const column = mapping[field];
    if (field === 'note' || column === undefined) continue;
    const parsed = parseCell(feature, field, column, options);
    if ('error' in parsed) {
      appendToNote(field, parsed.error);
    } else if (parsed.value !== null) {
      const result = compartmentSchema.shape[field].safeParse(parsed.value);
      if (result.success) Object.assign(attributes.values, { [field]: result.data });
      else appendToNote(field, result.error.issues[0].message);
    }
  }
  return attributes;
}

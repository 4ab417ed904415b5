import { getFieldDefinition, getFieldLabel } from '../../compartments/compartmentFields.ts';
import { createMessage, type Message, translateMessage } from '../../i18n/messages.ts';
import { type Compartment, compartmentSchema } from '../../records/compartment.ts';
import { sanitizeText } from '../../records/fieldSchemas.ts';
import { createFingerprint, type RowFingerprints } from '../cellFingerprints.ts';
import { getCellText, getCellValue } from '../cellValues.ts';
import { IMPORT_FIELDS, type ImportField, type TableFeature } from '../importPreview.ts';
import { describeCell, parseCell, type ParsedCell, type RowContext } from './cellParsers.ts';
import { listPossibleOriginals } from './spreadsheetConversions.ts';

export type RowValues = Partial<Pick<Compartment, ImportField>>;

interface CellProblem {
  field: ImportField;
  /** Whether the cell's value is in `values`. */
  isApplied: boolean;
  message: Message;
  text: string;
}

export interface RowAttributes {
  /** Holds only the fields that have a valid value in the row. The note ends with each value that fits no field. */
  values: RowValues;
  /** The mapped fields whose cell is empty. */
  emptyFields: ImportField[];
  cellProblems: CellProblem[];
}

/** The year comes first, because it turns a year of establishment into an age. */
const FIELD_ORDER = [...new Set(['inventoryYear' as const, ...IMPORT_FIELDS])];

/** An unknown value in these columns is usually the kind of restriction, and must not leave the stand free to fell. */
const ASSUMED_VALUES: RowValues = { isProtected: true, cuttingRestriction: 'other' };

/** The exported value that has `fingerprint`, if `text` is that value as a spreadsheet saves it. */
function findExportedValue(text: string, fingerprint: string | undefined): string | number | undefined {
  if (fingerprint === undefined) return undefined;
  return listPossibleOriginals(text)
    .flatMap((original) => [original, Number(original)])
    .find((value) => createFingerprint(value) === fingerprint);
}

function validateCell(parsed: ParsedCell, field: ImportField): ParsedCell | { error: string } {
  if ('error' in parsed || parsed.value === undefined) return parsed;
  const { kind } = getFieldDefinition(field);
  // A long note is shortened later, when it has been joined with the saved one.
  if (field === 'note') return { value: sanitizeText(String(parsed.value).normalize()) };
  const result = compartmentSchema.shape[field].safeParse(parsed.value);
  if (result.success) return { ...parsed, value: result.data };
  return kind === 'list'
    ? { warning: describeCell('imports:values.invalidList', field) }
    : { error: result.error.issues[0].message };
}

export function readAttributes(
  feature: TableFeature,
  context: RowContext,
  fingerprints: RowFingerprints | null,
): RowAttributes {
  const { values, emptyFields, cellProblems }: RowAttributes = { values: {}, emptyFields: [], cellProblems: [] };
  const noteLines = [];
  let isFellingBan = false;
  for (const field of FIELD_ORDER) {
    const column = context.mapping[field];
    if (column === undefined) continue;
    const text = getCellText(feature, column);
    const cell = getFieldDefinition(field).kind === 'text' ? text || null : getCellValue(feature, column);
    if (cell === null) {
      emptyFields.push(field);
      continue;
    }
    const value = findExportedValue(text, fingerprints?.[field]);
    const cellContext = field === 'ageYears' ? { ...context, year: values.inventoryYear ?? context.year } : context;
    const parsed = validateCell(value === undefined ? parseCell(cell, field, cellContext) : { value }, field);
    if ('error' in parsed) {
      noteLines.push(translateMessage(createMessage('imports:values.noteLine', { label: getFieldLabel(field), text })));
      const isApplied = field in ASSUMED_VALUES;
      if (isApplied) Object.assign(values, { [field]: ASSUMED_VALUES[field] });
      const reason = isApplied
        ? createMessage('imports:values.assumedRestriction', { reason: parsed.error })
        : parsed.error;
      cellProblems.push({ field, isApplied, message: createMessage('imports:values.keptInNote', { reason }), text });
      continue;
    }
    const isApplied = parsed.value !== undefined;
    if (isApplied) Object.assign(values, { [field]: parsed.value });
    if (parsed.isFellingBan) isFellingBan = true;
    if (parsed.warning) cellProblems.push({ field, isApplied, message: parsed.warning, text });
  }
  if (isFellingBan) values.isProtected = true;
  if (noteLines.length > 0) values.note = [values.note ?? [], noteLines].flat().join('\n');
  return { values, emptyFields: emptyFields.filter((field) => !(field in values)), cellProblems };
}

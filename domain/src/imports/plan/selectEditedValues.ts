import { getFieldDefinition } from '../../compartments/compartmentFields.ts';
import { createMessage, type MessageKey } from '../../i18n/messages.ts';
import { type Compartment, compartmentSchema } from '../../records/compartment.ts';
import { areValuesEqual, createFingerprint, EMPTY_FINGERPRINT, type RowFingerprints } from '../cellFingerprints.ts';
import type { ImportField } from '../importPreview.ts';
import { describeCell } from '../rows/cellParsers.ts';
import type { ImportRow } from '../rows/importRows.ts';
import type { RowValues } from '../rows/readAttributes.ts';
import { isSpreadsheetDate, listPossibleOriginals } from '../rows/spreadsheetConversions.ts';
import type { ProblemOutcome, RowProblem } from './importProblems.ts';
import { getImportedFingerprints } from './importSnapshot.ts';

/** An empty cell must not lift a felling ban. */
const REQUIRED_FIELDS: ImportField[] = ['number', 'isProtected'];
const DAY_MS = 86_400_000;
const IDENTIFIER_FIELDS: ImportField[] = ['number', 'sourceId', 'sourceNumber'];
/** A spreadsheet keeps 15 digits of a long id, and often saves fewer. */
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$|^\d{15}0+$/i;

function containsLines(text: string, lines: string): boolean {
  const wrapLines = (value: string): string => `\n${value.trim().replaceAll('\r\n', '\n')}\n`;
  return wrapLines(text).includes(wrapLines(lines));
}

/** The common version of `row` and `saved`: the row as it was exported, or the row that `saved` was last imported from. */
export function getCommonFingerprints(row: ImportRow, saved: Compartment): RowFingerprints | null {
  return row.recordId === saved.id || !row.feature.geometry ? row.fingerprints : getImportedFingerprints(saved);
}

/** A three-way merge. A cell that still has its common value is no edit, and so cannot undo one that was made in the app. */
export function selectEditedValues(row: ImportRow, saved: Compartment): { values: RowValues; problems: RowProblem[] } {
  const isOwnRow = row.recordId === saved.id;
  const common = getCommonFingerprints(row, saved);
  const exported = common === row.fingerprints ? common : null;
  const values: Record<string, unknown> = {};
  const problems: RowProblem[] = [];
  let hasKeptEdits = false;

  function addProblem(outcome: ProblemOutcome, key: MessageKey, field: ImportField, subject?: string): void {
    problems.push({ outcome, message: describeCell(key, field), subject });
  }

  /** `value` is undefined for an empty cell. */
  function mergeCell(field: ImportField, value: unknown): void {
    // When an export's stand id column has been deleted, its `id` column is mapped instead.
    if (areValuesEqual(value, saved[field]) || value === saved.id) return;
    // GIS software and time zones change the time of day.
    if (field === 'measuredAt' && Math.abs(Date.parse(String(value)) - Date.parse(String(saved[field]))) < DAY_MS)
      return;
    const text = typeof value === 'string' && getFieldDefinition(field).kind === 'text' ? value : '';
    if (text !== '' && listPossibleOriginals(text).includes(String(saved[field]))) return;
    const commonFingerprint = common && (common[field] ?? EMPTY_FINGERPRINT);
    if (createFingerprint(value) === commonFingerprint) {
      hasKeptEdits ||= !exported && value !== undefined && !(field === 'number' && value === saved.sourceNumber);
      return;
    }
    const isEditedInApp = createFingerprint(saved[field]) !== commonFingerprint;
    if (value === undefined) {
      if (exported && !isEditedInApp && !REQUIRED_FIELDS.includes(field))
        values[field] = compartmentSchema.shape[field].parse(undefined);
      else if (saved[field] !== false) addProblem('ignored', 'imports:values.emptyCell', field);
    } else if (field === 'isProtected' && !value && !exported) {
      // Only an edit of an export lifts a ban. Any other file may merely not know of it.
      addProblem('ignored', 'imports:rows.protectionKept', field);
    } else if (field === 'note' && isEditedInApp && !text.includes(saved.note.trim())) {
      if (containsLines(saved.note, text)) return;
      values.note = `${saved.note}\n${text}`;
      addProblem('applied', 'imports:values.noteAppended', field);
    } else if (IDENTIFIER_FIELDS.includes(field) && (isSpreadsheetDate(text) || ROUNDED_NUMBER_PATTERN.test(text))) {
      addProblem('ignored', 'imports:values.converted', field, text);
    } else {
      // A spreadsheet with a decimal comma saves the number 13.1 as 13,1.
      values[field] = field === 'number' && isOwnRow ? text.replace(/^(\d+),(\d+)$/, '$1.$2') : value;
      if (exported && isEditedInApp) addProblem('applied', 'imports:values.conflict', field);
    }
  }

  for (const [field, value] of Object.entries(row.values)) mergeCell(field as ImportField, value);
  for (const field of row.emptyFields) if (!(field in row.values)) mergeCell(field, undefined);
  if (values.isProtected === false)
    problems.push({ outcome: 'applied', message: createMessage('imports:rows.unprotected') });
  if (isOwnRow && !exported && Object.keys(values).length > 0) {
    problems.push({ outcome: 'applied', message: createMessage('imports:rows.noFingerprints') });
  }
  if (hasKeptEdits) problems.push({ outcome: 'ignored', message: createMessage('imports:rows.editsKept') });
  return { values, problems };
}

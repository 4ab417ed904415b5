import { calculateAreaM2, roundAreaHa } from '../geometry/area.ts';
import { createMessage, type Message } from '../i18n/messages.ts';
import type { Compartment } from '../records/compartment.ts';
import { applyAttributes } from './applyAttributes.ts';
import { createImportSnapshot, omitSupersededValues } from './importSnapshot.ts';
import type { ValidMatch } from './rowMatch.ts';

const EDITS_KEPT_MESSAGE = createMessage('imports:rows.editsKept');

/** Applies the boundary and the values of `match` to `base`, except those that would undo an edit made since. */
export function applyRow(
  base: Compartment,
  match: ValidMatch,
  currentYear: number,
): { record: Compartment; warnings: Message[] } {
  const { row, isReshaped } = match;
  const { geometry } = isReshaped ? base : match;
  const areaM2 = calculateAreaM2(geometry);
  const compartment = { ...base, geometry, areaM2, areaHa: roundAreaHa(areaM2) };
  // A row without a boundary, or one that Latvus exported, is an edit of the current record and applies in full.
  if (!row.feature.geometry || row.recordId === base.id) return applyAttributes(compartment, row, currentYear);

  const values = omitSupersededValues(row.values, base);
  const { record, warnings } = applyAttributes(compartment, { ...row, values }, currentYear);
  const hasKeptEdits = isReshaped || Object.keys(values).length < Object.keys(row.values).length;
  return {
    record: { ...record, importSnapshot: createImportSnapshot(match.geometry, row.values) },
    warnings: hasKeptEdits ? [...warnings, EDITS_KEPT_MESSAGE] : warnings,
  };
}

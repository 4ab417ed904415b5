import { calculateAreaM2, roundAreaHa } from '../../geometry/area.ts';
import { createMessage } from '../../i18n/messages.ts';
import type { Compartment } from '../../records/compartment.ts';
import { applyAttributes } from './applyAttributes.ts';
import type { RowProblem } from './importProblems.ts';
import { createImportSnapshot } from './importSnapshot.ts';
import type { ValidMatch } from './rowMatch.ts';
import { selectEditedValues } from './selectEditedValues.ts';

/** Applies the boundary and the values of `match` to `base`, except those that would undo an edit made since. */
export function applyRow(
  base: Compartment,
  match: ValidMatch,
  now: Date,
): { record: Compartment; problems: RowProblem[] } {
  const { row, existing, isBoundaryKept, isRepaired } = match;
  const { geometry } = isBoundaryKept ? base : match;
  const edited = existing ? selectEditedValues(row, existing) : { values: row.values, problems: [] };
  const { record, problems } = applyAttributes(base, edited.values, row, now);
  problems.push(...edited.problems);
  for (const { isApplied, message, text } of row.cellProblems) {
    problems.push({ outcome: isApplied ? 'applied' : 'ignored', message, subject: text });
  }

  if (isBoundaryKept) problems.push({ outcome: 'ignored', message: createMessage('imports:rows.boundaryKept') });
  if (geometry !== base.geometry) {
    const areaM2 = calculateAreaM2(geometry);
    Object.assign(record, { geometry, areaM2, areaHa: roundAreaHa(areaM2) });
    if (isRepaired) problems.push({ outcome: 'applied', message: createMessage('imports:rows.repaired') });
  }
  // A row without a boundary, or one that Latvus exported, is an edit like any other and not the record's source.
  if (row.feature.geometry && row.recordId !== base.id)
    record.importSnapshot = createImportSnapshot(base, match.geometry, row.values);
  return { record, problems };
}

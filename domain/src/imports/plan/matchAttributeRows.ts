import { createMessage } from '../../i18n/messages.ts';
import type { Compartment } from '../../records/compartment.ts';
import { groupByKey } from '../../utils/groupByKey.ts';
import type { ImportRow } from '../rows/importRows.ts';
import { createNumberIndex } from '../rows/numberIndex.ts';
import { isValidMatch, type RowMatch } from './rowMatch.ts';

/** Matches rows without a boundary by compartment number. An ambiguous row updates nothing. */
export function matchAttributeRows(rows: readonly ImportRow[], compartments: readonly Compartment[]): RowMatch[] {
  const compartmentsById = new Map(compartments.map((compartment) => [compartment.id, compartment]));
  const findByNumber = createNumberIndex(compartments);
  const compartmentsBySourceId = groupByKey(compartments, (compartment) => compartment.sourceId);
  const isOwnExport = rows.some(({ recordId }) => compartmentsById.has(recordId));

  function matchRow(row: ImportRow): RowMatch {
    if (row.readError) return { row, error: row.readError };
    const exported = compartmentsById.get(row.recordId);
    if (exported) return { row, geometry: exported.geometry, existing: exported };
    if (row.isExported)
      return { row, error: createMessage(isOwnExport ? 'imports:rows.deleted' : 'imports:rows.otherProperty') };

    const { number: _, sourceId, ...values } = row.values;
    const { numberText } = row;
    if (!numberText && !sourceId) return { row, error: createMessage('imports:rows.noNumber') };
    const numberMatches = findByNumber(numberText);
    const sourceIdMatches = (sourceId && compartmentsBySourceId.get(sourceId)) || [];
    const commonMatches = sourceIdMatches.filter(
      (compartment) => numberMatches.includes(compartment) || compartment.importSnapshot?.values.number === numberText,
    );
    const isIdOnly = !numberText || numberText === sourceId;
    const candidates = [commonMatches, numberMatches, isIdOnly ? sourceIdMatches : []].find(({ length }) => length > 0);
    if (!candidates) return { row, error: createMessage('imports:rows.unknownNumber') };
    if (candidates.length > 1) return { row, error: createMessage('imports:rows.repeatedNumber') };
    // The number and the stand id only select the compartment here, so their cells cause no problem or edit.
    const isValueField = (field: string): boolean => field !== 'number' && field !== 'sourceId';
    const cellProblems = row.cellProblems.filter(({ field }) => isValueField(field));
    const valueRow = { ...row, values, cellProblems, emptyFields: row.emptyFields.filter(isValueField) };
    return { row: valueRow, geometry: candidates[0].geometry, existing: candidates[0] };
  }

  const matches = rows.map(matchRow);
  const matchesByCompartment = groupByKey(matches.filter(isValidMatch), ({ existing }) => existing?.id ?? '');
  return matches.map((match) =>
    isValidMatch(match) && matchesByCompartment.get(match.existing?.id ?? '')?.length !== 1
      ? { row: match.row, error: createMessage('imports:rows.repeatedRow') }
      : match,
  );
}

import { createMessage } from '../i18n/messages.ts';
import type { Compartment } from '../records/compartment.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import type { ImportRow } from './importRows.ts';
import type { RowMatch } from './rowMatch.ts';

/** Spreadsheets turn "007" into 7 and "12.1" into 12,1. */
function normalizeNumber(number: string): string {
  return number
    .toLowerCase()
    .replace(',', '.')
    .replace(/^0+(?=\d)|\.0$/g, '');
}

/** Matches rows without a boundary by compartment number. An ambiguous row updates nothing. */
export function matchAttributeRows(rows: readonly ImportRow[], compartments: readonly Compartment[]): RowMatch[] {
  const compartmentsById = new Map(compartments.map((compartment) => [compartment.id, compartment]));
  const compartmentsByNumber = groupByKey(compartments, (compartment) => normalizeNumber(compartment.number));
  const compartmentsBySourceId = groupByKey(compartments, (compartment) => compartment.sourceId);

  function matchRow(row: ImportRow): RowMatch {
    if (row.readError) return { row, error: row.readError };
    const exported = compartmentsById.get(row.recordId);
    if (exported) return { row, geometry: exported.geometry, existing: exported };

    const { number, sourceId, ...values } = row.values;
    if (!number && !sourceId) return { row, error: createMessage('imports:rows.noNumber') };
    const numberMatches = (number && compartmentsByNumber.get(normalizeNumber(number))) || [];
    const sourceIdMatches = (sourceId && compartmentsBySourceId.get(sourceId)) || [];
    const commonMatches = numberMatches.filter((compartment) => sourceIdMatches.includes(compartment));
    const isIdOnly = !number || number === sourceId;
    const candidates = [commonMatches, numberMatches, isIdOnly ? sourceIdMatches : []].find(({ length }) => length > 0);
    const identifierKind = number ? 'Number' : 'SourceId';
    const text = number ?? sourceId ?? '';
    if (!candidates) return { row, error: createMessage(`imports:rows.unknown${identifierKind}`, { text }) };
    if (candidates.length > 1) {
      return {
        row,
        error: createMessage(`imports:rows.repeated${identifierKind}`, { text, total: candidates.length }),
      };
    }
    return { row: { ...row, values }, geometry: candidates[0].geometry, existing: candidates[0] };
  }

  const matches = rows.map(matchRow);
  const getMatchedId = (match: RowMatch): string | undefined => ('error' in match ? undefined : match.existing?.id);
  const matchesById = groupByKey(matches, getMatchedId);
  return matches.map((match) => {
    const rowCount = matchesById.get(getMatchedId(match) ?? '')?.length ?? 0;
    if (rowCount <= 1) return match;
    return { row: match.row, error: createMessage('imports:rows.repeatedRow', { total: rowCount }) };
  });
}

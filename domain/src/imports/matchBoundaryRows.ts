import { findCompartmentAt } from '../compartments/findCompartmentAt.ts';
import { containsPosition } from '../geometry/containment.ts';
import { findLabelPosition } from '../geometry/labelPosition.ts';
import type { Compartment } from '../records/compartment.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { createMessage } from '../i18n/messages.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import { areBoundariesIdentical, createBoundaryIndex } from './boundaryIndex.ts';
import type { ImportRow } from './importRows.ts';
import { createBoundaryFingerprint } from './importSnapshot.ts';
import { readBoundary } from './readBoundary.ts';
import type { RowMatch, ValidMatch } from './rowMatch.ts';

/** Unrelated files both count their stands from 1, so such an id does not identify a stand by itself. */
const COUNTER_PATTERN = /^\d{1,4}$/;

function doBoundariesCoincide(first: AreaGeometry, second: AreaGeometry): boolean {
  return containsPosition(first, findLabelPosition(second)) || containsPosition(second, findLabelPosition(first));
}

function readDistinctBoundaries(rows: readonly ImportRow[]): RowMatch[] {
  const matches = rows.map((row) => ({
    row,
    ...(row.readError ? { error: row.readError } : readBoundary(row.feature)),
  }));
  const validMatches = matches.filter((match) => 'geometry' in match);
  const findIdenticalRows = createBoundaryIndex(validMatches);
  const firstRows = new Map<ImportRow, ImportRow>();
  for (const { row, geometry } of validMatches) {
    if (firstRows.has(row)) continue;
    for (const other of findIdenticalRows(geometry)) firstRows.set(other.row, row);
  }
  return matches.map((match) => {
    const firstRow = firstRows.get(match.row) ?? match.row;
    return firstRow === match.row
      ? match
      : { row: match.row, error: createMessage('imports:rows.sameBoundary', { rowNumber: firstRow.rowNumber }) };
  });
}

/** An unmatched row inside a reshaped compartment has been merged into it, and would be counted twice. */
function excludeMergedRows(matches: RowMatch[]): RowMatch[] {
  const reshaped = matches.flatMap((match) => (!('error' in match) && match.isReshaped && match.existing) || []);
  if (reshaped.length === 0) return matches;
  return matches.map((match) => {
    if ('error' in match || match.existing) return match;
    const merged = findCompartmentAt(reshaped, findLabelPosition(match.geometry));
    return merged ? { row: match.row, error: createMessage('imports:rows.merged', { number: merged.number }) } : match;
  });
}

/**
 * Matches on a unique id, else on a boundary that is identical or was so when it was imported, else on a repeated or
 * counter id at the same location.
 */
export function matchBoundaryRows(rows: readonly ImportRow[], compartments: readonly Compartment[]): RowMatch[] {
  const matches = readDistinctBoundaries(rows);
  const rowsByRecordId = groupByKey(rows, (row) => row.recordId);
  const rowsBySourceId = groupByKey(rows, (row) => row.values.sourceId);
  const compartmentsById = groupByKey(compartments, (compartment) => compartment.id);
  const compartmentsBySourceId = groupByKey(compartments, (compartment) => compartment.sourceId || null);
  const compartmentsByFingerprint = groupByKey(
    compartments,
    ({ importSnapshot }) => importSnapshot?.boundaryFingerprint,
  );
  const findIdenticalCompartments = createBoundaryIndex(compartments);
  const findByRecordId = (row: ImportRow): Compartment[] => compartmentsById.get(row.recordId) ?? [];
  const findBySourceId = (row: ImportRow): Compartment[] => compartmentsBySourceId.get(row.values.sourceId ?? '') ?? [];

  function findByUniqueSourceId({ row }: ValidMatch): Compartment[] {
    const sourceId = row.values.sourceId ?? '';
    const candidates = findBySourceId(row);
    const isUnique = candidates.length === 1 && rowsBySourceId.get(sourceId)?.length === 1;
    return isUnique && !COUNTER_PATTERN.test(sourceId) ? candidates : [];
  }

  const candidateFinders: ((match: ValidMatch) => Compartment[])[] = [
    ({ row }) => (rowsByRecordId.get(row.recordId)?.length === 1 ? findByRecordId(row) : []),
    findByUniqueSourceId,
    ({ geometry }) => findIdenticalCompartments(geometry),
    ({ geometry }) => compartmentsByFingerprint.get(createBoundaryFingerprint(geometry)) ?? [],
    ({ row, geometry }) =>
      [...findByRecordId(row), ...findBySourceId(row)].filter((other) =>
        doBoundariesCoincide(geometry, other.geometry),
      ),
  ];

  const matchedCompartments = new Set<Compartment>();
  for (const findCandidates of candidateFinders) {
    for (const match of matches) {
      if ('error' in match || match.existing) continue;
      match.existing = findCandidates(match).find((candidate) => !matchedCompartments.has(candidate));
      if (!match.existing) continue;
      matchedCompartments.add(match.existing);
      if (areBoundariesIdentical(match.existing.geometry, match.geometry)) match.geometry = match.existing.geometry;
      else
        match.isReshaped =
          match.existing.id !== match.row.recordId &&
          match.existing.importSnapshot?.boundaryFingerprint === createBoundaryFingerprint(match.geometry);
    }
  }
  return excludeMergedRows(matches);
}

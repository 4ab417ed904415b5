import { getOverlapAreaM2 } from '../../compartments/overlap.ts';
import { calculateAreaM2 } from '../../geometry/area.ts';
import { calculateBounds } from '../../geometry/bounds.ts';
import { calculateDistanceM } from '../../geometry/distance.ts';
import { searchFeatures } from '../../geometry/features.ts';
import { createMessage } from '../../i18n/messages.ts';
import type { Compartment } from '../../records/compartment.ts';
import { combineCuttingRestrictions } from '../../records/treeStand.ts';
import { groupByKey } from '../../utils/groupByKey.ts';
import { createBoundaryFingerprint, createFingerprint } from '../cellFingerprints.ts';
import type { ImportRow } from '../rows/importRows.ts';
import { readBoundary } from '../rows/readBoundary.ts';
import { areBoundariesIdentical, createBoundaryIndex } from './boundaryIndex.ts';
import { isValidMatch, type RowMatch, type ValidMatch } from './rowMatch.ts';

/** Unrelated files both count their stands from 1, so such an id does not identify a stand by itself. */
export const COUNTER_PATTERN = /^\d{1,4}$/;
/** The common area that makes two boundaries one stand: of the larger, or with an equal id or number of the smaller. */
const MIN_COMMON_RATIO = { ofLarger: 0.8, ofSmaller: 0.5 };
/** A boundary within these of the imported one is a copy of it, not a new survey. */
const COPY_TOLERANCE = { areaRatio: 0.01, cornerM: 2 };

/** Joining a table of restrictions to the stands repeats a stand's row for each of its restrictions. */
function addRestrictions(row: ImportRow, repeatedRow: ImportRow): ImportRow {
  const { isProtected } = repeatedRow.values;
  const cuttingRestriction = combineCuttingRestrictions(
    [row, repeatedRow].map(({ values }) => values.cuttingRestriction),
  );
  const values = {
    ...row.values,
    ...(cuttingRestriction && { cuttingRestriction }),
    ...(isProtected && { isProtected }),
  };
  return { ...row, values };
}

function readDistinctBoundaries(rows: readonly ImportRow[], compartments: readonly Compartment[]): RowMatch[] {
  const compartmentIds = new Set(compartments.map(({ id }) => id));
  const isOwnExport = rows.some(({ recordId }) => compartmentIds.has(recordId));
  const matches = rows.map((row): RowMatch => {
    const isDeleted = isOwnExport && row.isExported && !compartmentIds.has(row.recordId);
    const error = row.readError ?? (isDeleted ? createMessage('imports:rows.deleted') : undefined);
    return { row, ...(error ? { error } : readBoundary(row.feature)) };
  });
  const findIdenticalRows = createBoundaryIndex(matches.filter(isValidMatch));
  const repeatedMatches = new Set<RowMatch>();
  for (const match of matches.filter(isValidMatch)) {
    if (repeatedMatches.has(match)) continue;
    for (const other of findIdenticalRows(match.geometry).filter((candidate) => candidate !== match)) {
      repeatedMatches.add(other);
      match.row = addRestrictions(match.row, other.row);
    }
  }
  return matches.map((match) =>
    repeatedMatches.has(match) ? { row: match.row, error: createMessage('imports:rows.sameBoundary') } : match,
  );
}

/** Whether the saved boundary has been edited since the file's boundary was exported from it or imported to it. */
function wouldUndoBoundaryEdit({ row, geometry }: ValidMatch, existing: Compartment): boolean {
  const savedFingerprint = createBoundaryFingerprint(existing.geometry);
  if (row.recordId === existing.id) {
    return row.fingerprints !== null && row.fingerprints.geometry !== createFingerprint(savedFingerprint);
  }
  const importedFingerprint = existing.importSnapshot?.boundaryFingerprint ?? savedFingerprint;
  const [areaM2, ...corner] = importedFingerprint.split(',').map(Number);
  return (
    importedFingerprint !== savedFingerprint &&
    Math.abs(calculateAreaM2(geometry) - areaM2) <= COPY_TOLERANCE.areaRatio * areaM2 &&
    calculateDistanceM(corner, calculateBounds(geometry)) <= COPY_TOLERANCE.cornerM
  );
}

function assignCompartment(match: ValidMatch, existing: Compartment): void {
  match.existing = existing;
  // A repair adds vertices, so the file's own boundary is compared.
  const { geometry } = match.row.feature;
  if (
    areBoundariesIdentical(existing.geometry, match.isRepaired ? (geometry as typeof match.geometry) : match.geometry)
  ) {
    Object.assign(match, { geometry: existing.geometry, isRepaired: false });
  } else if (match.isRepaired && areBoundariesIdentical(existing.geometry, match.geometry)) {
    match.geometry = existing.geometry;
  } else {
    match.isBoundaryKept = wouldUndoBoundaryEdit(match, existing);
  }
}

/** Matches on a unique id, else on a boundary that is identical or was so when it was imported, else on common ground. */
export function matchBoundaryRows(rows: readonly ImportRow[], compartments: readonly Compartment[]): RowMatch[] {
  const matches = readDistinctBoundaries(rows, compartments);
  const rowsByRecordId = groupByKey(rows, (row) => row.recordId);
  const rowsBySourceId = groupByKey(rows, (row) => row.values.sourceId);
  const compartmentsById = groupByKey(compartments, (compartment) => compartment.id);
  const compartmentsBySourceId = groupByKey(compartments, (compartment) => compartment.sourceId || null);
  const compartmentsByFingerprint = groupByKey(
    compartments,
    ({ importSnapshot }) => importSnapshot?.boundaryFingerprint,
  );
  const findIdenticalCompartments = createBoundaryIndex(compartments);

  function findByUniqueSourceId({ row }: ValidMatch): Compartment[] {
    const sourceId = row.values.sourceId ?? '';
    const candidates = compartmentsBySourceId.get(sourceId) ?? [];
    const isUnique = candidates.length === 1 && rowsBySourceId.get(sourceId)?.length === 1;
    return isUnique && !COUNTER_PATTERN.test(sourceId) ? candidates : [];
  }

  function findOnSameGround({ geometry }: ValidMatch, base: keyof typeof MIN_COMMON_RATIO): Compartment[] {
    const selectArea = base === 'ofLarger' ? Math.max : Math.min;
    return searchFeatures(compartments, calculateBounds(geometry)).filter(
      (other) =>
        getOverlapAreaM2(geometry, other.geometry) >=
        MIN_COMMON_RATIO[base] * selectArea(calculateAreaM2(geometry), other.areaM2),
    );
  }

  function sharesIdentifier({ recordId, values: { number, sourceId } }: ImportRow, other: Compartment): boolean {
    const hasSameNumber = number !== undefined && [other.number, other.importSnapshot?.values.number].includes(number);
    return hasSameNumber || recordId === other.id || sourceId === other.sourceId;
  }

  const candidateFinders: ((match: ValidMatch) => Compartment[])[] = [
    ({ row }) => (rowsByRecordId.get(row.recordId)?.length === 1 && compartmentsById.get(row.recordId)) || [],
    findByUniqueSourceId,
    ({ geometry }) => findIdenticalCompartments(geometry),
    ({ geometry }) => compartmentsByFingerprint.get(createBoundaryFingerprint(geometry)) ?? [],
    (match) => findOnSameGround(match, 'ofLarger'),
    (match) => findOnSameGround(match, 'ofSmaller').filter((other) => sharesIdentifier(match.row, other)),
  ];

  const matchedCompartments = new Set<Compartment>();
  for (const findCandidates of candidateFinders) {
    for (const match of matches) {
      if (!isValidMatch(match) || match.existing || matchedCompartments.size === compartments.length) continue;
      const existing = findCandidates(match).find((candidate) => !matchedCompartments.has(candidate));
      if (!existing) continue;
      matchedCompartments.add(existing);
      assignCompartment(match, existing);
    }
  }
  return matches;
}

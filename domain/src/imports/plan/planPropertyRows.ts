import { COMPARTMENT_LIMIT_MESSAGE } from '../../compartments/compartmentCount.ts';
import { findNextNumbers, normalizeNumber } from '../../compartments/numbering.ts';
import { findOverlappingPairs } from '../../compartments/overlap.ts';
import { createMessage, type Message } from '../../i18n/messages.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '../../limits.ts';
import type { Compartment } from '../../records/compartment.ts';
import { createRecord } from '../../records/createRecord.ts';
import { areValuesEqual } from '../cellFingerprints.ts';
import { IMPORT_FIELDS } from '../importPreview.ts';
import type { ImportRow, ImportTable } from '../rows/importRows.ts';
import { applyRow } from './applyRow.ts';
import { findBannedGround } from './fellingBans.ts';
import { findCoveringMatches } from './findCoveringMatches.ts';
import { findDistanceWarning, findTableWarning } from './findPropertyWarning.ts';
import type { CompartmentChange, ImportPlan, ImportTarget, PlanOptions } from './importPlan.ts';
import { describeOverlap, type ImportProblem, locateProblem } from './importProblems.ts';
import { matchAttributeRows } from './matchAttributeRows.ts';
import { matchBoundaryRows } from './matchBoundaryRows.ts';
import { isValidMatch, type ValidMatch } from './rowMatch.ts';

function listUpdatedFields(previous: Compartment, record: Compartment): CompartmentChange['updatedFields'] {
  const fields = IMPORT_FIELDS.filter((field) => !areValuesEqual(previous[field], record[field]));
  return previous.geometry === record.geometry ? fields : ['geometry', ...fields];
}

/** Numbers the `additions` that have no number and, with `shouldRenumber`, the repeats. Returns the count of repeats. */
function assignNumbers(
  additions: readonly Compartment[],
  saved: readonly Compartment[],
  shouldRenumber: boolean,
): number {
  const usedNumbers = new Set(saved.map(({ number }) => normalizeNumber(number)));
  const repeats = additions.filter(
    ({ number }) => number !== '' && usedNumbers.size === usedNumbers.add(normalizeNumber(number)).size,
  );
  const records = [...additions.filter(({ number }) => number === ''), ...(shouldRenumber ? repeats : [])];
  findNextNumbers([...saved, ...additions], records.length).forEach((number, index) => {
    const record = records[index];
    Object.assign(record, { number, sourceNumber: record.sourceNumber ?? (record.number || null) });
  });
  return repeats.length;
}

function findOverlapProblems(
  compartments: readonly Compartment[],
  changes: readonly CompartmentChange[],
): ImportProblem[] {
  const redrawn = changes.filter(({ record, previous }) => record.geometry !== previous?.geometry);
  const rowNumbers = new Map(redrawn.map(({ record, rowNumber }) => [record, rowNumber]));
  return findOverlappingPairs(compartments, [...rowNumbers.keys()]).map(({ first, second }) => ({
    rowNumber: rowNumbers.get(first) ?? 0,
    compartmentNumber: first.number,
    outcome: 'applied',
    message: createMessage('imports:rows.overlap'),
    subject: describeOverlap(second),
  }));
}

/** Adds to `plan` what the rows of `table` do to one property. */
export function planPropertyRows(
  plan: ImportPlan,
  table: ImportTable,
  options: PlanOptions,
  target: ImportTarget,
): void {
  const { shouldUpdate = true, shouldRenumber = false, shouldAllowCovering = false } = options;
  const { propertyId, compartments, now } = target;
  const matches = (table.isAttributeTable ? matchAttributeRows : matchBoundaryRows)(table.rows, compartments);
  const validMatches = matches.filter(isValidMatch);
  const coveringMatches = findCoveringMatches(validMatches, compartments, shouldUpdate);
  const geometry = { type: 'Polygon' as const, coordinates: [] };
  const emptyRecord = createRecord('compartment', {
    id: propertyId,
    propertyId,
    number: '0',
    geometry,
    updatedAt: now.toISOString(),
  });
  const additions: CompartmentChange[] = [];
  const updateById = new Map<string, CompartmentChange>();
  const isCovering = (match: ValidMatch): boolean => !shouldAllowCovering && coveringMatches.has(match);
  const getUpdatedRecord = (saved: Compartment): Compartment => updateById.get(saved.id)?.record ?? saved;

  function addChange(previous: Compartment | null, record: Compartment, { rowNumber }: ImportRow): void {
    const updatedFields = previous ? listUpdatedFields(previous, record) : [];
    const change: CompartmentChange = { entity: 'compartment', record, previous, updatedFields, rowNumber };
    if (!previous) additions.push(change);
    else if (updatedFields.length > 0) updateById.set(record.id, change);
  }

  function skipRow(row: ImportRow, message: Message): void {
    plan.problems.push(locateProblem(row, { outcome: 'skipped', message }));
  }

  matches.forEach((match) => {
    if (!isValidMatch(match)) return skipRow(match.row, match.error);
    const { row, existing: previous = null } = match;
    if (!previous && isCovering(match)) return skipRow(row, createMessage('imports:rows.covering'));
    if (!previous && compartments.length + additions.length >= MAX_COMPARTMENTS_PER_PROPERTY) {
      return skipRow(row, COMPARTMENT_LIMIT_MESSAGE);
    }
    const base = previous ?? { ...emptyRecord, id: target.createId(), number: '' };
    const { record, problems } = applyRow(base, isCovering(match) ? { ...match, isBoundaryKept: true } : match, now);
    if (!previous || shouldUpdate) plan.problems.push(...problems.map((problem) => locateProblem(row, problem)));
    addChange(previous, record, row);
  });

  // A stand that has been split or merged since keeps its ban on its ground.
  const bannedGround = findBannedGround(
    validMatches.filter((match) => match.isBoundaryKept || isCovering(match)),
    compartments.map(getUpdatedRecord),
  );
  for (const [record, { row }] of bannedGround.matchByCompartment) {
    const protectionReason = row.values.protectionReason ?? record.protectionReason;
    addChange(updateById.get(record.id)?.previous ?? record, { ...record, isProtected: true, protectionReason }, row);
  }
  plan.problems.push(...bannedGround.problems);

  const updates = shouldUpdate ? [...updateById.values()] : [];
  plan.updatableCount += updateById.size;
  plan.unchangedCount += validMatches.filter(
    ({ existing }) => existing && !(shouldUpdate && updateById.has(existing.id)),
  ).length;
  const savedRecords = shouldUpdate ? compartments.map(getUpdatedRecord) : compartments;
  const addedRecords = additions.map(({ record }) => record);
  plan.repeatedNumberCount += assignNumbers(addedRecords, savedRecords, shouldRenumber);
  plan.problems.push(...findOverlapProblems([...savedRecords, ...addedRecords], [...updates, ...additions]));
  plan.coveringCount += coveringMatches.size;
  plan.additions.push(...additions);
  plan.updates.push(...updates);
  const propertyGeometries = [
    ...compartments.map((compartment) => compartment.geometry),
    ...(target.boundary ? [target.boundary] : []),
  ];
  plan.propertyWarning ??= table.isAttributeTable
    ? findTableWarning(table.rows, matches)
    : findDistanceWarning(
        validMatches.map((match) => match.geometry),
        propertyGeometries,
      );
}

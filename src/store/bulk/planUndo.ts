import { type Reversal, revertChange } from '@latvus/domain/bulk/revertChange.ts';
import { normalizeNumber } from '@latvus/domain/compartments/numbering.ts';
import { findOverlappingPairs } from '@latvus/domain/compartments/overlap.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import type { RootState } from '../core/storeTypes.ts';
import { selectCompartments, selectProposalStatusByActionId } from '../planning/planSelectors.ts';
import { selectRecordVersion } from '../records/recordSelectors.ts';

interface UndoContext {
  previousState: RootState;
  state: RootState;
  reversalsById: ReadonlyMap<string, Reversal>;
}

/** The actions that have been sent to an owner since the step, and those of its new ones that any proposal has taken. */
function listReservedIds({ previousState, state }: UndoContext, propertyId: string): string[] {
  const previousStatuses = selectProposalStatusByActionId(previousState, propertyId);
  return [...selectProposalStatusByActionId(state, propertyId)]
    .filter(([id, status]) => {
      const isSentSince = status !== 'draft' && (previousStatuses.get(id) ?? 'draft') === 'draft';
      return isSentSince || !selectRecordVersion(previousState, 'action', id);
    })
    .map(([id]) => id);
}

/** The deleted compartments whose ground has been drawn over since. */
function listOverdrawnIds({ previousState, state, reversalsById }: UndoContext, propertyId: string): string[] {
  const previous = selectCompartments(previousState, propertyId);
  const restored = previous.filter(({ id }) => reversalsById.get(id)?.values.deleted === false);
  if (restored.length === 0) return [];
  const redrawn = selectCompartments(state, propertyId).filter((current) => {
    const version = selectRecordVersion(previousState, 'compartment', current.id);
    return version !== current && String(version?.geometry.coordinates) !== String(current.geometry.coordinates);
  });
  return findOverlappingPairs(redrawn, restored).map(({ first }) => first.id);
}

/** All renumbered compartments, if their earlier numbers would now repeat where they did not before. */
function listCollidingIds({ previousState, state, reversalsById }: UndoContext, propertyId: string): string[] {
  const compartments = selectCompartments(state, propertyId);
  const getRevertedNumber = ({ id }: Compartment): string | undefined =>
    reversalsById.get(id)?.values.number as string | undefined;
  const getPreviousNumber = ({ id }: Compartment): string =>
    normalizeNumber(selectRecordVersion(previousState, 'compartment', id)?.number ?? '');
  const hasNewRepeat = [
    ...groupByKey(compartments, (compartment) => normalizeNumber(getRevertedNumber(compartment) ?? compartment.number)),
  ].some(
    ([number, group]) => group.some(getRevertedNumber) && group.some((item) => getPreviousNumber(item) !== number),
  );
  return hasNewRepeat ? compartments.filter(getRevertedNumber).map(({ id }) => id) : [];
}

/** The change groups that take back `savedGroups`, which were saved in `previousState`, without undoing later work. */
export function planUndo(
  savedGroups: readonly RecordEdit[][],
  previousState: RootState,
  state: RootState,
  propertyIds: readonly string[],
): { groups: RecordEdit[][]; keptCount: number } {
  const reversalGroups = savedGroups.map((group) =>
    group.map((saved) => {
      const { entity, record } = saved;
      const current = selectRecordVersion(state, entity, record.id) ?? { ...record, deleted: true };
      const previous = selectRecordVersion(previousState, entity, record.id);
      return { entity, current, ...revertChange(saved, previous, current) };
    }),
  );
  const reversalsById = new Map(reversalGroups.flat().map((reversal) => [reversal.current.id, reversal]));
  const blockedIds = new Set(
    [listReservedIds, listOverdrawnIds, listCollidingIds].flatMap((listIds) =>
      propertyIds.flatMap((propertyId) => listIds({ previousState, state, reversalsById }, propertyId)),
    ),
  );

  const isBlocked = (record: RecordEdit['record']): boolean => {
    const previousAction = selectRecordVersion(previousState, 'action', record.id);
    return [record.id, ...(previousAction?.compartmentIds ?? [])].some((id) => blockedIds.has(id));
  };

  const groups: RecordEdit[][] = [];
  let keptCount = 0;
  for (const reversals of reversalGroups) {
    if (reversals.some(({ current, isComplete }) => !isComplete || isBlocked(current))) keptCount++;
    const [subjectEdit, ...dependentEdits] = reversals.map(({ entity, current, values }) =>
      isBlocked(current) || Object.keys(values).length === 0
        ? null
        : ({ entity, record: { ...current, ...values } } as RecordEdit),
    );
    if (subjectEdit) groups.push([subjectEdit, ...dependentEdits.filter((edit) => edit !== null)]);
  }
  return { groups, keptCount };
}

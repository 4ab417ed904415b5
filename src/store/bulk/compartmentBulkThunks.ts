import { detachAction } from '@latvus/domain/actions/actionCoverage.ts';
import { applyEnteredAttributes, type EnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import { listFreeNumbers } from '@latvus/domain/compartments/numbering.ts';
import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import { isCuttingBanned } from '@latvus/domain/proposals/cuttingWarnings.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { listChangedFields } from '@latvus/domain/sync/fieldGroups.ts';
import { getStandingCompartment } from '@latvus/domain/timber/composition.ts';
import { PlanIndex } from '@latvus/domain/timber/PlanIndex.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import type { RootState } from '../core/storeTypes.ts';
import { createActionEdit, createPrefilledAction } from '../planning/actionThunks.ts';
import { selectActions, selectCompartments, selectIsActionOffered } from '../planning/planSelectors.ts';
import { selectPlanRecords, selectTimberLookup } from '../planning/timberSelectors.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { type BulkOutcome, type BulkThunk, saveBulkChange } from './bulkThunks.ts';

export const NUMBERING_ORDERS = ['number', 'northToSouth'] as const;

interface Numbering {
  firstNumber: number;
  order: (typeof NUMBERING_ORDERS)[number];
}

interface DeletionPlan {
  /** The selected compartments, without those that have an open action in a sent proposal. */
  deletedIds: ReadonlySet<string>;
  /** The new versions of their open actions. */
  detachedActions: Action[];
}

function createOutcome(previous: Compartment, record: Compartment): BulkOutcome {
  const isChanged = listChangedFields('compartment', record, previous).length > 0;
  return isChanged ? [{ entity: 'compartment', record }] : 'unchanged';
}

/** Enters `values` as the editor does, so that one that differs from today's is a measurement. */
export function setCompartmentField(
  ids: readonly string[],
  values: Partial<Omit<EnteredAttributes, 'number'>>,
): BulkThunk {
  return saveBulkChange('compartment', ids, (compartments, { state, propertyId, now }) => {
    const index = new PlanIndex(selectPlanRecords(state, propertyId));
    const getTimber = selectTimberLookup(state, propertyId);
    return compartments.map((compartment) => {
      const entered = { ...getStandingCompartment(getTimber(compartment)), ...values };
      const actions = index.listActions(compartment.id);
      return createOutcome(compartment, applyEnteredAttributes(compartment, entered, now, actions));
    });
  });
}

/** Plans one prefilled action in each compartment, except where the cutting is banned or the work is already planned. */
export function planActionForEach(
  ids: readonly string[],
  fields: Pick<Action, 'type' | 'plannedYear' | 'status'>,
): BulkThunk {
  return saveBulkChange('compartment', ids, (compartments, { state, propertyId, now, createId }) => {
    const getDueYear = ({ plannedYear }: typeof fields): number => Math.max(plannedYear, now.getFullYear());
    const isSameWork = (action: Action): boolean =>
      isActionOpen(action) &&
      action.type === fields.type &&
      (getDueYear(action) === getDueYear(fields) || action.type === 'finalFelling');
    const index = new PlanIndex(selectPlanRecords(state, propertyId));
    return compartments.map((compartment) => {
      if (isCuttingBanned(compartment, fields)) return 'restricted';
      if (index.listActions(compartment.id).some(isSameWork)) return 'alreadyPlanned';
      const compartmentIds = [compartment.id];
      const actionFields = { ...fields, id: createId(), propertyId, compartmentIds };
      return [createActionEdit(createPrefilledAction(state, actionFields, index.narrowRecords(compartmentIds)))];
    });
  });
}

function sortNorthToSouth(compartments: readonly Compartment[]): Compartment[] {
  return compartments
    .map((compartment) => {
      const [west, south, , north] = calculateBounds(compartment.geometry);
      return { compartment, west, latitude: (south + north) / 2 };
    })
    .sort((first, second) => second.latitude - first.latitude || first.west - second.west)
    .map(({ compartment }) => compartment);
}

/** Numbers the compartments in sequence, passing over the numbers of the property's other compartments. */
export function renumberCompartments(ids: readonly string[], { firstNumber, order }: Numbering): BulkThunk {
  const selectedIds = new Set(ids);
  return saveBulkChange('compartment', ids, (compartments, { state, propertyId }) => {
    const others = selectCompartments(state, propertyId).filter(({ id }) => !selectedIds.has(id));
    const numbers = listFreeNumbers(others, firstNumber, compartments.length);
    return (order === 'number' ? sortByNumber(compartments) : sortNorthToSouth(compartments)).map(
      (compartment, index) => createOutcome(compartment, { ...compartment, number: numbers[index] }),
    );
  });
}

export function selectDeletionPlan(
  state: RootState,
  propertyId: string,
  compartments: readonly Compartment[],
  now: Date,
): DeletionPlan {
  const index = new PlanIndex(selectPlanRecords(state, propertyId));
  const isLocked = (id: string): boolean =>
    index.listActions(id).some((action) => isActionOpen(action) && selectIsActionOffered(state, action));
  const deletedIds = new Set(compartments.map(({ id }) => id).filter((id) => !isLocked(id)));
  const detachedActions = selectActions(state, propertyId)
    .filter((action) => isActionOpen(action) && action.compartmentIds.some((id) => deletedIds.has(id)))
    .map((action) => detachAction(action, deletedIds, index.narrowRecords(action.compartmentIds), now));
  return { deletedIds, detachedActions };
}

export function deleteCompartments(ids: readonly string[]): BulkThunk {
  return saveBulkChange('compartment', ids, (compartments, { state, propertyId, now }) => {
    const { deletedIds, detachedActions } = selectDeletionPlan(state, propertyId, compartments, now);
    // An action that loses several compartments is written once, in the group of the first.
    const actionsByCompartmentId = groupByKey(detachedActions, ({ id }) =>
      selectRecord(state, 'action', id)?.compartmentIds.find((compartmentId) => deletedIds.has(compartmentId)),
    );
    return compartments.map((compartment): BulkOutcome => {
      if (!deletedIds.has(compartment.id)) return 'offered';
      const actions = actionsByCompartmentId.get(compartment.id) ?? [];
      return [{ entity: 'compartment', record: { ...compartment, deleted: true } }, ...actions.map(createActionEdit)];
    });
  });
}

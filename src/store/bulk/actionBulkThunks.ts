import { getDefaultCompletionDate } from '@latvus/domain/actions/completion.ts';
import {
  type Adjustment,
  type ExceedingCutting,
  findFollowUpActions,
  getAdjustedValues,
} from '@latvus/domain/actions/followUps.ts';
import { estimateActionVolumeM3 } from '@latvus/domain/actions/volumeEstimate.ts';
import { changePricing, hasTimber } from '@latvus/domain/pricing/assortments.ts';
import { applySavedPrices } from '@latvus/domain/pricing/priceListLookup.ts';
import { isCuttingBanned } from '@latvus/domain/proposals/cuttingWarnings.ts';
import type { Action, ActionStatus } from '@latvus/domain/records/action.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { listChangedFields } from '@latvus/domain/sync/fieldGroups.ts';
import { isCutting } from '@latvus/domain/timber/cuttingHistory.ts';
import { PlanIndex } from '@latvus/domain/timber/PlanIndex.ts';
import { type PlanRecords, sortByExecutionOrder } from '@latvus/domain/timber/projectPlan.ts';

import type { AppThunk, RootState } from '../core/storeTypes.ts';
import {
  createActionEdit,
  createFollowingPlanting,
  selectCompletedAction,
  selectPrefilledPricing,
} from '../planning/actionThunks.ts';
import { findAdjustableCuttings } from '../planning/completionThunks.ts';
import { selectCompartmentsByIds, selectIsActionOffered, selectPriceList } from '../planning/planSelectors.ts';
import { selectPlanRecords } from '../planning/timberSelectors.ts';
import {
  type BulkContext,
  type BulkOutcome,
  type BulkPlanner,
  type BulkThunk,
  planBulkChange,
  saveBulkChange,
  type SkipReason,
} from './bulkThunks.ts';

export type BulkActionValues = Partial<Pick<Action, 'plannedYear' | 'type' | 'pricePerM3' | 'cost' | 'note'>>;

interface PlanVersion {
  action: Action;
  /** Those that can affect the timber of `action`. */
  records: PlanRecords;
}

function findLockReason(state: RootState, action: Action): SkipReason | undefined {
  if (!isActionOpen(action)) return 'closed';
  return selectIsActionOffered(state, action) ? 'offered' : undefined;
}

function findScopeSkipReason(state: RootState, previous: Action, next: Action): SkipReason | undefined {
  if (next.type === previous.type && next.plannedYear === previous.plannedYear) return 'unchanged';
  const isBanned =
    next.type !== previous.type &&
    selectCompartmentsByIds(state, next.compartmentIds).some((compartment) => isCuttingBanned(compartment, next));
  return findLockReason(state, previous) ?? (isBanned ? 'restricted' : undefined);
}

function createOutcome(previous: Action, next: Action): BulkOutcome {
  return listChangedFields('action', next, previous).length > 0 ? [createActionEdit(next)] : 'unchanged';
}

/** Changes the type or year of all actions first, and then their amounts in the order of cutting, since each takes what the earlier ones leave. */
function changeScopes(
  ids: readonly string[],
  getScope: (action: Action) => Pick<BulkActionValues, 'plannedYear' | 'type'>,
  getAmounts: (context: BulkContext, previous: PlanVersion, next: PlanVersion) => Partial<Action>,
): BulkThunk {
  return saveBulkChange('action', ids, (actions, context) => {
    const { state, propertyId, now } = context;
    const previousIndex = new PlanIndex(selectPlanRecords(state, propertyId));
    const index = new PlanIndex(selectPlanRecords(state, propertyId));
    const previousByScoped = new Map<Action, Action>();
    const outcomes: BulkOutcome[] = [];
    for (const action of actions) {
      const scoped = { ...action, ...getScope(action) };
      const skipReason = findScopeSkipReason(state, action, scoped);
      if (skipReason) {
        outcomes.push(skipReason);
        continue;
      }
      previousByScoped.set(scoped, action);
      index.setAction(scoped);
    }
    for (const scoped of sortByExecutionOrder([...previousByScoped.keys()], now.getFullYear())) {
      const previous = previousByScoped.get(scoped) ?? scoped;
      const amounts = getAmounts(
        context,
        { action: previous, records: previousIndex.narrowRecords(scoped.compartmentIds) },
        { action: scoped, records: index.narrowRecords(scoped.compartmentIds) },
      );
      const next = { ...scoped, ...amounts };
      index.setAction(next);
      outcomes.push([createActionEdit(next)]);
    }
    return outcomes;
  });
}

/** As in the editor, a volume that still equals its estimate follows the year, and a typed one is kept. */
function calculateAmountsForYear({ now }: BulkContext, previous: PlanVersion, next: PlanVersion): Partial<Action> {
  if (previous.action.volumeM3 !== estimateActionVolumeM3(previous.action, previous.records, now)) return {};
  const volumeM3 = estimateActionVolumeM3(next.action, next.records, now);
  // A cutting that is moved past a final felling keeps its volume, and so gets the warning about cutting too much.
  return volumeM3 > 0 && volumeM3 !== next.action.volumeM3 ? changePricing(next.action, { volumeM3 }) : {};
}

function calculateAmountsForType(
  { state, now }: BulkContext,
  previous: PlanVersion,
  next: PlanVersion,
): Partial<Action> {
  const { action, records } = next;
  const volumeM3 = action.type === 'salvageCutting' ? action.volumeM3 : estimateActionVolumeM3(action, records, now);
  const { cost, ...pricing } = selectPrefilledPricing(state, { ...action, volumeM3 }, records);
  const isCostTyped = action.cost !== selectPrefilledPricing(state, previous.action, previous.records).cost;
  return {
    ...applySavedPrices(pricing, action.type, previous.action, selectPriceList(state)),
    cost: isCostTyped ? action.cost : cost,
  };
}

export function shiftActionYears(ids: readonly string[], yearOffset: number): BulkThunk {
  return changeScopes(ids, ({ plannedYear }) => ({ plannedYear: plannedYear + yearOffset }), calculateAmountsForYear);
}

/** `values` has one field. Only the team's own note can be set in a closed or an offered action. */
export function setActionField(ids: readonly string[], values: BulkActionValues): BulkThunk {
  if ('plannedYear' in values) return changeScopes(ids, () => values, calculateAmountsForYear);
  if ('type' in values) return changeScopes(ids, () => values, calculateAmountsForType);
  return saveBulkChange('action', ids, (actions, { state }) =>
    actions.map((action) => {
      const skipReason = 'note' in values ? undefined : findLockReason(state, action);
      if (skipReason) return skipReason;
      if (!('pricePerM3' in values)) return createOutcome(action, { ...action, ...values });
      return hasTimber(action) ? createOutcome(action, { ...action, ...changePricing(action, values) }) : 'noTimber';
    }),
  );
}

/** The open cuttings that exceed what the done ones of `outcomes` leave, except those that a sent proposal locks. */
function findCuttingsToAdjust(outcomes: readonly BulkOutcome[], { state, now }: BulkContext): ExceedingCutting[] {
  const doneActions = outcomes
    .flatMap((outcome) => (typeof outcome !== 'string' && outcome[0].entity === 'action' ? outcome[0].record : []))
    .filter(({ status }) => status === 'done');
  return findAdjustableCuttings(state, doneActions, now);
}

/**
 * An offered action can only be marked done. With `hasFollowUps`, a final felling that becomes done gets its planting, and
 * one that is no longer done loses it.
 */
function createStatusPlanner(status: ActionStatus, hasFollowUps: boolean): BulkPlanner<'action'> {
  return (actions, { state, propertyId, now, createId }) => {
    const index = new PlanIndex(selectPlanRecords(state, propertyId));
    const selectedIds = new Set(actions.map(({ id }) => id));

    function listFollowUpVersions(previous: Action, next: Action, records: PlanRecords): Action[] {
      if (status === 'done') return [createFollowingPlanting(state, next, createId(), records) ?? []].flat();
      return (previous.status === 'done' ? findFollowUpActions(previous, records.actions) : [])
        .filter((followUp) => !selectedIds.has(followUp.id) && !selectIsActionOffered(state, followUp))
        .map((followUp) => ({ ...followUp, deleted: true }));
    }

    return sortByExecutionOrder(actions, now.getFullYear()).map((action) => {
      if (action.status === status) return 'unchanged';
      if (status === 'done' && action.status === 'cancelled') return 'closed';
      if (status !== 'done' && selectIsActionOffered(state, action)) return 'offered';
      const records = index.narrowRecords(action.compartmentIds);
      const completedAt = getDefaultCompletionDate(action.plannedYear, false, now)?.toISOString() ?? null;
      const next = selectCompletedAction(state, { ...action, status, completedAt }, now, records);
      const versions = [next, ...(hasFollowUps ? listFollowUpVersions(action, next, records) : [])];
      // A planting that is marked done in the same step still counts as that of its felling.
      for (const version of isCutting(next) ? versions : []) index.setAction(version);
      return versions.map(createActionEdit);
    });
  };
}

/** The number of plantings that setActionStatus would add or remove. */
export function countFollowUps(ids: readonly string[], status: ActionStatus): AppThunk<number> {
  return (dispatch) =>
    dispatch(planBulkChange('action', ids, createStatusPlanner(status, true))).flatMap((outcome) =>
      typeof outcome === 'string' ? [] : outcome.slice(1),
    ).length;
}

/** The other open cuttings that would still count the timber that setActionStatus marks as cut. */
export function listExceedingCuttings(ids: readonly string[], status: ActionStatus): AppThunk<ExceedingCutting[]> {
  return planBulkChange('action', ids, (actions, context) =>
    findCuttingsToAdjust(createStatusPlanner(status, false)(actions, context), context),
  );
}

/**
 * `adjustmentsById` is the user's answer for the cuttings of listExceedingCuttings. Each is saved as its own group, so that
 * a conflict over it cannot revert a completion.
 */
export function setActionStatus(
  ids: readonly string[],
  status: ActionStatus,
  hasFollowUps = false,
  adjustmentsById?: ReadonlyMap<string, Adjustment> | null,
): BulkThunk {
  return saveBulkChange('action', ids, (actions, context) => {
    const outcomes = createStatusPlanner(status, hasFollowUps)(actions, context);
    if (!adjustmentsById) return outcomes;
    for (const cutting of findCuttingsToAdjust(outcomes, context)) {
      const adjustment = adjustmentsById.get(cutting.action.id);
      if (adjustment)
        outcomes.push([createActionEdit({ ...cutting.action, ...getAdjustedValues(cutting, adjustment) })]);
    }
    return outcomes;
  });
}

export function deleteActions(ids: readonly string[]): BulkThunk {
  return saveBulkChange('action', ids, (actions, { state }) =>
    actions.map((action) =>
      selectIsActionOffered(state, action) ? 'offered' : [createActionEdit({ ...action, deleted: true })],
    ),
  );
}

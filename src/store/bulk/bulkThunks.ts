import type { RecordByEntity, RecordEdit } from '@latvus/domain/records/entities.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { saveGroups } from '../records/recordThunks.ts';
import { planUndo } from './planUndo.ts';

export type BulkEntity = 'compartment' | 'action';

export type SkipReason = 'offered' | 'closed' | 'restricted' | 'alreadyPlanned' | 'noTimber' | 'unchanged' | 'unsaved';

/** What a step does with one selected record: its change group, whose first edit is its subject, or why it has none. */
export type BulkOutcome = RecordEdit[] | SkipReason;

export interface BulkResult {
  changedCount: number;
  /** One for each record that was left as it was. */
  skipReasons: SkipReason[];
  /** Resolves to the number of records in which a later edit keeps some of the step in place. */
  undoChange: AppThunk<Promise<number>>;
}

export type BulkThunk = AppThunk<Promise<BulkResult>>;

export interface BulkContext {
  state: RootState;
  propertyId: string;
  now: Date;
  createId: () => string;
}

/** Gets one property's selected records at a time. */
export type BulkPlanner<Name extends BulkEntity, Outcome = BulkOutcome> = (
  records: RecordByEntity[Name][],
  context: BulkContext,
) => Outcome[];

function groupByProperty<Name extends BulkEntity>(
  state: RootState,
  entity: Name,
  ids: readonly string[],
): Map<string, RecordByEntity[Name][]> {
  const records = ids.flatMap((id) => selectRecord(state, entity, id) ?? []) as RecordByEntity[Name][];
  return groupByKey(records, ({ propertyId }) => propertyId);
}

/** The outcomes for the current versions of `ids`. Saves nothing. */
export function planBulkChange<Name extends BulkEntity, Outcome>(
  entity: Name,
  ids: readonly string[],
  planner: BulkPlanner<Name, Outcome>,
): AppThunk<Outcome[]> {
  return (_dispatch, getState, { clock, services }) => {
    const context = { state: getState(), now: clock.now(), createId: services.createId };
    return [...groupByProperty(context.state, entity, ids)].flatMap(([propertyId, records]) =>
      planner(records, { ...context, propertyId }),
    );
  };
}

/** Saves the outcomes of planBulkChange as one step. */
export function saveBulkChange<Name extends BulkEntity>(
  entity: Name,
  ids: readonly string[],
  planner: BulkPlanner<Name>,
): BulkThunk {
  return async (dispatch, getState) => {
    let previousState = getState();
    let outcomes: BulkOutcome[] = [];
    const propertyIds = [...groupByProperty(previousState, entity, ids).keys()];
    const savedGroups = await dispatch(
      saveGroups(
        propertyIds,
        () => {
          previousState = getState();
          outcomes = dispatch(planBulkChange(entity, ids, planner));
          return outcomes.filter((outcome) => typeof outcome !== 'string');
        },
        { isPartialAllowed: true },
      ),
    );

    async function undoChange(): Promise<number> {
      let keptCount = 0;
      await dispatch(
        saveGroups(propertyIds, () => {
          const plan = planUndo(savedGroups, previousState, getState(), propertyIds);
          keptCount = plan.keptCount;
          return plan.groups;
        }),
      );
      return keptCount;
    }

    const skipReasons = outcomes.filter((outcome) => typeof outcome === 'string');
    const unsavedReasons = Array<SkipReason>(outcomes.length - skipReasons.length - savedGroups.length).fill('unsaved');
    return { changedCount: savedGroups.length, skipReasons: [...unsavedReasons, ...skipReasons], undoChange };
  };
}

import {
  findExceedingCuttings,
  findFelledPartition,
  findFollowUpActions,
  findUnplantedCompartmentIds,
} from '@latvus/domain/actions/followUps.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import type { Action } from '@latvus/domain/records/action.ts';

import { t } from '../i18n/i18n.ts';
import { useAppDispatch, useAppStore } from '../store/core/hooks.ts';
import { createPrefilledAction, saveActions } from '../store/planning/actionThunks.ts';
import { splitOffFelledParts, updateOpenActions } from '../store/planning/completionThunks.ts';
import { selectActions, selectCompartmentsByIds } from '../store/planning/planSelectors.ts';
import { selectPlanRecords } from '../store/planning/timberSelectors.ts';
import { selectRecordVersion } from '../store/records/recordSelectors.ts';
import { formatActionSummary } from '../utils/formatActionSummary.ts';
import { useClock } from './useClock.ts';
import { useDisplayNumber } from './useDisplayNumber.ts';
import { useFeedback } from './useFeedback.ts';
import { useServices } from './useServices.ts';
import { useUnits } from './useUnits.ts';

/**
 * Returns a function that saves an action and, when it becomes done or is reopened, offers the changes that follow in
 * the rest of the plan. The function resolves to false when the user cancels the save.
 */
export function useSaveAction(): (action: Action) => Promise<boolean> {
  const getDisplayNumber = useDisplayNumber();
  const { unitSystem, formatQuantity } = useUnits();
  const store = useAppStore();
  const clock = useClock();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const { requestChoice, requestConfirmation } = useFeedback();

  async function offerAdjustment(cutting: Action): Promise<void> {
    const exceeding = findExceedingCuttings(
      cutting,
      selectPlanRecords(store.getState(), cutting.propertyId),
      clock.now(),
    );
    if (exceeding.length === 0) return;
    const count = exceeding.length;
    const lines = exceeding.map(
      ({ action, availableM3 }) =>
        `${formatActionSummary(action, unitSystem)} → ${formatQuantity(availableM3, 'volume')}`,
    );
    const canAdjust = exceeding.some(({ availableM3 }) => availableM3 > 0);
    const choice = await requestChoice({
      title: t('actions:adjustment.title', { count }),
      message: lines.join('\n'),
      choices: [
        ...(canAdjust ? [{ value: 'adjust', label: t('actions:adjustment.adjust') }] : []),
        { value: 'cancel', label: t('actions:adjustment.cancel', { count }), isDestructive: true },
      ],
      cancelLabel: t('actions:notNow'),
    });
    if (choice === null) return;
    const changes = exceeding.map(({ action: { id }, availableM3 }) =>
      choice === 'adjust' && availableM3 > 0 ? { id, volumeM3: availableM3 } : { id, status: 'cancelled' as const },
    );
    await dispatch(updateOpenActions(changes));
  }

  async function offerSplit(felling: Action): Promise<void> {
    const numbers = selectCompartmentsByIds(store.getState(), felling.compartmentIds)
      .filter((compartment) => findFelledPartition(felling, compartment))
      .map(getDisplayNumber);
    if (numbers.length === 0) return;
    const isConfirmed = await requestConfirmation({
      title: t('actions:splitOff.title'),
      message: t('actions:splitOff.message', { compartments: formatCompartmentNumbers(numbers) }),
      confirmLabel: t('actions:splitOff.confirm'),
      cancelLabel: t('actions:notNow'),
    });
    if (isConfirmed) await dispatch(splitOffFelledParts(felling));
  }

  async function offerPlanting(felling: Action): Promise<void> {
    const { id: precedingActionId, propertyId, area, exclusions } = felling;
    const compartmentIds = findUnplantedCompartmentIds(felling, selectActions(store.getState(), propertyId));
    const numbers = selectCompartmentsByIds(store.getState(), compartmentIds).map(getDisplayNumber);
    const plannedYear = new Date(felling.completedAt ?? clock.now()).getFullYear() + 1;
    if (numbers.length === 0 || plannedYear < clock.now().getFullYear()) return;
    const isConfirmed = await requestConfirmation({
      title: t('actions:planting.title', { year: plannedYear }),
      message: t('actions:planting.message', { compartments: formatCompartmentNumbers(numbers) }),
      confirmLabel: t('actions:planting.add'),
      cancelLabel: t('actions:notNow'),
    });
    if (!isConfirmed) return;
    const fields = { id: createId(), propertyId, compartmentIds, area, exclusions, plannedYear, precedingActionId };
    await dispatch(saveActions([createPrefilledAction(store.getState(), { ...fields, type: 'planting' })]));
  }

  async function offerFollowUpRemoval(action: Action): Promise<void> {
    const followUps = findFollowUpActions(action, selectActions(store.getState(), action.propertyId));
    if (followUps.length === 0) return;
    const isConfirmed = await requestConfirmation({
      title: t('actions:planting.removeTitle'),
      message: t('actions:planting.removeMessage', { year: followUps[0].plannedYear }),
      confirmLabel: t('actions:planting.remove'),
      cancelLabel: t('actions:planting.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(updateOpenActions(followUps.map(({ id }) => ({ id, deleted: true }))));
  }

  /** Only the user knows whether release 1.0.0 subtracted the cutting when it was first marked done. */
  async function confirmRemoval(action: Action): Promise<Action | null> {
    if (!action.isRemovalRecorded || action.type === 'finalFelling') return action;
    const choice = await requestChoice({
      title: t('actions:removal.title'),
      message: t('actions:removal.message'),
      choices: [
        { value: 'keep', label: t('actions:removal.keep') },
        { value: 'subtract', label: t('actions:removal.subtract') },
      ],
    });
    return choice && { ...action, isRemovalRecorded: choice === 'keep' };
  }

  return async (action) => {
    const getStored = (): Action | undefined => selectRecordVersion(store.getState(), 'action', action.id);
    const wasDone = getStored()?.status === 'done';
    const isCompleted = action.status === 'done' && !wasDone;
    const confirmed = isCompleted ? await confirmRemoval(action) : action;
    if (!confirmed) return false;
    await dispatch(saveActions([confirmed]));
    if (wasDone && action.status !== 'done') await offerFollowUpRemoval(action);
    if (isCompleted) {
      for (const offerChange of [offerAdjustment, offerSplit, offerPlanting]) await offerChange(getStored() ?? action);
    }
    return true;
  };
}

import { findFelledPartition, findFollowUpActions, getAdjustedValues } from '@latvus/domain/actions/followUps.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import type { Action } from '@latvus/domain/records/action.ts';

import { t } from '../i18n/i18n.ts';
import { useAppDispatch, useAppStore } from '../store/core/hooks.ts';
import { createFollowingPlanting, saveActions } from '../store/planning/actionThunks.ts';
import { findAdjustableCuttings, splitOffFelledParts, updateOpenActions } from '../store/planning/completionThunks.ts';
import { selectActions, selectCompartmentsByIds, selectIsActionOffered } from '../store/planning/planSelectors.ts';
import { selectRecordVersion } from '../store/records/recordSelectors.ts';
import { useAdjustmentRequest } from './useAdjustmentRequest.ts';
import { useClock } from './useClock.ts';
import { useDisplayNumber } from './useDisplayNumber.ts';
import { useFeedback } from './useFeedback.ts';
import { useServices } from './useServices.ts';

/**
 * Returns a function that saves actions of one property and, when they become done or are reopened, offers the changes
 * that follow in the rest of the plan. The function resolves to false when the user cancels the save.
 */
export function useSaveAction(): (...actions: Action[]) => Promise<boolean> {
  const getDisplayNumber = useDisplayNumber();
  const requestAdjustment = useAdjustmentRequest();
  const store = useAppStore();
  const clock = useClock();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const { requestChoice, requestConfirmation } = useFeedback();

  async function offerAdjustment(cuttings: Action[]): Promise<void> {
    const exceeding = findAdjustableCuttings(store.getState(), cuttings, clock.now());
    const adjustment = await requestAdjustment(exceeding);
    if (adjustment === null) return;
    const changes = exceeding.map((cutting) => ({ id: cutting.action.id, ...getAdjustedValues(cutting, adjustment) }));
    await dispatch(updateOpenActions(changes));
  }

  async function offerSplit(fellings: Action[]): Promise<void> {
    const numbers = fellings
      .flatMap((felling) =>
        selectCompartmentsByIds(store.getState(), felling.compartmentIds).filter((compartment) =>
          findFelledPartition(felling, compartment),
        ),
      )
      .map(getDisplayNumber);
    if (numbers.length === 0) return;
    const isConfirmed = await requestConfirmation({
      title: t('actions:splitOff.title'),
      message: t('actions:splitOff.message', { compartments: formatCompartmentNumbers(numbers) }),
      confirmLabel: t('actions:splitOff.confirm'),
      cancelLabel: t('actions:notNow'),
    });
    if (!isConfirmed) return;
    for (const felling of fellings) await dispatch(splitOffFelledParts(felling));
  }

  async function offerPlanting(fellings: Action[]): Promise<void> {
    const plantings = fellings.flatMap(
      (felling) => createFollowingPlanting(store.getState(), felling, createId()) ?? [],
    );
    const plantedIds = plantings.flatMap(({ compartmentIds }) => compartmentIds);
    const numbers = selectCompartmentsByIds(store.getState(), plantedIds).map(getDisplayNumber);
    if (numbers.length === 0) return;
    const isConfirmed = await requestConfirmation({
      title: t('actions:planting.title', { year: plantings[0].plannedYear }),
      message: t('actions:planting.message', { compartments: formatCompartmentNumbers(numbers) }),
      confirmLabel: t('actions:planting.add'),
      cancelLabel: t('actions:notNow'),
    });
    if (isConfirmed) await dispatch(saveActions(plantings));
  }

  async function offerFollowUpRemoval(action: Action): Promise<void> {
    const followUps = findFollowUpActions(action, selectActions(store.getState(), action.propertyId)).filter(
      (followUp) => !selectIsActionOffered(store.getState(), followUp),
    );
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

  return async (...actions) => {
    const getStored = ({ id }: Action): Action | undefined => selectRecordVersion(store.getState(), 'action', id);
    const completed = actions.filter((action) => action.status === 'done' && getStored(action)?.status !== 'done');
    const reopened = actions.filter((action) => action.status !== 'done' && getStored(action)?.status === 'done');
    const confirmedActions = [];
    for (const action of actions) {
      const confirmed = completed.includes(action) ? await confirmRemoval(action) : action;
      if (!confirmed) return false;
      confirmedActions.push(confirmed);
    }
    await dispatch(saveActions(confirmedActions));
    for (const action of reopened) await offerFollowUpRemoval(action);
    if (completed.length === 0) return true;
    for (const offerChange of [offerAdjustment, offerSplit, offerPlanting]) {
      await offerChange(completed.map((action) => getStored(action) ?? action));
    }
    return true;
  };
}

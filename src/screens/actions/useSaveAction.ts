import {
  calculateCompletionUpdates,
  type CompartmentUpdate,
  findUnplantedCompartmentIds,
} from '@latvus/domain/actions/completion.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import type { Action } from '@latvus/domain/records/action.ts';

import { useCurrentYear } from '../../hooks/useClock.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { type Units, useUnits } from '../../hooks/useUnits.ts';
import { useServices } from '../../hooks/useServices.ts';
import { completeAction, createPrefilledAction, saveActions } from '../../store/planning/actionThunks.ts';
import { useAppDispatch, useAppStore } from '../../store/core/hooks.ts';
import { selectActions, selectCompartmentsByIds } from '../../store/planning/planSelectors.ts';
import { selectRecordVersion } from '../../store/records/recordSelectors.ts';
import { formatCompartmentAttributes } from '../compartments/compartmentText.ts';
import { t } from '../../i18n/i18n.ts';

const PREVIEW_ATTRIBUTES = [
  ['volumePerArea', 'compartmentRules:fields.volumeM3Ha'],
  ['age', 'compartmentRules:fields.ageYears'],
  ['enteredHeight', 'compartments:height'],
] as const;

function formatUpdate({ before, after }: CompartmentUpdate, units: Units, currentYear: number): string {
  const [previous, next] = [before, after].map((compartment) =>
    formatCompartmentAttributes(compartment, units, currentYear),
  );
  const changes = PREVIEW_ATTRIBUTES.filter(([name]) => previous[name] !== next[name]).map(
    ([name, labelKey]) => `${t(labelKey)}: ${previous[name] ?? t('compartments:unknown')} → ${next[name]}`,
  );
  return [t('compartments:title', { number: before.number }), ...changes].join('\n');
}

/**
 * Returns a function that saves an action and, when it becomes done, offers to update its compartments and to plan
 * planting. The function resolves to false when the user cancels the save.
 */
export function useSaveAction(): (action: Action) => Promise<boolean> {
  const currentYear = useCurrentYear();
  const units = useUnits();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const { requestChoice, requestConfirmation } = useFeedback();

  async function offerPlanting(felling: Action): Promise<void> {
    const { propertyId } = felling;
    const compartmentIds = findUnplantedCompartmentIds(felling, selectActions(store.getState(), propertyId));
    const numbers = selectCompartmentsByIds(store.getState(), compartmentIds).map(({ number }) => number);
    if (numbers.length === 0) return;
    const plannedYear = currentYear + 1;
    const isConfirmed = await requestConfirmation({
      title: t('actions:planting.title', { year: plannedYear }),
      message: t('actions:planting.message', { compartments: formatCompartmentNumbers(numbers) }),
      confirmLabel: t('actions:planting.add'),
      cancelLabel: t('actions:notNow'),
    });
    if (!isConfirmed) return;
    await dispatch(
      saveActions([
        createPrefilledAction(store.getState(), {
          id: createId(),
          propertyId,
          compartmentIds,
          type: 'planting',
          plannedYear,
        }),
      ]),
    );
  }

  async function requestUpdateChoice(action: Action): Promise<'update' | 'keep' | null> {
    const compartments = selectCompartmentsByIds(store.getState(), action.compartmentIds);
    const updates = calculateCompletionUpdates(action, compartments, currentYear);
    if (updates.length === 0) return 'keep';
    return requestChoice({
      title: t('actions:update.title'),
      message: updates.map((update) => formatUpdate(update, units, currentYear)).join('\n\n'),
      choices: [
        { value: 'update', label: t('actions:update.confirm') },
        { value: 'keep', label: t('actions:update.keep') },
      ],
    });
  }

  return async (action) => {
    const isCompleted =
      action.status === 'done' && selectRecordVersion(store.getState(), 'action', action.id)?.status !== 'done';
    const choice = isCompleted ? await requestUpdateChoice(action) : 'keep';
    if (choice === null) return false;
    await dispatch(choice === 'update' ? completeAction(action) : saveActions([action]));
    if (isCompleted) await offerPlanting(action);
    return true;
  };
}

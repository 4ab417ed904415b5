import type { ReactElement } from 'react';

import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';

import { BulkToolbar } from '../../components/table/BulkToolbar.tsx';
import { useBulkChange } from '../../hooks/useBulkChange.ts';
import { useClock } from '../../hooks/useClock.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { deleteCompartments, selectDeletionPlan } from '../../store/bulk/compartmentBulkThunks.ts';
import { useAppStore } from '../../store/core/hooks.ts';
import { selectCompartmentsByIds } from '../../store/planning/planSelectors.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { formatActionSummary } from '../../utils/formatActionSummary.ts';
import { CompartmentFieldForm, PlanActionForm, RenumberForm } from './CompartmentBulkForms.tsx';

const MAX_NAMED_ACTION_COUNT = 2;

export function CompartmentBulkTools({
  propertyId,
  ids,
}: {
  propertyId: string;
  ids: readonly string[];
}): ReactElement {
  const store = useAppStore();
  const clock = useClock();
  const getDisplayNumber = useDisplayNumber();
  const runBulkChange = useBulkChange();
  const { unitSystem } = useUnits();
  const { requestConfirmation } = useFeedback();

  async function confirmDeletion(): Promise<void> {
    const state = store.getState();
    const compartments = sortByNumber(selectCompartmentsByIds(state, ids));
    const { deletedIds, detachedActions } = selectDeletionPlan(state, propertyId, compartments, clock.now());
    const actionLines =
      detachedActions.length > MAX_NAMED_ACTION_COUNT
        ? [t('bulk:deletion.openActions', { count: detachedActions.length })]
        : detachedActions.map((detached) =>
            t(
              detached.status === 'cancelled'
                ? 'compartments:editor.cancelsAction'
                : 'compartments:editor.reducesAction',
              {
                action: formatActionSummary(selectRecord(state, 'action', detached.id) ?? detached, unitSystem),
              },
            ),
          );
    const lines = [
      formatCompartmentNumbers(compartments.filter(({ id }) => deletedIds.has(id)).map(getDisplayNumber)),
      t('bulk:deletion.message'),
      ...actionLines,
    ];
    const recordLabel = t('common:compartmentCount', { count: deletedIds.size });
    // With nothing to delete there is nothing to confirm, and the result names the reason.
    const isConfirmed =
      deletedIds.size === 0 ||
      (await requestConfirmation({
        title: t('properties:recordDeletion.title', { recordLabel }),
        message: lines.filter(Boolean).join('\n'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      }));
    if (isConfirmed) await runBulkChange(deleteCompartments(ids), 'deleted');
  }

  return (
    <BulkToolbar
      ids={ids}
      tools={[
        { icon: 'axe', label: t('bulk:tools.planAction'), Form: PlanActionForm },
        { icon: 'pencil-outline', label: t('bulk:tools.setField'), Form: CompartmentFieldForm },
        { icon: 'format-list-numbered', label: t('bulk:tools.renumber'), Form: RenumberForm },
        { icon: 'delete-outline', label: t('common:delete'), onPress: confirmDeletion },
      ]}
    />
  );
}

import type { ReactElement } from 'react';

import { ACTION_STATUSES, type ActionStatus } from '@latvus/domain/records/action.ts';

import { BulkToolbar } from '../../components/table/BulkToolbar.tsx';
import { useAdjustmentRequest } from '../../hooks/useAdjustmentRequest.ts';
import { useBulkChange } from '../../hooks/useBulkChange.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import {
  countFollowUps,
  deleteActions,
  listExceedingCuttings,
  setActionStatus,
  shiftActionYears,
} from '../../store/bulk/actionBulkThunks.ts';
import { useAppDispatch, useAppStore } from '../../store/core/hooks.ts';
import { selectProposalStatusByActionId } from '../../store/planning/planSelectors.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { ActionFieldForm } from './ActionFieldForm.tsx';

const YEAR_OFFSETS = [1, 2, 3, 5, -1];

const STATUS_ICONS = {
  proposed: 'lightbulb-outline',
  planned: 'calendar-check-outline',
  done: 'check',
  cancelled: 'cancel',
} as const satisfies Record<ActionStatus, string>;

export function ActionBulkTools({ ids }: { ids: readonly string[] }): ReactElement {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const runBulkChange = useBulkChange();
  const requestAdjustment = useAdjustmentRequest();
  const { requestChoice, requestConfirmation } = useFeedback();
  const countText = t('actions:actionCount', { count: ids.length });

  async function shiftYears(): Promise<void> {
    const offset = await requestChoice({
      title: t('bulk:tools.shiftYear'),
      message: `${countText}. ${t('bulk:yearHint')}`,
      choices: YEAR_OFFSETS.map((yearOffset) => ({
        value: String(yearOffset),
        label: t(yearOffset > 0 ? 'bulk:yearsLater' : 'bulk:yearsEarlier', { count: Math.abs(yearOffset) }),
        icon: yearOffset > 0 ? 'calendar-arrow-right' : 'calendar-arrow-left',
      })),
    });
    if (offset) await runBulkChange(shiftActionYears(ids, Number(offset)));
  }

  async function changeStatus(): Promise<void> {
    const status = await requestChoice({
      title: t('bulk:tools.setStatus'),
      message: countText,
      choices: ACTION_STATUSES.map((value) => ({
        value,
        label: t(`records:actionStatuses.${value}`),
        icon: STATUS_ICONS[value],
      })),
    });
    if (!status) return;
    const count = dispatch(countFollowUps(ids, status));
    const textKey = status === 'done' ? 'bulk:addPlantings' : 'bulk:removePlantings';
    const followUpChoice =
      count === 0
        ? 'omit'
        : await requestChoice({
            title: t(`${textKey}.title`),
            message: t(`${textKey}.message`, { count }),
            choices: (['include', 'omit'] as const).map((value) => ({ value, label: t(`${textKey}.${value}`) })),
          });
    if (!followUpChoice) return;
    const exceeding = dispatch(listExceedingCuttings(ids, status));
    const adjustment = await requestAdjustment(exceeding);
    const adjustmentsById = adjustment && new Map(exceeding.map(({ action }) => [action.id, adjustment]));
    await runBulkChange(setActionStatus(ids, status, followUpChoice === 'include', adjustmentsById));
  }

  async function confirmDeletion(): Promise<void> {
    const state = store.getState();
    const draftedCount = ids
      .flatMap((id) => selectRecord(state, 'action', id) ?? [])
      .filter(({ id, propertyId }) => selectProposalStatusByActionId(state, propertyId).get(id) === 'draft').length;
    const doneCount = ids.filter((id) => {
      const action = selectRecord(state, 'action', id);
      return action?.status === 'done' && action.removals !== null;
    }).length;
    const lines = [
      t('bulk:deletion.message'),
      draftedCount > 0 && t('bulk:deletion.drafted', { count: draftedCount }),
      doneCount > 0 && t('bulk:deletion.done', { count: doneCount }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('properties:recordDeletion.title', { recordLabel: countText }),
      message: lines.filter(Boolean).join('\n'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runBulkChange(deleteActions(ids), 'deleted');
  }

  return (
    <BulkToolbar
      ids={ids}
      tools={[
        { icon: 'calendar-arrow-right', label: t('bulk:tools.shiftYear'), onPress: shiftYears },
        { icon: 'list-status', label: t('bulk:tools.setStatus'), onPress: changeStatus },
        { icon: 'pencil-outline', label: t('bulk:tools.setField'), Form: ActionFieldForm },
        { icon: 'delete-outline', label: t('common:delete'), onPress: confirmDeletion },
      ]}
    />
  );
}

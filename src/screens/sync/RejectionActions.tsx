import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import type { ChangeGroup } from '../../services/storage/storageFormat.ts';
import { getChangedRecord } from '../../services/sync/queue/recordKeys.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { discardRejectedGroups, retryRejectedGroups } from '../../store/records/syncThunks.ts';
import { getEntityView } from '../entities/entityViews.tsx';

interface RejectionActionsProps {
  /** The record whose editor "Fix" opens. */
  edit?: RecordEdit;
  /** Whether Retry and Discard apply to several changes. */
  isBulk?: boolean;
  discardMessage: string;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function RejectionActions({
  edit,
  isBulk = false,
  discardMessage,
  onRetry,
  onDiscard,
}: RejectionActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const isEditable = useAppSelector(
    (state) => edit !== undefined && selectRecord(state, edit.entity, edit.record.id) !== undefined,
  );

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync:rejection.discardTitle'),
      message: discardMessage,
      confirmLabel: t('sync:rejection.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  }

  function openEditor(target: RecordEdit): void {
    const [name, params] = getEntityView(target.entity).getEditorRoute(target.record);
    navigation.dispatch(StackActions.push(name, params));
  }

  return (
    <ButtonRow>
      {edit && isEditable && <AppButton label={t('sync:rejection.fix')} onPress={() => openEditor(edit)} />}
      <AppButton
        label={t(isBulk ? 'sync:rejection.retryAll' : 'sync:rejection.retry')}
        variant="secondary"
        onPress={onRetry}
      />
      <AppButton
        label={t(isBulk ? 'sync:rejection.discardAll' : 'common:discard')}
        variant="destructive"
        onPress={confirmDiscard}
      />
    </ButtonRow>
  );
}

export function RejectedGroupActions({ groups }: { groups: readonly ChangeGroup[] }): ReactElement {
  const dispatch = useAppDispatch();
  const groupIds = groups.map(({ id }) => id);
  return (
    <RejectionActions
      {...(groups.length === 1 ? { edit: getChangedRecord(groups[0].changes[0]) } : { isBulk: true })}
      discardMessage={t('sync:rejection.discardChanges', { count: groups.length })}
      onRetry={() => dispatch(retryRejectedGroups(groupIds))}
      onDiscard={() => dispatch(discardRejectedGroups(groupIds))}
    />
  );
}

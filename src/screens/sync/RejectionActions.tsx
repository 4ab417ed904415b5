import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import type { ChangeGroup } from '../../services/storage/storageFormat.ts';
import { getChangedRecord } from '../../services/sync/queue/recordKeys.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { discardRejectedGroups, retryRejectedGroups } from '../../store/records/syncThunks.ts';
import { getEditorRoute } from './recordDescriptions.ts';

interface RejectionActionsProps {
  /** The record whose editor "Fix" opens. */
  edit?: RecordEdit;
  /** Appended to the Retry and Discard labels. */
  labelSuffix?: string;
  discardMessage: string;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function RejectionActions({
  edit,
  labelSuffix = '',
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
      title: 'Discard this work?',
      message: discardMessage,
      confirmLabel: 'Discard for good',
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  }

  function openEditor(target: RecordEdit): void {
    const [name, params] = getEditorRoute(target);
    navigation.dispatch(StackActions.push(name, params));
  }

  return (
    <ButtonRow>
      {edit && isEditable && <AppButton label="Fix" onPress={() => openEditor(edit)} />}
      <AppButton label={`Retry${labelSuffix}`} variant="secondary" onPress={onRetry} />
      <AppButton label={`Discard${labelSuffix}`} variant="destructive" onPress={confirmDiscard} />
    </ButtonRow>
  );
}

export function RejectedGroupActions({ groups }: { groups: readonly ChangeGroup[] }): ReactElement {
  const dispatch = useAppDispatch();
  const groupIds = groups.map(({ id }) => id);
  return (
    <RejectionActions
      {...(groups.length === 1 ? { edit: getChangedRecord(groups[0].changes[0]) } : { labelSuffix: ' all' })}
      discardMessage={`This deletes ${formatCount(groups.length, 'change')} that the team has never received.`}
      onRetry={() => dispatch(retryRejectedGroups(groupIds))}
      onDiscard={() => dispatch(discardRejectedGroups(groupIds))}
    />
  );
}

import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import type { ChangeGroup } from '../../services/storage/storageFormat.ts';
import { getChangedRecord } from '../../services/sync/recordKeys.ts';
import { useAppDispatch, useAppSelector } from '../../store/hooks.ts';
import { selectRecord } from '../../store/recordSelectors.ts';
import { discardRejectedGroups, retryRejectedGroups } from '../../store/syncThunks.ts';
import { getEditorRoute } from './recordDescriptions.ts';

interface RejectionActionsProps {
  /** The record whose editor "Fix" opens. */
  edit?: RecordEdit;
  discardMessage: string;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function RejectionActions({ edit, discardMessage, onRetry, onDiscard }: RejectionActionsProps): ReactElement {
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
      <AppButton label="Retry" variant="secondary" onPress={onRetry} />
      <AppButton label="Discard" variant="destructive" onPress={confirmDiscard} />
    </ButtonRow>
  );
}

export function RejectedGroupActions({ group }: { group: ChangeGroup }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <RejectionActions
      edit={getChangedRecord(group.changes[0])}
      discardMessage="Your change is deleted from this phone. The team never received it."
      onRetry={() => dispatch(retryRejectedGroups([group.id]))}
      onDiscard={() => dispatch(discardRejectedGroups([group.id]))}
    />
  );
}

import type { ReactElement } from 'react';

import { accountDeletionSchema, type Team } from '@latvus/domain/api/accounts.ts';

import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectMembers, selectTeam } from '../../store/core/sessionSelectors.ts';
import { deleteAccount } from '../../store/session/sessionThunks.ts';
import { PASSWORD_INPUT_PROPS } from '../auth/credentialInputs.ts';

function describeConsequence(team: Team | null, memberCount: number): string {
  if (!team) return 'Your account and everything that it keeps on this phone are deleted.';
  return memberCount > 1
    ? `Your account and your unsent work are deleted. What you have synced stays with ${team.name}.`
    : `You are the only member of ${team.name}, so all its properties, photos and maps are deleted with your account.`;
}

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { requestConfirmation, showMessage } = useFeedback();
  const consequence = useAppSelector((state) => describeConsequence(selectTeam(state), selectMembers(state).length));
  const form = useSchemaForm(accountDeletionSchema, { password: '' });

  async function confirmDeletion(values: { password: string }): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteAccount(values));
    showMessage('Your account has been deleted.');
  }

  return (
    <Screen
      footer={<SubmitButton form={form} label="Delete my account" variant="destructive" onSubmit={confirmDeletion} />}
    >
      <InlineMessage tone="warning" message={consequence} />
      <TextField control={form.control} name="password" label="Password" {...PASSWORD_INPUT_PROPS} />
    </Screen>
  );
}

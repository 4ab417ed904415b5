import type { ReactElement } from 'react';

import { accountDeletionSchema, type Team } from '@latvus/domain/api/accounts.ts';

import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectMembers, selectTeam } from '../../store/core/sessionSelectors.ts';
import { deleteAccount } from '../../store/session/sessionThunks.ts';
import { PASSWORD_INPUT_PROPS } from '../auth/credentialInputs.ts';

function describeConsequence(team: Team | null, memberCount: number): string {
  if (!team) return t('accounts:deletion.withoutTeam');
  return memberCount > 1
    ? t('accounts:deletion.withColleagues', { teamName: team.name })
    : t('accounts:deletion.soleMember', { teamName: team.name });
}

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { requestConfirmation, showMessage } = useFeedback();
  const consequence = useAppSelector((state) => describeConsequence(selectTeam(state), selectMembers(state).length));
  const form = useSchemaForm(accountDeletionSchema, { password: '' });

  async function confirmDeletion(values: { password: string }): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('accounts:deletion.title'),
      message: t('accounts:deletion.message'),
      confirmLabel: t('accounts:deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteAccount(values));
    showMessage(t('accounts:deletion.done'));
  }

  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          label={t('accounts:deletion.submit')}
          variant="destructive"
          onSubmit={confirmDeletion}
        />
      }
    >
      <InlineMessage tone="warning" message={consequence} />
      <TextField control={form.control} name="password" label={t('accounts:password')} {...PASSWORD_INPUT_PROPS} />
    </Screen>
  );
}

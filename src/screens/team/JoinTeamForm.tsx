import type { ReactElement } from 'react';

import { joinTeamSchema } from '@latvus/domain/api/accounts.ts';

import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectUser } from '../../store/core/sessionSelectors.ts';
import { joinTeam } from '../../store/session/teamThunks.ts';

export function JoinTeamForm(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const form = useSchemaForm(joinTeamSchema, { invitationCode: '' });
  return (
    <>
      <TextField
        control={form.control}
        name="invitationCode"
        label="Invitation code"
        hint={`The team’s admin gets the code by adding ${user?.email}.`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton
        form={form}
        label="Join team"
        onSubmit={({ invitationCode }) => dispatch(joinTeam(invitationCode))}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { invitationSchema } from '@latvus/domain/api/accounts.ts';

import { Card } from '../../components/Card.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { inviteMember } from '../../store/session/teamThunks.ts';
import { EMAIL_INPUT_PROPS } from '../auth/credentialInputs.ts';

export function InviteForm(): ReactElement {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const form = useSchemaForm(invitationSchema, { email: '' });

  async function addMember({ email }: { email: string }): Promise<void> {
    await dispatch(inviteMember(email));
    form.reset();
    showMessage('Now share the invitation code with your colleague.');
  }

  return (
    <Card>
      <TextField
        control={form.control}
        name="email"
        label="Colleague’s e-mail"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <SubmitButton form={form} label="Add member" onSubmit={addMember} />
    </Card>
  );
}

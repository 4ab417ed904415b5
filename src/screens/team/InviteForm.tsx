import type { ReactElement } from 'react';

import { invitationSchema } from '@latvus/domain/api/accounts.ts';

import { Card } from '../../components/Card.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { t } from '../../i18n/i18n.ts';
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
    showMessage(t('accounts:invitation.created'));
  }

  return (
    <Card>
      <TextField
        control={form.control}
        name="email"
        label={t('accounts:invitation.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <SubmitButton form={form} label={t('accounts:invitation.addMember')} onSubmit={addMember} />
    </Card>
  );
}

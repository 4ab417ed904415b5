import type { ReactElement } from 'react';
import type { z } from 'zod';

import { passwordChangeSchema } from '@latvus/domain/api/accounts.ts';

import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { changePassword } from '../../store/session/sessionThunks.ts';
import { NEW_PASSWORD_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '../auth/credentialInputs.ts';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });

  async function savePassword(passwords: z.output<typeof passwordChangeSchema>): Promise<void> {
    await dispatch(changePassword(passwords));
    showMessage(t('accounts:passwordChange.done'));
    navigation.goBack();
  }

  return (
    <Screen footer={<SubmitButton form={form} label={t('accounts:passwordChange.submit')} onSubmit={savePassword} />}>
      <TextField
        control={form.control}
        name="currentPassword"
        label={t('accounts:passwordChange.current')}
        {...PASSWORD_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="newPassword"
        label={t('accounts:passwordChange.new')}
        hint={t('accounts:passwordHint')}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <InlineMessage tone="information" message={t('accounts:passwordChange.otherPhones')} />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { signupSchema } from '@latvus/domain/api/accounts.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { signUp } from '../../store/session/sessionThunks.ts';
import { AuthLayout } from './AuthLayout.tsx';
import { ACCOUNT_EMAIL_FIELD_PROPS, NEW_PASSWORD_INPUT_PROPS } from './credentialInputs.ts';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useSchemaForm(signupSchema, { displayName: '', email: '', password: '' });
  return (
    <AuthLayout title={t('accounts:signUp.title')}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('common:name')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        control={form.control}
        label={t('accounts:email')}
        {...ACCOUNT_EMAIL_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('accounts:password')}
        hint={t('accounts:passwordHint')}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <SubmitButton form={form} label={t('accounts:signUp.submit')} onSubmit={(values) => dispatch(signUp(values))} />
      <AppButton label={t('accounts:signUp.hasAccount')} variant="text" onPress={navigation.goBack} />
    </AuthLayout>
  );
}

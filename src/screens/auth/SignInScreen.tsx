import type { ReactElement } from 'react';

import { loginSchema } from '@latvus/domain/api/accounts.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectTeam, selectUser } from '../../store/core/sessionSelectors.ts';
import { sessionChanged } from '../../store/core/sessionSlice.ts';
import { signIn } from '../../store/session/sessionThunks.ts';
import { AuthLayout } from './AuthLayout.tsx';
import { ACCOUNT_EMAIL_FIELD_PROPS, PASSWORD_INPUT_PROPS } from './credentialInputs.ts';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  // Only an expired session still has its user.
  const expiredUser = useAppSelector(selectUser);
  const hasTeam = useAppSelector((state) => selectTeam(state) !== null);
  const form = useSchemaForm(loginSchema, { email: expiredUser?.email ?? '', password: '' });
  return (
    <AuthLayout title={t('accounts:signIn.title')}>
      {expiredUser && <InlineMessage tone="information" message={t('accounts:signIn.sessionEnded')} />}
      <TextField
        control={form.control}
        label={t('accounts:email')}
        {...ACCOUNT_EMAIL_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField control={form.control} name="password" label={t('accounts:password')} {...PASSWORD_INPUT_PROPS} />
      <SubmitButton
        form={form}
        label={t('accounts:signIn.submit')}
        onSubmit={(credentials) => dispatch(signIn(credentials))}
      />
      {hasTeam && (
        <AppButton
          label={t('accounts:signIn.later')}
          variant="secondary"
          onPress={() => dispatch(sessionChanged({ isSignInDeferred: true }))}
        />
      )}
      <AppButton
        label={t('accounts:signIn.createAccount')}
        variant="text"
        onPress={() => navigation.navigate('SignUp')}
      />
      <AppText variant="secondary">{t('accounts:signIn.forgottenPassword')}</AppText>
    </AuthLayout>
  );
}

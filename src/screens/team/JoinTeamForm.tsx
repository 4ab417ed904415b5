import type { ReactElement } from 'react';

import { joinTeamSchema } from '@latvus/domain/api/accounts.ts';

import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { t } from '../../i18n/i18n.ts';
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
        label={t('accounts:join.code')}
        hint={t('accounts:join.codeHint', { email: user?.email ?? '' })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton
        form={form}
        label={t('accounts:join.submit')}
        onSubmit={({ invitationCode }) => dispatch(joinTeam(invitationCode))}
      />
    </>
  );
}

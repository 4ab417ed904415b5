import type { ReactElement } from 'react';

import { joinTeamSchema } from '@latvus/domain/api/accounts.ts';

import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { selectTeam, selectUser } from '../../store/core/sessionSelectors.ts';
import { joinTeam } from '../../store/session/teamThunks.ts';
import { describeDeparture, selectIsTeamErasedOnDeparture } from './describeDeparture.ts';

export function JoinTeamForm(): ReactElement {
  const store = useAppStore();
  const { requestConfirmation } = useFeedback();
  const user = useAppSelector(selectUser);
  const form = useSchemaForm(joinTeamSchema, { invitationCode: '' });

  async function confirmJoining({ invitationCode }: { invitationCode: string }): Promise<void> {
    const team = selectTeam(store.getState());
    if (team && selectIsTeamErasedOnDeparture(store.getState())) {
      const isConfirmed = await requestConfirmation({
        title: t('accounts:team.leaveTitle', { name: team.name }),
        message: describeDeparture(store.getState(), team.name),
        confirmLabel: t('accounts:join.eraseAndJoin'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await store.dispatch(joinTeam(invitationCode));
  }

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
      <SubmitButton form={form} label={t('accounts:join.submit')} onSubmit={confirmJoining} />
    </>
  );
}

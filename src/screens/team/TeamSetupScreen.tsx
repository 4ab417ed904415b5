import { type ReactElement, useEffect, useState } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { refreshTeam } from '../../store/session/sessionLifecycle.ts';
import { selectIsInvited } from '../../store/core/sessionSelectors.ts';
import type { SessionState } from '../../store/core/sessionSlice.ts';
import { signOut } from '../../store/session/sessionThunks.ts';
import { createTeam } from '../../store/session/teamThunks.ts';
import { JoinTeamForm } from './JoinTeamForm.tsx';
import { TeamFields, useTeamForm } from './TeamFields.tsx';

const INVITATION_POLL_INTERVAL_MS = 4000;

function describeFormerTeam({ name, unsentCount }: NonNullable<SessionState['formerTeam']>): string {
  return unsentCount > 0
    ? t('accounts:setup.formerTeamUnsent', { name, count: unsentCount })
    : t('accounts:setup.formerTeam', { name });
}

export function TeamSetupScreen({ navigation }: ScreenProps<'TeamSetup'>): ReactElement {
  const dispatch = useAppDispatch();
  const isInvited = useAppSelector(selectIsInvited);
  const formerTeam = useAppSelector(({ session }) => session.formerTeam);
  const [chosenMode, setChosenMode] = useState<'create' | 'join'>();
  const mode = chosenMode ?? (isInvited ? 'join' : 'create');
  const form = useTeamForm(null);

  // Without a team there is no socket that would announce an invitation. Offline, the cached answer stands.
  useEffect(() => {
    let request: Promise<void> | undefined;
    function checkInvitation(): void {
      request ??= dispatch(refreshTeam())
        .catch(() => undefined)
        .then(() => (request = undefined));
    }
    checkInvitation();
    const timer = setInterval(checkInvitation, INVITATION_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  const modeOptions = createChipOptions({ create: t('accounts:setup.create'), join: t('accounts:setup.join') });
  const createButton = (
    <SubmitButton form={form} label={t('accounts:setup.submit')} onSubmit={(values) => dispatch(createTeam(values))} />
  );
  return (
    <Screen footer={mode === 'create' && createButton}>
      <EmptyState icon="account-group" title={t('accounts:setup.title')} message={t('accounts:setup.message')} />
      {formerTeam && <InlineMessage tone="amber" message={describeFormerTeam(formerTeam)} />}
      {isInvited && <InlineMessage tone="information" icon="email-outline" message={t('accounts:setup.invited')} />}
      <FilterChips
        isWrapped
        label={t('accounts:setup.mode')}
        options={modeOptions}
        value={mode}
        onChange={setChosenMode}
      />
      {mode === 'join' ? <JoinTeamForm /> : <TeamFields form={form} currencyHint={t('accounts:team.currencyHint')} />}
      <ButtonRow>
        <AppButton label={t('accounts:signOut.label')} variant="text" onPress={() => dispatch(signOut())} />
        <AppButton
          label={t('navigation:titles.DeleteAccount')}
          variant="text"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ButtonRow>
    </Screen>
  );
}

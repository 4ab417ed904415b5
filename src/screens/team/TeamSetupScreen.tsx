import { type ReactElement, useEffect, useState } from 'react';

import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useServices } from '../../hooks/useServices.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { refreshTeam } from '../../store/session/sessionLifecycle.ts';
import { selectIsInvited } from '../../store/core/sessionSelectors.ts';
import type { SessionState } from '../../store/core/sessionSlice.ts';
import { signOut } from '../../store/session/sessionThunks.ts';
import { createTeam } from '../../store/session/teamThunks.ts';
import { JoinTeamForm } from './JoinTeamForm.tsx';
import { TeamForm } from './TeamForm.tsx';

const MODE_OPTIONS = createChipOptions({ create: 'Create a team', join: 'Join a team' });

function describeFormerTeam({ name, unsentCount }: NonNullable<SessionState['formerTeam']>): string {
  const unsentText = ` This phone keeps ${formatCount(unsentCount, 'unsent change')}, to send if you join that team again.`;
  return `You are no longer in ${name}.${unsentCount > 0 ? unsentText : ''}`;
}

export function TeamSetupScreen({ navigation }: ScreenProps<'TeamSetup'>): ReactElement {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useServices();
  const isInvited = useAppSelector(selectIsInvited);
  const formerTeam = useAppSelector(({ session }) => session.formerTeam);
  const [chosenMode, setChosenMode] = useState<'create' | 'join'>();
  const mode = chosenMode ?? (isInvited ? 'join' : 'create');

  // Without a team there is no socket that would announce an invitation. Offline, the cached answer stands.
  useEffect(() => {
    const checkInvitation = (): void => void dispatch(refreshTeam()).catch(() => undefined);
    checkInvitation();
    return appLifecycle.addForegroundListener(checkInvitation);
  }, [dispatch, appLifecycle]);

  const footer = (
    <ButtonRow>
      <AppButton label="Sign out" variant="text" onPress={() => dispatch(signOut())} />
      <AppButton label="Delete account" variant="text" onPress={() => navigation.navigate('DeleteAccount')} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="account-group"
        title="Properties belong to a team"
        message="Everyone in it sees and edits the same maps and plans. Working alone? Make a team of one."
      />
      {formerTeam && <InlineMessage tone="amber" message={describeFormerTeam(formerTeam)} />}
      {isInvited && (
        <InlineMessage
          tone="information"
          icon="email-outline"
          message="You have been invited to a team. Enter the code from its admin."
        />
      )}
      <FilterChips isWrapped label="Create or join" options={MODE_OPTIONS} value={mode} onChange={setChosenMode} />
      {mode === 'join' ? (
        <JoinTeamForm />
      ) : (
        <TeamForm team={null} submitLabel="Create team" onSubmit={(values) => dispatch(createTeam(values))} />
      )}
    </Screen>
  );
}

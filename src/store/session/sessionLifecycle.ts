import type { TeamResponse } from '@latvus/domain/api/accounts.ts';

import { createAuthenticatedClients } from '../../services/api/authenticatedClients.ts';
import { deleteFormerTeamData } from '../../services/storage/accountCleanup.ts';
import { writeProfile } from '../../services/storage/profileStorage.ts';
import { getAccountDirectory } from '../../services/storage/storagePaths.ts';
import { openAccount } from '../../services/sync/state/accountStorage.ts';
import { dataLoaded } from '../../services/sync/state/dataSlice.ts';
import { runMaintenance } from '../../services/sync/runMaintenance.ts';
import { startSyncEngine } from '../../services/sync/syncEngine.ts';
import { sessionChanged, signedOut } from '../core/sessionSlice.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { selectUnsentCount } from '../records/syncSelectors.ts';

function stopEngine(): AppThunk<void> {
  return (_dispatch, _getState, { session }) => {
    session.engine?.stop();
    session.engine = null;
  };
}

function closeAccount(): AppThunk {
  return async (dispatch, _getState, { session }) => {
    const { account } = session;
    if (!account) return;
    dispatch(stopEngine());
    session.account = null;
    await account.close();
    dispatch(dataLoaded({}));
  };
}

/** Stops sync but leaves the account open, so that a track that is being recorded is still stored. */
export function expireSession(): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(stopEngine());
    if (getState().session.phase === 'signedIn')
      dispatch(sessionChanged({ phase: 'expired', isSignInDeferred: false }));
  };
}

/** Leaves the team's screens before its data is unloaded. */
function announceMembershipEnd(previous: TeamResponse): AppThunk<void> {
  return (dispatch, getState) => {
    const formerTeam = previous.team && { name: previous.team.name, unsentCount: selectUnsentCount(getState()) };
    const profile = { ...previous, team: null, members: [], invitations: [] };
    dispatch(sessionChanged({ profile, accountDirectory: '', formerTeam }));
  };
}

/** Opens the account of `profile` in place of the open one. Call it inside session.enqueueTransition. */
export function activateProfile(profile: TeamResponse, phase: 'signedIn' | 'expired' = 'signedIn'): AppThunk {
  return async (dispatch, getState, { services, session, runtime, tokenManager }) => {
    const previous = getState().session;
    const accountDirectory = profile.team ? getAccountDirectory(services.apiUrl, profile.user.id, profile.team.id) : '';
    if (session.account && session.account.directory !== accountDirectory) {
      if (previous.profile?.user.id === profile.user.id) dispatch(announceMembershipEnd(previous.profile));
      await dispatch(closeAccount());
    }
    const isSignInOrMove = previous.phase !== 'signedIn' || previous.accountDirectory !== accountDirectory;
    if (isSignInOrMove && previous.phase !== 'loading') await deleteFormerTeamData(services, profile);
    if (profile.team && !session.account) {
      session.account = await openAccount(
        accountDirectory,
        services,
        dispatch,
        () => getState().data,
        session.retention,
      );
      await runMaintenance(session.account, services, runtime).catch(services.crashReporter.recordError);
    }
    dispatch(sessionChanged({ phase, profile, accountDirectory }));
    if (profile.team && session.account && phase === 'signedIn') {
      const teamId = profile.team.id;
      session.engine ??= startSyncEngine({
        ...createAuthenticatedClients(services, runtime, tokenManager, teamId),
        services,
        runtime,
        tokenManager,
        teamId,
        dispatch,
        userId: profile.user.id,
        account: session.account,
        refreshTeam: (signal) => dispatch(refreshTeam(signal)),
      });
    }
  };
}

/** Keeps everything that the account has stored. Call it inside session.enqueueTransition. */
export function deactivateProfile(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(signedOut());
    await dispatch(closeAccount());
    await writeProfile(services, null);
    await services.files.deleteTemporaryFiles(0).catch(services.crashReporter.recordError);
  };
}

/** Fetches the user's team and members, and changes account if the membership has changed. */
export function refreshTeam(signal?: AbortSignal): AppThunk {
  return (dispatch, getState, { apiClient, services, session }) =>
    session.enqueueTeamRequest(async () => {
      const { data: profile } = await apiClient.get<TeamResponse>('/team', { signal });
      await session.enqueueTransition(async () => {
        const current = getState().session;
        if (current.phase !== 'signedIn' || current.profile?.user.id !== profile.user.id) return;
        if (JSON.stringify(current.profile) === JSON.stringify(profile)) return;
        // The profile is written last, so that an interrupted clean-up is repeated after a restart.
        await dispatch(activateProfile(profile));
        await writeProfile(services, profile);
      });
    });
}

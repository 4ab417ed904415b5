import { checkFormatVersion, readProfile } from '../../services/storage/profileStorage.ts';
import { activateProfile } from './sessionLifecycle.ts';
import { sessionChanged, signedOut } from '../core/sessionSlice.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { syncImmediately } from '../records/syncThunks.ts';

function loadStoredSession(): AppThunk {
  return async (dispatch, _getState, { services, tokenManager }) => {
    await checkFormatVersion(services);
    const profile = await readProfile(services);
    if (!profile) {
      dispatch(signedOut());
      return;
    }
    const hasTokens = await tokenManager.restoreTokens(profile.user.id);
    // Signing in needs a network, so without one the app opens on the user's work.
    if (!hasTokens)
      dispatch(sessionChanged({ isSignInDeferred: !(await services.network.isConnected().catch(() => true)) }));
    await dispatch(activateProfile(profile, hasTokens ? 'signedIn' : 'expired'));
  };
}

/**
 * Loads the cached session and data without waiting for the network, and starts sync. Idempotent. It rejects when the
 * storage is unreadable, and may then be dispatched again.
 */
export function startApp(): AppThunk {
  return (dispatch, _getState, { session }) =>
    (session.startup ??= session
      .enqueueTransition(() => dispatch(loadStoredSession()))
      .catch((error: unknown) => {
        session.startup = null;
        throw error;
      }));
}

/** Resolves when everything is sent and received, or an attempt has failed. It needs no mounted view. */
export function runBackgroundSync(): AppThunk {
  return async (dispatch) => {
    await dispatch(startApp());
    await dispatch(syncImmediately());
  };
}

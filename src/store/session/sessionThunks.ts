import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import type {
  accountDeletionSchema,
  AuthResponse,
  loginSchema,
  passwordChangeSchema,
  signupSchema,
  TeamResponse,
} from '@latvus/domain/api/accounts.ts';

import { deleteUserData } from '../../services/storage/accountCleanup.ts';
import { writeProfile } from '../../services/storage/profileStorage.ts';
import { activateProfile, deactivateProfile } from './sessionLifecycle.ts';
import { selectUser } from '../core/sessionSelectors.ts';
import type { AppThunk } from '../core/storeTypes.ts';

function authenticateUser(request: AxiosRequestConfig): AppThunk {
  return async (dispatch, _getState, { publicClient, apiClient, tokenManager, services, session }) => {
    const { data: reply } = await publicClient.request<AuthResponse>({ method: 'POST', ...request });
    await session.enqueueTransition(async () => {
      await tokenManager.saveTokens(reply.user.id, reply);
      const { data: profile } = await apiClient.get<TeamResponse>('/team');
      await writeProfile(services, profile);
      await dispatch(activateProfile(profile));
    });
  };
}

export function signIn(data: z.input<typeof loginSchema>): AppThunk {
  return authenticateUser({ url: '/auth/login', data });
}

export function signUp(data: z.input<typeof signupSchema>): AppThunk {
  return authenticateUser({ url: '/auth/signup', data });
}

/** Works offline. Unsent work stays in the account's storage until the same user signs in again. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { publicClient, tokenManager, session }) =>
    session.enqueueTransition(async () => {
      const [refreshToken] = await Promise.all([tokenManager.clearTokens(), dispatch(deactivateProfile())]);
      // Without a connection the refresh token is not revoked, but no copy of it remains.
      if (refreshToken) publicClient.post('/auth/logout', { refreshToken }).catch(() => undefined);
    });
}

export function changePassword(data: z.input<typeof passwordChangeSchema>): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    await apiClient.post('/auth/password', data);
  };
}

export function deleteAccount(data: z.input<typeof accountDeletionSchema>): AppThunk {
  return async (dispatch, getState, { apiClient, services }) => {
    const user = selectUser(getState());
    await apiClient.delete('/auth/account', { data });
    await dispatch(signOut());
    if (user) await deleteUserData(services, user.id);
  };
}

export function getStoredByteCount(): AppThunk<number> {
  return (_dispatch, _getState, { session }) => session.account?.getStoredByteCount() ?? 0;
}

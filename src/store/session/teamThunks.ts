import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import type { Role, teamSchema } from '@latvus/domain/api/accounts.ts';

import { refreshTeam } from './sessionLifecycle.ts';
import type { AppThunk } from '../core/storeTypes.ts';

function changeTeam(request: AxiosRequestConfig): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.request(request).catch((error: unknown) => {
      // The change may have been committed although its reply was lost.
      dispatch(refreshTeam()).catch(() => undefined);
      throw error;
    });
    await dispatch(refreshTeam());
  };
}

export function createTeam(data: z.input<typeof teamSchema>): AppThunk {
  return changeTeam({ method: 'POST', url: '/team', data });
}

export function updateTeam(data: z.input<typeof teamSchema>): AppThunk {
  return changeTeam({ method: 'PATCH', url: '/team', data });
}

export function joinTeam(invitationCode: string): AppThunk {
  return changeTeam({ method: 'POST', url: '/team/join', data: { invitationCode } });
}

export function inviteMember(email: string): AppThunk {
  return changeTeam({ method: 'POST', url: '/team/members', data: { email } });
}

export function revokeInvitation(invitationId: string): AppThunk {
  return changeTeam({ method: 'DELETE', url: `/team/invitations/${invitationId}` });
}

export function setMemberRole(userId: string, role: Role): AppThunk {
  return changeTeam({ method: 'PATCH', url: `/team/members/${userId}`, data: { role } });
}

/** With the user's own id, this leaves the team. */
export function removeMember(userId: string): AppThunk {
  return changeTeam({ method: 'DELETE', url: `/team/members/${userId}` });
}

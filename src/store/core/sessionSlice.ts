import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TeamResponse } from '@latvus/domain/api/accounts.ts';

export interface SessionState {
  /** `expired` keeps the profile and the open account, so that local work continues until the next sign-in. */
  phase: 'loading' | 'signedOut' | 'signedIn' | 'expired';
  /** While the session is expired, whether the user works on without signing in. */
  isSignInDeferred: boolean;
  profile: TeamResponse | null;
  accountDirectory: string;
  accessToken: string | null;
  /** Set when a membership ended since the app started. */
  formerTeam: { name: string; unsentCount: number } | null;
}

const initialState: SessionState = {
  phase: 'loading',
  isSignInDeferred: false,
  profile: null,
  accountDirectory: '',
  accessToken: null,
  formerTeam: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({ ...state, ...payload }),
    signedOut: (): SessionState => ({ ...initialState, phase: 'signedOut' }),
  },
});

export const { sessionChanged, signedOut } = sessionSlice.actions;

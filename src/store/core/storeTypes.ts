import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { AuthenticatedClients } from '../../services/api/authenticatedClients.ts';
import type { Runtime } from '../../services/api/runtime.ts';
import type { TokenManager } from '../../services/api/tokenManager.ts';
import type { Clock } from '../../services/sync/clock.ts';
import type { PropertyRetention } from '../../services/sync/state/propertyRetention.ts';
import type { DeviceServices } from '../../types/deviceServices.ts';
import type { SerialQueue } from '../../../domain/src/utils/createSerialQueue.ts';
import type { AccountStorage } from '../../services/sync/state/accountStorage.ts';
import type { DataState } from '../../services/sync/state/dataSlice.ts';
import type { SyncEngine } from '../../services/sync/engineTypes.ts';
import type { SessionState } from './sessionSlice.ts';
import type { SyncSliceState } from '../../services/sync/state/syncSlice.ts';

export interface RootState {
  session: SessionState;
  sync: SyncSliceState;
  data: DataState;
}

/** The session's live objects, which are not state. */
interface SessionResources {
  startup: Promise<void> | null;
  account: AccountStorage | null;
  retention: PropertyRetention;
  /** Null while there is no open account or the session has expired. */
  engine: SyncEngine | null;
  /** Serialises sign-in, sign-out and changes of team. */
  enqueueTransition: SerialQueue;
  /** Serialises GET /team, so that an older reply is never applied after a newer one. */
  enqueueTeamRequest: SerialQueue;
  /** Photo downloads in progress. */
  downloadsByPath: Map<string, Promise<void>>;
}

export interface ThunkExtra extends AuthenticatedClients {
  services: DeviceServices;
  runtime: Runtime;
  clock: Clock;
  publicClient: AxiosInstance;
  tokenManager: TokenManager;
  session: SessionResources;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

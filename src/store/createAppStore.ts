import { configureStore } from '@reduxjs/toolkit';

import type { TokenPair } from '@latvus/domain/api/accounts.ts';

import { createPublicClient } from '../services/api/apiClient.ts';
import { createAuthenticatedClients } from '../services/api/authenticatedClients.ts';
import { type Runtime, systemRuntime } from '../services/api/runtime.ts';
import { createTokenManager } from '../services/api/tokenManager.ts';
import { getServerKey } from '../services/storage/storagePaths.ts';
import { getCorrectedTime } from '../services/sync/clock.ts';
import { PropertyRetention } from '../services/sync/state/propertyRetention.ts';
import type { DeviceServices } from '../types/deviceServices.ts';
import { createSerialQueue } from '../../domain/src/utils/createSerialQueue.ts';
import { dataReducer } from '../services/sync/state/dataSlice.ts';
import { expireSession } from './session/sessionLifecycle.ts';
import { sessionChanged, sessionSlice } from './core/sessionSlice.ts';
import type { AppStore, ThunkExtra } from './core/storeTypes.ts';
import { syncSlice } from '../services/sync/state/syncSlice.ts';

export function createAppStore(services: DeviceServices, runtime: Runtime = systemRuntime): AppStore {
  const { apiUrl, tokenStore } = services;
  const publicClient = createPublicClient(apiUrl, runtime);
  const tokenManager = createTokenManager({
    tokenStore,
    storageKey: `tokens.${getServerKey(apiUrl)}`,
    getTimeMs: runtime.getTimeMs,
    requestRefresh: async (refreshToken) =>
      (await publicClient.post<TokenPair>('/auth/refresh', { refreshToken })).data,
    onTokenChange: (accessToken) => store.dispatch(sessionChanged({ accessToken })),
    onExpiry: () => store.dispatch(expireSession()),
  });
  const extraArgument: ThunkExtra = {
    services,
    runtime,
    clock: { now: () => getCorrectedTime(store.getState().data, runtime) },
    publicClient,
    tokenManager,
    ...createAuthenticatedClients(services, runtime, tokenManager),
    session: {
      startup: null,
      account: null,
      retention: new PropertyRetention(),
      engine: null,
      enqueueTransition: createSerialQueue(),
      enqueueTeamRequest: createSerialQueue(),
      downloadsByPath: new Map(),
    },
  };
  const store: AppStore = configureStore({
    reducer: { session: sessionSlice.reducer, sync: syncSlice.reducer, data: dataReducer },
    // Both checks, and the DevTools serialiser, would traverse every geometry on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  return store;
}

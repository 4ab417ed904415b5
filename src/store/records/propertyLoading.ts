import { requireAccount } from '../../services/sync/state/accountStorage.ts';
import { isPropertyLoaded } from '../../services/sync/state/dataSlice.ts';
import type { PropertyScope } from '../../services/sync/state/propertyRetention.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';

export function selectIsScopeLoaded({ data }: Pick<RootState, 'data'>, scope: PropertyScope): boolean {
  return scope === 'all' ? data.unloadedPropertyIds.isEmpty() : scope.every((id) => isPropertyLoaded(data, id));
}

/** Keeps the records of `scope` in the state, once they are loaded, until the returned function is called. */
export function retainProperties(scope: PropertyScope): AppThunk<() => void> {
  return (_dispatch, _getState, { session }) => {
    const releaseScope = session.retention.retainScope(scope);
    return () => {
      releaseScope();
      session.account?.unloadUnusedProperties();
    };
  };
}

export function loadProperties(scope: PropertyScope): AppThunk {
  return async (_dispatch, _getState, { session }) => requireAccount(session).loadProperties(scope);
}

/** For work that reads a property's records outside its screens, or may outlast them. */
export function runWithProperties<Result>(
  scope: PropertyScope,
  thunk: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { session }) =>
    requireAccount(session).runWithProperties(scope, () => dispatch(thunk));
}
